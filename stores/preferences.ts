import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Preferences } from '@/domain/preferences';
import { withDeadline } from '@/services/deadline';
import type { Storage } from '@/services/storage';
import type { Notices } from './notices';

type Choices = Partial<Preferences>;

interface StoredPreferences {
  chosen: Choices;
  unsent: Choices | null;
}

/** A choice applies at once, and is written to the server until that succeeds. */
export async function openPreferences(
  storage: Storage,
  notices: Notices,
  upload: (choices: Choices) => Promise<void>,
) {
  const stored = await storage.read<StoredPreferences>('preferences');
  const store = createStore<StoredPreferences>(() => stored ?? { chosen: {}, unsent: null });
  store.subscribe((state) => storage.write('preferences', state).catch(notices.unsaved));
  const inTurn = pLimit(1);

  return {
    store,

    choose: (choices: Choices) =>
      store.setState(({ chosen, unsent }) => ({
        chosen: { ...chosen, ...choices },
        unsent: { ...unsent, ...choices },
      })),

    send: () =>
      inTurn(async () => {
        const { unsent } = store.getState();
        if (!unsent) return;
        await withDeadline(() => upload(unsent));
        if (store.getState().unsent === unsent) store.setState({ unsent: null });
      }),

    /** Takes what other devices chose, unless the reply may be older than a choice made here. */
    async adopt(reply: Promise<{ preferences: Choices }>) {
      const before = store.getState();
      const { preferences } = await reply;
      if (store.getState() === before)
        store.setState({ chosen: { ...preferences, ...before.unsent } });
    },
  };
}
