import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@/domain/api';
import { PASSWORD, seedLearner } from '@/scripts/learners/seed';
import { TEST_STACK, urlOf } from '@/scripts/stack/stack';

export const functionUrl = (name) =>
  `${urlOf(TEST_STACK, 'functions')}/${TEST_STACK.projectId}/${FUNCTIONS_REGION}/${name}`;

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Answers `{ result }` or `{ error }`, as the callable protocol does. */
export const callApi = ({ uid, idToken }, op, input, known = {}) =>
  post(
    functionUrl('api'),
    { data: { op, input, accountId: uid, known } },
    idToken && { Authorization: `Bearer ${idToken}` },
  );

async function authenticate(action, email) {
  const { localId: uid, idToken } = await post(
    `${urlOf(TEST_STACK, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=demo-key`,
    { email, password: PASSWORD, returnSecureToken: true },
  );
  return { uid, idToken };
}

const freshEmail = () => `server-${randomUUID()}@example.com`;

/** Signed in, and not yet known to the functions. */
export const newAccount = () => authenticate('signUp', freshEmail());

/** Signed in, with the records that the story leaves. */
export async function accountWith(story) {
  const email = freshEmail();
  const learner = await seedLearner(TEST_STACK, email, story);
  return { learner, ...(await authenticate('signInWithPassword', email)) };
}
