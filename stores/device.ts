import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import type { Language } from '@/domain/content';
import type { Account } from '@/domain/credentials';
import { authService } from '@/services/backend';
import { openStorage } from '@/services/storage';

interface Remembered {
  account: Account | null;
  /** Null follows the phone's own. */
  language: Language | null;
}

export const deviceStorage = openStorage(AsyncStorage, 'device');

/** What outlives a session. The account is noted here, so that Home need not wait for Firebase. */
export const deviceStore = createStore<Remembered & { restored: boolean }>(() => ({
  account: null,
  language: null,
  restored: false,
}));

export function remember(change: Partial<Remembered>) {
  deviceStore.setState(change);
  const { account, language } = deviceStore.getState();
  // Firebase and the server hold both as well, so a failed write loses nothing.
  void Promise.allSettled([deviceStorage.write('remembered', { account, language })]);
}

let watching: Promise<unknown> | null = null;

/** Safe to call again, as is needed if Firebase could not load the first time. */
export const watchAccount = () =>
  (watching ??= authService
    .observe((account) => remember({ account }))
    .catch(() => (watching = null)));

export async function restoreDevice() {
  const remembered = await deviceStorage.read<Remembered>('remembered').catch(() => null);
  deviceStore.setState({ ...remembered, restored: true });
  await watchAccount();
}
