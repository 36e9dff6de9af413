import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isCheckpointOpen } from './attempts';
import { DAY } from './calendar';
import { mistakesToReview, todaysTasks, wordsToReview } from './dailyTasks';
import { sumOf, times } from './lists';
import { setTarget } from './milestones';
import { DAILY_MINUTES_CHOICES, DEFAULT_PREFERENCES } from './preferences';
import { CHECKPOINT, passMilestones, sitTest } from './testing/exams';
import {
  apply,
  inEachPart,
  inVietnam,
  onRoadmap,
  recordAnswers,
  waitDays,
} from './testing/learner';
import { between, check } from './testing/properties';
import { answerTo, doTask, finish, finishPlan, send, viewWords } from './testing/study';

const nameOf = ({ kind, refId }) => (refId ? `${kind} ${refId}` : kind);
const tasksFor = (learner, minutes) => todaysTasks(learner, minutes).tasks;
const namesFor = (learner, minutes) => tasksFor(learner, minutes).map(nameOf);
const minutesOf = (tasks) => sumOf(tasks, ({ minutes }) => minutes);
const taskOfKind = (learner, kind) => tasksFor(learner, 45).find((task) => task.kind === kind);

function doTheDay(learner, minutes) {
  const tasks = tasksFor(learner, minutes);
  for (const task of tasks) doTask(learner, task);
  waitDays(learner, 1);
  return tasks;
}

function withReviewsDue() {
  const learner = onRoadmap(400, 600);
  viewWords(learner, 'v6');
  finish(learner, 'set', 'p1-1', { right: 7 });
  waitDays(learner, 1);
  return learner;
}

describe("today's tasks", () => {
  it('mix parts, vocabulary and grammar in the default 20 minutes', () => {
    expect(DEFAULT_PREFERENCES.dailyMinutes).toBe(20);
    expect(namesFor(onRoadmap(400, 600), 20).sort()).toEqual(['mid v1', 'set p5-1', 'theory g1a']);
  });

  it('hold due words and mistakes beside work on the plan', () => {
    const tasks = tasksFor(withReviewsDue(), 20);
    expect(tasks).toContainEqual(expect.objectContaining({ kind: 'wordReview', count: 12 }));
    expect(tasks).toContainEqual(expect.objectContaining({ kind: 'mistakes', count: 3 }));
    expect(tasks.some(({ refId, optional }) => refId && !optional)).toBe(true);
  });

  it('come as near to the daily minutes as whole tasks can, with none twice', () => {
    const anyMinutes = fc.constantFrom(...DAILY_MINUTES_CHOICES);
    const property = fc.property(between(0, 20), between(0, 3), anyMinutes, (right, days, goal) => {
      const learner = onRoadmap(900, 990, inEachPart([right, 20], [20 - right, 20]));
      times(days, () => doTheDay(learner, 30));
      const tasks = tasksFor(learner, goal);
      const longestDay = tasksFor(learner, 90);
      const gaps = longestDay.map((_, i) => Math.abs(minutesOf(longestDay.slice(0, i + 1)) - goal));
      expect(longestDay.slice(0, tasks.length)).toEqual(tasks);
      expect(Math.abs(minutesOf(tasks) - goal)).toBe(Math.min(...gaps));
      expect(Math.min(...gaps)).toBeLessThanOrEqual(7);
      expect(new Set(tasks.map(nameOf)).size).toBe(tasks.length);
      expect(tasks.filter(({ done, minutes }) => done || minutes < 1)).toEqual([]);
    });
    check(property, 60);
  });

  it('never put a step before the one that unlocks it, or optional work before the plan', () => {
    const learner = onRoadmap(400, 600, inEachPart([2, 10], [9, 10]));
    const tasks = tasksFor(learner, 90);
    const stepsOf = (id) => tasks.filter(({ refId }) => refId === id).map(({ kind }) => kind);
    expect(['v1', 'v2'].flatMap(stepsOf)).toEqual(['mid', 'end', 'mid', 'end']);
    expect(['g1a', 'g1b'].flatMap(stepsOf)).toEqual(['theory', 'practice', 'theory', 'practice']);
    expect(tasks.findIndex(({ optional }) => optional)).toBe(4 + 4 + 4);
  });

  it('stay put and tick off one by one, each offering the next', () => {
    const learner = withReviewsDue();
    const morning = tasksFor(learner, 45);
    morning.forEach((task, index) => {
      expect(todaysTasks(learner, 45)).toMatchObject({ next: task, allDone: false });
      doTask(learner, task);
      expect(tasksFor(learner, 45)).toEqual(
        morning.map((one, i) => ({ ...one, done: i <= index })),
      );
    });
    const { allDone, next } = todaysTasks(learner, 45);
    expect(allDone).toBe(true);
    expect(morning.map(nameOf)).not.toContain(nameOf(next));
  });

  it("stay put through other study, a new target, and yesterday's answers arriving", () => {
    const learner = withReviewsDue();
    const morning = tasksFor(learner, 45);
    finish(learner, 'set', 'p4-1', { right: 0 });
    apply(learner, setTarget, 800);
    finish(learner, 'set', 'p6-1', { at: learner.now - DAY });
    expect(tasksFor(learner, 45)).toEqual(morning);
  });

  it('tick a quiz only when it is passed, and a review only when it is through', () => {
    const learner = withReviewsDue();
    finish(learner, 'theory', 'g1a', { right: 3 });
    send(learner, [answerTo(learner, 'wordReview', 'v6-w1', true)]);
    expect(taskOfKind(learner, 'theory')).toMatchObject({ refId: 'g1a', done: false });
    expect(taskOfKind(learner, 'wordReview')).toMatchObject({ count: 12, done: false });
  });

  it('tick the mistakes once each was tried, right or wrong', () => {
    const learner = withReviewsDue();
    for (const { questionId } of mistakesToReview(learner)) {
      send(learner, [answerTo(learner, 'mistakes', questionId, false)]);
    }
    expect(taskOfKind(learner, 'mistakes').done).toBe(true);
  });

  it('are dealt anew at local midnight', () => {
    const learner = onRoadmap(400, 600);
    for (const task of tasksFor(learner, 20)) doTask(learner, task);
    learner.now = inVietnam('2027-01-04 23:59');
    expect(todaysTasks(learner, 20).allDone).toBe(true);
    learner.now = inVietnam('2027-01-05 00:00');
    expect(tasksFor(learner, 20).map(({ done }) => done)).not.toContain(true);
  });

  it('begin with the section that is furthest behind', () => {
    const learner = onRoadmap(400, 600);
    finish(learner, 'set', 'p5-1');
    finish(learner, 'mid', 'v1');
    waitDays(learner, 1);
    expect(namesFor(learner, 10)[0]).toBe('theory g1a');
  });

  it.each([10, 20, 60])('lead to the checkpoint within a fortnight at %i minutes', (minutes) => {
    const learner = onRoadmap(400, 600);
    for (let day = 0; day < 14 && !isCheckpointOpen(learner); day++) doTheDay(learner, minutes);
    expect(isCheckpointOpen(learner)).toBe(true);
  });
});

