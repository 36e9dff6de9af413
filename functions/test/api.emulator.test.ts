import { describe, expect, it } from 'vitest';
import { expiryOf } from '@/domain/access';
import { DAY } from '@/domain/calendar';
import { sumOf } from '@/domain/lists';
import { preferencesPath } from '@/domain/preferences';
import { stateOfMilestone } from '@/domain/roadmap';
import { adminOf } from '@/scripts/learners/seed';
import { STORIES } from '@/scripts/learners/stories';
import { TEST_STACK } from '@/scripts/stack/stack';
import { accountWith, callApi, newAccount } from './testing/emulators';
import { batchOf, CHECKPOINT, filledIn, receiptOf, studyDaily } from './testing/learners';

const HOME = { timeZone: 'Asia/Ho_Chi_Minh' };

const stateOf = async (account) => (await callApi(account, 'home', HOME)).result.update.documents;

const atOnce = (account, op, ...inputs) =>
  Promise.all(inputs.map((input) => callApi(account, op, input)));

const outcomesOf = (replies) =>
  replies.map(({ error }) => (error ? (error.details?.reason ?? error.status) : 'accepted')).sort();

const refusal = (status, reason) => ({ error: { status, details: { reason } } });

describe('the callable', () => {
  it('refuses a call with no token', async () => {
    const { uid } = await newAccount();
    expect(await callApi({ uid }, 'home', HOME)).toMatchObject(
      refusal('UNAUTHENTICATED', 'signed-out'),
    );
  });

  it('takes the learner from the token, not from the request', async () => {
    const [caller, other] = [await newAccount(), await newAccount()];
    expect(await callApi({ ...caller, uid: other.uid }, 'home', HOME)).toMatchObject(
      refusal('PERMISSION_DENIED', 'wrong-account'),
    );
  });

  it.each([
    ['bad-request', 'INVALID_ARGUMENT', 'setTarget', { target: '600' }],
    ['not-found', 'NOT_FOUND', 'result', { attemptId: 'no-such-attempt' }],
    ['access-expired', 'PERMISSION_DENIED', 'content', { refs: [{ kind: 'set', id: 'p5-01' }] }],
    ['target-not-step', 'FAILED_PRECONDITION', 'setTarget', { changeId: 'a', target: 601 }],
  ])('sends the reason %s under the status %s', async (reason, status, op, input) => {
    const account = await accountWith({
      daysAgo: 8,
      play: (learner) => learner.call('skipPlacement', null),
    });
    expect(await callApi(account, op, input)).toMatchObject(refusal(status, reason));
  });
});

describe('two devices at once', () => {
  it('open a new account with one trial of 7 days', async () => {
    const account = await newAccount();
    const replies = await atOnce(account, 'home', HOME, HOME);
    const { summary } = await stateOf(account);
    expect(replies.map(({ result }) => result.serverTime + 7 * DAY)).toContain(expiryOf(summary));
    expect(replies.map(({ result }) => result.update.documents.summary)).toEqual([
      summary,
      summary,
    ]);
  });

  it('lose none of the events that they sync', async () => {
    const account = await newAccount();
    const lessons = ['adverb-slots', 'noun-slots'];
    const batches = lessons.map((subtopicId) =>
      batchOf([{ type: 'lessonRead', subtopicId }], Date.now()),
    );
    await atOnce(account, 'sync', ...batches);
    expect((await stateOf(account)).grammar.lessonsRead.sort()).toEqual(lessons);
  });

  it('never overdraw the points', async () => {
    const account = await accountWith({ daysAgo: 7, play: (learner) => studyDaily(learner, 7) });
    const replies = await atOnce(
      account,
      'redeem',
      { changeId: 'a', days: 1 },
      { changeId: 'b', days: 1 },
    );
    expect(outcomesOf(replies)).toEqual(['accepted', 'not-enough-points']);

    const { summary } = await stateOf(account);
    const ledger = await callApi(account, 'ledger', { from: summary.ledgerLength });
    expect(summary.points).toBe(5 + 7 + 14 - 25);
    expect(sumOf(ledger.result.output, ({ delta }) => delta)).toBe(summary.points);
  });

  it("add one purchase's period and idle days once", async () => {
    const account = await accountWith(STORIES.expired);
    const receipt = receiptOf(account);
    const replies = await atOnce(account, 'renew', receipt, receipt);
    const expiresAt = expiryOf((await stateOf(account)).summary);
    const renewal = { periodDays: 30, creditDays: 8, expiresAt };
    expect(replies.map(({ result }) => result.output)).toEqual([renewal, renewal]);
    expect(replies.map(({ result }) => result.serverTime + 38 * DAY)).toContain(expiresAt);
  });

  it('get one result for a checkpoint, and pass one milestone', async () => {
    const account = await accountWith(STORIES['checkpoint-ready']);
    const paper = (await callApi(account, 'startTest', CHECKPOINT)).result.output;
    const papers = [1, 0.8].map((share) => filledIn(account.learner, paper, share));
    const [first, second] = await atOnce(account, 'submitTest', ...papers);
    expect(second.result.output).toEqual(first.result.output);

    const { summary, questions } = await stateOf(account);
    expect(summary.milestones.map(stateOfMilestone).filter((state) => state !== 'locked')).toEqual([
      'passed',
      'active',
    ]);
    expect(questions.tests.map(({ kind }) => kind)).toEqual(['placement', 'checkpoint']);
  });

  it('save two targets as one roadmap with one active milestone', async () => {
    const account = await newAccount();
    await callApi(account, 'skipPlacement', null);
    const replies = await atOnce(
      account,
      'setTarget',
      { changeId: 'a', target: 400 },
      { changeId: 'b', target: 390 },
    );
    expect(outcomesOf(replies)).toEqual(['accepted', 'accepted']);

    const { milestones, target } = (await stateOf(account)).summary;
    expect(milestones.map(({ toScore }) => toScore)).toEqual([325, 350, target]);
    expect(milestones.map(stateOfMilestone)).toEqual(['active', 'locked', 'locked']);
  });
});

it('deletion removes the data and the account, and its token brings nothing back', async () => {
  const { auth, firestore } = adminOf(TEST_STACK);
  const account = await accountWith(STORIES['checkpoint-ready']);
  const collections = async () =>
    (await firestore.doc(`learners/${account.uid}`).listCollections()).map(({ id }) => id);
  await firestore.doc(preferencesPath(account.uid)).set({ format: 1, language: 'vi' });
  expect(await collections()).toEqual(['attempts', 'changes', 'ledger', 'settings', 'state']);

  expect(await callApi(account, 'deleteAccount', null)).toMatchObject({ result: { output: null } });
  expect(await callApi(account, 'home', HOME)).toMatchObject(
    refusal('UNAUTHENTICATED', 'signed-out'),
  );
  expect(await collections()).toEqual([]);
  await expect(auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
