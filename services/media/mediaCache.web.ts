import type { MediaCache } from './mediaStore';

const urls = new Map<string, string>();
const openCache = () => caches.open('media');
const keyOf = (path: string) => `/media/${path}`;

function addressOf(path: string, blob: Blob) {
  const url = URL.createObjectURL(blob);
  urls.set(path, url);
  return url;
}

export const mediaCache: MediaCache = {
  async find(path) {
    if (urls.has(path)) return urls.get(path);
    const response = await (await openCache()).match(keyOf(path));
    return response && addressOf(path, await response.blob());
  },

  async save(path, bytes, type) {
    const blob = new Blob([bytes], { type });
    await (await openCache()).put(keyOf(path), new Response(blob));
    return addressOf(path, blob);
  },

  async remove(path) {
    urls.delete(path);
    await (await openCache()).delete(keyOf(path));
  },
};
