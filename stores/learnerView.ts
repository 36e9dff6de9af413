import { createStore } from 'zustand/vanilla';
import type { ApiReply, Revisions } from '@/domain/api';
import type { Catalog } from '@/domain/catalog';
import type { GradedEvent } from '@/domain/events';
import type { Learner } from '@/domain/learner';
import { stateAfter } from '@/domain/reducer';
import type { LearnerState } from '@/domain/state';
import type { Storage } from '@/services/storage';
import type { Notices } from './notices';
import type { Outbox } from './outbox';

interface Snapshot {
  state: LearnerState;
  revisions: Revisions;
}

export type LearnerView = Awaited<ReturnType<typeof openLearnerView>>;

/** What the screens show: the server's last state, with the queued events folded in. */
export async function openLearnerView(
  storage: Storage,
  outbox: Outbox,
  notices: Notices,
  deviceTime: () => number,
) {
  let [snapshot, catalog, clockError = 0] = await Promise.all([
    storage.read<Snapshot>('snapshot'),
    storage.read<Catalog>('catalog'),
    storage.read<number>('clock-error'),
  ]);
  const store = createStore<{ learner: Learner | null }>(() => ({ learner: null }));
  const now = () => deviceTime() - clockError;
  const save = (key: string, value: unknown) => storage.write(key, value).catch(notices.unsaved);

  function show(base: Omit<Learner, 'now'> | null, events: readonly GradedEvent[]) {
    if (!base) return;
    const learner = { ...base, now: now() };
    store.setState({ learner: { ...learner, state: stateAfter(learner, events) } });
  }

  const rebuild = () =>
    show(snapshot && catalog ? { state: snapshot.state, catalog } : null, outbox.queued());

  rebuild();
  return {
    store,
    /** The server's time, so a wrong clock on the phone changes nothing. */
    now,
    known: (): Revisions => ({ ...snapshot?.revisions, catalog: catalog?.version ?? 'none' }),
    fold: (events: GradedEvent[]) => show(store.getState().learner, events),

    async accept({ serverTime, update }: ApiReply) {
      clockError = deviceTime() - serverTime;
      const saving = [save('clock-error', clockError)];
      if (update?.catalog) saving.push(save('catalog', (catalog = update.catalog)));
      if (update && Object.keys(update.documents).length > 0) {
        const state = { ...snapshot?.state, ...update.documents } as LearnerState;
        saving.push(save('snapshot', (snapshot = { state, revisions: update.revisions })));
      }
      rebuild();
      await Promise.all(saving);
    },
  };
}
