import { SECOND } from '@/domain/calendar';
import { SILENCE } from '@/domain/playback';
import { CLIP_SECONDS, speaker } from '@/testing/audio';
import { playClip } from './audio';
import { DEADLINE } from './deadline';

const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
const sound = (path, rest) => ({ uri: expect.stringMatching(`^file://.*/${path}$`), ...rest });

let latest;

function play(path, { from = 0, speed = 1 } = {}) {
  const playback = { ...SILENCE };
  latest = playClip({ path, from, speed }, (change) => Object.assign(playback, change));
  return Object.assign(playback, latest);
}

async function start(...request) {
  const clip = play(...request);
  await wait();
  return clip;
}

afterEach(async () => {
  latest.stop();
  await wait();
});

test('a clip plays from a file on the phone, reports how far it is, and ends', async () => {
  const clip = play('talk.m4a');
  expect(clip.phase).toBe('loading');
  await wait(2.1 * SECOND);
  expect(speaker.sounds()).toMatchObject([sound('talk.m4a')]);
  expect(clip).toMatchObject({ phase: 'playing', position: 2, duration: CLIP_SECONDS });
  await wait(DEADLINE);
  expect(clip).toMatchObject({ phase: 'ended', position: CLIP_SECONDS });
});

test('a clip is heard with the ringer off, and not under the music of another app', async () => {
  await start('talk.m4a');
  expect(speaker.mode).toMatchObject({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
});

test.each([
  ['midway', 3],
  ['after its end', CLIP_SECONDS],
])('the same clip starts over when it is played again %s', async (_, seconds) => {
  await start('word.m4a');
  await wait(seconds * SECOND);
  expect(await start('word.m4a')).toMatchObject({ phase: 'playing', position: 0 });
  expect(speaker.sounds()).toMatchObject([sound('word.m4a', { at: 0 })]);
});

test('fifty clips share one player, and each silences the one before', async () => {
  const clips = [];
  for (let number = 0; number < 50; number++) clips.push(await start(`word${number}.m4a`));
  expect(speaker.playersMade()).toBe(1);
  expect(speaker.sounds()).toMatchObject([sound('word49.m4a')]);
  expect(clips.filter(({ phase }) => phase !== 'paused')).toEqual([clips.at(-1)]);
});

test('a clip starts exactly where it is asked to', async () => {
  expect(await start('talk.m4a', { from: 6 })).toMatchObject({ phase: 'playing', position: 6 });
  expect(speaker.sounds()).toMatchObject([{ at: 6 }]);
});

test('a jump within a playing clip is not misled by the last status before it', async () => {
  await start('talk.m4a');
  await start('talk.m4a', { from: 6 });
  expect(speaker.sounds()).toMatchObject([{ at: 6 }]);
});

test('a speed applies at once, and does not carry over to the next clip', async () => {
  const clip = await start('talk.m4a', { speed: 0.75 });
  expect(speaker.sounds()).toMatchObject([{ speed: 0.75 }]);
  clip.setSpeed(1.25);
  expect(speaker.sounds()).toMatchObject([{ speed: 1.25 }]);
  await start('word.m4a');
  expect(speaker.sounds()).toMatchObject([{ speed: 1 }]);
});

test('a clip that is stopped while it loads never sounds, even after one that ended', async () => {
  await start('word.m4a');
  await wait(CLIP_SECONDS * SECOND);
  const clip = play('talk.m4a');
  await wait(5);
  clip.stop();
  await wait();
  expect(speaker.sounds()).toEqual([]);
});

test('a file that will not play fails, and a retry fetches it afresh', async () => {
  speaker.loadsEndIn('error');
  expect(await start('talk.m4a')).toMatchObject({ phase: 'failed' });
  speaker.loadsEndIn('ready');
  expect(await start('talk.m4a')).toMatchObject({ phase: 'playing' });
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a file that never loads fails at the deadline', async () => {
  speaker.loadsEndIn('never');
  const clip = await start('talk.m4a');
  expect(clip.phase).toBe('loading');
  await wait(DEADLINE);
  expect(clip.phase).toBe('failed');
});

describe('a phone call', () => {
  test('pauses a clip, which goes on afterwards', async () => {
    const clip = await start('talk.m4a', { from: 4 });
    speaker.interrupt();
    await wait(60 * SECOND);
    expect(clip).toMatchObject({ phase: 'paused', position: 4 });
    speaker.endInterruption();
    await wait(1.1 * SECOND);
    expect(clip).toMatchObject({ phase: 'playing', position: 5 });
  });

  test('does not bring back a clip that was stopped in the meantime', async () => {
    const clip = await start('talk.m4a');
    speaker.interrupt();
    clip.stop();
    speaker.endInterruption();
    await wait();
    expect(speaker.sounds()).toEqual([]);
  });
});
