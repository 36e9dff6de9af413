import { setsOfPart, type GrammarOutline, type VocabOutline } from './catalog';
import type { Activity, RunActivity } from './events';
import type { Part } from './exam';
import type { Learner } from './learner';
import { sortedBy, sumOf } from './lists';
import type { LearnerState } from './state';

export const PASS_PERCENT = 80;
export const MID_QUIZ_WORDS = 6;

export const VOCAB_QUIZZES = ['mid', 'end'] as const;
export type VocabQuiz = (typeof VOCAB_QUIZZES)[number];

export const GRAMMAR_STEPS = ['lesson', 'theory', 'practice'] as const;
export type GrammarStep = (typeof GRAMMAR_STEPS)[number];

export type StepState = 'locked' | 'open' | 'done';

export function outcomesOf({ words, grammar, questions }: LearnerState, activity: RunActivity) {
  if (activity === 'set') return questions.set;
  return activity === 'mid' || activity === 'end' ? words[activity] : grammar[activity];
}

/** Quizzes must be passed; sets and grammar practice need only be finished. */
export function isDone(state: LearnerState, activity: RunActivity, refId: string, afterStep = 0) {
  const outcome = outcomesOf(state, activity)[refId];
  if (!outcome) return false;
  const hasPassMark = activity !== 'set' && activity !== 'practice';
  return (hasPassMark ? outcome.passedStep : outcome.finishedStep) > afterStep;
}

const stepState = (done: boolean, open: boolean): StepState =>
  done ? 'done' : open ? 'open' : 'locked';

export const viewedWordIds = (state: LearnerState, topicId: string) =>
  Object.keys(state.words.cards[topicId] ?? {});

export const wordsNeededFor = (quiz: VocabQuiz, topic: VocabOutline) =>
  quiz === 'mid' ? MID_QUIZ_WORDS : topic.wordCount;

export const vocabQuizState = (state: LearnerState, topic: VocabOutline, quiz: VocabQuiz) =>
  stepState(
    isDone(state, quiz, topic.id),
    viewedWordIds(state, topic.id).length >= wordsNeededFor(quiz, topic),
  );

export const quizToTake = (state: LearnerState, topic: VocabOutline) =>
  VOCAB_QUIZZES.find((quiz) => vocabQuizState(state, topic, quiz) === 'open');

export const isVocabTopicDone = (state: LearnerState, topic: VocabOutline) =>
  VOCAB_QUIZZES.every((quiz) => isDone(state, quiz, topic.id));

export function grammarStepStates(
  state: LearnerState,
  subtopicId: string,
): Record<GrammarStep, StepState> {
  const lessonRead = state.grammar.lessonsRead.includes(subtopicId);
  const theoryPassed = isDone(state, 'theory', subtopicId);
  return {
    lesson: stepState(lessonRead, true),
    theory: stepState(theoryPassed, lessonRead),
    practice: stepState(isDone(state, 'practice', subtopicId), theoryPassed),
  };
}

export const grammarStepsDone = (state: LearnerState, subtopicId: string) =>
  Object.values(grammarStepStates(state, subtopicId)).filter((step) => step === 'done').length;

export const isSubtopicDone = (state: LearnerState, subtopicId: string) =>
  grammarStepsDone(state, subtopicId) === GRAMMAR_STEPS.length;

export const isGrammarTopicDone = (state: LearnerState, topic: GrammarOutline) =>
  topic.subtopics.every(({ id }) => isSubtopicDone(state, id));

export function courseProgress({ state, catalog: { vocabTopics, grammarTopics } }: Learner) {
  const countDone = <T>(items: T[], isFinished: (item: T) => boolean) => ({
    done: items.filter(isFinished).length,
    total: items.length,
  });
  const subtopics = grammarTopics.flatMap((topic) => topic.subtopics);
  return {
    words: {
      done: sumOf(vocabTopics, ({ id }) => viewedWordIds(state, id).length),
      total: sumOf(vocabTopics, ({ wordCount }) => wordCount),
    },
    vocabTopics: countDone(vocabTopics, (topic) => isVocabTopicDone(state, topic)),
    grammarTopics: countDone(grammarTopics, (topic) => isGrammarTopicDone(state, topic)),
    subtopics: countDone(subtopics, ({ id }) => isSubtopicDone(state, id)),
  };
}

/** The latest unfinished run that still has one of `length` questions to answer. */
export const openRun = (state: LearnerState, activity: Activity, refId: string, length: number) =>
  state.summary.runs.findLast(
    (run) =>
      run.activity === activity && run.refId === refId && Object.keys(run.choices).length < length,
  );

/** New sets in course order, then the least recently finished. */
export const setsToServe = ({ state, catalog }: Learner, part: Part) =>
  sortedBy(setsOfPart(catalog, part), (set) => state.questions.set[set.id]?.finishedStep ?? 0);
