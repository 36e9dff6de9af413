import { type GeneralSkill, type QuestionGroup, questionsOf } from '../../../domain/content';
import type { Part } from '../../../domain/exam';
import type { Fault, Place } from '../fault';
import { groupTexts } from '../text';
import { allGroups, type Check, expectCount } from './check';

type GroupRule = (group: QuestionGroup, place: Place) => Iterable<Fault>;

export const countSkill = (groups: QuestionGroup[], skill: GeneralSkill) =>
  questionsOf(groups).filter((question) => question.skill === skill).length;

export const countSpeakers = ({ transcript }: QuestionGroup) =>
  new Set(transcript.map(({ speaker }) => speaker)).size;

const marksIn = (group: QuestionGroup, mark: RegExp) =>
  groupTexts(group).join(' ').match(mark)?.join(' ');

const talkRules: GroupRule = function* (group, place) {
  yield* expectCount(
    place.at('script'),
    'speakers',
    countSpeakers(group),
    group.part === 3 ? [2, 3] : 1,
  );
  yield* expectCount(
    place,
    'graphic questions (one for a graphic)',
    countSkill([group], 'graphic'),
    group.passages.length,
  );
};

const completionRules: GroupRule = function* (group, place) {
  if (marksIn(group, /_+\(\d\)_+|_{3,}/g) !== '__(1)__ __(2)__ __(3)__ __(4)__') {
    yield place.fault('the text must have the blanks __(1)__ to __(4)__, once each and in order');
  }
  yield* expectCount(
    place,
    'sentence-placement questions',
    countSkill([group], 'sentence-placement'),
    1,
  );
};

const readingRules: GroupRule = function* (group, place) {
  const single = group.passages.length === 1;
  yield* expectCount(
    place.at('questions'),
    'questions on the text',
    group.questions.length,
    single ? [2, 4] : 5,
  );
  yield* expectCount(
    place.at('questions'),
    'cross-text questions',
    countSkill([group], 'cross-text'),
    single ? 0 : [1, 5],
  );
  const placement = group.questions.find(({ skill }) => skill === 'sentence-placement');
  const marks = '[1] [2] [3] [4]';
  if (placement && (marksIn(group, /\[\d\]/g) !== marks || placement.options.join(' ') !== marks)) {
    yield place.fault('sentence placement needs [1] to [4], in order, in its text and its options');
  }
};

const RULES: Partial<Record<Part, GroupRule>> = {
  3: talkRules,
  4: talkRules,
  6: completionRules,
  7: readingRules,
};

export const checkGroups: Check = function* ({ course, media, placeOf }) {
  for (const group of allGroups(course)) {
    const place = placeOf(group);
    yield* RULES[group.part]?.(group, place) ?? [];
    const clip = media.get(group.audio ?? '');
    if (group.part === 2 && clip?.kind === 'speech') {
      const voices = new Set(clip.lines.map(({ voice }) => voice));
      yield* expectCount(
        place.at('speaker'),
        'speakers (one asks, another replies)',
        voices.size,
        2,
      );
    }
  }
};

export const checkEvidence: Check = function* ({ course, placeOf }) {
  for (const group of allGroups(course)) {
    const texts = groupTexts(group);
    for (const question of group.questions) {
      for (const [index, quote] of question.evidence.entries()) {
        if (texts.some((text) => text.includes(quote))) continue;
        yield placeOf(question)
          .at('evidence', index)
          .fault(`evidence "${quote}" is not in any one turn, paragraph or cell, exactly as typed`);
      }
    }
  }
};
