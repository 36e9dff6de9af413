import { Failure } from '@/domain/failure';
import { googleClientId } from '../settings';
import { idTokenFor } from './idToken';

/** The Auth emulator takes a token's claims as plain JSON. */
const TEST_ACCOUNT = { sub: 'test-learner', email: 'learner@example.com', email_verified: true };

export async function askGoogleForIdToken() {
  if (!googleClientId) return JSON.stringify(TEST_ACCOUNT);
  const idToken = await idTokenFor(googleClientId).catch((error: unknown) => {
    throw error instanceof Failure ? error : new Failure('social-failed', error);
  });
  if (!idToken) throw new Failure('social-failed');
  return idToken;
}
