import { beforeAll, describe, expect, it, vi } from 'vitest';
import { times } from '@/domain/lists';
import { handleRequest, OPERATIONS } from '../src/api';
import {
  batchOf,
  copyOf,
  costOf,
  expiry,
  filledIn,
  FULL_TEST,
  outcomeOf,
  PART_TEST,
  receiptOf,
  recordsOf,
  send,
  studyDaily,
  withRoadmap,
} from './testing/learners';

const LESSON = { type: 'lessonRead', subtopicId: 'noun-slots' };
const BAD_IDS = ['', '..', '../other', 'a/b', '__proto__', 7, null];

/**
 * `input` makes a sound input from a learner's belongings, and `bad` lists unsound values for its
 * fields. `foreign` and `expired` are the outcomes for another learner's input and after expiry.
 */
const TABLE = {
  home: {
    input: () => ({ timeZone: 'Asia/Ho_Chi_Minh' }),
    bad: { timeZone: [7, null] },
  },
  sync: {
    input: ({ now }) => batchOf([LESSON], now),
    bad: { changeId: BAD_IDS, events: [null, 'none', {}] },
  },
  skipPlacement: { input: () => null },
  setTarget: {
    input: () => ({ changeId: 'change-1', target: 600 }),
    bad: { changeId: BAD_IDS, target: ['600', null, NaN, Infinity] },
  },
  startTest: {
    input: () => PART_TEST,
    bad: { kind: ['mock', null], formId: BAD_IDS, part: [0, 8, 1.5, '2'] },
    expired: 'access-expired',
  },
  submitTest: {
    input: ({ openPaper }) => openPaper,
    bad: {
      attemptId: BAD_IDS,
      answers: [null, [0], { q: -1 }, { q: 0.5 }, { q: 'A' }, { 'a/b': 0 }],
      finishedAt: [-1, 'now', null],
    },
    foreign: 'not-found',
  },
  result: {
    input: ({ submittedId }) => ({ attemptId: submittedId }),
    bad: { attemptId: BAD_IDS },
    foreign: 'not-found',
  },
  review: {
    input: ({ submittedId }) => ({ attemptId: submittedId }),
    bad: { attemptId: BAD_IDS },
    foreign: 'not-found',
    expired: 'access-expired',
  },
  content: {
    input: () => ({ refs: [{ kind: 'set', id: 'p5-01' }] }),
    bad: { refs: [null, ['p5-01'], [{ kind: 'form', id: 'full-1' }], [{ kind: 'set' }]] },
    expired: 'access-expired',
  },
  ledger: { input: () => ({ from: 3 }), bad: { from: [0, -1, 1.5, '3'] } },
  studyMonth: {
    input: () => ({ month: '2027-01' }),
    bad: { month: ['2027-1', '2027-01/x', 'January', 202701] },
  },
  redeem: {
    input: () => ({ changeId: 'change-1', days: 1 }),
    bad: { changeId: BAD_IDS, days: [0, -1, 0.5, '1'] },
  },
  renew: {
    input: receiptOf,
    bad: { store: BAD_IDS, transactionId: ['', 7], token: [null, {}] },
    foreign: 'receipt-of-another-account',
  },
  deleteAccount: { input: () => null },
};

/** Has points to spend, a submitted test and an open one. */
async function withBelongings(server) {
  const learner = await withRoadmap({ server });
  await studyDaily(learner, 7);
  const { attemptId: submittedId } = await learner.sit(PART_TEST);
  const openPaper = filledIn(learner, await learner.call('startTest', FULL_TEST));
  return Object.assign(learner, { submittedId, openPaper });
}

let owner, stranger;
beforeAll(async () => {
  owner = await withBelongings();
  stranger = await withBelongings(owner.server);
});

const refusedUnread = (reason) => ({ value: reason, reads: 0, writes: 0 });

function attempt(op, input, changes) {
  const learner = copyOf(owner);
  return costOf(learner, () => outcomeOf(send(learner, op, input, changes)));
}

