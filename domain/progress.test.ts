import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from './calendar';
import { times } from './lists';
import { grammarStepStates, isDone, setsToServe, vocabQuizState } from './progress';
import { SIGN_UP, signUp, waitDays } from './testing/learner';
import { finish, readLesson, viewWords } from './testing/study';

const quizzesOf = ({ state, catalog }) =>
  ['mid', 'end'].map((quiz) => vocabQuizState(state, catalog.vocabTopics[0], quiz));
const grammarStepsOf = ({ state }) => Object.values(grammarStepStates(state, 'g1a'));

describe('the pass mark of 80%', () => {
  it.each([
    ['theory', 4, 5, 'g1a'],
    ['mid', 5, 6, 'v1'],
    ['end', 10, 12, 'v1'],
  ])('is met in the %s quiz from %i of %i', (quiz, least, total, refId) => {
    times(total + 1, (right) => {
      const learner = signUp();
      finish(learner, quiz, refId, { right });
      expect(isDone(learner.state, quiz, refId)).toBe(right >= least);
    });
  });
});

describe('in a vocabulary topic', () => {
  it('the mid quiz opens after any six different words', () => {
    const learner = signUp();
    viewWords(learner, 'v1', [12, 3, 9, 3, 7, 12, 5]);
    viewWords(learner, 'v2');
    expect(quizzesOf(learner)).toEqual(['locked', 'locked']);
    viewWords(learner, 'v1', [10]);
    expect(quizzesOf(learner)).toEqual(['open', 'locked']);
  });

  it('the end quiz opens after all twelve', () => {
    const learner = signUp();
    viewWords(learner, 'v1', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
    finish(learner, 'mid', 'v1');
    expect(quizzesOf(learner)).toEqual(['done', 'locked']);
    viewWords(learner, 'v1', [12]);
    expect(quizzesOf(learner)).toEqual(['done', 'open']);
  });
});

describe('in a grammar subtopic', () => {
  it('each step opens the next, and practice has no pass mark', () => {
    const learner = signUp();
    expect(grammarStepsOf(learner)).toEqual(['open', 'locked', 'locked']);
    readLesson(learner, 'g1a');
    expect(grammarStepsOf(learner)).toEqual(['done', 'open', 'locked']);
    finish(learner, 'theory', 'g1a', { right: 4 });
    expect(grammarStepsOf(learner)).toEqual(['done', 'done', 'open']);
    finish(learner, 'practice', 'g1a', { right: 0 });
    expect(grammarStepsOf(learner)).toEqual(['done', 'done', 'done']);
  });

  it('a theory quiz failed at 60% stays open, and practice stays locked', () => {
    const learner = signUp();
    readLesson(learner, 'g1a');
    finish(learner, 'theory', 'g1a', { right: 3 });
    expect(grammarStepsOf(learner)).toEqual(['done', 'open', 'locked']);
  });
});

describe('when a quiz is taken more than once', () => {
  it('a fail after a pass is the latest result, keeps the best, and relocks nothing', () => {
    const learner = signUp();
    readLesson(learner, 'g1a');
    finish(learner, 'theory', 'g1a', { right: 4 });
    waitDays(learner, 1);
    finish(learner, 'theory', 'g1a', { right: 3 });
    expect(learner.state.grammar.theory.g1a).toMatchObject({ bestPct: 80, latestPct: 60 });
    expect(grammarStepsOf(learner)).toEqual(['done', 'done', 'open']);
  });

  it('an older pass that syncs late is the best result, but not the latest', () => {
    const learner = signUp();
    waitDays(learner, 2);
    finish(learner, 'theory', 'g1a', { right: 3 });
    finish(learner, 'theory', 'g1a', { at: SIGN_UP + DAY });
    expect(learner.state.grammar.theory.g1a).toMatchObject({ bestPct: 100, latestPct: 60 });
    expect(isDone(learner.state, 'theory', 'g1a')).toBe(true);
  });

  it('a device whose clock is a year ahead does not stay the latest', () => {
    const learner = signUp();
    finish(learner, 'theory', 'g1a', { right: 1, at: SIGN_UP + 365 * DAY });
    learner.now += HOUR;
    finish(learner, 'theory', 'g1a', { right: 4 });
    expect(learner.state.grammar.theory.g1a).toMatchObject({
      latestPct: 80,
      updatedAt: SIGN_UP + HOUR,
    });
  });
});

describe('the sets of a part', () => {
  const numbersServedAfter = (finished) => {
    const learner = signUp();
    for (const number of finished) finish(learner, 'set', `p3-${number}`);
    return setsToServe(learner, 3).map(({ number }) => number);
  };

  it('are served new ones first, in course order', () => {
    expect(numbersServedAfter([3, 1])).toEqual([2, 4, 5, 6, 7, 8, 3, 1]);
  });

  it('are served least recently seen first once they have run out', () => {
    expect(numbersServedAfter([8, 7, 6, 5, 4, 3, 2, 1, 8])).toEqual([7, 6, 5, 4, 3, 2, 1, 8]);
  });
});
