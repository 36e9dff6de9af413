import { spokenWords } from '../content/text';

export type Say = Record<string, string>;

const TITLES = { 'Mr.': 'Mister', 'Mrs.': 'Missus', 'Ms.': 'Miz', 'Dr.': 'Doctor' };

/** Words that the engine gets wrong. */
const FIXED = new Map(
  Object.entries({
    café: 'k ae0 f ey1',
    cafés: 'k ae0 f ey1 z',
    entrée: 'aa1 n t r ey0',
    entrées: 'aa1 n t r ey0 z',
    lead: 'l iy1 d',
    leads: 'l iy1 d z',
    résumé: 'r eh1 z ah0 m ey0',
    résumés: 'r eh1 z ah0 m ey0 z',
  }),
);

/** The engine has one reading a spelling; these have one as a noun or adjective, and one as a verb. */
const NOUN_OR_VERB = new Map(
  Object.entries({
    conflict: ['k aa1 n f l ih0 k t', 'k ah0 n f l ih1 k t'],
    contract: ['k aa1 n t r ae0 k t', 'k ah0 n t r ae1 k t'],
    decrease: ['d iy1 k r iy0 s', 'd ih0 k r iy1 s'],
    excuse: ['ih0 k s k y uw1 s', 'ih0 k s k y uw1 z'],
    increase: ['ih1 n k r iy0 s', 'ih0 n k r iy1 s'],
    object: ['aa1 b jh eh0 k t', 'ah0 b jh eh1 k t'],
    progress: ['p r aa1 g r eh0 s', 'p r ah0 g r eh1 s'],
    refund: ['r iy1 f ah2 n d', 'r ih0 f ah1 n d'],
    separate: ['s eh1 p r ah0 t', 's eh1 p er0 ey0 t'],
    survey: ['s er1 v ey0', 's er0 v ey1'],
    update: ['ah1 p d ey0 t', 'ah2 p d ey1 t'],
    upgrade: ['ah1 p g r ey0 d', 'ah2 p g r ey1 d'],
    use: ['y uw1 s', 'y uw1 z'],
  }),
);
const USUALLY_VERBS = ['decrease', 'excuse', 'increase', 'use'];
const BEFORE_VERB =
  /^(to|please|i|you|we|they|will|would|can|cannot|could|should|must|may|might|not|let's|.+'ll|.+n't)$/;
const BEFORE_NOUN =
  /^(an?|the|no|any|its|our|your|their|in|for|of|after|before|each|make|price|rent|pay|salary|percent|personal|daily|heavy|energy|water|sharp|slight|steady)$/;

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
    const before = words[index - 1] ?? '';
    const isVerb = USUALLY_VERBS.includes(word)
      ? !BEFORE_NOUN.test(before)
      : BEFORE_VERB.test(before);
    const phonemes = own.get(word) ?? FIXED.get(word) ?? NOUN_OR_VERB.get(word)?.[Number(isVerb)];
    return phonemes ? [[word, phonemes] as const] : [];
  });
  return Object.fromEntries(entries);
}
