import { newAttempt, openAttempt, type Attempt } from '../attempts';
import { MINUTE } from '../calendar';
import { findById } from '../catalog';
import { sectionOf, type Part, type Section } from '../exam';
import { paperSections, type Answers, type Paper, type TestChoice } from '../paper';
import { applyResult, assertSubmittable, markPaper, resultOf } from '../submission';
import { apply, onRoadmap, type TestLearner } from './learner';
import { finishPlan } from './study';

/** How many are right in a part or, failing that, in its section. Where neither is named, all are. */
type Showing = Partial<Record<Part | Section, number>>;

export const PLACEMENT: TestChoice = { kind: 'placement' };
export const CHECKPOINT: TestChoice = { kind: 'checkpoint' };
export const FULL_TEST: TestChoice = { kind: 'full', formId: 'full-1' };
export const partTest = (part: Part): TestChoice => ({ kind: 'part', formId: 'full-1', part });

export const ALL_WRONG: Showing = { listening: 0, reading: 0 };

let attemptsMade = 0;

export const groupsOf = ({ course }: TestLearner, { formId, questionIds }: Attempt) =>
  findById(course.forms, formId)?.groups.filter(({ id }) => questionIds.includes(id)) ?? [];

/** Starts a test a minute from now, so that no two attempts begin together. */
export function startTest(learner: TestLearner, test: TestChoice) {
  learner.now += MINUTE;
  const attempt = newAttempt(learner, `attempt-${++attemptsMade}`, test, learner.course.forms);
  apply(learner, openAttempt, attempt);
  return attempt;
}

export function answersFor(learner: TestLearner, attempt: Attempt, showing: Showing = {}) {
  const rightLeft = { ...showing };
  const answers: Answers = {};
  for (const { part, questions } of groupsOf(learner, attempt)) {
    const scope = part in showing ? part : sectionOf(part);
    for (const { id, answerIndex, options } of questions) {
      const left = rightLeft[scope] ?? Infinity;
      answers[id] = left > 0 ? answerIndex : (answerIndex + 1) % options.length;
      rightLeft[scope] = left - 1;
    }
  }
  return answers;
}

export function submit(
  learner: TestLearner,
  attempt: Attempt,
  answers = answersFor(learner, attempt),
  finishedAt = learner.now,
) {
  assertSubmittable(learner, attempt, finishedAt);
  const marks = markPaper(groupsOf(learner, attempt), answers);
  const result = resultOf(learner, attempt, marks);
  apply(learner, applyResult, attempt, marks, result);
  return result;
}

export function sitTest(learner: TestLearner, test: TestChoice, showing?: Showing) {
  const attempt = startTest(learner, test);
  return submit(learner, attempt, answersFor(learner, attempt, showing));
}

/** Sits a placement that scores a multiple of 25, from 50 to 950. */
export const placeAt = (learner: TestLearner, score: number) =>
  sitTest(learner, PLACEMENT, {
    listening: Math.ceil(score / 50),
    reading: Math.floor(score / 50),
  });

/** Finishes the plan and sits its checkpoint, which is passed unless `showing` falls short. */
export function workToCheckpoint(learner: TestLearner, showing?: Showing) {
  finishPlan(learner);
  return sitTest(learner, CHECKPOINT, showing);
}

export function passMilestones(learner: TestLearner, count: number) {
  for (let passed = 0; passed < count; passed++) workToCheckpoint(learner);
}

/** The paper as it goes out to a device, beside the groups that the server keeps. */
export function paperFor(test: TestChoice) {
  const learner = onRoadmap(400, 600);
  if (test.kind === 'checkpoint') finishPlan(learner);
  const attempt = startTest(learner, test);
  const keyedGroups = groupsOf(learner, attempt);
  const sections = paperSections(test, keyedGroups);
  const paper: Paper = { attemptId: attempt.id, test, startedAt: attempt.startedAt, sections };
  return { paper, keyedGroups };
}
