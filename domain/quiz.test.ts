import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { gradeAnswer } from './grading';
import { distinct, times } from './lists';
import { viewedWordIds } from './progress';
import { theoryQuiz, vocabQuiz, wordQuiz } from './quiz';
import { COURSE } from './testing/course';
import { signUp } from './testing/learner';
import { check } from './testing/properties';
import { viewWords } from './testing/study';

const [TOPIC] = COURSE.vocabTopics;
const [SUBTOPIC] = COURSE.grammarTopics[0].subtopics;
const SEEDS = times(200, (index) => `run-${index}`);

const idsOf = (items) => items.map(({ id }) => id);
const wordOf = (id) => TOPIC.words.find((word) => word.id === id);
const endQuiz = (seed) => vocabQuiz(TOPIC, 'end', idsOf(TOPIC.words), seed);

describe.each([
  ['end', endQuiz, TOPIC, TOPIC.words],
  ['theory', (seed) => theoryQuiz(SUBTOPIC.theory, seed), SUBTOPIC, SUBTOPIC.theory],
])('the %s quiz', (activity, quizFor, source, subjects) => {
  it('asks each question once, with four different options of which one is graded right', () => {
    const property = fc.property(fc.uuid(), (seed) => {
      const quiz = quizFor(seed);
      expect(idsOf(quiz).sort()).toEqual(idsOf(subjects).sort());
      for (const { id: itemId, options, answer } of quiz) {
        const isRight = (choice) => gradeAnswer({ activity, itemId, choice }, source).correct;
        expect(distinct(options.map(({ label }) => label.vi))).toHaveLength(4);
        expect(options.map(({ choice }) => choice).filter(isRight)).toEqual([answer]);
      }
    });
    check(property, 50);
  });

  it('resumes unchanged', () => {
    expect(quizFor('run-1')).toEqual(quizFor('run-1'));
  });

  it('reshuffles its questions for a retry', () => {
    const orders = SEEDS.map((seed) => idsOf(quizFor(seed)));
    expect(distinct(orders.map(([first]) => first))).toHaveLength(subjects.length);
    expect(distinct(orders.map(String)).length).toBeGreaterThan(80);
  });

  it('reshuffles its options for a retry, so that no place gives the answer away', () => {
    const places = SEEDS.map((seed) => {
      const { options, answer } = quizFor(seed).find(({ id }) => id === subjects[0].id);
      return options.findIndex(({ choice }) => choice === answer);
    });
    const counts = times(4, (place) => places.filter((other) => other === place).length);
    expect(Math.min(...counts)).toBeGreaterThan(30);
  });
});

describe('a theory question', () => {
  it('keeps each text with its choice when it is shuffled', () => {
    for (const { id, options } of theoryQuiz(SUBTOPIC.theory, 'run')) {
      for (const { label, choice } of options) expect(label.en).toBe(`Option ${choice} of ${id}`);
    }
  });
});

describe('word questions', () => {
  const ofKind = (kind) => endQuiz('run').filter((item) => item.kind === kind);

  it('mix meaning, listening and fill-the-sentence evenly', () => {
    expect(['meaning', 'listening', 'gap'].map((kind) => ofKind(kind).length)).toEqual([4, 4, 4]);
  });

  it('on listening play the word, and keep its text in case the audio fails', () => {
    for (const { id, audio, prompt } of ofKind('listening')) {
      expect([audio, prompt]).toEqual([wordOf(id).audio, wordOf(id).headword]);
    }
  });

  it('on a sentence offer the word beside its own distractors, and do not say it aloud', () => {
    for (const { id, audio, prompt, options } of ofKind('gap')) {
      const { headword, gap } = wordOf(id);
      expect([prompt, audio]).toEqual([gap.sentence, undefined]);
      expect(options.map(({ label }) => label.vi).sort()).toEqual([headword, ...gap.distractors]);
    }
  });

  it('on meaning offer meanings of the same part of speech', () => {
    for (const { id, options } of ofKind('meaning')) {
      for (const { choice, label } of options) {
        expect(wordOf(choice)).toMatchObject({ pos: wordOf(id).pos, meaning: label });
      }
    }
  });

  it('have four options even in a review of a single word', () => {
    const [{ options }] = wordQuiz([{ word: TOPIC.words[0], topic: TOPIC }], 'run');
    expect(options).toHaveLength(4);
  });
});

describe('the mid quiz', () => {
  it('asks about the six words viewed, and stays the same if more are viewed midway', () => {
    const learner = signUp();
    const midQuiz = () => vocabQuiz(TOPIC, 'mid', viewedWordIds(learner.state, 'v1'), 'run');
    viewWords(learner, 'v1', [9, 4, 8, 5, 7, 3]);
    const quiz = midQuiz();
    expect(idsOf(quiz).sort()).toEqual([3, 4, 5, 7, 8, 9].map((number) => `v1-w${number}`));
    viewWords(learner, 'v1', [1, 9, 2]);
    expect(midQuiz()).toEqual(quiz);
  });
});
