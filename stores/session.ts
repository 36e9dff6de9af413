import { createStore } from 'zustand/vanilla';
import type { CallApi } from '@/domain/api';
import type { StudyAction } from '@/domain/events';
import type { Preferences } from '@/domain/preferences';
import { openStorage, withWriteSwitch, type Device } from '@/services/storage';
import { openContentShelf } from './contentShelf';
import { openLearnerView } from './learnerView';
import { createNotices } from './notices';
import { openOutbox } from './outbox';
import { openPreferences } from './preferences';
import { openReceipts } from './receipts';
import { createServerLink } from './serverLink';
import { openShelfSpace } from './shelfSpace';
import { openSittings } from './sittings';
import { tabTurns, type Locks } from './tabTurns';

/** All that a session needs of the outside world. */
export interface Ports {
  device: Device;
  /** The browser's own unless given. A phone has no tabs, and needs none. */
  locks?: Locks;
  callApi: CallApi;
  uploadPreferences(accountId: string, choices: Partial<Preferences>): Promise<void>;
  deviceTime(): number;
  timeZone(): string;
  newId(): string;
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** One account's data on this device. It opens from storage alone, and is whole before first use. */
export async function openSession(accountId: string, ports: Ports) {
  const device = withWriteSwitch(ports.device);
  const storage = openStorage(device, `accounts/${accountId}`);
  const notices = createNotices();
  const outbox = await openOutbox(storage, notices, ports.newId);
  const view = await openLearnerView(storage, outbox, notices, ports.deviceTime);
  const amongTabs = tabTurns(`sync/${accountId}`, ports.locks);
  const link = createServerLink(accountId, ports.callApi, outbox, view, amongTabs);
  const [sittings, preferences] = await Promise.all([
    openSittings(storage, link, notices, view.now),
    openPreferences(storage, notices, async (choices) => {
      link.assertOpen();
      await ports.uploadPreferences(accountId, choices);
    }),
  ]);
  const receipts = openReceipts(storage, link, notices);
  const syncStatus = createStore<{ running: number; error: unknown }>(() => ({
    running: 0,
    error: null,
  }));

  /** Never rejects: whatever fails stays stored, and `syncStatus` holds the cause. */
  async function sendWaiting(first: Promise<unknown>) {
    syncStatus.setState(({ running }) => ({ running: running + 1 }));
    const outcomes = await Promise.allSettled([
      first.then(sittings.submitFrozen),
      first.then(receipts.presentPending),
      preferences.send(),
    ]);
    const error: unknown = outcomes.find((outcome) => outcome.status === 'rejected')?.reason;
    syncStatus.setState(({ running }) => ({ running: running - 1, error }));
  }

  return {
    accountId,
    newId: ports.newId,
    view,
    outbox,
    link,
    sittings,
    receipts,
    preferences,
    notices,
    syncStatus,
    content: openContentShelf(openShelfSpace(device, accountId), link, view),

    record(action: StudyAction) {
      const event = { ...action, id: ports.newId(), at: view.now() };
      const rewardOf = () => view.store.getState().learner?.state.summary.lastReward;
      const earlierReward = rewardOf();
      outbox.add(event);
      view.fold([event]);
      const reward = rewardOf();
      if (reward && reward !== earlierReward) notices.post({ kind: 'pointsEarned', ...reward });
    },

    /** Makes no call when nothing is waiting. */
    flush: () => sendWaiting(link.sendQueue()),

    /** Also fetches what other devices have changed. */
    refresh: () =>
      sendWaiting(preferences.adopt(link.decide('home', { timeZone: ports.timeZone() }))),

    async deleteAccount() {
      await link.ask('deleteAccount', null);
      link.close();
      // Screens and downloads that are still under way would write again.
      device.stopWriting();
      await Promise.all([storage.clear(), openShelfSpace(ports.device, accountId).clear()]);
    },
  };
}
