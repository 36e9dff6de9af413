import { type FormKind, isOffered, type QuestionGroup, questionsOf } from '../../../domain/content';
import { EXAM_QUESTIONS, type Part, PARTS } from '../../../domain/exam';
import { Place } from '../fault';
import { allSubtopics, type Check, expectCount, groupsOf, type Range } from './check';
import { countSkill, countSpeakers } from './groups';

const SET_QUESTIONS: Record<Part, number | Range> = {
  1: 6,
  2: [8, 12],
  3: 9,
  4: 9,
  5: [8, 12],
  6: [8, 12],
  7: [8, 12],
};

const FORM_QUESTIONS: Record<FormKind, Record<Part, number>> = {
  placement: { 1: 2, 2: 9, 3: 6, 4: 3, 5: 11, 6: 4, 7: 5 },
  checkpoint: { 1: 2, 2: 7, 3: 12, 4: 9, 5: 10, 6: 4, 7: 16 },
  full: EXAM_QUESTIONS,
};

const inPart = (groups: QuestionGroup[], part: Part) =>
  groups.filter((group) => group.part === part);

export const checkSizes: Check = function* ({ course, placeOf }) {
  for (const set of course.sets.filter(isOffered)) {
    const { length } = questionsOf(groupsOf(set));
    yield* expectCount(placeOf(set), 'questions in the set', length, SET_QUESTIONS[set.part]);
  }
  for (const form of course.forms.filter(isOffered)) {
    for (const part of PARTS) {
      const [first] = inPart(form.groups, part);
      // The compiler has reported a part that is missing or faulty.
      if (!first) continue;
      const { length } = questionsOf(inPart(groupsOf(form), part));
      yield* expectCount(
        new Place(placeOf(first).file),
        `questions in Part ${part}`,
        length,
        FORM_QUESTIONS[form.kind][part],
      );
    }
  }
  for (const topic of course.vocabTopics.filter(isOffered)) {
    yield* expectCount(placeOf(topic).at('words'), 'words in the topic', topic.words.length, 12);
  }
  for (const subtopic of allSubtopics(course)) {
    const place = placeOf(subtopic);
    yield* expectCount(place.at('theory'), 'theory questions', subtopic.theory.length, 5);
    yield* expectCount(place.at('practice'), 'practice questions', subtopic.practice.length, 10);
  }
};

export const checkFullTests: Check = function* ({ course, placeOf }) {
  for (const form of course.forms.filter((form) => isOffered(form) && form.kind === 'full')) {
    const groups = groupsOf(form);
    const reading = inPart(groups, 7);
    const withPassages = (count: number) =>
      reading.filter(({ passages }) => passages.length === count).length;
    const chats = reading.flatMap(({ passages }) => passages).filter(({ kind }) => kind === 'chat');
    const trios = groups.filter((group) => countSpeakers(group) === 3);
    const rules: [Part[], string, number, number | Range][] = [
      [[3], 'three-speaker conversations', trios.length, [1, 2]],
      [
        [3, 4],
        'graphic questions',
        countSkill(
          groups.filter(({ part }) => part < 7),
          'graphic',
        ),
        5,
      ],
      [[3, 4, 7], 'implied-meaning questions', countSkill(groups, 'implied-meaning'), [4, 8]],
      [[7], 'single passages', withPassages(1), 10],
      [[7], 'double passages', withPassages(2), 2],
      [[7], 'triple passages', withPassages(3), 3],
      [[7], 'chat chains', chats.length, 2],
      [[7], 'sentence-placement questions', countSkill(reading, 'sentence-placement'), 2],
    ];
    for (const [parts, what, count, wanted] of rules) {
      const [first, ...others] = parts.map((part) => inPart(groups, part)[0]);
      if (!first || others.includes(undefined)) continue;
      const { file } = placeOf(others.length > 0 ? form : first);
      yield* expectCount(new Place(file), `${what} in the full test`, count, wanted);
    }
  }
};
