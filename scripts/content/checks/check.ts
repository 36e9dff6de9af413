import { type Course, isOffered, type QuestionGroup, questionsOf } from '../../../domain/content';
import type { CompiledCourse } from '../compile';
import type { Fault, Place } from '../fault';

export type Check = (compiled: CompiledCourse) => Iterable<Fault>;
export type Range = readonly [min: number, max: number];

export function* expectCount(place: Place, what: string, count: number, wanted: number | Range) {
  const [min, max] = typeof wanted === 'number' ? [wanted, wanted] : wanted;
  if (count >= min && count <= max) return;
  const range = max === Infinity ? `${min} or more` : `${min} to ${max}`;
  yield place.fault(`${what}: ${count}, expected ${min === max ? min : range}`);
}

// Retired content stays as it was published, so the quality bar is held only on the rest.

export const groupsOf = (pool: { groups: QuestionGroup[] }) => pool.groups.filter(isOffered);

export const allGroups = ({ sets, forms }: Course) =>
  [...sets, ...forms].filter(isOffered).flatMap(groupsOf);

export const allWords = ({ vocabTopics }: Course) =>
  vocabTopics.filter(isOffered).flatMap(({ words }) => words);

export const allSubtopics = ({ grammarTopics }: Course) =>
  grammarTopics.filter(isOffered).flatMap(({ subtopics }) => subtopics);

export const grammarQuestions = (course: Course) =>
  allSubtopics(course).flatMap(({ theory, practice }) => [...theory, ...practice]);

export const allQuestions = (course: Course) => [
  ...questionsOf(allGroups(course)),
  ...grammarQuestions(course),
];
