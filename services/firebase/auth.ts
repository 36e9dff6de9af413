import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { tidyEmail, type Account, type Credentials } from '@/domain/credentials';
import { Failure, type FailureReason } from '@/domain/failure';
import { auth } from './app';

const REASONS: Record<string, FailureReason> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/account-exists-with-different-credential': 'email-in-use',
  'auth/invalid-email': 'email-invalid',
  'auth/weak-password': 'password-weak',
  'auth/password-does-not-meet-requirements': 'password-weak',
  'auth/too-many-requests': 'too-many-tries',
  'auth/network-request-failed': 'unreachable',
};

const reasonFor = (error: unknown) => error instanceof FirebaseError && REASONS[error.code];

function explain(error: unknown): never {
  const reason = reasonFor(error);
  throw reason ? new Failure(reason, error) : error;
}

export const signUp = ({ email, password }: Credentials) =>
  createUserWithEmailAndPassword(auth, tidyEmail(email), password).catch(explain);

export const signIn = ({ email, password }: Credentials) =>
  signInWithEmailAndPassword(auth, tidyEmail(email), password).catch(explain);

export const signInWithGoogleToken = (idToken: string) =>
  signInWithCredential(auth, GoogleAuthProvider.credential(idToken)).catch((error: unknown) =>
    explain(reasonFor(error) === 'wrong-credentials' ? new Failure('social-failed', error) : error),
  );

export function resetPassword(email: string, language: string) {
  auth.languageCode = language;
  return sendPasswordResetEmail(auth, tidyEmail(email)).catch((error: unknown) => {
    // The form answers alike for every address, so it tells nobody who has an account.
    if (reasonFor(error) !== 'wrong-credentials') explain(error);
  });
}

export const signOut = () => auth.signOut();

export const observeAccount = (listener: (account: Account | null) => void) =>
  onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email ?? '' }));
