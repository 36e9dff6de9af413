import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as realPause } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { reasonOf } from '@/domain/failure';
import { times } from '@/domain/lists';
import { DEADLINE } from '../deadline';
import { createMediaStore } from './mediaStore';

const CLIP = Buffer.alloc(4000, 'sound');
const AS_AUDIO = { 'content-type': 'audio/mpeg', 'content-length': CLIP.length };

const whole = (response) => response.writeHead(200, AS_AUDIO).end(CLIP);
const missing = (response) => response.writeHead(404).end();
const half = (response, headers, then) =>
  response.writeHead(200, headers).write(CLIP.subarray(0, 2000), then);

const FAULTS = {
  missing,
  'refused under the type of audio': (response) => response.writeHead(503, AS_AUDIO).end(CLIP),
  'answered with HTML': (response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<p>Sign in to the Wi-Fi</p>'),
  empty: (response) => response.writeHead(200, { 'content-type': 'audio/mpeg' }).end(),
  'cut short': (response) => half(response, AS_AUDIO, () => response.destroy()),
  'cut short with no stated length': (response) =>
    half(response, { 'content-type': 'audio/mpeg' }, () => response.destroy()),
};

/** A media store over a host on loopback, which answers as `host.answer` says. */
async function withHost(answer = whole) {
  const host = { answer, asked: [] };
  const server = createServer((request, response) => {
    host.asked.push(request.url);
    host.answer(response, request.url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  onTestFinished(stop);

  const files = new Map();
  const cache = {
    find: async (path) => (files.has(path) ? `file://${path}` : undefined),
    async save(path, bytes) {
      files.set(path, Buffer.from(bytes));
      return `file://${path}`;
    },
    remove: async (path) => void files.delete(path),
  };
  const media = createMediaStore(`http://127.0.0.1:${server.address().port}`, cache);
  return { host, server, stop, files, cache, media };
}

const clips = (count) => times(count, (index) => `${index}.mp3`);

describe('a clip', () => {
  it('is downloaded once, and then plays with the host gone', async () => {
    const { media, host, files, stop } = await withHost();
    await Promise.all([media.urlFor('a.mp3'), media.urlFor('a.mp3')]);
    stop();
    expect(await media.urlFor('a.mp3')).toBe('file://a.mp3');
    expect(files.get('a.mp3')).toEqual(CLIP);
    expect(host.asked).toEqual(['/a.mp3']);
  });

  it.each(Object.entries(FAULTS))(
    'that is %s is unavailable, is not cached, and can be tried again',
    async (_, fault) => {
      const { media, host, files } = await withHost(fault);
      expect(await media.urlFor('a.mp3').catch(reasonOf)).toBe('media');
      expect(files.size).toBe(0);
      host.answer = whole;
      expect(await media.urlFor('a.mp3')).toBe('file://a.mp3');
    },
  );

  it.each([
    ['is never answered', () => {}],
    ['stalls halfway', (response) => half(response, AS_AUDIO)],
  ])('that %s is unavailable at the deadline, and its download is dropped', async (_, stall) => {
    const { media, server, files } = await withHost(stall);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const outcome = media.urlFor('a.mp3').catch((error) => error);
    const [, response] = await once(server, 'request');
    await realPause(50);
    vi.advanceTimersByTime(DEADLINE);
    await once(response, 'close');
    expect(await outcome).toMatchObject({ reason: 'media', cause: { reason: 'timeout' } });
    expect(files.size).toBe(0);
  });

  it('that cannot be saved is unavailable', async () => {
    const { media, cache } = await withHost();
    cache.save = () => Promise.reject(new Error('No space left on device'));
    expect(await media.urlFor('a.mp3').catch(reasonOf)).toBe('media');
  });

  it('that would not play is downloaded anew', async () => {
    const { media, host } = await withHost();
    await media.urlFor('a.mp3');
    await media.forget('a.mp3');
    await media.urlFor('a.mp3');
    expect(host.asked).toHaveLength(2);
  });
});

describe('fetching ahead', () => {
  it('gets each file once, with progress up to 1', async () => {
    const { media, host } = await withHost();
    const shares = [];
    await media.prefetch([...clips(10), ...clips(3)], (share) => shares.push(share));
    expect(shares).toEqual(times(10, (index) => (index + 1) / 10));
    expect(host.asked).toHaveLength(10);
  });

  it('stops at a missing file, and reports no progress over that of a retry', async () => {
    const held = [];
    const { media, host, files } = await withHost((response, url) =>
      url === '/0.mp3' ? missing(response) : held.push(response),
    );
    const onProgress = vi.fn();
    expect(await media.prefetch(clips(20), onProgress).catch(reasonOf)).toBe('media');

    host.answer = whole;
    held.forEach(whole);
    await media.prefetch(clips(4));
    await realPause(50);
    expect([...files.keys()].sort()).toEqual(clips(4));
    expect(onProgress).not.toHaveBeenCalled();
  });
});
