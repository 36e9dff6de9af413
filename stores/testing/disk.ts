import { sumOf } from '@/domain/lists';
import type { Device } from '@/services/storage';
import { never, sleep } from './time';

export const ANDROID_CAPS = { value: 2_000_000, total: 6_000_000 };

const sizeOf = (key: string, value?: string) =>
  value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);

/** What AsyncStorage keeps. It outlives the app, and browser tabs share it. */
export class Disk {
  values = new Map<string, string>();
  caps = { value: Infinity, total: Infinity };
  /** Milliseconds for each operation. */
  latency = () => 0;

  keys = (part = '') => [...this.values.keys()].filter((key) => key.includes(part));

  bytes = (part = '') => sumOf(this.keys(part), (key) => sizeOf(key, this.values.get(key)));

  leaveRoomFor(bytes: number) {
    this.caps = { ...this.caps, total: this.bytes() + bytes };
  }

  private set(key: string, value: string) {
    const growth = sizeOf(key, value) - sizeOf(key, this.values.get(key));
    const isFull = this.caps.total < Infinity && this.bytes() + growth > this.caps.total;
    if (isFull || sizeOf(key, value) > this.caps.value) throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  /** One run of the app. Its operations go in order, and none ends once the run is killed. */
  connect(run: AbortController) {
    let last: Promise<unknown> = Promise.resolve();
    let changesLeft = Infinity;

    const inOrder = <T>(operation: () => T) => {
      const outcome = last.then(async () => {
        await sleep(this.latency());
        if (run.signal.aborted) return never();
        const result = operation();
        return run.signal.aborted ? never() : result;
      });
      last = Promise.allSettled([outcome]);
      return outcome;
    };
    const change = (make: () => unknown) => void (changesLeft-- > 0 ? make() : run.abort());

    const device: Device = {
      // In the order of their names, as SQLite's index gives them, and not in that of writing.
      getAllKeys: () => inOrder(() => this.keys().sort()),
      multiGet: (keys) =>
        inOrder(() => keys.map((key) => [key, this.values.get(key) ?? null] as const)),
      setItem: (key, value) => inOrder(() => change(() => this.set(key, value))),
      multiRemove: (keys) =>
        inOrder(() => keys.forEach((key) => change(() => this.values.delete(key)))),
    };
    return {
      device,
      /** So many more keys are written or removed; the app dies in the middle of the next. */
      killAfterChanges: (count: number) => void (changesLeft = count),
    };
  }
}
