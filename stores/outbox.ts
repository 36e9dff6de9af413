import { createStore } from 'zustand/vanilla';
import { LIMITS } from '@/domain/api';
import type { GradedEvent } from '@/domain/events';
import { sortedBy } from '@/domain/lists';
import type { Storage } from '@/services/storage';
import type { Notices } from './notices';

const EVENTS_SET_ASIDE = 100;

/** `position` orders the queue, since a clock can be set back. */
type QueuedEvent = GradedEvent & { position: number };

interface Seal {
  id: string;
  eventIds: string[];
}

export interface Batch {
  id: string;
  events: GradedEvent[];
  /** Its events, and any that another browser tab has sent in the meantime. */
  settles: Set<string>;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** Events that the server has not acknowledged. Each has its own key, so no write can undo another. */
export async function openOutbox(storage: Storage, notices: Notices, newId: () => string) {
  const eventFolder = storage.folder<QueuedEvent>('events');
  const sealFolder = storage.folder<Seal>('seals');
  const store = createStore<{ events: QueuedEvent[] }>(() => ({ events: [] }));
  const queued = () => store.getState().events;
  const savedIds = new Set<string>();
  let writing: Promise<unknown> = Promise.resolve();
  let seal: Seal | undefined;

  /** Takes in what other tabs have queued, and returns the ids of what they have sent. */
  async function readStorage() {
    await writing;
    const expected = [...savedIds];
    const storedIds = new Set(await eventFolder.keys());
    const queuedIds = new Set(queued().map(({ id }) => id));
    const found = await eventFolder.readAll([...storedIds].filter((id) => !queuedIds.has(id)));
    for (const id of Object.keys(found)) savedIds.add(id);
    const events = [...queued(), ...Object.values(found)];
    store.setState({ events: sortedBy(events, ({ position }) => position) });
    return new Set(expected.filter((id) => !storedIds.has(id)));
  }

  async function newSeal(events: GradedEvent[]) {
    const eventIds = events.slice(0, LIMITS.eventsPerBatch).map(({ id }) => id);
    const made = { id: newId(), eventIds };
    await writing;
    // Another tab would send the batch without any event that only this one holds.
    if (eventIds.every((id) => savedIds.has(id))) {
      await sealFolder.write(made.id, made).catch(notices.unsaved);
    }
    return made;
  }

  await readStorage();
  return {
    store,
    queued,

    add(event: GradedEvent) {
      const placed = { ...event, position: (queued().at(-1)?.position ?? 0) + 1 };
      store.setState({ events: [...queued(), placed] });
      const write = eventFolder.write(event.id, placed);
      const earlier = writing;
      writing = write.then(() => savedIds.add(event.id), notices.unsaved).then(() => earlier);
    },

    /** The same batch under the same id until it is acknowledged, even after a kill. */
    async nextBatch(): Promise<Batch | null> {
      // Before the events, or another tab's seal could name one that this tab has not read.
      seal ??= Object.values(await sealFolder.readAll())[0];
      const sentElsewhere = await readStorage();
      if (queued().length === 0) return null;
      const unsent = queued().filter(({ id }) => !sentElsewhere.has(id));
      seal ??= await newSeal(unsent);
      const sealed = new Set(seal.eventIds);
      return {
        id: seal.id,
        events: unsent.filter(({ id }) => sealed.has(id)),
        settles: new Set([...sealed, ...sentElsewhere]),
      };
    },

    /**
     * The batch leaves the queue as `keepEffects` begins, so that no render counts it twice, and
     * leaves storage once that has ended, so that no kill hides it.
     */
    async acknowledge({ id, settles }: Batch, keepEffects: () => Promise<unknown>) {
      seal = undefined;
      store.setState({ events: queued().filter((event) => !settles.has(event.id)) });
      for (const eventId of settles) savedIds.delete(eventId);
      await keepEffects();
      // Events first: left without their seal, they would be sent again under a new id.
      await eventFolder.remove([...settles]);
      await sealFolder.remove([id]);
    },

    async setAside(events: GradedEvent[]) {
      if (events.length === 0) return;
      notices.post({ kind: 'setAside', count: events.length });
      const all = [...((await storage.read<GradedEvent[]>('set-aside')) ?? []), ...events];
      await storage.write('set-aside', all.slice(-EVENTS_SET_ASIDE)).catch(notices.unsaved);
    },
  };
}
