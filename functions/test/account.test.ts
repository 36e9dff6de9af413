import { describe, expect, it, vi } from 'vitest';
import { DAY, HOUR } from '@/domain/calendar';
import { pendingCreditDays } from '@/domain/idleCredit';
import { sumOf, times } from '@/domain/lists';
import { preferencesPath } from '@/domain/preferences';
import { receiptVerifiers } from '../src/receipts';
import {
  atCheckpoint,
  CHECKPOINT,
  costOf,
  expiry,
  FULL_TEST,
  outcomeOf,
  PART_TEST,
  PLACEMENT,
  receiptOf,
  recordsOf,
  SIGN_UP,
  signUp,
  studyDaily,
} from './testing/learners';

const redeem = (learner, days, changeId = 'change-1') => learner.call('redeem', { changeId, days });

describe('access', () => {
  const ARTICLE = { kind: 'article', id: 'p1-action-or-state' };

  it('begins with one trial of 7 days, which opening the app again does not renew', async () => {
    const learner = await signUp();
    learner.now += 100 * DAY;
    await learner.openApp();
    expect(expiry(learner)).toBe(SIGN_UP + 7 * DAY);
  });

  it.each([
    { kind: 'set', id: 'p5-01' },
    { kind: 'vocab', id: 'office-life' },
    { kind: 'subtopic', id: 'noun-slots' },
    { kind: 'wordIndex', id: 'all' },
  ])(
    'to $kind content ends at the expiry, even beside an article, until a renewal',
    async (ref) => {
      const learner = await signUp();
      const open = (...refs) => outcomeOf(learner.call('content', { refs }));
      learner.now = expiry(learner) - 1;
      expect(await open(ref)).toBe('accepted');
      learner.now += 1;
      expect(await open(ARTICLE, ref)).toBe('access-expired');
      await learner.renew('access-30');
      expect(await open(ref)).toBe('accepted');
    },
  );

  it.each([CHECKPOINT, FULL_TEST, PART_TEST])('is needed to start a $kind test', async (test) => {
    const learner = await atCheckpoint();
    learner.now = expiry(learner);
    expect(await outcomeOf(learner.call('startTest', test))).toBe('access-expired');
  });

  it('is not needed for strategies, the placement or its review', async () => {
    const learner = await signUp();
    learner.now += 10 * DAY;
    expect(await learner.call('content', { refs: [ARTICLE] })).toMatchObject([{ id: ARTICLE.id }]);
    const { attemptId } = await learner.sit(PLACEMENT);
    expect(await outcomeOf(learner.call('review', { attemptId }))).toBe('accepted');
  });
});

describe('a purchase', () => {
  it.each([
    ['access-30', 30],
    ['access-180', 180],
  ])('of %s adds %i days to what is left', async (productId, periodDays) => {
    const learner = await signUp();
    const expiresAt = SIGN_UP + (7 + periodDays) * DAY;
    expect(await learner.renew(productId)).toEqual({ periodDays, creditDays: 0, expiresAt });
    expect(expiry(learner)).toBe(expiresAt);
  });

  it('after a lapse runs from now, and credits none of the days without access', async () => {
    const learner = await signUp();
    learner.now += 27 * DAY;
    await learner.renew('access-30');
    expect(expiry(learner)).toBe(learner.now + 30 * DAY);
  });

  it('adds its period and 8 idle days once, however often it is sent', async () => {
    const learner = await signUp();
    await learner.renew('access-30');
    learner.now += 9 * DAY;
    const receipt = receiptOf(learner);
    const renewal = { periodDays: 30, creditDays: 8, expiresAt: expiry(learner) + 38 * DAY };
    expect(await learner.call('renew', receipt)).toEqual(renewal);

    learner.now += HOUR;
    expect(await costOf(learner, () => learner.call('renew', receipt))).toMatchObject({
      value: renewal,
      writes: 0,
    });
    expect(expiry(learner)).toBe(renewal.expiresAt);
    expect(await learner.renew('access-30')).toMatchObject({ creditDays: 0 });
    learner.now += 3 * DAY;
    expect(await learner.renew('access-30')).toMatchObject({ creditDays: 3 });
  });

  it('gives another account nothing, before or after the buyer presents it', async () => {
    const buyer = await signUp();
    const other = await signUp({ server: buyer.server });
    const receipt = receiptOf(buyer);
    const relabelled = { ...receipt, token: receiptOf(other).token };
    expect(await outcomeOf(other.call('renew', receipt))).toBe('receipt-of-another-account');
    expect(await outcomeOf(buyer.call('renew', receipt))).toBe('accepted');
    expect(await outcomeOf(other.call('renew', relabelled))).toBe('receipt-of-another-account');
    await other.openApp();
    expect(expiry(other)).toBe(SIGN_UP + 7 * DAY);
  });

  it("is known by the store's transaction id, not by the one that the app sends", async () => {
    const learner = await signUp();
    const purchase = { productId: 'access-30', accountId: learner.uid, transactionId: 'GPA.1/2' };
    learner.server.verifiers.set('play', { verify: async () => purchase });
    for (const transactionId of ['first', 'second']) {
      await learner.call('renew', { store: 'play', transactionId, token: 'signed' });
    }
    expect(expiry(learner)).toBe(SIGN_UP + 37 * DAY);
  });

  it.each([
    ['an unknown product', (learner) => receiptOf(learner, 'access-9999'), 'receipt-invalid'],
    ['a garbled token', () => ({ token: '{' }), 'receipt-invalid'],
    ['a store that has no verifier', () => ({ store: 'play' }), 'store-unavailable'],
  ])('with %s changes nothing', async (_, spoil, reason) => {
    const learner = await signUp();
    const renew = () =>
      outcomeOf(learner.call('renew', { ...receiptOf(learner), ...spoil(learner) }));
    expect(await costOf(learner, renew)).toMatchObject({ value: reason, writes: 0 });
  });

  it.each([{}, { FUNCTIONS_EMULATOR: 'false' }])(
    'from the test store is refused outside the emulator (%j)',
    async (environment) => {
      const learner = await signUp();
      learner.server.verifiers = receiptVerifiers(environment);
      expect(await outcomeOf(learner.renew('access-30'))).toBe('store-unavailable');
    },
  );
});

