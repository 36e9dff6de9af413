/** American IPA as ARPAbet, the notation of `say`, the speech engine and the CMU dictionary. */
// prettier-ignore
const ARPABET: Record<string, string> = {
  aɪ: 'ay', aʊ: 'aw', eɪ: 'ey', oʊ: 'ow', ɔɪ: 'oy', ɜr: 'er', ɝ: 'er', ɚ: 'er', ɑ: 'aa', æ: 'ae',
  ʌ: 'ah', ə: 'ah', ɔ: 'ao', e: 'eh', ɛ: 'eh', ɪ: 'ih', i: 'iy', ʊ: 'uh', u: 'uw',
  tʃ: 'ch', dʒ: 'jh', b: 'b', d: 'd', ð: 'dh', f: 'f', ɡ: 'g', g: 'g', h: 'hh', j: 'y', k: 'k',
  l: 'l', m: 'm', n: 'n', ŋ: 'ng', p: 'p', r: 'r', ɹ: 'r', s: 's', ʃ: 'sh', t: 't', θ: 'th',
  v: 'v', w: 'w', z: 'z', ʒ: 'zh',
};

const SOUNDS = new Set(Object.values(ARPABET));
// The table lists each two-letter symbol before its first letter, so the longer one matches.
const IPA_SYMBOL = new RegExp(`${Object.keys(ARPABET).join('|')}|.`, 'gu');
const STRESS: Record<string, number> = { ˈ: 1, ˌ: 2 };
/** An l, n or m that is a syllable by itself, as in /ˈsæmpl/ and /ˈpeɪʃnt/. */
const SYLLABIC =
  /(?<=[bdðfɡgkpsʃtθvzʒ])(?=[lnm](?![aeiouɑæʌəɔɛɪʊɜɝɚ]))|(?<=[nm])(?=l(?![aeiouɑæʌəɔɛɪʊɜɝɚ]))/gu;

export const isVowel = (phoneme: string) => /^[aeiou]/.test(phoneme);

export const isPhoneme = (phoneme: string) =>
  SOUNDS.has(phoneme.replace(/[012]$/, '')) && isVowel(phoneme) === /[012]$/.test(phoneme);

/** The phonemes of one word. A symbol that is not American IPA is passed through as it is. */
export function ipaPhonemes(ipa: string): string[] {
  const symbols =
    ipa
      .replace(/[ː.\u032C-]/gu, '')
      .replace(/nl$/, 'nəl')
      .replace(SYLLABIC, 'ə')
      .match(IPA_SYMBOL) ?? [];
  // A word of one syllable is written without a mark.
  let stress = /[ˈˌ]/.test(ipa) ? 0 : 1;
  return symbols.flatMap((symbol) => {
    const mark = STRESS[symbol];
    if (mark) {
      stress = mark;
      return [];
    }
    const sound = ARPABET[symbol];
    if (!sound || !isVowel(sound)) return sound ?? symbol;
    const vowel = sound + stress;
    stress = 0;
    return vowel;
  });
}
