import type { Speaker } from '../../domain/content';

// Everything here is hashed into media names, so a change rebuilds exactly what it affects.

export interface Voice {
  /** An RHVoice voice. */
  name: string;
  /** Percent of the voice's own speed. */
  rate: number;
}

export const VOICES: Record<Speaker | 'headword' | 'example', Voice> = {
  woman: { name: 'clb', rate: 100 },
  man: { name: 'bdl', rate: 100 },
  woman2: { name: 'slt', rate: 100 },
  man2: { name: 'alan', rate: 100 },
  headword: { name: 'bdl', rate: 90 },
  example: { name: 'clb', rate: 100 },
};

/** Seconds of silence. */
export const PAUSES = { start: 0.2, turn: 0.45, option: 1, afterLetter: 0.4 };

export const AUDIO = { extension: 'm4a', sampleRate: 24000, bitrate: '24k', loudness: -18 };

export const IMAGE = { extension: 'webp', wordWidth: 640, sceneWidth: 960, quality: 85 };