describe('once the plan is done', () => {
  function withPlanDone(rightOf60) {
    const learner = onRoadmap(700, 900);
    finish(learner, 'set', 'p5-1', { right: 4 });
    finishPlan(learner);
    recordAnswers(learner, inEachPart([rightOf60, 60], [57, 60]));
    waitDays(learner, 1);
    return learner;
  }

  it('due reviews and mistakes do not hold back the checkpoint', () => {
    const learner = withPlanDone(57);
    expect(wordsToReview(learner)).not.toEqual([]);
    expect(mistakesToReview(learner)).not.toEqual([]);
    expect(isCheckpointOpen(learner)).toBe(true);
  });

  it('a learner who looks ready is led to the checkpoint', () => {
    expect(todaysTasks(withPlanDone(57), 20).next).toMatchObject({
      kind: 'checkpoint',
      minutes: 36,
    });
  });

  it('one who does not gets weak parts, the next words and the grammar behind mistakes', () => {
    const tasks = tasksFor(withPlanDone(10), 60).filter(({ refId }) => refId);
    expect(tasks.map(nameOf)).toEqual(
      expect.arrayContaining(['set p3-1', 'set p4-1', 'mid v3', 'theory g4a']),
    );
    expect(tasks.filter(({ optional }) => !optional)).toEqual([]);
  });

  it('parts, words and grammar take turns to lead, so short days reach all three', () => {
    const learner = withPlanDone(10);
    const leaders = times(3, () => {
      waitDays(learner, 1);
      return todaysTasks(learner, 10).next.kind;
    });
    expect(leaders.sort()).toEqual(['mid', 'set', 'theory']);
  });

  it('short days move through the parts, and do not drill the weakest alone', () => {
    const learner = withPlanDone(10);
    const sets = times(12, () => doTheDay(learner, 10))
      .flat()
      .filter(({ kind }) => kind === 'set');
    expect(new Set(sets.map(({ refId }) => refId.slice(0, 2))).size).toBeGreaterThanOrEqual(3);
  });

  it('each further day brings work that the learner has not done before', () => {
    const learner = withPlanDone(0);
    const seen = new Set(['wordReview', 'mistakes', 'checkpoint']);
    times(12, () => {
      const fresh = doTheDay(learner, 20).filter((task) => !seen.has(nameOf(task)));
      expect(fresh).not.toEqual([]);
      for (const task of fresh) seen.add(nameOf(task));
      recordAnswers(learner, inEachPart([0, 60], [57, 60]));
    });
  });

  it('a failed checkpoint brings its extra sets the same day', () => {
    const learner = withPlanDone(57);
    doTask(learner, { kind: 'wordReview' });
    sitTest(learner, CHECKPOINT, { 3: 0, 4: 0 });
    const required = tasksFor(learner, 30).filter(({ refId, optional }) => refId && !optional);
    expect(required.map(nameOf)).toEqual(['set p3-1', 'set p4-1']);
  });

  it('a passed checkpoint brings the next plan the same day, but no second word review', () => {
    const learner = withPlanDone(57);
    doTask(learner, { kind: 'wordReview' });
    sitTest(learner, CHECKPOINT);
    viewWords(learner, 'v3', [1]);
    expect(namesFor(learner, 45)).toEqual(expect.arrayContaining(['mid v3', 'theory g2a']));
    expect(namesFor(learner, 90)).not.toContain('checkpoint');
    expect(taskOfKind(learner, 'wordReview').done).toBe(true);
  });
});

describe('once the target is reached', () => {
  it('each day still offers free study', () => {
    const learner = onRoadmap(400, 425);
    passMilestones(learner, 1);
    expect(todaysTasks(learner, 20).next).toMatchObject({ optional: true, done: false });
  });
});
