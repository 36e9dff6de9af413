import { spokenWords } from '../content/text';
import { MISREAD, NOUN_OR_VERB, USUALLY_VERBS } from './lexicon';

export type Say = Record<string, string>;

const TITLES = { 'Mr.': 'Mister', 'Mrs.': 'Missus', 'Ms.': 'Miz', 'Dr.': 'Doctor' };

const BEFORE_VERB =
  /(^| )(to|please|i|you|we|they|will|would|can|cannot|could|should|must|may|might|not|let's|\w+'ll|\w+n't)$/;
const BEFORE_NOUN =
  /(^| )(an?|the|no|any|its|our|your|their|in|for|of|after|before|(after|before) each|make|price|rent|pay|salary|percent|personal|daily|heavy|energy|water|sharp|slight|steady)$/;

/** Spells out titles, whose full stops would end a sentence, and makes a dash a pause. */
export const speakable = (text: string) =>
  Object.entries(TITLES)
    .reduce((result, [title, spoken]) => result.replaceAll(title, spoken), text)
    .replaceAll('’', "'")
    .replace(/\s*(—|–| - )\s*/g, ', ')
    .replace(/\s+/g, ' ');

/** The phonemes that one sentence needs. An editor's `say` always wins. */
export function phonemesFor(sentence: string, say: Say): Say {
  const own = new Map(Object.entries(say));
  const entries = spokenWords(sentence).flatMap((word, index, words) => {
    const before = words.slice(0, index).join(' ');
    const isVerb = USUALLY_VERBS.includes(word)
      ? !BEFORE_NOUN.test(before)
      : BEFORE_VERB.test(before);
    const phonemes = own.get(word) ?? MISREAD.get(word) ?? NOUN_OR_VERB.get(word)?.[Number(isVerb)];
    return phonemes ? [[word, phonemes] as const] : [];
  });
  return Object.fromEntries(entries);
}
