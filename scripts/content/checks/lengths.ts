import type { QuestionGroup } from '../../../domain/content';
import type { Part } from '../../../domain/exam';
import { countWords, groupTexts, passageTexts } from '../text';
import { allGroups, allSubtopics, type Check, expectCount, type Range } from './check';

const WORDS: Record<Part, Range> = {
  1: [6, 10],
  2: [6, 12],
  3: [70, 115],
  4: [75, 115],
  5: [12, 25],
  6: [80, 130],
  7: [60, 300],
};
const MULTI_PASSAGE_WORDS: Range = [250, 450];

const wordsIn = (texts: string[]) => countWords(texts.join(' '));

/** Titles and header fields help a text to reach its minimum, but never push it over its maximum. */
function passageWords(group: QuestionGroup, [, max]: Range) {
  const body = wordsIn(
    group.passages.flatMap(({ kind, blocks }) => passageTexts({ kind, blocks, fields: [] })),
  );
  return Math.max(body, Math.min(wordsIn(groupTexts(group)), max));
}

export const checkLengths: Check = function* ({ course, placeOf }) {
  const sentences = allSubtopics(course).flatMap(({ practice }) => practice);
  for (const group of allGroups(course)) {
    const { part, questions, transcript, passages } = group;
    const place = placeOf(group);
    if (part === 1) {
      for (const [index, option] of questions.flatMap(({ options }) => options).entries()) {
        yield* expectCount(
          place.at('options', index),
          'words in the statement',
          countWords(option),
          WORDS[1],
        );
      }
    } else if (part <= 4) {
      const words = wordsIn(transcript.map(({ text }) => text));
      yield* expectCount(place.at('script'), 'words in the script', words, WORDS[part]);
    } else if (part === 5) {
      sentences.push(...questions);
    } else {
      const range = passages.length > 1 ? MULTI_PASSAGE_WORDS : WORDS[part];
      yield* expectCount(
        place.at('passages'),
        'words in the text',
        passageWords(group, range),
        range,
      );
    }
  }
  for (const question of sentences) {
    const words = countWords(question.prompt ?? '');
    yield* expectCount(placeOf(question).at('prompt'), 'words in the sentence', words, WORDS[5]);
  }
};
