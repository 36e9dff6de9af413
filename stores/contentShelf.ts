import pLimit from 'p-limit';
import {
  LIMITS,
  type Content,
  type ContentByKind,
  type ContentKind,
  type ContentRef,
} from '@/domain/api';
import { contentKey } from '@/domain/downloads';
import { inChunks, sortedBy } from '@/domain/lists';
import type { Storage } from '@/services/storage';
import type { LearnerView } from './learnerView';
import type { ServerLink } from './serverLink';

/** A third of Android's 6 MB, so content can never crowd out the queue or the session. */
export const CONTENT_BUDGET_BYTES = 2_000_000;

interface Shelved {
  version: string | undefined;
  item: Content;
}
type Usage = Record<string, { bytes: number; usedAt: number }>;

/** Content that has been opened, kept on the device. The least recently used goes first. */
export function openContentShelf(storage: Storage, link: ServerLink, view: LearnerView) {
  const shelf = storage.folder<Shelved>('content');
  const inTurn = pLimit(1);

  const makeRoomFor = (used: Record<string, Shelved>) =>
    inTurn(async () => {
      const usage = (await storage.read<Usage>('content-usage')) ?? {};
      for (const [key, shelved] of Object.entries(used)) {
        const bytes = new TextEncoder().encode(JSON.stringify(shelved)).length;
        usage[key] = { bytes, usedAt: view.now() };
      }
      let room = CONTENT_BUDGET_BYTES;
      const newestFirst = sortedBy(Object.entries(usage).reverse(), ([, { usedAt }]) => -usedAt);
      const kept = newestFirst.filter(([, { bytes }]) => (room -= bytes) >= 0);
      await shelf.remove(newestFirst.slice(kept.length).map(([key]) => key));
      await storage.write('content-usage', Object.fromEntries(kept));
    });

  async function fetchAll(refs: ContentRef[]) {
    const fetched: Record<string, Shelved> = {};
    for (const chunk of inChunks(refs, LIMITS.contentPerCall)) {
      const items = await link.ask('content', { refs: chunk });
      chunk.forEach((ref, index) => {
        fetched[contentKey(ref)] = { version: view.known().catalog, item: items[index] as Content };
      });
    }
    return fetched;
  }

  async function keep(fetched: Record<string, Shelved>, used: Record<string, Shelved> = {}) {
    await makeRoomFor({ ...used, ...fetched });
    await Promise.all(Object.entries(fetched).map(([key, shelved]) => shelf.write(key, shelved)));
  }

  async function gather<Kind extends ContentKind>(refs: ContentRef<Kind>[]) {
    const stored = await shelf.readAll(refs.map(contentKey));
    const fetched = await fetchAll(refs.filter((ref) => !stored[contentKey(ref)]));
    const found = { ...stored, ...fetched };
    const outdated = refs.filter((ref) => found[contentKey(ref)]?.version !== view.known().catalog);
    // An older edition serves now, so that no study waits; a failed update is tried at the next use.
    if (outdated.length > 0) void Promise.allSettled([fetchAll(outdated).then(keep)]);
    return {
      items: refs.map((ref) => found[contentKey(ref)]?.item as ContentByKind[Kind]),
      kept: keep(fetched, stored).then(
        () => true,
        () => false,
      ),
    };
  }

  return {
    /** `kept` tells whether the items will be there offline; they serve now either way. */
    gather,
    open: async <Kind extends ContentKind>(refs: ContentRef<Kind>[]) => (await gather(refs)).items,

    /** Fetches those that are not on the shelf, without reading the rest. */
    async stock(refs: ContentRef[]) {
      const shelved = await shelf.keys();
      await keep(await fetchAll(refs.filter((ref) => !shelved.includes(contentKey(ref)))));
    },
  };
}
