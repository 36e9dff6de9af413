import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { Refusal } from '@/domain/refusal';
import { emulators, firebaseOptions } from '../settings';
import { persistence } from './persistence';

export const app = initializeApp(firebaseOptions);
export const auth = initializeAuth(app, { persistence });

if (emulators) {
  connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, {
    disableWarnings: true,
  });
}

/** Keeps one learner's data from leaving under the token of the next. */
export async function signedInUser(accountId: string) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== accountId) throw new Refusal('signed-out');
  return auth.currentUser;
}
