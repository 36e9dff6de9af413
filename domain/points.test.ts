import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { expiryOf } from './access';
import { DAY } from './calendar';
import { pendingCreditDays } from './idleCredit';
import { postPoints, redeemPoints, redemptionOffer } from './points';
import { apply, refusalOf, SIGN_UP, signUp, waitDays } from './testing/learner';
import { between, check } from './testing/properties';

function withPoints(points, settings) {
  const learner = signUp(settings);
  apply(learner, postPoints, points, { reason: 'streak', streakLength: 1 });
  return learner;
}

describe('the offer for points', () => {
  it.each([
    [0, { days: 0, cost: 0, pointsMissing: 25 }],
    [24, { days: 0, cost: 0, pointsMissing: 1 }],
    [25, { days: 1, cost: 25, pointsMissing: 0 }],
    [56, { days: 2, cost: 50, pointsMissing: 0 }],
  ])('with %i of them, at 2,500 VND a day, is %j', (points, offer) => {
    expect(redemptionOffer(withPoints(points))).toEqual(offer);
  });

  it('is, at any price, the most days that they pay for, at the fewest points that do', () => {
    const property = fc.property(between(0, 2000), between(50, 9000), (points, dailyPriceVnd) => {
      const { days, cost } = redemptionOffer(withPoints(points, { dailyPriceVnd }));
      expect(cost).toBeLessThanOrEqual(points);
      expect(cost * 100).toBeGreaterThanOrEqual(days * dailyPriceVnd);
      expect((cost - 1) * 100).toBeLessThan(days * dailyPriceVnd);
      expect(points * 100).toBeLessThan((days + 1) * dailyPriceVnd);
    });
    check(property, 100);
  });
});

describe('using points', () => {
  it('extends access, charges what the days cost, and keeps the rest', () => {
    const learner = withPoints(56);
    apply(learner, redeemPoints, 2);
    expect(expiryOf(learner.state.summary)).toBe(SIGN_UP + 9 * DAY);
    expect(learner.state.summary.points).toBe(6);
    expect(learner.journal.ledger[1]).toMatchObject({ reason: 'redeem', delta: -50, days: 2 });
  });

  it('buys only the days that were confirmed, if more points came meanwhile', () => {
    const learner = withPoints(100);
    apply(learner, redeemPoints, 1);
    expect(learner.state.summary.points).toBe(75);
  });

  it('twice on one balance is refused the second time', () => {
    const learner = withPoints(49);
    apply(learner, redeemPoints, 1);
    expect(refusalOf(() => apply(learner, redeemPoints, 1))).toBe('not-enough-points');
  });

  it('works while expired, counts from now, and leaves idle credit for a renewal', () => {
    const learner = withPoints(25, { trialDays: 10 });
    waitDays(learner, 20);
    apply(learner, redeemPoints, 1);
    expect(expiryOf(learner.state.summary)).toBe(learner.now + DAY);
    expect(pendingCreditDays(learner)).toBe(9);
  });
});
