import { assert } from 'vitest';
import { MINUTE } from '../calendar';
import { findById } from '../catalog';
import { isOffered, questionsOf } from '../content';
import { mistakesToReview, wordsToReview } from '../dailyTasks';
import type { Activity, AnswerGiven, GradedAnswer, RunActivity, StudyAction } from '../events';
import { gradeAnswer, type AnswerSource } from '../grading';
import { applyEvents } from '../reducer';
import type { Task } from '../state';
import { apply, itemsOf, waitDays, type TestLearner } from './learner';

interface Manner {
  assisted?: boolean;
  runId?: string;
}

let idsMade = 0;
const newId = () => `id-${++idsMade}`;

/** Sends actions through the reducer, stamped by a device whose clock showed `at`. */
export function send(learner: TestLearner, actions: StudyAction[], at = learner.now) {
  const events = actions.map((action) => ({ ...action, id: newId(), at }));
  apply(learner, applyEvents, events);
}

function sourceOf({ course }: TestLearner, refId: string) {
  const subtopics = course.grammarTopics.flatMap((topic) => topic.subtopics);
  const sources: AnswerSource[] = [...course.sets, ...course.vocabTopics, ...subtopics];
  const source = findById(sources, refId);
  assert(source, `The course has no ${refId}.`);
  return source;
}

function choiceFor(source: AnswerSource, itemId: string, isRight: boolean) {
  if ('words' in source) return isRight ? itemId : 'another-word';
  const questions =
    'groups' in source ? questionsOf(source.groups) : [...source.theory, ...source.practice];
  const question = findById(questions, itemId);
  assert(question, `${source.id} has no ${itemId}.`);
  return (question.answerIndex + (isRight ? 0 : 1)) % question.options.length;
}

function itemsAsked(source: AnswerSource, activity: RunActivity): { id: string }[] {
  if ('words' in source) return activity === 'mid' ? source.words.slice(0, 6) : source.words;
  if ('groups' in source) return questionsOf(source.groups.filter(isOffered));
  return activity === 'theory' ? source.theory : source.practice;
}

/** One answer, graded by the real grader. An item's id begins with that of its set or topic. */
export function answerTo(
  learner: TestLearner,
  activity: Activity,
  itemId: string,
  isRight: boolean,
  { assisted = false, runId = newId() }: Manner = {},
): GradedAnswer {
  const source = sourceOf(learner, itemId.slice(0, itemId.lastIndexOf('-')));
  const choice = choiceFor(source, itemId, isRight);
  const given: AnswerGiven = { type: 'answer', activity, runId, itemId, choice, assisted };
  const grade = gradeAnswer(given, source);
  assert(grade, `${itemId} cannot be answered in ${activity}.`);
  return { ...given, ...grade };
}

/** The answers of one whole run, of which the first `right` are right. */
export function runOf(
  learner: TestLearner,
  activity: RunActivity,
  refId: string,
  { right = Infinity, assisted, runId = newId() }: Manner & { right?: number } = {},
) {
  return itemsAsked(sourceOf(learner, refId), activity).map(({ id }, index) =>
    answerTo(learner, activity, id, index < right, { assisted, runId }),
  );
}

/** Finishes a set, a quiz or a grammar practice, with every answer right unless told otherwise. */
export function finish(
  learner: TestLearner,
  activity: RunActivity,
  refId: string,
  how: Manner & { right?: number; at?: number } = {},
) {
  send(learner, runOf(learner, activity, refId, how), how.at);
}

/** Views words by their numbers, from 1; all twelve unless told otherwise. */
export function viewWords(
  learner: TestLearner,
  topicId: string,
  numbers = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
) {
  send(
    learner,
    numbers.map((number) => ({ type: 'wordViewed', topicId, wordId: `${topicId}-w${number}` })),
  );
}

export function readLesson(learner: TestLearner, subtopicId: string) {
  send(learner, [{ type: 'lessonRead', subtopicId }]);
}

export function finishVocabTopic(learner: TestLearner, topicId: string, rightAtEnd = 12) {
  viewWords(learner, topicId);
  finish(learner, 'mid', topicId);
  finish(learner, 'end', topicId, { right: rightAtEnd });
}

export function finishSubtopic(learner: TestLearner, subtopicId: string, rightInPractice = 10) {
  readLesson(learner, subtopicId);
  finish(learner, 'theory', subtopicId);
  finish(learner, 'practice', subtopicId, { right: rightInPractice });
}

/** Does a task with every answer right, after the words or the lesson that lead to it. */
export function doTask(learner: TestLearner, task: Task) {
  if ('refId' in task) {
    if (task.kind === 'mid' || task.kind === 'end') viewWords(learner, task.refId);
    if (task.kind === 'theory') readLesson(learner, task.refId);
    return finish(learner, task.kind, task.refId);
  }
  const { kind } = task;
  assert(kind !== 'checkpoint', 'A checkpoint is sat as a test.');
  const itemIds =
    kind === 'wordReview'
      ? wordsToReview(learner).map(({ wordId }) => wordId)
      : mistakesToReview(learner).map(({ questionId }) => questionId);
  send(
    learner,
    itemIds.map((id) => answerTo(learner, kind, id, true)),
  );
}

/** Does what the active plan still asks for, and no more. */
export function finishPlan(learner: TestLearner) {
  for (const task of itemsOf(learner).flatMap(({ tasks }) => tasks)) doTask(learner, task);
}

/** Reports study that began at `from`, leaving the clock where it is. */
export function reportStudy(learner: TestLearner, from: number, ms = 10 * MINUTE) {
  send(learner, [{ type: 'timeStudied', from, to: from + ms }], from + ms);
}

/** Studies from now on, and reports it at once. */
export function studyFor(learner: TestLearner, ms: number) {
  learner.now += ms;
  reportStudy(learner, learner.now - ms, ms);
}

/** Lives a day for each letter, from today: `S` has ten minutes of study, `.` none. */
export function liveDays(learner: TestLearner, days: string) {
  for (const letter of days) {
    const start = learner.now;
    if (letter === 'S') studyFor(learner, 10 * MINUTE);
    learner.now = start;
    waitDays(learner, 1);
  }
}
