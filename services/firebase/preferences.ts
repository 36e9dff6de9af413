import { connectFirestoreEmulator, doc, getFirestore, setDoc } from 'firebase/firestore/lite';
import { preferencesPath, type Preferences } from '@/domain/preferences';
import { STORAGE_FORMAT } from '@/domain/state';
import { emulators } from '../settings';
import { app, assertSignedInAs } from './app';

const firestore = getFirestore(app);
if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.firestore);

export async function uploadPreferences(accountId: string, choices: Partial<Preferences>) {
  await assertSignedInAs(accountId);
  const fields = { ...choices, format: STORAGE_FORMAT };
  await setDoc(doc(firestore, preferencesPath(accountId)), fields, { merge: true });
}
