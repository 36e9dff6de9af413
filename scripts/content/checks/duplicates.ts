import type { Question, QuestionGroup } from '../../../domain/content';
import { formatPlace, type Place } from '../fault';
import { BLANK, groupTexts, wordsOf } from '../text';
import { allGroups, allSubtopics, allWords, type Check } from './check';

/** The share of their word pairs that two texts have in common when one is a light edit of the other. */
const NEAR_DUPLICATE = 0.6;

interface Entry {
  place: Place;
  features: Set<string>;
}

/** Reports both of each pair, so that a check of either file shows it. */
function* reportAlike(entries: Entry[], threshold: number, cause: string) {
  const holders = new Map<string, Entry[]>();
  for (const entry of entries) {
    const shared = new Map<Entry, number>();
    for (const feature of entry.features) {
      const earlier = holders.get(feature) ?? [];
      for (const other of earlier) shared.set(other, (shared.get(other) ?? 0) + 1);
      holders.set(feature, [...earlier, entry]);
    }
    for (const [other, count] of shared) {
      if (count / (entry.features.size + other.features.size - count) < threshold) continue;
      yield entry.place.fault(`${cause} ${formatPlace(other.place)}`);
      yield other.place.fault(`${cause} ${formatPlace(entry.place)}`);
    }
  }
}

function textEntry(place: Place, text: string): Entry {
  const words = wordsOf(text);
  return { place, features: new Set(words.slice(1).map((word, i) => `${words[i]} ${word}`)) };
}

const completed = ({ prompt = '', options, answerIndex }: Question) =>
  prompt.replace(BLANK, () => options[answerIndex] ?? '');

function mainText(group: QuestionGroup) {
  if (group.part === 1) return group.questions.flatMap(({ options }) => options);
  return group.part === 5 ? group.questions.map(completed) : groupTexts(group);
}

export const checkDuplicates: Check = ({ course, placeOf }) => {
  const grammar = allSubtopics(course).flatMap(({ practice }) => practice);
  const entries = [
    ...allGroups(course).map((group) => textEntry(placeOf(group), mainText(group).join(' '))),
    ...grammar.map((question) => textEntry(placeOf(question), completed(question))),
    ...allWords(course).map((word) =>
      textEntry(placeOf(word).at('gap'), word.gap.sentence.replace(BLANK, word.headword)),
    ),
  ];
  return reportAlike(entries, NEAR_DUPLICATE, 'nearly the same text as');
};

export const checkPictures: Check = ({ course, media, placeOf }) => {
  const entries = [...allWords(course), ...allGroups(course)].flatMap((item) => {
    if (!item.image) return [];
    const source = media.get(item.image);
    const features = new Set(source?.kind === 'emoji' ? source.names : [item.image]);
    return { place: placeOf(item).at('headword' in item ? 'picture' : 'scene'), features };
  });
  return reportAlike(entries, 1, 'the same picture as');
};
