import type { SpokenLine } from '../../domain/content';
import { LETTERS } from '../content/text';
import { PAUSES, VOICES } from './settings';
import type { Headword, SpeechSource, Utterance } from './source';

type Say = Utterance['say'];

const utterance = (
  role: keyof typeof VOICES,
  text: string,
  pauseBefore: number,
  say: Say = {},
): Utterance => ({
  voice: VOICES[role],
  text: text.replaceAll('’', "'").replace(/\s+/g, ' '),
  pauseBefore,
  say,
});

export function groupSpeech(script: SpokenLine[], options: SpokenLine[], say?: Say): SpeechSource {
  const lines = [
    ...script.map(({ speaker, text }) => utterance(speaker, text, PAUSES.turn, say)),
    ...options.flatMap(({ speaker, text }, index) => [
      // Left alone, "A" is read as the article.
      utterance(speaker, `${LETTERS[index]}.`, PAUSES.option, { a: 'ey1' }),
      utterance(speaker, text, PAUSES.afterLetter, say),
    ]),
  ];
  return {
    kind: 'speech',
    lines: lines.map((line, i) => (i === 0 ? { ...line, pauseBefore: PAUSES.start } : line)),
  };
}

export const headwordSpeech = (headword: Headword, say?: Say): SpeechSource => ({
  kind: 'speech',
  lines: [utterance('headword', headword.word, PAUSES.start, say)],
  headword,
});

export const exampleSpeech = (sentence: string, say?: Say, headword?: Headword): SpeechSource => ({
  kind: 'speech',
  lines: [utterance('example', sentence, PAUSES.start, say)],
  headword,
});
