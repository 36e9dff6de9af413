import { describe, expect, it } from 'vitest';
import { isPhoneme } from '../content/phonemes';
import { rises } from './intonation';
import { MISREAD, NOUN_OR_VERB } from './lexicon';
import { phonemesFor } from './reading';
import type { SpeechSource } from './source';
import { exampleSpeech, groupSpeech, headwordSpeech } from './speech-plan';
import { toSsml } from './ssml';

const ssmlOf = ({ lines, headword }: SpeechSource) =>
  lines.map((line) => toSsml(line, headword)).join('');

describe('a clip', () => {
  it('is spoken sentence by sentence, with a letter before each option', () => {
    const { lines } = groupSpeech(
      [{ speaker: 'woman', text: 'Mr. Cole is here. Can you see him?' }],
      [{ speaker: 'man', text: 'A little later.' }],
    );
    expect(lines.map(({ text, say }) => [text, say])).toEqual([
      ['Mister Cole is here.', {}],
      ['Can you see him?', {}],
      ['A.', { a: 'ey1' }],
      ['A little later.', {}],
    ]);
  });

  it.each([
    ['ˈekspɔːrt', 'eh1 k s p ao0 r t'],
    ['ɪkˈspɔːrt', 'ih0 k s p ao1 r t'],
  ])('stresses a headword as its IPA says: %s', (ipa, phonemes) => {
    expect(ssmlOf(headwordSpeech({ word: 'export', ipa }))).toContain(`ph="${phonemes}"`);
  });

  it('gives the engine a Vietnamese name without its accents', () => {
    expect(ssmlOf(exampleSpeech('Hương is in Đà Nẵng.'))).toContain('Huong is in Da Nang.');
  });

  it('passes no markup from its text to the engine', () => {
    expect(ssmlOf(exampleSpeech('Stop <break/> & go')).match(/[<&]/g)).toEqual(['<', '<']);
  });
});

describe('the pitch', () => {
  it.each([
    'Is the report ready?',
    "You've paid, haven't you?",
    'When you have time, could you call me?',
  ])('rises in "%s"', (sentence) => expect(rises(sentence)).toBe(true));

  it.each([
    'Where is it?',
    'At what time does it open?',
    'Is it today or tomorrow?',
    'It is ready.',
  ])('falls in "%s"', (sentence) => expect(rises(sentence)).toBe(false));
});

describe('the lexicon', () => {
  it('holds only ARPAbet', () => {
    const phonemes = [...MISREAD.values(), ...NOUN_OR_VERB.values()].flat().join(' ').split(' ');
    expect(phonemes.filter((phoneme) => !isPhoneme(phoneme))).toEqual([]);
  });

  it.each([
    ['Ask for a refund.', { refund: 'r iy1 f ah2 n d' }],
    ["We'll refund it.", { refund: 'r ih0 f ah1 n d' }],
    ['Wash it after each use.', { use: 'y uw1 s' }],
    ['We might each use one.', { use: 'y uw1 z' }],
  ])('tells a noun from a verb in "%s"', (sentence, say) => {
    expect(phonemesFor(sentence, {})).toEqual(say);
  });

  it("gives way to an editor's phonemes", () => {
    expect(phonemesFor('A lead pipe.', { lead: 'l eh1 d' })).toEqual({ lead: 'l eh1 d' });
  });
});
