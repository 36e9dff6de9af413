import { describe, expect, it } from 'vitest';
import { findById } from './catalog';
import { questionsOf } from './content';
import { asSentenceGroups, pagesOf, positionOn, singlePages } from './pages';
import { COURSE } from './testing/course';

const TALKS = findById(COURSE.sets, 'p4-1').groups;
const TEXTS = findById(COURSE.sets, 'p7-1').groups;

const layoutOf = (pages) =>
  pages.map(({ number, questions }) => [number, ...questions.map(({ id }) => id)]);
const isMissed = (id) => ['p4-1-q1', 'p4-1-q3', 'p4-1-q8'].includes(id);

describe('pages', () => {
  it("keep a clip's questions together", () => {
    expect(layoutOf(pagesOf(TALKS.slice(0, 2)))).toEqual([
      [1, 'p4-1-q1', 'p4-1-q2', 'p4-1-q3'],
      [4, 'p4-1-q4', 'p4-1-q5', 'p4-1-q6'],
    ]);
  });

  it("show a text's questions one at a time, each with the whole text", () => {
    const [group] = TEXTS;
    expect(pagesOf([group])).toEqual(
      group.questions.map((question, index) => ({
        group,
        questions: [question],
        number: index + 1,
      })),
    );
  });

  it('number every question of a paper once, in order', () => {
    const { groups } = findById(COURSE.forms, 'placement-1');
    const numbered = pagesOf(groups).flatMap(({ number, questions }) =>
      questions.map(({ id }, index) => [number + index, id]),
    );
    expect(numbered).toEqual(questionsOf(groups).map(({ id }, index) => [index + 1, id]));
  });

  it('of mistakes to redo hold only those, numbered afresh', () => {
    expect(layoutOf(pagesOf(TALKS, isMissed))).toEqual([
      [1, 'p4-1-q1', 'p4-1-q3'],
      [3, 'p4-1-q8'],
    ]);
  });

  it('of wrong answers in a review keep the numbers that they had in the test', () => {
    expect(layoutOf(singlePages(pagesOf(TALKS), isMissed))).toEqual([
      [1, 'p4-1-q1'],
      [3, 'p4-1-q3'],
      [8, 'p4-1-q8'],
    ]);
  });

  it('of grammar practice show one sentence each', () => {
    const { practice } = COURSE.grammarTopics[0].subtopics[0];
    expect(layoutOf(pagesOf(asSentenceGroups(practice)))).toEqual(
      practice.map(({ id }, index) => [index + 1, id]),
    );
  });
});

describe('the position on the page of questions 4 to 6', () => {
  it.each([
    [[1, 2, 3], 4],
    [[4], 5],
    [[4, 5], 6],
    [[4, 5, 6], 6],
  ])('with %j answered is %i', (answered, position) => {
    const answers = Object.fromEntries(answered.map((number) => [`p4-1-q${number}`, 0]));
    expect(positionOn(pagesOf(TALKS)[1], answers)).toBe(position);
  });
});
