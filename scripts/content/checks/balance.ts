import { DIFFICULTIES, isOffered, type Question, questionsOf } from '../../../domain/content';
import { PARTS, partsOf, sectionOf, SECTIONS } from '../../../domain/exam';
import type { CompiledCourse } from '../compile';
import { Place } from '../fault';
import type { Scope } from '../paths';
import { LETTERS } from '../text';
import {
  allGroups,
  type Check,
  expectCount,
  grammarQuestions,
  groupsOf,
  type Range,
} from './check';

const MIX = { easy: 0.3, medium: 0.45, hard: 0.25 };
const TOLERANCE = { mix: 0.1, key: 0.05, longestKey: 0.08 };
/** A few points of a small set are less than one question. */
const LEAST_SLACK = 1.5;

function around(total: number, share: number, tolerance: number): Range {
  const slack = Math.max(total * tolerance, LEAST_SLACK);
  return [Math.max(0, Math.ceil(total * share - slack)), Math.floor(total * share + slack)];
}

const countLevel = (questions: Question[], level: Question['difficulty']) =>
  questions.filter(({ difficulty }) => difficulty === level).length;

const keyIsLongest = ({ options, answerIndex }: Question) =>
  options.filter(({ length }) => length >= (options[answerIndex]?.length ?? 0)).length === 1;

function* checkMix(place: Place, where: string, questions: Question[]) {
  for (const level of DIFFICULTIES) {
    const wanted = around(questions.length, MIX[level], TOLERANCE.mix);
    yield* expectCount(
      place,
      `${level} questions in ${where}`,
      countLevel(questions, level),
      wanted,
    );
  }
}

export const checkDifficulty: Check = function* ({ course, placeOf }) {
  for (const set of course.sets.filter(isOffered)) {
    yield* checkMix(placeOf(set), 'the set', questionsOf(groupsOf(set)));
  }
  for (const form of course.forms.filter(isOffered)) {
    for (const section of SECTIONS) {
      const groups = groupsOf(form).filter(({ part }) => sectionOf(part) === section);
      if (new Set(groups.map(({ part }) => part)).size < partsOf(section).length) continue;
      yield* checkMix(placeOf(form), `the ${section} section`, questionsOf(groups));
    }
  }
};

/** How keys and difficulties are spread in each part, over the files in scope. */
export function measureBalance({ course, placeOf }: CompiledCourse, inScope: Scope) {
  const pools = PARTS.map((part) => ({
    name: `Part ${part}`,
    all: questionsOf(allGroups(course).filter((group) => group.part === part)),
  }));
  return [...pools, { name: 'Grammar', all: grammarQuestions(course) }].flatMap(({ name, all }) => {
    const questions = all.filter((question) => inScope(placeOf(question)));
    const [first] = questions;
    if (!first) return [];
    return {
      name,
      place: new Place(placeOf(first).file),
      total: questions.length,
      keys: first.options.map(
        (_, i) => questions.filter(({ answerIndex }) => answerIndex === i).length,
      ),
      longestKeys: questions.filter(keyIsLongest).length,
      levels: DIFFICULTIES.map((level) => countLevel(questions, level)),
    };
  });
}

export function* checkBalance(compiled: CompiledCourse, inScope: Scope) {
  for (const { name, place, total, keys, longestKeys } of measureBalance(compiled, inScope)) {
    const among = `among all ${total} ${name} questions checked`;
    const chance = 1 / keys.length;
    for (const [index, count] of keys.entries()) {
      yield* expectCount(
        place,
        `keys at ${LETTERS[index]} ${among}`,
        count,
        around(total, chance, TOLERANCE.key),
      );
    }
    const [, most] = around(total, chance, TOLERANCE.longestKey);
    yield* expectCount(place, `keys that are the longest option ${among}`, longestKeys, [0, most]);
  }
}

export function formatBalance({
  name,
  total,
  keys,
  longestKeys,
  levels,
}: ReturnType<typeof measureBalance>[number]) {
  const share = (count: number) => `${count} (${Math.round((100 * count) / total)}%)`;
  return [
    `${name}: ${total} questions`,
    `keys ${keys.map((count, index) => `${LETTERS[index]} ${share(count)}`).join(', ')}`,
    `key longest ${share(longestKeys)}`,
    levels.map((count, index) => `${DIFFICULTIES[index]} ${share(count)}`).join(', '),
  ].join('; ');
}
