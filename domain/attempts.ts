import { hasAccess } from './access';
import { isOffered, questionsOf, type TestForm } from './content';
import type { Part } from './exam';
import type { Learner, LearnerDraft } from './learner';
import { sortedBy } from './lists';
import { hasExpired, slotOf, type Answers, type TestChoice } from './paper';
import { isTicked, planItems } from './planProgress';
import { Refusal } from './refusal';
import { activeMilestone } from './roadmap';
import type { Score, Tallies } from './scoring';

export interface CheckpointVerdict {
  goal: number;
  passed: boolean;
  /** The live estimate before this sitting, if there was one. */
  earlier: Score | null;
  weakParts: Part[];
  weakSkills: string[];
}

export interface TestResult {
  attemptId: string;
  test: TestChoice;
  tallies: Tallies;
  blanks: number;
  /** Null for a part test. */
  score: Score | null;
  /** Null for a checkpoint whose milestone is gone, and for other tests. */
  checkpoint: CheckpointVerdict | null;
  /** The learner's level, if this placement fell below it. */
  loweredFrom: number | null;
}

export interface Attempt {
  id: string;
  test: TestChoice;
  formId: string;
  milestoneId: string | null;
  questionIds: string[];
  startedAt: number;
  submission: { at: number; answers: Answers; result: TestResult } | null;
}

/** A checkpoint that was not passed hides its keys, or the retry would test memory. */
export const showsKeys = ({ test, checkpoint }: TestResult) =>
  test.kind !== 'checkpoint' || checkpoint?.passed === true;

export const isFreeTest = (test: TestChoice) => test.kind === 'placement';

const milestoneIdFor = ({ state }: Learner, test: TestChoice) =>
  test.kind === 'checkpoint' ? (activeMilestone(state)?.id ?? null) : null;

export function resumableAttemptId(learner: Learner, test: TestChoice) {
  const open = learner.state.questions.slots[slotOf(test)]?.open;
  if (!open || hasExpired(open, learner.now)) return null;
  return open.milestoneId === milestoneIdFor(learner, test) ? open.attemptId : null;
}

export function isCheckpointOpen(learner: Learner) {
  const milestone = activeMilestone(learner.state);
  return milestone !== undefined && planItems(learner, milestone.plan).every(isTicked);
}

/** An unseen form, else one whose keys were never shown, else the least recently seen. */
function pickForm({ state }: Learner, test: TestChoice, forms: TestForm[]) {
  const fits = (form: TestForm) =>
    'formId' in test ? form.kind === 'full' && form.id === test.formId : form.kind === test.kind;
  return sortedBy(
    forms.filter((form) => isOffered(form) && fits(form)),
    ({ id }) => Number(state.questions.forms[id]?.keysShown ?? false),
    ({ id }) => state.questions.forms[id]?.seenAt ?? 0,
  )[0];
}

export function newAttempt(
  learner: Learner,
  id: string,
  test: TestChoice,
  forms: TestForm[],
): Attempt {
  if (!isFreeTest(test) && !hasAccess(learner)) throw new Refusal('access-expired');
  if (test.kind === 'checkpoint' && !isCheckpointOpen(learner))
    throw new Refusal('plan-unfinished');
  const form = pickForm(learner, test, forms);
  if (!form) throw new Refusal('not-found', 'No such test.');
  const groups = form.groups.filter(
    (group) => isOffered(group) && (test.kind !== 'part' || group.part === test.part),
  );
  return {
    id,
    test,
    formId: form.id,
    milestoneId: milestoneIdFor(learner, test),
    questionIds: questionsOf(groups).map((question) => question.id),
    startedAt: learner.now,
    submission: null,
  };
}

export function openAttempt({ state }: LearnerDraft, attempt: Attempt) {
  const { slots, forms } = state.questions;
  const { id: attemptId, startedAt, milestoneId, formId } = attempt;
  (slots[slotOf(attempt.test)] ??= {}).open = { attemptId, startedAt, milestoneId };
  forms[formId] = { keysShown: false, answeredParts: [], ...forms[formId], seenAt: startedAt };
}
