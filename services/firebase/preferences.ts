import { Failure } from '@/domain/failure';
import { preferencesPath, type Preferences } from '@/domain/preferences';
import { STORAGE_FORMAT } from '@/domain/state';
import { emulators, firebaseOptions } from '../settings';
import { signedInUser } from './app';

const origin = emulators
  ? `http://${emulators.host}:${emulators.firestore}`
  : 'https://firestore.googleapis.com';
const documents = `${origin}/v1/projects/${firebaseOptions.projectId}/databases/(default)/documents`;

function typed(value: string | number | null) {
  if (typeof value === 'string') return { stringValue: value };
  if (value === null) return { nullValue: null };
  return Number.isInteger(value) ? { integerValue: String(value) } : { doubleValue: value };
}

/** Through Firestore's REST API, under the same rules: its SDK weighs 200 KB, for this one write. */
export async function uploadPreferences(accountId: string, choices: Partial<Preferences>) {
  const token = await (await signedInUser(accountId)).getIdToken();
  const entries = Object.entries({ ...choices, format: STORAGE_FORMAT });
  const mask = entries.map(([name]) => `updateMask.fieldPaths=${name}`).join('&');
  const fields = Object.fromEntries(entries.map(([name, value]) => [name, typed(value)]));
  const response = await fetch(`${documents}/${preferencesPath(accountId)}?${mask}`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ fields }),
  }).catch(() => null);
  if (!response?.ok) throw new Failure('unreachable');
}
