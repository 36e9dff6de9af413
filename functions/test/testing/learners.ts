import { randomUUID } from 'node:crypto';
import { expiryOf } from '@/domain/access';
import { TEST_STORE } from '@/domain/api';
import { Refusal } from '@/domain/refusal';
import { handleRequest } from '@/functions/src/api';
import { ability, answersTo } from '@/scripts/learners/answers';
import { memoryServer } from '@/scripts/learners/memoryServer';
import { everyDay } from '@/scripts/learners/stories';
import { VirtualLearner } from '@/scripts/learners/virtualLearner';

export const inVietnam = (time) => Date.parse(`${time}+07:00`);

/** A Monday. */
export const SIGN_UP = inVietnam('2027-01-04T09:00');

export const PLACEMENT = { kind: 'placement' };
export const CHECKPOINT = { kind: 'checkpoint' };
export const FULL_TEST = { kind: 'full', formId: 'full-1' };
export const PART_TEST = { kind: 'part', formId: 'full-2', part: 2 };

export async function signUp({ server = memoryServer(), now = SIGN_UP, timeZone } = {}) {
  const learner = new VirtualLearner(server, randomUUID(), now);
  await learner.openApp(timeZone);
  return learner;
}

/** Has skipped the placement, so the roadmap runs from 300 to 500. */
export async function withRoadmap(options) {
  const learner = await signUp(options);
  await learner.call('skipPlacement', null);
  await learner.setTarget(500);
  return learner;
}

export async function atCheckpoint(options) {
  const learner = await withRoadmap(options);
  await learner.finishPlan();
  return learner;
}

/** The same learner at the same moment, on a copy of the server. */
export function copyOf(learner) {
  const server = memoryServer(learner.server.library);
  learner.server.documents.forEach((fields, path) => server.documents.set(path, fields));
  const { uid, now, state, known } = learner;
  return Object.assign(new VirtualLearner(server, uid, now), { state, known });
}

export const expiry = (learner) => expiryOf(learner.state.summary);

export const studyDaily = (learner, days) => everyDay(learner, days, () => learner.spend(10));

/** The whole reply. The learner does not take it in. */
export function send(learner, op, input, changes = {}) {
  const { server, uid, now, known } = learner;
  const data = { op, input, accountId: uid, known, ...changes };
  return handleRequest(server, { uid, now, data });
}

export const batchOf = (actions, at) => ({
  changeId: randomUUID(),
  events: actions.map((action) => ({ id: randomUUID(), at, ...action })),
});

export const sync = (learner, actions, at = learner.now) =>
  learner.call('sync', batchOf(actions, at));

/** The answers of one go at a set or quiz, the given share of them right. */
export function runOf(learner, kind, refId, share = 1) {
  const run = { type: 'answer', activity: kind, runId: randomUUID(), assisted: false };
  return answersTo({ kind, refId }, learner, learner.server.library, ability(share)).map(
    (answer) => ({ ...run, ...answer }),
  );
}

export const groupsOn = (paper) => paper.sections.flatMap(({ groups }) => groups);

export const filledIn = (learner, paper, share = 1) => ({
  attemptId: paper.attemptId,
  answers: learner.answersFor(paper, ability(share)),
  finishedAt: learner.now,
});

export const receiptOf = ({ uid }, productId = 'access-30') => ({
  store: TEST_STORE,
  transactionId: randomUUID(),
  token: JSON.stringify({ productId, accountId: uid }),
});

/** `accepted`, or the reason for a refusal. Any other error fails the test. */
export const outcomeOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => (error instanceof Refusal ? error.reason : Promise.reject(error)),
  );

export async function costOf({ server: { counts } }, work) {
  const before = { ...counts };
  const value = await work();
  return { value, reads: counts.reads - before.reads, writes: counts.writes - before.writes };
}

export const recordsOf = ({ server, uid }) =>
  [...server.documents].filter(([path]) => path.startsWith(`learners/${uid}/`));
