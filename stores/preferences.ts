import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Preferences } from '@/domain/preferences';
import { withDeadline } from '@/services/deadline';
import type { Storage } from '@/services/storage';
import type { Notices } from './notices';

type Choices = Partial<Preferences>;

interface PreferencesState {
  chosen: Choices;
  unsent: Choices;
}

/** A choice applies at once, and is written to the server until that succeeds. */
export async function openPreferences(
  storage: Storage,
  notices: Notices,
  upload: (choices: Choices) => Promise<void>,
) {
  // One key an unsent choice, so that another browser tab cannot overwrite it with its own.
  const unsentFolder = storage.folder('unsent-preferences');
  const [stored, waiting] = await Promise.all([
    storage.read<Choices>('preferences'),
    unsentFolder.readAll() as Promise<Choices>,
  ]);
  const store = createStore<PreferencesState>(() => ({
    chosen: { ...stored, ...waiting },
    unsent: waiting,
  }));
  store.subscribe(({ chosen }) => storage.write('preferences', chosen).catch(notices.unsaved));
  const inTurn = pLimit(1);

  return {
    store,

    choose(choices: Choices) {
      for (const [name, value] of Object.entries(choices)) {
        unsentFolder.write(name, value).catch(notices.unsaved);
      }
      store.setState(({ chosen, unsent }) => ({
        chosen: { ...chosen, ...choices },
        unsent: { ...unsent, ...choices },
      }));
    },

    send: () =>
      inTurn(async () => {
        const { unsent } = store.getState();
        const names = Object.keys(unsent);
        if (names.length === 0) return;
        await withDeadline(() => upload(unsent));
        if (store.getState().unsent !== unsent) return;
        store.setState({ unsent: {} });
        await unsentFolder.remove(names);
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
