import type { MediaPath } from './content';

/** Times are in seconds. */
export interface Playback {
  path: MediaPath | null;
  phase: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  position: number;
  duration: number;
}

export const SILENCE: Playback = { path: null, phase: 'paused', position: 0, duration: 0 };

export const isSounding = ({ phase }: Playback) => phase === 'loading' || phase === 'playing';

export interface Player extends Playback {
  play(path: MediaPath, from?: number): void;
  pause(): void;
}
