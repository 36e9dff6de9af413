import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from './calendar';
import { times } from './lists';
import { currentStreak } from './streaks';
import { inVietnam, NEW_YORK, SIGN_UP, signUp, waitDays } from './testing/learner';
import { check } from './testing/properties';
import { liveDays, reportStudy, studyFor } from './testing/study';

const rewardsOf = ({ journal }) => journal.ledger.map(({ delta }) => delta);

function after(days) {
  const learner = signUp();
  liveDays(learner, days);
  return learner;
}

function studyAt(learner, instants) {
  for (const instant of instants) {
    learner.now = instant;
    studyFor(learner, 10 * MINUTE);
  }
}

describe('a streak', () => {
  it('is 2 after study in Vietnam on Monday at 20:00 and Tuesday at 06:00', () => {
    const learner = signUp();
    studyAt(learner, ['2027-01-04 20:00', '2027-01-05 06:00'].map(inVietnam));
    expect(currentStreak(learner)).toBe(2);
  });

  it('counts dates: 47 hours may keep it, and 25 may break it', () => {
    const learner = signUp();
    studyAt(learner, ['2027-01-05 00:30', '2027-01-06 23:30'].map(inVietnam));
    expect(currentStreak(learner)).toBe(2);
    studyAt(learner, [inVietnam('2027-01-08 00:30')]);
    expect(currentStreak(learner)).toBe(1);
  });

  it.each([
    ['forward', ['2027-03-13T23:45-05:00', '2027-03-14T23:45-04:00', '2027-03-15T00:05-04:00']],
    ['back', ['2027-11-06T00:05-04:00', '2027-11-07T23:45-05:00', '2027-11-08T23:45-05:00']],
  ])('runs on when the clocks go %s', (_, sittings) => {
    const learner = signUp({ offsets: NEW_YORK });
    studyAt(learner, sittings.map(Date.parse));
    expect(currentStreak(learner)).toBe(3);
  });

  it('is alive until the day after its last is over', () => {
    const learner = after('SS');
    learner.now = inVietnam('2027-01-06 23:59');
    expect(currentStreak(learner)).toBe(2);
    learner.now = inVietnam('2027-01-07 00:00');
    expect(currentStreak(learner)).toBe(0);
  });

  it('has the same length in whatever order its days sync', () => {
    const property = fc.property(fc.shuffledSubarray(times(12, (day) => day)), (days) => {
      const learner = signUp();
      waitDays(learner, 12);
      for (const day of days) reportStudy(learner, SIGN_UP + day * DAY);
      const calendar = times(12, (day) => (days.includes(day) ? 'S' : '.')).join('');
      expect(currentStreak(learner)).toBe(calendar.split('.').at(-1).length);
    });
    check(property, 100);
  });
});

describe('streak points', () => {
  it('are 5 on the first day and 7 on the third, and the history lists both', () => {
    const learner = after('SSS');
    expect(learner.state.summary.points).toBe(12);
    expect(learner.journal.ledger).toMatchObject([
      { number: 1, reason: 'streak', streakLength: 1, delta: 5, at: inVietnam('2027-01-04 09:10') },
      { number: 2, reason: 'streak', streakLength: 3, delta: 7, at: inVietnam('2027-01-06 09:10') },
    ]);
    expect(learner.state.summary.lastReward).toMatchObject({ points: 7, streakLength: 3 });
  });

  it('are not paid again for more study on the same day', () => {
    const learner = signUp();
    times(3, () => studyFor(learner, HOUR));
    expect(rewardsOf(learner)).toEqual([5]);
  });

  it('are paid once for each tier over 120 days', () => {
    const learner = after('S'.repeat(120));
    expect(currentStreak(learner)).toBe(120);
    expect(rewardsOf(learner)).toEqual([5, 7, 14, 30, 75, 150, 300]);
  });

  it('start again after a break', () => {
    expect(rewardsOf(after('SSSS.SSS'))).toEqual([5, 7, 5, 7]);
  });

  it.each([
    ['S.S', [5, 5, 7]],
    ['SSS.S', [5, 7, 5]],
    ['S.SSS', [5, 5, 7]],
    ['SSS.SSS', [5, 7, 5, 7, 14]],
    ['.SS', [5, 7]],
  ])('for %s come to %j when the missing day syncs late', (days, rewards) => {
    const learner = after(days);
    reportStudy(learner, SIGN_UP + days.indexOf('.') * DAY);
    expect(currentStreak(learner)).toBe(days.length);
    expect(rewardsOf(learner)).toEqual(rewards);
  });
});
