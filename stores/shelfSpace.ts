import pLimit from 'p-limit';
import { openStorage, type Device } from '@/services/storage';

/** A third of Android's 6 MB, so content can never crowd out the queue or the session. */
export const CONTENT_BUDGET_BYTES = 2_000_000;

/** Most recently used first. Order stands in for time, since a clock can be wrong. */
type Usage = [path: string, bytes: number][];

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

export type ShelfSpace<Item> = ReturnType<typeof openShelfSpace<Item>>;

/** Each account has its own shelf, and all share one budget. The least recently used goes first. */
export function openShelfSpace<Item>(device: Device, accountId: string) {
  const storage = openStorage<Usage>(device, 'content');
  const shelves = storage.folder<Item>('shelves');
  const { keys, readAll } = shelves.folder<Item>(accountId);
  const pathOf = (key: string) => `${accountId}/${key}`;
  const inTurn = pLimit(1);

  const usageWithout = async (isLeftOut: (path: string) => boolean) =>
    ((await storage.read('usage')) ?? []).filter(([path]) => !isLeftOut(path));

  /** Removes all that is past the budget or not listed. */
  async function trimTo(usage: Usage) {
    let room = CONTENT_BUDGET_BYTES;
    const fitting = new Map(usage.filter(([, bytes]) => (room -= bytes) >= 0));
    const present = await shelves.keys();
    await shelves.remove(present.filter((path) => !fitting.has(path)));
    await (fitting.size > 0 ? storage.write('usage', [...fitting]) : storage.remove(['usage']));
    return { fitting, present };
  }

  return {
    keys,
    readAll,

    /** Stores the `fresh` items, and counts the `reused` as used now. False unless all fit. */
    keep: (fresh: Record<string, Item>, reused: Record<string, Item> = {}) =>
      inTurn(async () => {
        const items = Object.entries({ ...reused, ...fresh });
        const used = new Map(items.map(([key, item]) => [pathOf(key), bytesOf(item)]));
        const older = await usageWithout((path) => used.has(path));
        const { fitting, present } = await trimTo([...used, ...older]);
        for (const [key, item] of items) {
          const path = pathOf(key);
          if (!fitting.has(path)) return false;
          if (key in fresh || !present.includes(path)) await shelves.write(path, item);
        }
        return true;
      }),

    async clear() {
      await trimTo(await usageWithout((path) => path.startsWith(pathOf(''))));
    },
  };
}
