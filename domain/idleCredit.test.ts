import { describe, expect, it } from 'vitest';
import { expiryOf } from './access';
import { DAY, dayOfIsoDate, HOUR, MINUTE, SECOND } from './calendar';
import { pendingCreditDays, renewAccess } from './idleCredit';
import { apply, inVietnam, NEW_YORK, SIGN_UP, signUp, waitDays } from './testing/learner';
import { liveDays, reportStudy } from './testing/study';

const idle = (days) => '.'.repeat(days);

function after(days, trialDays = 60) {
  const learner = signUp({ trialDays });
  liveDays(learner, days);
  return learner;
}

/** Renews for 30 days, and returns how many more than those the learner got. */
function extraDaysOnRenewal(learner) {
  const from = Math.max(learner.now, expiryOf(learner.state.summary));
  apply(learner, renewAccess, 30);
  return (expiryOf(learner.state.summary) - from) / DAY - 30;
}

describe('idle days', () => {
  it.each([
    [`S${idle(6)}S`, 0],
    [`S${idle(7)}S`, 7],
    [`S${idle(20)}`, 20],
    [`S${idle(6)}S${idle(6)}`, 0],
    [`S${idle(7)}S${idle(3)}S${idle(9)}`, 16],
  ])('in %s earn %i days of credit', (days, credit) => {
    expect(pendingCreditDays(after(days))).toBe(credit);
  });

  it('count only once they are over', () => {
    const learner = after('S');
    learner.now = inVietnam('2027-01-11 23:59');
    expect(pendingCreditDays(learner)).toBe(0);
    learner.now = inVietnam('2027-01-12 00:00');
    expect(pendingCreditDays(learner)).toBe(7);
  });

  it('include a day with 9 min 59 s of study', () => {
    const learner = after(`S${idle(7)}`);
    reportStudy(learner, SIGN_UP + 4 * DAY, 10 * MINUTE - SECOND);
    expect(pendingCreditDays(learner)).toBe(7);
  });

  it.each([
    [5, 0],
    [9, 9],
  ])('%i before the expiry and 20 after give %i', (before, credit) => {
    const learner = after(`S${idle(before + 1 + 20)}`, 1 + before);
    expect(extraDaysOnRenewal(learner)).toBe(credit);
  });

  it.each([
    ['00:00', 7],
    ['00:01', 0],
  ])('must lie wholly inside access: an unused week from %s gives %i', (time, credit) => {
    const learner = signUp({ now: inVietnam(`2027-01-04 ${time}`) });
    waitDays(learner, 20);
    expect(pendingCreditDays(learner)).toBe(credit);
  });

  it('do not run on over an hour without access', () => {
    const learner = after(`S${idle(4)}`, 5);
    learner.now += HOUR;
    apply(learner, renewAccess, 30);
    waitDays(learner, 6);
    expect(pendingCreditDays(learner)).toBe(0);
  });

  it('are dates, so a week that daylight saving shortens is still seven', () => {
    const now = Date.parse('2027-03-10T23:59-05:00');
    const learner = signUp({ now, offsets: NEW_YORK, trialDays: 30 });
    learner.now = Date.parse('2027-03-18T00:00-04:00');
    expect(pendingCreditDays(learner)).toBe(7);
  });
});

describe('idle credit', () => {
  it('of 8 days is added to the next renewal, marked applied, and not added again', () => {
    const learner = after(`S${idle(8)}S`);
    expect(extraDaysOnRenewal(learner)).toBe(8);
    expect(learner.state.summary.idle.applied).toEqual([
      {
        first: dayOfIsoDate('2027-01-05'),
        last: dayOfIsoDate('2027-01-12'),
        appliedAt: learner.now,
      },
    ]);
    expect(extraDaysOnRenewal(learner)).toBe(0);
  });

  it('for a run of 8, a renewal and then 3 more is 3 the next time', () => {
    const learner = after(`S${idle(8)}`);
    expect(extraDaysOnRenewal(learner)).toBe(8);
    liveDays(learner, `${idle(3)}S`);
    expect(extraDaysOnRenewal(learner)).toBe(3);
  });

  it('for a run of 4, a renewal and then 3 more is all 7 the next time', () => {
    const learner = after(`S${idle(4)}`);
    expect(extraDaysOnRenewal(learner)).toBe(0);
    liveDays(learner, idle(3));
    expect(extraDaysOnRenewal(learner)).toBe(7);
  });

  it('waits for a renewal that comes a year after the expiry', () => {
    expect(extraDaysOnRenewal(after(`S${idle(9)}S${idle(100)}S${idle(265)}`, 12))).toBe(9);
  });

  it.each([
    [1, 7],
    [4, 0],
  ])('of 8 days, when study on day %i of them syncs late, becomes %i', (day, credit) => {
    const learner = after(`S${idle(8)}`);
    reportStudy(learner, SIGN_UP + day * DAY);
    expect(pendingCreditDays(learner)).toBe(credit);
  });

  it('that was applied is not taken back by study that syncs late', () => {
    const learner = after(`S${idle(8)}`);
    apply(learner, renewAccess, 30);
    const { applied } = learner.state.summary.idle;
    reportStudy(learner, SIGN_UP + 4 * DAY);
    expect(expiryOf(learner.state.summary)).toBe(SIGN_UP + (60 + 30 + 8) * DAY);
    expect(learner.state.summary.idle.applied).toEqual(applied);
    expect(extraDaysOnRenewal(learner)).toBe(0);
  });
});
