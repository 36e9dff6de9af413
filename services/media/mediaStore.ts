import pLimit from 'p-limit';
import type { MediaPath } from '@/domain/content';
import { distinct } from '@/domain/lists';
import { Failure } from '@/domain/failure';
import { withDeadline } from '../deadline';

const DOWNLOADS_AT_ONCE = 4;

export interface MediaStore {
  /** The address of a whole copy on the device, so playing never depends on the network. */
  urlFor(path: MediaPath): Promise<string>;
  /** Stops at the first file that cannot be had. Progress runs from 0 to 1. */
  prefetch(paths: MediaPath[], onProgress?: (share: number) => void): Promise<void>;
  /** Drops a copy that would not play. */
  forget(path: MediaPath): Promise<void>;
}

export interface MediaCache {
  find(path: MediaPath): Promise<string | undefined>;
  save(path: MediaPath, bytes: Uint8Array<ArrayBuffer>, type: string): Promise<string>;
  remove(path: MediaPath): Promise<void>;
}

async function download(url: string, signal: AbortSignal) {
  const response = await fetch(url, { signal });
  const type = response.headers.get('content-type') ?? '';
  // Hotspots and single-page hosts answer a missing file with a page and status 200.
  if (!response.ok || !/^(audio|image)\//.test(type)) throw new Error(`${url} is not media.`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const promised = Number(response.headers.get('content-length')) || 1;
  if (bytes.length < promised) throw new Error(`${url} was cut short.`);
  return { bytes, type };
}

export function createMediaStore(baseUrl: string, cache: MediaCache): MediaStore {
  const underWay = new Map<MediaPath, Promise<string>>();

  async function obtain(path: MediaPath) {
    try {
      const cached = await cache.find(path);
      if (cached) return cached;
      const { bytes, type } = await withDeadline((signal) =>
        download(`${baseUrl}/${path}`, signal),
      );
      return await cache.save(path, bytes, type);
    } catch (error) {
      throw new Failure('media', error);
    } finally {
      underWay.delete(path);
    }
  }

  function urlFor(path: MediaPath) {
    const url = underWay.get(path) ?? obtain(path);
    underWay.set(path, url);
    return url;
  }

  return {
    urlFor,
    forget: cache.remove,
    async prefetch(paths, onProgress) {
      const wanted = distinct(paths);
      let done = 0;
      let failed = false;
      await pLimit(DOWNLOADS_AT_ONCE).map(wanted, async (path) => {
        if (failed) return;
        await urlFor(path).catch((error: unknown) => {
          failed = true;
          throw error;
        });
        // A straggler would set back the progress of a retry.
        if (!failed) onProgress?.(++done / wanted.length);
      });
    },
  };
}
