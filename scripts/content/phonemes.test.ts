import { describe, expect, it } from 'vitest';
import { ipaPhonemes } from './phonemes';

describe('ipaPhonemes', () => {
  it.each([
    ['one syllable', 'pres', 'p r eh1 s'],
    ['both stresses', 'ˌoʊvərˈɔːl', 'ow2 v ah0 r ao1 l'],
    ['only a secondary stress, as in a compound', 'rɪˌliːs', 'r ih0 l iy2 s'],
    ['a consonant that is a syllable', 'ˈsæmpl', 's ae1 m p ah0 l'],
  ])('reads a word with %s', (_, ipa, phonemes) => {
    expect(ipaPhonemes(ipa).join(' ')).toBe(phonemes);
  });
});
