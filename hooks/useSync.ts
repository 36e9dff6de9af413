import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { SECOND } from '@/domain/calendar';
import { remember } from '@/stores/device';
import { useForeground, useOnline } from './usePresence';
import { useSession } from './useSession';

const RETRY_EVERY = 30 * SECOND;

/** Keeps the session in step with the server while the app runs, and tells how the first load went. */
export function useKeepInSync() {
  const session = useSession();
  const foreground = useForeground();
  const online = useOnline();
  const loaded = useStore(session.view.store, ({ learner }) => learner !== null);
  const error = useStore(session.syncStatus, (sync) =>
    loaded || sync.running ? null : sync.error,
  );
  const language = useStore(session.preferences.store, ({ chosen }) => chosen.language);

  useEffect(() => {
    session.view.fold([]);
    void (foreground ? session.refresh() : session.flush());
  }, [session, foreground, online]);

  const tick = useEffectEvent(() => {
    // Time alone ends a day, or access.
    session.view.fold([]);
    const sync = session.syncStatus.getState();
    if (foreground && sync.error && !sync.running) void session.refresh();
  });
  useEffect(() => {
    const timer = setInterval(tick, RETRY_EVERY);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (language) remember({ language });
  }, [language]);

  return { loaded, error, retry: session.refresh };
}

export function useSyncStatus() {
  const session = useSession();
  const online = useOnline();
  const failing = useStore(session.syncStatus, ({ error }) => Boolean(error));
  const waiting = useStore(
    session.outbox.store,
    ({ events }) => events.filter(({ type }) => type !== 'timeStudied').length,
  );

  async function syncNow() {
    await session.refresh();
    const { error } = session.syncStatus.getState();
    if (error) session.notices.post({ kind: 'error', error });
  }

  return { online, failing, waiting, syncNow };
}
