import type { Localized } from '../../../domain/content';
import type { Place } from '../fault';
import { groupTexts } from '../text';
import {
  allGroups,
  allQuestions,
  allSubtopics,
  allWords,
  type Check,
  grammarQuestions,
} from './check';

const OPTION_BY_PLACE = new RegExp(
  [
    String.raw`(?:[Oo]ption|[Cc]hoice|[Aa]nswer|[Rr]eply|[Ss]tatement|[Đđ]áp án|[Pp]hương án|[Cc]họn|[Cc]âu)s? [A-D](?![\p{L}\d])`,
    String.raw`\([A-D]\)`,
    String.raw`(?:first|second|third|fourth|last) (?:option|answer choice)`,
    String.raw`(?:[Đđ]áp án|[Pp]hương án) (?:đầu tiên|thứ (?:nhất|hai|ba|tư))`,
  ].join('|'),
  'gu',
);

export const checkExplanations: Check = function* ({ course, placeOf }) {
  const groups = allGroups(course).map((group) => ({ ...group, texts: groupTexts(group) }));
  for (const { questions, texts } of [
    ...groups,
    { questions: grammarQuestions(course), texts: [] },
  ]) {
    for (const question of questions) {
      // A text may itself speak of an "Option B".
      const ownWords = [...texts, question.prompt, ...question.options].join(' ').toLowerCase();
      for (const [language, explanation] of Object.entries(question.explanation)) {
        const named = explanation
          .match(OPTION_BY_PLACE)
          ?.find((name) => !ownWords.includes(name.toLowerCase()));
        if (!named) continue;
        yield placeOf(question)
          .at('explanation', language)
          .fault(`"${named}" names an option by letter or position; quote its words`);
      }
    }
  }
};

/** Most Vietnamese words carry an accent; an English text has at most a few quoted ones. */
function isVietnamese(text: string) {
  const words = text.replace(/<[^>]+>|"[^"]*"/g, ' ').match(/\p{L}+/gu) ?? [];
  return words.filter((word) => /[^a-z]/i.test(word)).length > words.length / 6;
}

function* checkPair(place: Place, what: string, { en, vi }: Localized) {
  if (isVietnamese(en)) yield place.at(what, 'en').fault(`the English ${what} is in Vietnamese`);
  if (!isVietnamese(vi))
    yield place.at(what, 'vi').fault(`the Vietnamese ${what} is not in accented Vietnamese`);
}

export const checkLanguages: Check = function* ({ course, placeOf }) {
  for (const question of allQuestions(course))
    yield* checkPair(placeOf(question), 'explanation', question.explanation);
  for (const subtopic of allSubtopics(course))
    yield* checkPair(placeOf(subtopic), 'lesson', subtopic.lesson);
  for (const article of course.articles) yield* checkPair(placeOf(article), 'body', article.body);
  for (const word of allWords(course)) {
    const place = placeOf(word);
    yield* checkPair(place, 'usage', word.usage);
    for (const [index, { example }] of [word, ...word.family].entries()) {
      if (isVietnamese(example.translation)) continue;
      const owner = index === 0 ? place : place.at('family', index - 1);
      yield owner.at('translation').fault('the translation is not in accented Vietnamese');
    }
  }
};
