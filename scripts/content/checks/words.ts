import { isOffered, LANGUAGES, type Word } from '../../../domain/content';
import type { MediaSource } from '../../media/source';
import type { Place } from '../fault';
import { isPhoneme, isVowel } from '../phonemes';
import { difference, pronounce } from '../pronunciation';
import { BLANK, wordsOf } from '../text';
import { allWords, type Check } from './check';

const plain = (text: string) => ` ${wordsOf(text).join(' ')} `;
const contains = (text: string, phrase: string) => plain(text).includes(plain(phrase));

/** Compares only the start of each word, to allow for inflection. */
const uses = (sentence: string, form: string) =>
  wordsOf(form).some((word) =>
    plain(sentence).includes(word.slice(0, Math.max(2, word.length - 3))),
  );

function* checkIpa({ headword, ipa }: Word, place: Place, clip?: MediaSource) {
  const say = clip?.kind === 'speech' ? clip.lines[0]?.say : {};
  for (const { word, written, entries, match } of pronounce(headword, ipa, say)) {
    const stray = written.find((phoneme) => !isPhoneme(phoneme));
    const [known] = entries;
    if (stray) {
      yield place.fault(`"${stray}" is not a symbol of American IPA`);
    } else if (written.filter(isVowel).length > 1 && !ipa.includes('ˈ')) {
      yield place.fault(`/${ipa}/ needs the stress mark ˈ`);
    } else if (known && !match) {
      yield place.fault(
        `/${ipa}/ differs in ${difference(written, known)} from "${known.join(' ')}"; if the IPA is right, give "${word}" a matching say`,
      );
    }
  }
}

function* checkGap({ headword, example, gap }: Word, place: Place) {
  if (contains(gap.sentence, headword)) yield place.fault('the gap sentence gives its word away');
  if (plain(gap.sentence.replace(BLANK, headword)) === plain(example.text)) {
    yield place.fault('the gap sentence repeats the example');
  }
  const options = [headword, ...gap.distractors];
  if (new Set(options.map(plain)).size < options.length) {
    yield place
      .at('distractors')
      .fault('distractors must differ from the word and from each other');
  }
  const article = /\b(an?) _/i.exec(gap.sentence)?.[1]?.toLowerCase();
  // Words in h, u, eu and one can take either article.
  const misfit = article === 'a' ? /^(?!eu|one)[aeio]/i : /^[^aeiouh]/i;
  const ruledOut = article && options.find((option) => misfit.test(option));
  if (ruledOut) yield place.fault(`"${article}" before the blank rules out "${ruledOut}"`);
}

export const checkWords: Check = function* ({ course, media, placeOf }) {
  for (const word of allWords(course)) {
    const place = placeOf(word);
    yield* checkIpa(word, place.at('ipa'), media.get(word.audio));
    yield* checkGap(word, place.at('gap'));
    if (contains(word.meaning.en, word.headword)) {
      yield place.at('meaning').fault('the English meaning contains its headword');
    }
    if (!uses(word.example.text, word.headword)) {
      yield place.at('example').fault(`the example does not use "${word.headword}"`);
    }
    for (const [index, { form, example }] of word.family.entries()) {
      if (uses(example.text, form)) continue;
      yield place.at('family', index, 'example').fault(`the example does not use "${form}"`);
    }
  }
};

export const checkMeanings: Check = function* ({ course, placeOf }) {
  for (const { words } of course.vocabTopics.filter(isOffered)) {
    for (const language of LANGUAGES) {
      const owners = new Map<string, string>();
      for (const word of words) {
        // A Vietnamese meaning is a list of equivalents, and an English one a definition.
        const senses = word.meaning[language]
          .toLowerCase()
          .split(language === 'vi' ? /[,;] (?![^(]*\))/ : '; ');
        for (const sense of new Set(senses)) {
          const owner = owners.get(sense);
          if (owner)
            yield placeOf(word).at('meaning').fault(`"${sense}" is also a meaning of "${owner}"`);
          owners.set(sense, word.headword);
        }
      }
    }
  }
};
