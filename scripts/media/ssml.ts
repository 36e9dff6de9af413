import { isVowel } from '../content/phonemes';
import { pronounce } from '../content/pronunciation';
import { SPOKEN_WORD } from '../content/text';
import type { Headword, Utterance } from './source';

/** The dictionary's reading that agrees with the IPA or, for a word that it lacks, the IPA itself. */
function headwordPhonemes({ word, ipa }: Headword) {
  const words = pronounce(word, ipa);
  // The short words of a phrase are better left to the engine, which weakens them as speakers do.
  const forced = words.filter(
    ({ written }) => words.length === 1 || written.filter(isVowel).length > 1,
  );
  return forced.map(({ word, written, match }) => {
    const hasOneStress = match?.filter((phoneme) => phoneme.endsWith('1')).length === 1;
    return [word, (hasOneStress ? match : written).join(' ')] as const;
  });
}

/** RHVoice writes schwa as `ax`, and knows no secondary stress. */
const forEngine = (phonemes: string) => phonemes.replaceAll('ah0', 'ax').replaceAll('2', '0');

/** The engine spells out, letter by letter, a word with accents that English lacks. */
const unaccented = (word: string) =>
  word.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('đ', 'd').replaceAll('Đ', 'D');

export function toSsml({ text, say }: Utterance, headword?: Headword) {
  const phonemes = new Map([
    ...(headword ? headwordPhonemes(headword) : []),
    ...Object.entries(say),
  ]);
  const body = text
    // Beside a tag, a hyphen would be read aloud.
    .replace(/[-<>&]/g, ' ')
    .replace(SPOKEN_WORD, (word) => {
      const sounds = phonemes.get(word.toLowerCase());
      const plain = unaccented(word);
      return sounds ? `<phoneme ph="${forEngine(sounds)}">${plain}</phoneme>` : plain;
    })
    // After a tag, the engine drops a comma's pause.
    .replace(/(?<=<\/phoneme>)[,;:]/g, '<break strength="medium"/>');
  return `<speak xml:lang="en">${body}</speak>`;
}
