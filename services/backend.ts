import type { CallApi } from '@/domain/api';
import type { Account, Credentials } from '@/domain/credentials';
import type { Preferences } from '@/domain/preferences';
import { Failure } from '@/domain/failure';
import { withDeadline } from './deadline';
import { askGoogleForIdToken } from './google';
import { network } from './network';

// Firebase loads after the first screen is drawn; a stored session opens without it.
const firebase = () => import('./firebase');

async function whenOnline<T>(work: () => Promise<T>) {
  if (!network.isOnline()) throw new Failure('offline');
  return work();
}

const withFirebase = (work: (sdk: Awaited<ReturnType<typeof firebase>>) => Promise<unknown>) =>
  withDeadline(() => whenOnline(firebase).then(work));

export const authService = {
  signUp: (credentials: Credentials) => withFirebase((sdk) => sdk.signUp(credentials)),
  signIn: (credentials: Credentials) => withFirebase((sdk) => sdk.signIn(credentials)),
  async signInWithGoogle() {
    const idToken = await whenOnline(askGoogleForIdToken);
    await withFirebase((sdk) => sdk.signInWithGoogleToken(idToken));
  },
  resetPassword: (email: string, language: string) =>
    withFirebase((sdk) => sdk.resetPassword(email, language)),
  signOut: async () => (await firebase()).signOut(),
  observe: async (listener: (account: Account | null) => void) =>
    (await firebase()).observeAccount(listener),
};

export const callApi: CallApi = async (request) => (await whenOnline(firebase)).callApi(request);

export const uploadPreferences = async (accountId: string, choices: Partial<Preferences>) =>
  (await whenOnline(firebase)).uploadPreferences(accountId, choices);