describe.each(OPERATIONS)('%s', (op) => {
  const { input, bad = {}, foreign = 'accepted', expired = 'accepted' } = TABLE[op];

  it('serves a signed-in learner', async () => {
    expect(await attempt(op, input(owner))).toMatchObject({ value: 'accepted' });
  });

  it('refuses a call with no token', async () => {
    const { server, uid, now } = copyOf(owner);
    const data = { op, input: input(owner), accountId: uid, known: {} };
    const call = () => outcomeOf(handleRequest(server, { uid: undefined, now, data }));
    expect(await costOf({ server }, call)).toEqual(refusedUnread('signed-out'));
  });

  it('refuses a call that was meant for another account', async () => {
    expect(await attempt(op, input(stranger), { accountId: stranger.uid })).toEqual(
      refusedUnread('wrong-account'),
    );
  });

  it(`given another learner's ids, is ${foreign} and touches none of their records`, async () => {
    const caller = copyOf(stranger);
    const read = vi.spyOn(caller.server.documents, 'get');
    expect(await outcomeOf(caller.call(op, input(owner)))).toBe(foreign);
    expect(read).not.toHaveBeenCalledWith(expect.stringContaining(owner.uid));
    expect(recordsOf({ ...caller, uid: owner.uid })).toEqual(recordsOf(owner));
  });

  it(`at the moment of expiry, is ${expired}`, async () => {
    const learner = copyOf(owner);
    learner.now = expiry(learner);
    expect(await outcomeOf(learner.call(op, input(owner)))).toBe(expired);
  });

  it('refuses malformed input before it reads anything', async () => {
    const withBadField = Object.entries(bad).flatMap(([field, values]) =>
      [...values, undefined].map((value) => ({ ...input(owner), [field]: value })),
    );
    for (const malformed of [undefined, 'text', 7, [], {}, ...withBadField]) {
      expect(await attempt(op, malformed), JSON.stringify(malformed)).toEqual(
        refusedUnread('bad-request'),
      );
    }
  });
});

describe('a request', () => {
  it.each([
    { op: 'grantAccess' },
    { op: 'constructor' },
    { accountId: undefined },
    { known: null },
    { known: { receipts: 'a' } },
    { known: { summary: 7 } },
  ])('with %o is refused before any read', async (changes) => {
    expect(await attempt('skipPlacement', null, changes)).toEqual(refusedUnread('bad-request'));
  });

  it.each([[undefined], [null], ['home'], [[]]])('that is only %j is refused', async (data) => {
    const { server, uid, now } = owner;
    expect(await outcomeOf(handleRequest(server, { uid, now, data }))).toBe('bad-request');
  });
});

describe('stated limits', () => {
  const text = (length) => 'a'.repeat(length);
  const copies = (count, item) => times(count, () => item);
  const answers = (count) => ({
    ...owner.openPaper.answers,
    ...Object.fromEntries(times(count - 200, (index) => [`extra-${index}`, 0])),
  });

  it.each([
    [250, 'events in a batch', 'sync', (n) => batchOf(copies(n, LESSON), owner.now)],
    [25, 'items of content', 'content', (n) => ({ refs: copies(n, { kind: 'set', id: 'p5-01' }) })],
    [200, 'answers on a paper', 'submitTest', (n) => ({ answers: answers(n) })],
    [80, 'characters in an id', 'setTarget', (n) => ({ changeId: text(n) })],
    [80, 'characters in a transaction id', 'renew', (n) => ({ transactionId: text(n) })],
    [
      16_000,
      'characters in a receipt',
      'renew',
      (n) => ({ token: receiptOf(owner).token.padEnd(n) }),
    ],
    [64, 'characters in a time zone', 'home', (n) => ({ timeZone: text(n) })],
  ])('allow %i %s, and refuse more by that figure before any read', async (limit, _, op, sized) => {
    const inputOf = (size) => ({ ...TABLE[op].input(owner), ...sized(size) });
    expect(await attempt(op, inputOf(limit))).toMatchObject({ value: 'accepted' });
    expect(await attempt(op, inputOf(limit + 1))).toEqual(refusedUnread('bad-request'));
    await expect(send(owner, op, inputOf(limit + 1))).rejects.toThrow(String(limit));
  });

  it('refuse a request of over 256,000 bytes, however few its characters', async () => {
    const heavy = batchOf([{ ...LESSON, note: 'ệ'.repeat(90_000) }], owner.now);
    expect(await attempt('sync', heavy)).toEqual(refusedUnread('bad-request'));
    await expect(send(owner, 'sync', heavy)).rejects.toThrow('256000 bytes');
  });
});
