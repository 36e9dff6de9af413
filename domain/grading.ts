import {
  isOffered,
  questionsOf,
  type GrammarSubtopic,
  type PracticeSet,
  type Question,
  type VocabTopic,
} from './content';
import { findById } from './catalog';
import type { Activity, AnswerGiven, Grade } from './events';
import { MID_QUIZ_WORDS } from './progress';

/** The content that an answered item belongs to. */
export type AnswerSource = PracticeSet | VocabTopic | GrammarSubtopic;

const WORD_ACTIVITIES: Activity[] = ['mid', 'end', 'wordReview'];

export const isWordActivity = (activity: Activity) => WORD_ACTIVITIES.includes(activity);

function gradeWord({ activity, itemId, choice }: AnswerGiven, topic: VocabTopic): Grade | null {
  if (!isWordActivity(activity) || typeof choice !== 'string') return null;
  if (!findById(topic.words, itemId)) return null;
  return {
    correct: choice === itemId,
    refId: topic.id,
    runLength: activity === 'mid' ? MID_QUIZ_WORDS : topic.words.length,
    part: null,
    skill: 'vocabulary',
  };
}

function gradeQuestion(
  { itemId, choice }: AnswerGiven,
  questions: Question[],
  run: Pick<Grade, 'refId' | 'runLength' | 'part'>,
): Grade | null {
  const question = findById(questions, itemId);
  if (!question || typeof choice !== 'number' || !(choice in question.options)) return null;
  return { ...run, correct: choice === question.answerIndex, skill: question.skill };
}

/** Null if the answer does not fit the content. */
export function gradeAnswer(answer: AnswerGiven, source: AnswerSource): Grade | null {
  if ('words' in source) return gradeWord(answer, source);
  const { activity } = answer;
  const refId = source.id;
  if ('groups' in source) {
    if (activity !== 'set' && activity !== 'mistakes') return null;
    const runLength = questionsOf(source.groups.filter(isOffered)).length;
    return gradeQuestion(answer, questionsOf(source.groups), {
      refId,
      runLength,
      part: source.part,
    });
  }
  if (activity === 'set' || isWordActivity(activity)) return null;
  const questions = activity === 'theory' ? source.theory : source.practice;
  return gradeQuestion(answer, questions, { refId, runLength: questions.length, part: null });
}
