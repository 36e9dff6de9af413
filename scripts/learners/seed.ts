import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { DAY, HOUR } from '@/domain/calendar';
import { inChunks } from '@/domain/lists';
import { firestoreDatabase } from '@/functions/src/database';
import { addressOf, type Stack } from '../stack/stack';
import { memoryServer } from './memoryServer';
import type { Story } from './stories';
import { VirtualLearner } from './virtualLearner';

export const PASSWORD = 'study-every-day';

const VIETNAM_OFFSET = 7 * HOUR;
const DOCUMENTS_PER_COMMIT = 200;

/** The Admin SDK, aimed at a stack's emulators and at nothing else. */
export function adminOf(stack: Stack) {
  process.env.FIRESTORE_EMULATOR_HOST = addressOf(stack, 'firestore');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = addressOf(stack, 'auth');
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps()[0] ?? initializeApp({ projectId: stack.projectId });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

/** Midday in Vietnam, so that no story runs over a midnight; for today, an hour ago. */
function startOf({ daysAgo }: Story) {
  if (daysAgo === 0) return Date.now() - HOUR;
  const today = Math.floor((Date.now() + VIETNAM_OFFSET) / DAY);
  return (today - daysAgo + 0.5) * DAY - VIETNAM_OFFSET;
}

/** Makes an account on the emulators, with the records that its story leaves. */
export async function seedLearner(stack: Stack, email: string, story: Story) {
  const { auth, firestore } = adminOf(stack);
  const { uid } = await auth.createUser({ email, password: PASSWORD });
  const server = memoryServer();
  const learner = new VirtualLearner(server, uid, startOf(story));
  await learner.openApp();
  await story.play(learner);
  for (const documents of inChunks([...server.documents], DOCUMENTS_PER_COMMIT)) {
    const batch = firestore.batch();
    for (const [path, fields] of documents) batch.set(firestore.doc(path), fields);
    await batch.commit();
  }
  const live = { ...server, database: firestoreDatabase(firestore) };
  return Object.assign(learner, {
    email,
    /** Reads the state that the emulators hold now. */
    async reload() {
      const now = new VirtualLearner(live, uid, Date.now());
      await now.openApp();
      learner.state = now.state;
    },
  });
}
