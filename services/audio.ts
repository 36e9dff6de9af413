import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { createStore } from 'zustand/vanilla';
import type { MediaPath } from '@/domain/content';
import type { Playback } from '@/domain/playback';
import { DEADLINE } from './deadline';
import { mediaStore } from './media';

/** Changes whenever a clip moves on, which counts as study. */
export const audioPulse = createStore(() => 0);

/** Set for as long as a clip is wanted. */
let stopCurrent: (() => void) | undefined;

async function openPlayer() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  const player = createAudioPlayer();
  // A phone resumes what it has paused, even a clip that we have stopped since.
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !stopCurrent) player.pause();
  });
  return player;
}

// One player for the whole app: Android stalls after about 40.
let shared: Promise<AudioPlayer> | undefined;
const sharedPlayer = () => (shared ??= openPlayer());

export interface ClipRequest {
  path: MediaPath;
  from: number;
  speed: number;
}

/** Plays one clip in place of any other. `report` hears of every change until it stops. */
export function playClip(request: ClipRequest, report: (change: Partial<Playback>) => void) {
  const { path, from } = request;
  let { speed } = request;
  let player: AudioPlayer | undefined;
  let subscription: { remove(): void } | undefined;
  let stage: 'loading' | 'starting' | 'heard' | 'over' = 'loading';
  const deadline = setTimeout(() => finish('failed'), DEADLINE);

  function finish(phase: Playback['phase']) {
    if (stage === 'over') return;
    stage = 'over';
    stopCurrent = undefined;
    clearTimeout(deadline);
    subscription?.remove();
    // Also after the end, or the next source would start by itself.
    player?.pause();
    report({ phase });
  }

  async function start(loaded: AudioPlayer) {
    stage = 'starting';
    loaded.setPlaybackRate(speed, 'high');
    // With no tolerances given, iOS may land at any distance from the place.
    if (from > 0) await loaded.seekTo(from, 0, 0);
    if (stage === 'starting') loaded.play();
  }

  async function follow(source: AudioPlayer, status: AudioStatus) {
    const { currentTime: position, duration } = status;
    if (status.error) return mediaStore.forget(path).then(() => finish('failed'));
    // A status may be a late one of the clip before, so the player is asked whether it has loaded.
    if (stage === 'loading' && source.isLoaded && duration > 0) return start(source);
    if (stage === 'starting' && (status.playing || status.didJustFinish)) stage = 'heard';
    if (stage !== 'heard') return;
    clearTimeout(deadline);
    audioPulse.setState(position);
    // The system pauses a clip for a call, and on iOS when the earphones come out.
    const interrupted = source.paused && !status.isBuffering;
    report({ position, duration, phase: interrupted ? 'paused' : 'playing' });
    if (status.didJustFinish) finish('ended');
  }

  async function load() {
    const [uri, source] = await Promise.all([mediaStore.urlFor(path), sharedPlayer()]);
    if (stage === 'over') return;
    player = source;
    subscription = source.addListener('playbackStatusUpdate', (status) => {
      follow(source, status).catch(() => finish('failed'));
    });
    source.replace({ uri });
  }

  stopCurrent?.();
  stopCurrent = () => finish('paused');
  report({ path, phase: 'loading', position: from });
  load().catch(() => finish('failed'));

  return {
    stop: stopCurrent,
    setSpeed(next: number) {
      speed = next;
      if (stage !== 'over') player?.setPlaybackRate(next, 'high');
    },
  };
}
