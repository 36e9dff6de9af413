import { type Course, type FormKind, isOffered, questionsOf } from '../../../domain/content';
import { type Part, PARTS } from '../../../domain/exam';
import { allGroups, allSubtopics, allWords, type Check, expectCount, groupsOf } from './check';

const PRACTICE_QUESTIONS: Record<Part, number> = {
  1: 30,
  2: 100,
  3: 180,
  4: 126,
  5: 160,
  6: 64,
  7: 200,
};
const ARTICLES_A_PART = 2;
const LEAST = [
  ['vocabTopics', 'vocabulary topics', 50],
  ['grammarTopics', 'grammar topics', 17],
  ['subtopics', 'grammar subtopics', 40],
  ['placementForms', 'placement forms', 2],
  ['checkpointForms', 'checkpoint forms', 8],
  ['fullTests', 'full tests', 2],
] as const;

const practiceGroups = ({ sets }: Course) => sets.filter(isOffered).flatMap(groupsOf);

export function countCourse(course: Course) {
  const forms = (kind: FormKind) =>
    course.forms.filter((form) => isOffered(form) && form.kind === kind).length;
  return {
    words: allWords(course).length,
    vocabTopics: course.vocabTopics.filter(isOffered).length,
    grammarTopics: course.grammarTopics.filter(isOffered).length,
    subtopics: allSubtopics(course).length,
    practiceQuestions: questionsOf(practiceGroups(course)).length,
    placementForms: forms('placement'),
    checkpointForms: forms('checkpoint'),
    fullTests: forms('full'),
    articles: course.articles.length,
  };
}

export const checkTotals: Check = function* ({ course, placeOf }) {
  const place = placeOf(course);
  const atLeast = (what: string, count: number, least: number) =>
    expectCount(place, what, count, [least, Infinity]);
  const counts = countCourse(course);
  for (const [key, what, least] of LEAST) yield* atLeast(what, counts[key], least);
  for (const part of PARTS) {
    const inPart = (item: { part: Part }) => item.part === part;
    const practice = questionsOf(practiceGroups(course).filter(inPart));
    yield* atLeast(`Part ${part} practice questions`, practice.length, PRACTICE_QUESTIONS[part]);
    yield* atLeast(`Part ${part} articles`, course.articles.filter(inPart).length, ARTICLES_A_PART);
  }
  const texts = allGroups(course).flatMap(({ part, passages }) => (part >= 6 ? passages : []));
  const emails = texts.filter(({ kind }) => kind === 'email');
  yield* expectCount(place, 'e-mails among the reading texts', emails.length, [
    0,
    Math.floor(texts.length / 3),
  ]);
};
