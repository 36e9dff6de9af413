import type { ApiReply, ApiRequest, Operation } from '@/domain/api';
import { reasonOf } from '@/domain/failure';
import { preferencesPath } from '@/domain/preferences';
import { Refusal } from '@/domain/refusal';
import { STORAGE_FORMAT } from '@/domain/state';
import { handleRequest } from '@/functions/src/api';
import { digest } from '@/functions/src/records';
import type { MemoryServer } from '@/scripts/learners/memoryServer';
import type { Device } from '@/services/storage';
import { openSession, type Ports, type Session } from '../session';
import { BrowserLocks } from './browserLocks';
import { Disk } from './disk';
import { asJson, Network, type Message } from './network';
import { LAN, LIBRARY, startServer } from './server';
import { finished, never } from './time';

/** A device on which the app can be launched, killed and launched again. */
export class Phone {
  disk = new Disk();
  network = new Network();
  clockAhead = 0;
  /** Only a browser has them. */
  locks?: BrowserLocks;
  private signedIn = LAN;
  private idsMade = 0;

  constructor(
    readonly server: MemoryServer,
    readonly name = 'phone',
  ) {}

  private portsFor(run: AbortSignal, device: Device): Ports {
    const { server } = this;
    const whileRunning = () => (run.aborted ? never() : Promise.resolve());
    const call = <Sent extends Message, Reply>(
      message: Sent,
      serve: (sent: Sent, uid: string) => Promise<Reply>,
    ) => {
      const uid = this.signedIn;
      return whileRunning()
        .then(() => this.network.carry(message, (sent) => serve(sent, uid)))
        .finally(whileRunning);
    };

    return {
      device,
      locks: this.locks?.connect(run),
      callApi: <Op extends Operation>(request: ApiRequest<Op>) =>
        call(request, async (data, uid) => {
          return (await handleRequest(server, { uid, now: Date.now(), data })) as ApiReply<Op>;
        }),
      uploadPreferences: (accountId, choices) =>
        call({ op: 'preferences', input: choices, accountId }, async ({ input }, uid) => {
          if (uid !== accountId) throw new Refusal('wrong-account');
          const path = preferencesPath(uid);
          const earlier = server.documents.get(path);
          server.documents.set(path, { ...earlier, ...input, format: STORAGE_FORMAT });
        }),
      deviceTime: () => Date.now() + this.clockAhead,
      timeZone: () => 'Asia/Ho_Chi_Minh',
      // In no order, like real ids, yet the same in every run of a test.
      newId: () => digest(`${this.name}-${++this.idsMade}`),
    };
  }

  /** Opens the account's session from the disk alone. Earlier launches keep running. */
  async launch(accountId = LAN) {
    this.signedIn = accountId;
    const run = new AbortController();
    const { device, killAfterChanges } = this.disk.connect(run);
    const session = await finished(openSession(accountId, this.portsFor(run.signal, device)));
    return {
      ...session,
      killAfterChanges,
      kill: () => run.abort(),
      /** Resolves once the disk has done all that was asked of it so far. */
      diskCaughtUp: () => device.multiGet([]),
      isDead: () => run.signal.aborted,
    };
  }

  async relaunch(app: { accountId: string; kill(): void }) {
    app.kill();
    return this.launch(app.accountId);
  }

  async signIn(accountId = LAN) {
    const app = await this.launch(accountId);
    await finished(app.refresh());
    return app;
  }
}

/** A new learner, signed in on one phone. */
export async function onPhone(library = LIBRARY) {
  const server = startServer(library);
  const phone = new Phone(server);
  return { server, phone, disk: phone.disk, network: phone.network, app: await phone.signIn() };
}

/** A new learner, signed in on two tabs of one browser. */
export async function inTwoTabs() {
  const server = startServer();
  const browser = new Phone(server, 'browser');
  browser.locks = new BrowserLocks();
  const [left, right] = [await browser.signIn(), await browser.signIn()];
  return { server, browser, disk: browser.disk, network: browser.network, left, right };
}

export const shownIn = ({ view }: Session) => asJson(view.store.getState().learner?.state);

export const noticesIn = ({ notices }: Session) => notices.store.getState().waiting;

/** Why the last sync failed, or null if it did not. */
export function syncFaultIn({ syncStatus }: Session) {
  const { error } = syncStatus.getState();
  return error ? reasonOf(error) : null;
}