describe('points', () => {
  async function with26Points() {
    const learner = await signUp();
    await studyDaily(learner, 7);
    return learner;
  }

  it('are earned on days 1, 3 and 7 of a streak, and listed newest first', async () => {
    const learner = await with26Points();
    expect(learner.state.summary).toMatchObject({ points: 26, ledgerLength: 3 });
    expect(await learner.call('ledger', { from: 3 })).toMatchObject([
      { reason: 'streak', streakLength: 7, delta: 14 },
      { reason: 'streak', streakLength: 3, delta: 7 },
      { reason: 'streak', streakLength: 1, delta: 5 },
    ]);
  });

  it('buy a day for 25, once, however often the redemption is sent', async () => {
    const learner = await signUp();
    await learner.renew('access-30');
    await studyDaily(learner, 14);
    await redeem(learner, 1);
    expect(await costOf(learner, () => redeem(learner, 1))).toMatchObject({ writes: 0 });
    expect(learner.state.summary.points).toBe(56 - 25);
    expect(expiry(learner)).toBe(SIGN_UP + 38 * DAY);
  });

  it('cannot be overdrawn', async () => {
    const learner = await with26Points();
    expect(await outcomeOf(redeem(learner, 2))).toBe('not-enough-points');
    expect(await outcomeOf(redeem(learner, 1))).toBe('accepted');
    expect(await outcomeOf(redeem(learner, 1, 'change-2'))).toBe('not-enough-points');
  });

  it('reopen a lapsed account from now, and leave its idle days for a renewal', async () => {
    const learner = await with26Points();
    await learner.renew('access-30');
    learner.now += 100 * DAY;
    await redeem(learner, 1);
    expect(expiry(learner)).toBe(learner.now + DAY);
    expect(pendingCreditDays(learner)).toBe(30);
  });

  it('have a history that comes in pages and sums to the balance', async () => {
    const learner = await signUp();
    for (let streak = 0; streak < 24; streak++) {
      await learner.spend(10);
      learner.now += 2 * DAY;
    }
    await redeem(learner, 2);
    const first = await learner.call('ledger', { from: learner.state.summary.ledgerLength });
    const history = [
      ...first,
      ...(await learner.call('ledger', { from: first.at(-1).number - 1 })),
    ];
    expect(history.map(({ number }) => number)).toEqual(times(25, (index) => 25 - index));
    expect(sumOf(history, ({ delta }) => delta)).toBe(24 * 5 - 50);
    expect(learner.state.summary.points).toBe(24 * 5 - 50);
  });
});

it('Home brings the preferences that another device saved', async () => {
  const learner = await signUp();
  expect(await learner.openApp()).toEqual({ preferences: {} });
  learner.server.documents.set(preferencesPath(learner.uid), { format: 1, dailyMinutes: 45 });
  expect(await learner.openApp()).toEqual({ preferences: { dailyMinutes: 45 } });
});

describe('deleting an account', () => {
  it('removes it with every record, and may be repeated', async () => {
    const learner = await atCheckpoint();
    await learner.sit(CHECKPOINT);
    await learner.call('deleteAccount', null);
    expect(recordsOf(learner)).toEqual([]);
    expect(await learner.server.accounts.exists(learner.uid)).toBe(false);
    expect(await outcomeOf(learner.call('deleteAccount', null))).toBe('accepted');
  });

  it('leaves another device, whose token is still valid, no way to bring it back', async () => {
    const learner = await signUp();
    await learner.call('deleteAccount', null);
    expect(await outcomeOf(learner.openApp())).toBe('signed-out');
    expect(await outcomeOf(learner.spend(10))).toBe('signed-out');
    expect(recordsOf(learner)).toEqual([]);
  });

  it('also removes what another device wrote in the middle of it', async () => {
    const learner = await signUp();
    const { accounts } = learner.server;
    vi.spyOn(accounts, 'remove').mockImplementationOnce(async (uid) => {
      await learner.spend(10);
      await accounts.remove(uid);
    });
    await learner.call('deleteAccount', null);
    expect(recordsOf(learner)).toEqual([]);
  });

  it('does not free its purchases for a new account', async () => {
    const learner = await signUp();
    const receipt = receiptOf(learner);
    await learner.call('renew', receipt);
    await learner.call('deleteAccount', null);
    const next = await signUp({ server: learner.server });
    const relabelled = { ...receipt, token: receiptOf(next).token };
    expect(await outcomeOf(next.call('renew', relabelled))).toBe('receipt-of-another-account');
  });
});
