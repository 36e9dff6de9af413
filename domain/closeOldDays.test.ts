import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from './calendar';
import { closeOldDays } from './closeOldDays';
import { renewAccess } from './idleCredit';
import { todayOf } from './learner';
import { times } from './lists';
import { currentStreak } from './streaks';
import { apply, SIGN_UP, signUp, waitDays } from './testing/learner';
import { liveDays, reportStudy, studyFor } from './testing/study';

describe('closing old days', () => {
  it('moves a day to the log once, when late study can no longer reach it', () => {
    const learner = signUp();
    const day = todayOf(learner);
    studyFor(learner, 4 * MINUTE);
    waitDays(learner, 30);
    apply(learner, closeOldDays);
    expect(learner.journal.closedDays).toEqual([]);
    times(2, () => {
      waitDays(learner, 1);
      apply(learner, closeOldDays);
      expect(learner.journal.closedDays).toEqual([{ day, activeMs: 4 * MINUTE }]);
    });
    expect(learner.state.summary.openDays).toEqual([]);
  });

  it('writes nothing the second time in a day', () => {
    const learner = signUp();
    waitDays(learner, 50);
    apply(learner, closeOldDays);
    const { state } = learner;
    learner.now += MINUTE;
    apply(learner, closeOldDays);
    expect(learner.state).toBe(state);
  });

  it('lets the oldest day that can still sync join the closed streak before it', () => {
    const learner = signUp();
    liveDays(learner, `SS.${'S'.repeat(29)}`);
    reportStudy(learner, SIGN_UP + 2 * DAY);
    expect(learner.journal.closedDays).toHaveLength(2);
    expect(currentStreak(learner)).toBe(32);
  });

  it('keeps the summary from growing over years of study, lapses and renewals', () => {
    const learner = signUp();
    const sizes = times(30, () => {
      apply(learner, renewAccess, 10);
      liveDays(learner, `SSS.S${'.'.repeat(8)}S.S.S.S${'.'.repeat(15)}`);
      return JSON.stringify(learner.state.summary).length;
    });
    expect(sizes[29]).toBeLessThan(sizes[14] * 1.02);
  });
});
