import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { functionUrl } from './testing/emulators';

const FOLDER = 'functions/media';

function fileOfType(extension) {
  const name = readdirSync(FOLDER).find((file) => file.endsWith(extension));
  return { name, bytes: readFileSync(join(FOLDER, name)) };
}

const request = (name, headers) => fetch(`${functionUrl('media')}/${name}`, { headers });

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

describe('the media function', () => {
  const clip = fileOfType('.m4a');

  it.each([
    ['.m4a', /^audio\//],
    ['.webp', /^image\/webp$/],
  ])('serves a %s file to any site, to be cached for a year', async (extension, type) => {
    const { name, bytes } = fileOfType(extension);
    const response = await request(name, { Origin: 'https://app.example' });
    expect(response.status).toBe(200);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': expect.stringMatching(type),
      'cache-control': 'public, max-age=31536000, immutable',
      'accept-ranges': 'bytes',
      'access-control-allow-origin': 'https://app.example',
    });
    expect(await bytesOf(response)).toEqual(bytes);
  });

  it.each([
    ['0-1', 0, 2],
    ['100-', 100, clip.bytes.length],
  ])('serves the range %s, as a player asks for it', async (range, from, to) => {
    const response = await request(clip.name, { Range: `bytes=${range}` });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(
      `bytes ${from}-${to - 1}/${clip.bytes.length}`,
    );
    expect(await bytesOf(response)).toEqual(clip.bytes.subarray(from, to));
  });

  it('refuses a range past the end, without calling the file missing for a year', async () => {
    const response = await request(clip.name, { Range: `bytes=${clip.bytes.length}-` });
    expect([response.status, response.headers.get('cache-control')]).toEqual([416, null]);
  });

  it.each([
    '000000000000.m4a',
    '',
    'package.json',
    'lib/course.json',
    '..%2Flib%2Fcourse.json',
    '%2E%2E%5Clib%5Ccourse.json',
    '..%252Fpackage.json',
  ])('answers "/%s" with a 404 that is not to be kept', async (name) => {
    const response = await request(name);
    expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
  });
});
