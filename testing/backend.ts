import { DAY } from '@/domain/calendar';
import { Failure } from '@/domain/failure';
import { preferencesPath } from '@/domain/preferences';
import { STORAGE_FORMAT } from '@/domain/state';
import { handleRequest } from '@/functions/src/api';
import { contentIn } from '@/scripts/learners/answers';
import { memoryServer } from '@/scripts/learners/memoryServer';
import { VirtualLearner } from '@/scripts/learners/virtualLearner';
import { network } from '@/services/network';

jest.mock('@/scripts/content/compile', () => ({
  compileCourse: () => ({ course: jest.requireActual(process.env.COMPILED_COURSE) }),
}));

export const ACCOUNT = { id: 'lan', email: 'lan@example.com' };
export const PASSWORD = 'study-every-day';

const server = memoryServer();
const played = new Map();

export const { catalog } = server.library;
export const content = (kind, id) => contentIn(server.library, kind, id);

/** Leaves the server as the story does, and returns its learner as on another device. */
export async function seed(story) {
  const learner = new VirtualLearner(server, ACCOUNT.id, Date.now() - story.daysAgo * DAY);
  server.documents.clear();
  if (!played.has(story)) {
    await learner.openApp();
    await story.play(learner);
    played.set(story, [...server.documents]);
  }
  for (const [path, fields] of played.get(story)) server.documents.set(path, fields);
  learner.now = Date.now();
  await learner.openApp();
  return learner;
}

let signedIn = null;
let observer;

export function signInAs(account) {
  signedIn = account;
  observer?.(account);
}

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** In place of `services/backend`. */
export const backend = {
  authService: {
    async signIn({ email, password }) {
      if (email !== ACCOUNT.email || password !== PASSWORD) throw new Failure('wrong-credentials');
      signInAs(ACCOUNT);
    },
    signOut: async () => signInAs(null),
    observe: async (listener) => (observer = listener)(signedIn),
  },

  async callApi(request) {
    if (!network.isOnline()) throw new Failure('offline');
    const call = { uid: signedIn?.id, now: Date.now(), data: overTheWire(request) };
    return overTheWire(await handleRequest(server, call));
  },

  async uploadPreferences(accountId, choices) {
    const path = preferencesPath(accountId);
    server.documents.set(path, {
      ...server.documents.get(path),
      ...choices,
      format: STORAGE_FORMAT,
    });
  },
};
