import type { SpokenLine } from '../../domain/content';
import { LETTERS } from '../content/text';
import { rises } from './intonation';
import { phonemesFor, type Say, speakable } from './reading';
import { PAUSES, VOICES } from './settings';
import type { Headword, SpeechSource, Utterance } from './source';

function utterances(
  role: keyof typeof VOICES,
  text: string,
  pause: number,
  say: Say = {},
): Utterance[] {
  return speakable(text)
    .split(/(?<=\p{L}{2}[.?!]["”]?) (?=["“]?\p{Lu})/u)
    .map((sentence, index) => ({
      voice: VOICES[role],
      text: sentence,
      pauseBefore: index === 0 ? pause : PAUSES.sentence,
      rises: rises(sentence),
      say: phonemesFor(sentence, say),
    }));
}

export function groupSpeech(script: SpokenLine[], options: SpokenLine[], say?: Say): SpeechSource {
  const lines = [
    ...script.flatMap(({ speaker, text }) => utterances(speaker, text, PAUSES.turn, say)),
    ...options.flatMap(({ speaker, text }, index) => [
      // Left alone, "A" is read as the article.
      ...utterances(speaker, `${LETTERS[index]}.`, PAUSES.option, { a: 'ey1' }),
      ...utterances(speaker, text, PAUSES.afterLetter, say),
    ]),
  ];
  return {
    kind: 'speech',
    lines: lines.map((line, i) => (i === 0 ? { ...line, pauseBefore: PAUSES.start } : line)),
  };
}

function wordSpeech(
  role: 'headword' | 'example',
  text: string,
  say?: Say,
  headword?: Headword,
): SpeechSource {
  // An empty entry keeps the lexicon's guess from overruling the headword's IPA.
  const fromIpa = headword && { [headword.word.toLowerCase()]: '' };
  return {
    kind: 'speech',
    lines: utterances(role, text, PAUSES.start, { ...fromIpa, ...say }),
    headword,
  };
}

export const headwordSpeech = (headword: Headword, say?: Say) =>
  wordSpeech('headword', headword.word, say, headword);

export const exampleSpeech = (sentence: string, say?: Say, headword?: Headword) =>
  wordSpeech('example', sentence, say, headword);
