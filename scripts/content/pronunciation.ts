import { dictionary } from 'cmu-pronouncing-dictionary';
import { ipaPhonemes, isVowel } from './phonemes';
import { toAscii } from './text';

export function dictionaryEntries(word: string): string[][] {
  return ['', '(1)', '(2)', '(3)', '(4)']
    .flatMap((variant) => dictionary[toAscii(word) + variant] ?? [])
    .filter((entry) => typeof entry === 'string')
    .map((entry) => entry.replace(/ #.*/, '').toLowerCase().split(' '));
}

/** One character a syllable, with `1` for the main stress. */
const rhythmOf = (phonemes: string[]) =>
  phonemes
    .filter(isVowel)
    .map((vowel) => (vowel.endsWith('1') ? '1' : '0'))
    .join('');

/** Consonants, less what dictionaries disagree on: glides, r-colouring, voicing of s, and "nts". */
const consonantsOf = (phonemes: string[]) =>
  phonemes
    .filter((phoneme) => !isVowel(phoneme) && !['r', 'y', 'w'].includes(phoneme))
    .join(' ')
    .replaceAll('ng', 'n')
    .replaceAll('z', 's')
    .replaceAll('n ch', 'n sh')
    .replaceAll('n t s', 'n s')
    .replace(/\b(\w+)( \1\b)+/g, '$1');

/** Without the weak syllables that speakers may drop, as in "hire", "beverage" and "convenient". */
const clipped = (phonemes: string[]) =>
  phonemes
    .join(' ')
    .replace(
      /(?<=(ay|aw|oy|ey)\d) (ah0(?= [rl])|er0)|(?<=1.*) (ah0 r|er0|ah0 l|iy0|uw0)(?= [aeiou])/g,
      '',
    )
    .split(' ');

export function difference(written: string[], known: string[]) {
  const sameLength = rhythmOf(written).length === rhythmOf(known).length;
  const rhythm = rhythmOf(sameLength ? written : clipped(written));
  const knownRhythm = rhythmOf(sameLength ? known : clipped(known));
  if (rhythm.length !== knownRhythm.length) return 'syllables';
  // A word inside a phrase may have no main stress, and the dictionary gives some words two.
  const comparable = rhythm.includes('1') && knownRhythm.includes('1');
  if (comparable && knownRhythm[rhythm.indexOf('1')] !== '1') return 'stress';
  return consonantsOf(written) === consonantsOf(known) ? undefined : 'consonants';
}

/** Each word of a headword, with its IPA's phonemes and the dictionary entry nearest to them. */
export function pronounce(headword: string, ipa: string, say: Record<string, string> = {}) {
  const transcriptions = ipa.split(' ');
  const parts = headword.toLowerCase().split(/[ -]/);
  const pairs =
    parts.length === transcriptions.length
      ? parts.map((word, index) => [word, transcriptions[index] ?? ''] as const)
      : [[headword.toLowerCase(), transcriptions.join('')] as const];

  return pairs.map(([word, transcription]) => {
    const written = ipaPhonemes(transcription);
    const said = say[word];
    // An editor's own phonemes overrule the dictionary, which has its errors.
    const entries = said ? [said.split(/\s+/)] : dictionaryEntries(word);
    const shared = (entry: string[]) => entry.filter((phoneme, i) => phoneme === written[i]).length;
    const [match] = entries
      .filter((entry) => !difference(written, entry))
      .sort((a, b) => shared(b) - shared(a));
    return { word, written, entries, match };
  });
}

export const readingsOf = (word: string) =>
  dictionaryEntries(word)
    .map((entry) => entry.join(' '))
    .join(' | ');
