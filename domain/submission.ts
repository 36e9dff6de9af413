import { chartEstimate, liveEstimate, noteFirstAnswer, partsByWeakness } from './accuracy';
import { showsKeys, type Attempt, type CheckpointVerdict, type TestResult } from './attempts';
import type { QuestionGroup } from './content';
import { PARTS, type Part } from './exam';
import { todayOf, type Learner, type LearnerDraft } from './learner';
import { distinct, pushBounded } from './lists';
import { addExtraSets, passMilestone, setBaseline } from './milestones';
import { countBySkill } from './mistakes';
import { hasExpired, slotOf, type Answers } from './paper';
import { Refusal } from './refusal';
import { activeMilestone, levelOf } from './roadmap';
import { poolTallies, scoreTest, talliesOf, type Score, type Tallies } from './scoring';

const TESTS_CHARTED = 60;
const WEAK_PARTS = 2;
const WEAK_SKILLS = 3;

export interface Mark {
  part: Part;
  skill: string;
  blank: boolean;
  correct: boolean;
}

/** With a quarter of it blank, a paper says more about the sitting than about the learner. */
export const hasManyBlanks = ({ blanks, tallies }: TestResult) =>
  blanks * 4 >= poolTallies(tallies).total;

/** `finishedAt` is when the paper was frozen on the device, which may be long before it arrives. */
export function assertSubmittable({ state, now }: Learner, attempt: Attempt, finishedAt: number) {
  const latest = state.questions.slots[slotOf(attempt.test)]?.latest;
  if (latest && latest.startedAt > attempt.startedAt) throw new Refusal('attempt-superseded');
  if (hasExpired(attempt, Math.min(finishedAt, now))) throw new Refusal('attempt-expired');
}

export function markPaper(groups: QuestionGroup[], answers: Answers): Mark[] {
  const marks = groups.flatMap(({ part, questions }) =>
    questions.map(({ id, skill, options, answerIndex }) => ({
      part,
      skill,
      blank: !((answers[id] ?? -1) in options),
      correct: answers[id] === answerIndex,
    })),
  );
  if (marks.filter(({ blank }) => !blank).length !== Object.keys(answers).length) {
    throw new Refusal(
      'bad-request',
      'An answer names a question or option that is not on the paper.',
    );
  }
  return marks;
}

function judgeCheckpoint(
  learner: Learner,
  attempt: Attempt,
  marks: Mark[],
  score: Score,
): CheckpointVerdict | null {
  const milestone = activeMilestone(learner.state);
  if (!milestone || milestone.id !== attempt.milestoneId) return null;
  const { answersMissing, ...earlier } = liveEstimate(learner);
  const missedSkills = countBySkill(marks.filter(({ correct }) => !correct));
  return {
    goal: milestone.toScore,
    passed: score.total >= milestone.toScore,
    earlier: answersMissing > 0 ? null : earlier,
    weakParts: partsByWeakness(talliesOf(marks)).slice(0, WEAK_PARTS),
    weakSkills: missedSkills.slice(0, WEAK_SKILLS).map(({ skill }) => skill),
  };
}

export function resultOf(learner: Learner, attempt: Attempt, marks: Mark[]): TestResult {
  const { state, catalog } = learner;
  const { test } = attempt;
  const tallies = talliesOf(marks);
  const score = scoreTest(tallies, catalog.conversion);
  const level = levelOf(state);
  const levelWasGuessed =
    state.summary.baseline?.estimated && state.summary.baseline.score === level;
  return {
    attemptId: attempt.id,
    test,
    tallies,
    blanks: marks.filter(({ blank }) => blank).length,
    score: test.kind === 'part' ? null : score,
    checkpoint: judgeCheckpoint(learner, attempt, marks, score),
    loweredFrom:
      test.kind === 'placement' && score.total < level && !levelWasGuessed ? level : null,
  };
}

/** Spreads a test's right answers evenly: in the paper's order they would give away its keys. */
function noteTallies(draft: LearnerDraft, tallies: Tallies) {
  for (const part of PARTS) {
    const { correct, total } = tallies[part];
    const rightAmong = (count: number) => Math.round((count * correct) / total);
    for (let count = 1; count <= total; count++) {
      noteFirstAnswer(draft, part, rightAmong(count) > rightAmong(count - 1));
    }
  }
}

function noteFirstAnswers(
  draft: LearnerDraft,
  attempt: Attempt,
  marks: Mark[],
  result: TestResult,
) {
  const form = draft.state.questions.forms[attempt.formId];
  if (!form) return;
  const evidence = marks.filter(
    ({ part, blank }) => !form.answeredParts.includes(part) && !(blank && hasManyBlanks(result)),
  );
  noteTallies(draft, talliesOf(evidence));
  form.answeredParts = distinct([...form.answeredParts, ...marks.map(({ part }) => part)]);
  form.keysShown ||= showsKeys(result);
  chartEstimate(draft, todayOf(draft));
}

export function applyResult(
  draft: LearnerDraft,
  attempt: Attempt,
  marks: Mark[],
  result: TestResult,
) {
  const { slots, tests } = draft.state.questions;
  const { attemptId, test, score, tallies, checkpoint } = result;
  noteFirstAnswers(draft, attempt, marks, result);

  const slot = (slots[slotOf(test)] ??= {});
  if (slot.open?.attemptId === attemptId) delete slot.open;
  slot.latest = { attemptId, startedAt: attempt.startedAt };
  slot.best = Math.max(slot.best ?? 0, score?.total ?? poolTallies(tallies).correct);
  if (!score || test.kind === 'part') return;

  const record = { attemptId, kind: test.kind, day: todayOf(draft), total: score.total };
  pushBounded(tests, record, TESTS_CHARTED);
  if (test.kind === 'placement') setBaseline(draft, score.total);

  const milestone = activeMilestone(draft.state);
  if (!checkpoint || !milestone) return;
  if (checkpoint.passed) passMilestone(draft, milestone);
  else addExtraSets(draft, milestone, checkpoint.weakParts, tallies);
}
