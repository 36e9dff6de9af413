import { describe, expect, it } from 'vitest';
import { expiryDay, expiryOf, hasAccess } from './access';
import { DAY, isoDateOf } from './calendar';
import { renewAccess } from './idleCredit';
import { apply, inVietnam, SIGN_UP, signUp, waitDays } from './testing/learner';

describe('a new account', () => {
  it.each([7, 14])('has access for a trial of %i days, and not a moment more', (trialDays) => {
    const learner = signUp({ trialDays });
    learner.now += trialDays * DAY - 1;
    expect(hasAccess(learner)).toBe(true);
    learner.now += 1;
    expect(hasAccess(learner)).toBe(false);
  });

  it('sees its expiry as a local date', () => {
    const learner = signUp({ now: inVietnam('2027-01-04 01:00') });
    expect(isoDateOf(expiryDay(learner))).toBe('2027-01-11');
  });
});

describe('a renewal', () => {
  it('before the expiry loses none of the days left', () => {
    const learner = signUp();
    waitDays(learner, 2);
    apply(learner, renewAccess, 30);
    apply(learner, renewAccess, 180);
    expect(expiryOf(learner.state.summary)).toBe(SIGN_UP + (7 + 30 + 180) * DAY);
  });

  it('after the expiry counts from now', () => {
    const learner = signUp();
    waitDays(learner, 100);
    apply(learner, renewAccess, 30);
    expect(expiryOf(learner.state.summary)).toBe(learner.now + 30 * DAY);
    expect(hasAccess(learner)).toBe(true);
  });
});
