import { describe, expect, it } from 'vitest';
import { hasAccess } from './access';
import { liveEstimate, recentTallies } from './accuracy';
import { isCheckpointOpen, resumableAttemptId, showsKeys } from './attempts';
import { DAY, HOUR, MINUTE } from './calendar';
import { isTicked } from './planProgress';
import { passedMilestones, stateOfMilestone } from './roadmap';
import { poolTallies } from './scoring';
import { hasManyBlanks } from './submission';
import { courseWithout } from './testing/course';
import {
  ALL_WRONG,
  answersFor,
  CHECKPOINT,
  FULL_TEST,
  partTest,
  placeAt,
  PLACEMENT,
  sitTest,
  startTest,
  submit,
  workToCheckpoint,
} from './testing/exams';
import {
  inEachPart,
  itemsOf,
  onRoadmap,
  publish,
  refusalOf,
  signUp,
  talliesFrom,
  waitDays,
} from './testing/learner';
import { finish, finishPlan } from './testing/study';

function placementWithBlanks(learner, blanks) {
  const attempt = startTest(learner, PLACEMENT);
  const answers = Object.entries(answersFor(learner, attempt)).slice(0, 40 - blanks);
  return submit(learner, attempt, Object.fromEntries(answers));
}

describe('a submitted placement', () => {
  it('gives a score and the figures of each part, and becomes the baseline', () => {
    const learner = signUp();
    const result = sitTest(learner, PLACEMENT, { 1: 2, 2: 4, 3: 3, 4: 1, 5: 2, 6: 0, 7: 4 });
    expect(result.score).toMatchObject({ listening: 250, reading: 150, total: 400 });
    expect(result.tallies).toEqual(
      talliesFrom({ 1: [2, 2], 2: [4, 6], 3: [3, 6], 4: [1, 6], 5: [2, 5], 6: [0, 4], 7: [4, 11] }),
    );
    expect(learner.state.summary.baseline).toEqual({ score: 400, estimated: false });
    expect(showsKeys(result)).toBe(true);
  });

  it.each([
    [2, 495 + 450, false],
    [16, 495 + 100, true],
    [40, 10, true],
  ])('counts its %i blanks as wrong, and scores %i', (blanks, total, offersRetake) => {
    const result = placementWithBlanks(signUp(), blanks);
    expect(result).toMatchObject({ blanks, score: { total } });
    expect(hasManyBlanks(result)).toBe(offersRetake);
  });

  it('that is half blank adds only the answers given to the live estimate', () => {
    const learner = signUp();
    placementWithBlanks(learner, 20);
    expect(poolTallies(recentTallies(learner.state))).toEqual({ correct: 20, total: 20 });
  });
});

describe('a checkpoint', () => {
  it('is passed by a score equal to its goal, which activates the next milestone', () => {
    const learner = onRoadmap(475, 600);
    const result = workToCheckpoint(learner, { listening: 15, reading: 15 });
    const { milestones } = learner.state.summary;
    expect(result).toMatchObject({
      score: { total: 500 },
      checkpoint: { goal: 500, passed: true },
    });
    expect(milestones.map(stateOfMilestone)).toEqual(['passed', 'active', 'locked', 'locked']);
    expect(milestones[0].passedAt).toBe(learner.now);
    expect(showsKeys(result)).toBe(true);
  });

  it('is failed by a score five points short, and then shows no keys', () => {
    const learner = onRoadmap(480, 600);
    const result = workToCheckpoint(learner, { listening: 15, reading: 15 });
    expect(result.checkpoint).toMatchObject({ goal: 505, passed: false });
    expect(passedMilestones(learner.state)).toEqual([]);
    expect(showsKeys(result)).toBe(false);
  });

  it('passes one milestone and leaves the baseline, however high the score', () => {
    const learner = onRoadmap(400, 600);
    expect(workToCheckpoint(learner).score.total).toBe(990);
    expect(passedMilestones(learner.state)).toHaveLength(1);
    expect(learner.state.summary.baseline.score).toBe(400);
    expect(isCheckpointOpen(learner)).toBe(false);
  });

  it('keeps the estimate from before it was sat, for a second opinion', () => {
    const learner = onRoadmap(400, 600, inEachPart([6, 20]));
    finishPlan(learner);
    const { total, low, high } = liveEstimate(learner);
    expect(sitTest(learner, CHECKPOINT).checkpoint.earlier).toMatchObject({ total, low, high });
    expect(liveEstimate(learner).total).toBeGreaterThan(total);
  });

  it('whose milestone is gone keeps its score and passes nothing, not even the same step', () => {
    const learner = onRoadmap(400, 600);
    finishPlan(learner);
    const attempt = startTest(learner, CHECKPOINT);
    placeAt(learner, 500);
    placeAt(learner, 400);
    const { milestones } = learner.state.summary;
    expect(submit(learner, attempt)).toMatchObject({ score: { total: 990 }, checkpoint: null });
    expect(learner.state.summary.milestones).toEqual(milestones);
    expect(learner.state.questions.tests.at(-1)).toMatchObject({ kind: 'checkpoint', total: 990 });
  });
});

