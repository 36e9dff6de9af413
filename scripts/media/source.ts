import { createHash } from 'node:crypto';
import type { MediaPath } from '../../domain/content';
import { AUDIO, IMAGE, type Voice, WORD_PICTURE } from './settings';

/** One sentence, or the letter of an option. */
export interface Utterance {
  voice: Voice;
  text: string;
  pauseBefore: number;
  rises: boolean;
  /** ARPAbet phonemes by lower-case word. */
  say: Record<string, string>;
}

export interface Headword {
  word: string;
  ipa: string;
}

export interface SpeechSource {
  kind: 'speech';
  lines: Utterance[];
  /** A word to be spoken as its IPA says. */
  headword?: Headword;
}

export type MediaSource =
  | SpeechSource
  | { kind: 'emoji'; names: string[] }
  | { kind: 'scene'; svg: string }
  | { kind: 'recording' | 'photo'; file: string; digest: string };

export const shortHash = (data: string | Uint8Array) =>
  createHash('sha256').update(data).digest('hex').slice(0, 12);

export function mediaName(source: MediaSource): MediaPath {
  const encoding = source.kind === 'speech' || source.kind === 'recording' ? AUDIO : IMAGE;
  // An own file is known by its bytes, since its path differs between machines.
  const identity = 'digest' in source ? source.digest : source;
  const layout = source.kind === 'emoji' && WORD_PICTURE;
  return `${shortHash(JSON.stringify([identity, layout, encoding]))}.${encoding.extension}`;
}
