import type { Speaker } from '../../domain/content';

// Everything here is hashed into media names, so a change rebuilds exactly what it affects.

export interface Voice {
  /** An RHVoice voice. */
  name: string;
  /** Percent of the voice's own speed. */
  rate: number;
  /** Decibels that bring the voice to the common loudness. */
  gain: number;
}

export const VOICES: Record<Speaker | 'headword' | 'example', Voice> = {
  woman: { name: 'clb', rate: 102, gain: -3 },
  man: { name: 'bdl', rate: 90, gain: 2.5 },
  woman2: { name: 'slt', rate: 88, gain: 0.5 },
  man2: { name: 'alan', rate: 90, gain: 3 },
  headword: { name: 'bdl', rate: 85, gain: 2.5 },
  example: { name: 'clb', rate: 102, gain: -3 },
};

/** Seconds of silence. */
export const PAUSES = { start: 0.15, sentence: 0.15, turn: 0.35, option: 0.9, afterLetter: 0.25 };

export const AUDIO = { extension: 'm4a', sampleRate: 24000, bitrate: '24k', loudness: -19 };

export const IMAGE = { extension: 'webp', wordWidth: 640, sceneWidth: 960, quality: 80 };

export const WORD_PICTURE = {
  width: 400,
  height: 300,
  grounds: ['#D5E6F5', '#D8EEDD', '#FBE7D0', '#E5DEF7', '#F9DEE4', '#D3EDEE'],
  /** The x, y and size of each emoji, for pictures of one, two and three. */
  layouts: [
    [[100, 50, 200]],
    [
      [45, 50, 180],
      [240, 135, 120],
    ],
    [
      [120, 25, 160],
      [22, 172, 104],
      [274, 172, 104],
    ],
  ],
} as const;
