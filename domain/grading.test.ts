import { describe, expect, it } from 'vitest';
import { findById } from './catalog';
import { gradeAnswer } from './grading';
import { COURSE, courseWithout } from './testing/course';

const SET = findById(COURSE.sets, 'p2-1');
const [TOPIC] = COURSE.vocabTopics;
const [SUBTOPIC] = COURSE.grammarTopics[0].subtopics;

describe('an answer', () => {
  const answer = { activity: 'set', itemId: 'p2-1-q2', choice: 1 };

  it('is graded by the course, whatever grade came with it', () => {
    const grade = { correct: true, refId: 'p2-1', runLength: 10, part: 2, skill: 'detail' };
    const boast = { ...answer, choice: 0, correct: true, runLength: 1, part: 7 };
    expect(gradeAnswer(answer, SET)).toEqual(grade);
    expect(gradeAnswer(boast, SET)).toEqual({ ...grade, correct: false });
  });

  it('to a question that has since been retired still counts', () => {
    const set = findById(courseWithout('p2-1-q2').sets, 'p2-1');
    expect(gradeAnswer(answer, set)).toMatchObject({ correct: true });
  });

  it.each([
    ['a fourth option in Part 2', 'set', 'p2-1-q1', 3, SET],
    ['a negative option', 'set', 'p2-1-q1', -1, SET],
    ['half an option', 'set', 'p2-1-q1', 0.5, SET],
    ['text in place of an option', 'set', 'p2-1-q1', '0', SET],
    ['a question of another set', 'set', 'p2-2-q1', 0, SET],
    ['a question of a set in a theory quiz', 'theory', 'p2-1-q1', 0, SET],
    ['a practice question in a theory quiz', 'theory', 'g1a-q1', 0, SUBTOPIC],
    ['a theory question in practice', 'practice', 'g1a-t1', 0, SUBTOPIC],
    ['a grammar question in a set', 'set', 'g1a-q1', 0, SUBTOPIC],
    ['a grammar question in a word quiz', 'end', 'g1a-q1', 0, SUBTOPIC],
    ['a word in a set', 'set', 'v1-w1', 'v1-w1', TOPIC],
    ['a word of another topic', 'mid', 'v2-w1', 'v2-w1', TOPIC],
    ['a number in place of a word', 'mid', 'v1-w1', 0, TOPIC],
  ])('that names %s gets no grade', (_, activity, itemId, choice, source) => {
    expect(gradeAnswer({ activity, itemId, choice }, source)).toBeNull();
  });
});