describe('a failed checkpoint', () => {
  const WEAK_IN_3_AND_5 = { 3: 2, 5: 0, 7: 16 };
  const workLeft = (learner) =>
    itemsOf(learner)
      .filter((item) => !isTicked(item))
      .map(({ part, tasks }) => `${tasks.length} in Part ${part}`)
      .sort();

  it('names its two weakest parts, and the skills missed most', () => {
    const { checkpoint } = workToCheckpoint(onRoadmap(900, 990), WEAK_IN_3_AND_5);
    expect(checkpoint.weakParts.toSorted()).toEqual([3, 5]);
    expect(checkpoint.weakSkills).toEqual(['g4a', 'detail', 'gist']);
  });

  it('adds one set for each, keeps the other ticks, and reopens when both are done', () => {
    const learner = onRoadmap(900, 990);
    workToCheckpoint(learner, WEAK_IN_3_AND_5);
    expect(workLeft(learner)).toEqual(['1 in Part 3', '1 in Part 5']);
    finish(learner, 'set', 'p5-3');
    expect(refusalOf(() => startTest(learner, CHECKPOINT))).toBe('plan-unfinished');
    finish(learner, 'set', 'p3-1');
    expect(isCheckpointOpen(learner)).toBe(true);
  });

  it('asks for new sets even if many were done beforehand', () => {
    const learner = onRoadmap(900, 990);
    for (const id of ['p3-1', 'p3-2', 'p5-1', 'p5-2', 'p5-3', 'p5-4']) finish(learner, 'set', id);
    workToCheckpoint(learner, WEAK_IN_3_AND_5);
    expect(workLeft(learner)).toEqual(['1 in Part 3', '1 in Part 5']);
  });

  it('that is failed again adds sets for the parts that were weakest this time', () => {
    const learner = onRoadmap(900, 990);
    workToCheckpoint(learner, WEAK_IN_3_AND_5);
    workToCheckpoint(learner, { 4: 1, 5: 1 });
    expect(workLeft(learner)).toEqual(['1 in Part 4', '1 in Part 5']);
  });
});

describe('a test from the bank', () => {
  it('keeps its best score, and leaves the roadmap alone', () => {
    const learner = onRoadmap(400, 600);
    finishPlan(learner);
    const { baseline, milestones } = learner.state.summary;
    sitTest(learner, FULL_TEST, { listening: 80, reading: 60 });
    const result = sitTest(learner, FULL_TEST, ALL_WRONG);
    expect(learner.state.questions.slots['full-1'].best).toBe(700);
    expect(learner.state.summary).toMatchObject({ baseline, milestones });
    expect(showsKeys(result)).toBe(true);
  });

  it('of one part shows how many were right, and no score', () => {
    const learner = signUp();
    const result = sitTest(learner, partTest(5), { 5: 21 });
    expect(result).toMatchObject({ score: null, tallies: { 5: { correct: 21, total: 30 } } });
    expect(learner.state.questions.tests).toEqual([]);
    expect(learner.state.questions.slots['full-1']).toBeUndefined();
  });

  it('begun before access lapsed may be finished after', () => {
    const learner = signUp();
    learner.now += 7 * DAY - HOUR;
    const attempt = startTest(learner, FULL_TEST);
    learner.now += 2 * HOUR;
    expect(hasAccess(learner)).toBe(false);
    expect(submit(learner, attempt).score.total).toBe(990);
  });
});

describe('a paper', () => {
  function startedDaysAgo(days) {
    const learner = signUp();
    const attempt = startTest(learner, PLACEMENT);
    waitDays(learner, days);
    const handIn = (frozenAfter = 20 * MINUTE, answers = answersFor(learner, attempt)) =>
      submit(learner, attempt, answers, attempt.startedAt + frozenAfter);
    return { learner, handIn };
  }

  it('frozen in time offline is scored when it arrives, days later', () => {
    expect(startedDaysAgo(3).handIn().score.total).toBe(990);
  });

  it('still unfinished after 24 hours has expired', () => {
    expect(refusalOf(() => startedDaysAgo(3).handIn(24 * HOUR + 1))).toBe('attempt-expired');
  });

  it('from a device whose clock is a year ahead is judged by the time of the server', () => {
    expect(startedDaysAgo(0).handIn(365 * DAY).score.total).toBe(990);
  });

  it('that arrives after a newer attempt was submitted is refused', () => {
    const { learner, handIn } = startedDaysAgo(2);
    placeAt(learner, 400);
    expect(refusalOf(handIn)).toBe('attempt-superseded');
  });

  it('that arrives while a newer attempt is open is scored, and leaves that one open', () => {
    const { learner, handIn } = startedDaysAgo(2);
    const newer = startTest(learner, PLACEMENT);
    expect(handIn().score.total).toBe(990);
    expect(resumableAttemptId(learner, PLACEMENT)).toBe(newer.id);
  });

  it('is graded on the questions that it was given, even if some were retired since', () => {
    const { learner, handIn } = startedDaysAgo(0);
    publish(learner, courseWithout('placement-1', 'placement-1-p3-q1'));
    expect(poolTallies(handIn().tallies)).toEqual({ correct: 40, total: 40 });
  });

  it.each([
    ['a question of another form', { 'placement-2-p5-q1': 0 }],
    ['a fifth option', { 'placement-1-p5-q1': 4 }],
    ['a fourth option in Part 2', { 'placement-1-p2-q1': 3 }],
  ])('that names %s is refused', (_, answers) => {
    expect(refusalOf(() => startedDaysAgo(0).handIn(0, answers))).toBe('bad-request');
  });
});
