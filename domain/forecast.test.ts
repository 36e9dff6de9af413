import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isCheckpointOpen } from './attempts';
import { todaysTasks } from './dailyTasks';
import { finishDay, minutesNeeded, roadmapStops } from './forecast';
import { todayOf } from './learner';
import { activeMilestone } from './roadmap';
import { ALL_WRONG, CHECKPOINT, passMilestones, sitTest } from './testing/exams';
import { itemsOf, onRoadmap, waitDays } from './testing/learner';
import { between, check } from './testing/properties';
import { doTask, finishPlan } from './testing/study';

const minutesAway = (learner) => roadmapStops(learner).map((stop) => stop.minutesAway);

describe('the stops of a roadmap', () => {
  it('show each milestone with its number, state and completion', () => {
    const learner = onRoadmap(400, 500);
    passMilestones(learner, 1);
    finishPlan(learner);
    expect(roadmapStops(learner)).toMatchObject([
      { number: 1, toScore: 425, state: 'passed', completion: 100, minutesAway: 0 },
      { number: 2, toScore: 450, state: 'active', completion: 100, minutesAway: 36 },
      { number: 3, toScore: 500, state: 'locked', completion: 0 },
    ]);
  });

  it('each lie a plan and a checkpoint beyond the one before, all the way to 990', () => {
    const minutes = minutesAway(onRoadmap(10, 990));
    expect(minutes).toHaveLength(21);
    minutes.forEach((away, index) => expect(away).toBeGreaterThan((minutes[index - 1] ?? 0) + 36));
  });

  it('all come nearer by the length of a finished task', () => {
    const learner = onRoadmap(400, 600);
    const before = minutesAway(learner);
    const [task] = itemsOf(learner).find(({ kind }) => kind === 'vocab').tasks;
    doTask(learner, task);
    expect(minutesAway(learner)).toEqual(before.map((minutes) => minutes - task.minutes));
  });

  it('move away when a failed checkpoint adds sets', () => {
    const learner = onRoadmap(400, 600);
    finishPlan(learner);
    sitTest(learner, CHECKPOINT, ALL_WRONG);
    expect(minutesAway(learner)[0]).toBeGreaterThan(36);
  });
});

describe('a forecast', () => {
  const beginner = onRoadmap(10, 990);
  const today = todayOf(beginner);
  const anyStop = fc.constantFrom(...roadmapStops(beginner));

  it('is never in the past, and never later for more minutes a day', () => {
    check(
      fc.property(anyStop, between(10, 90), between(1, 60), (stop, minutes, more) => {
        const sooner = finishDay(beginner, stop, minutes + more);
        expect(sooner).toBeGreaterThanOrEqual(today);
        expect(sooner).toBeLessThanOrEqual(finishDay(beginner, stop, minutes));
      }),
    );
  });

  it('gives the fewest daily minutes that finish before the day of the exam', () => {
    check(
      fc.property(anyStop, between(today + 1, today + 400), (stop, examDay) => {
        const minutes = minutesNeeded(beginner, stop, examDay);
        expect(finishDay(beginner, stop, minutes)).toBeLessThan(examDay);
        expect(finishDay(beginner, stop, minutes - 1)).toBeGreaterThanOrEqual(examDay);
      }),
    );
  });

  it('gives no minutes for an exam today or in the past', () => {
    const [stop] = roadmapStops(beginner);
    expect(minutesNeeded(beginner, stop, today)).toBeNull();
    expect(minutesNeeded(beginner, stop, today - 30)).toBeNull();
  });

  it.each([10, 20, 45, 90])(
    'is within a third of the days that a learner takes at %i minutes a day',
    (minutes) => {
      const learner = onRoadmap(400, 600);
      const daysForecast = finishDay(learner, roadmapStops(learner).at(-1), minutes) - today + 1;
      while (activeMilestone(learner.state) && todayOf(learner) < today + 200) {
        const isCheckpointDay = isCheckpointOpen(learner);
        if (isCheckpointDay) sitTest(learner, CHECKPOINT);
        else for (const task of todaysTasks(learner, minutes).tasks) doTask(learner, task);
        waitDays(learner, isCheckpointDay ? Math.ceil(36 / minutes) : 1);
      }
      const daysTaken = todayOf(learner) - today;
      expect(Math.abs(daysForecast - daysTaken)).toBeLessThanOrEqual(daysTaken / 3);
    },
  );
});
