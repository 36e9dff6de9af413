import {
  LIMITS,
  type Content,
  type ContentByKind,
  type ContentKind,
  type ContentRef,
} from '@/domain/api';
import { contentKey } from '@/domain/downloads';
import { inChunks } from '@/domain/lists';
import type { LearnerView } from './learnerView';
import type { ServerLink } from './serverLink';
import type { ShelfSpace } from './shelfSpace';

interface Shelved {
  version: string | undefined;
  item: Content;
}

/** Content that has been opened, kept on the device. */
export function openContentShelf(shelf: ShelfSpace<Shelved>, link: ServerLink, view: LearnerView) {
  async function fetchAll(refs: ContentRef[]) {
    const fetched: Record<string, Shelved> = {};
    // Noted first, or a reply from before an update of the course would pass for the new edition.
    const version = view.known().catalog;
    for (const chunk of inChunks(refs, LIMITS.contentPerCall)) {
      const items = await link.ask('content', { refs: chunk });
      chunk.forEach((ref, index) => {
        fetched[contentKey(ref)] = { version, item: items[index] as Content };
      });
    }
    return fetched;
  }

  async function gather<Kind extends ContentKind>(refs: ContentRef<Kind>[]) {
    const stored = await shelf.readAll(refs.map(contentKey));
    const fetched = await fetchAll(refs.filter((ref) => !stored[contentKey(ref)]));
    const found = { ...stored, ...fetched };
    const outdated = refs.filter((ref) => found[contentKey(ref)]?.version !== view.known().catalog);
    // An older edition serves now, so that no study waits; a failed update is tried at the next use.
    if (outdated.length > 0) void Promise.allSettled([fetchAll(outdated).then(shelf.keep)]);
    return {
      items: refs.map((ref) => found[contentKey(ref)]?.item as ContentByKind[Kind]),
      kept: shelf.keep(fetched, stored).catch(() => false),
    };
  }

  return {
    /** `kept` tells whether the items will be there offline; they serve now either way. */
    gather,
    open: async <Kind extends ContentKind>(refs: ContentRef<Kind>[]) => (await gather(refs)).items,

    /** Fetches those that are not on the shelf, without reading the rest. */
    async stock(refs: ContentRef[]) {
      const shelved = await shelf.keys();
      await shelf.keep(await fetchAll(refs.filter((ref) => !shelved.includes(contentKey(ref)))));
    },
  };
}
