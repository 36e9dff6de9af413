import { describe, expect, it } from 'vitest';
import { mistakesToReview } from './dailyTasks';
import { times } from './lists';
import { notebookOf, setForSkill, weakSkills } from './mistakes';
import { courseWithout } from './testing/course';
import { ALL_WRONG, PLACEMENT, sitTest } from './testing/exams';
import { inVietnam, publish, SIGN_UP, signUp, waitDays } from './testing/learner';
import { answerTo, doTask, finish, send } from './testing/study';

const MISSED = 'p7-1-q10';
const idsOf = (mistakes) => mistakes.map(({ questionId }) => questionId);
const retry = (learner, right, at) =>
  send(learner, [answerTo(learner, 'mistakes', MISSED, right)], at);

function withOneMistake() {
  const learner = signUp();
  finish(learner, 'set', 'p7-1', { right: 9 });
  return learner;
}

describe('the notebook', () => {
  it('takes wrong answers from sets and grammar practice, with their part, skill and lesson', () => {
    const learner = withOneMistake();
    finish(learner, 'practice', 'g2a', { right: 9 });
    expect(notebookOf(learner)).toMatchObject([
      { questionId: MISSED, refId: 'p7-1', part: 7, skill: 'detail' },
      { questionId: 'g2a-q10', refId: 'g2a', part: null, skill: 'g2a' },
    ]);
  });

  it('takes nothing from quizzes, or from timed tests, whose questions are never practised', () => {
    const learner = signUp();
    finish(learner, 'theory', 'g1a', { right: 0 });
    finish(learner, 'mid', 'v1', { right: 0 });
    sitTest(learner, PLACEMENT, ALL_WRONG);
    expect(notebookOf(learner)).toEqual([]);
  });

  it('has a page for each part and skill, the fullest first', () => {
    const learner = signUp();
    finish(learner, 'set', 'p3-1', { right: 8 });
    finish(learner, 'set', 'p7-1', { right: 5 });
    finish(learner, 'practice', 'g2a', { right: 7 });
    expect(weakSkills(notebookOf(learner))).toEqual([
      { part: 7, skill: 'detail', count: 4 },
      { part: null, skill: 'g2a', count: 3 },
      { part: 3, skill: 'detail', count: 2 },
      { part: 7, skill: 'gist', count: 1 },
    ]);
  });

  it('drops the questions and sets that have been retired', () => {
    const learner = withOneMistake();
    finish(learner, 'set', 'p5-1', { right: 8 });
    publish(learner, courseWithout('p7-1', 'p5-1-q9'));
    expect(idsOf(notebookOf(learner))).toEqual(['p5-1-q10']);
  });
});

describe('a mistake', () => {
  it('returns from the next local day', () => {
    const learner = withOneMistake();
    learner.now = inVietnam('2027-01-04 23:59');
    expect(mistakesToReview(learner)).toEqual([]);
    learner.now = inVietnam('2027-01-05 00:00');
    expect(idsOf(mistakesToReview(learner))).toEqual([MISSED]);
  });

  it('put right on the same day still returns, even if that answer syncs a day later', () => {
    const learner = withOneMistake();
    retry(learner, true);
    waitDays(learner, 1);
    retry(learner, true, SIGN_UP);
    expect(idsOf(mistakesToReview(learner))).toEqual([MISSED]);
  });

  it.each([
    ['in the review', (learner) => retry(learner, true)],
    ['in its set', (learner) => finish(learner, 'set', 'p7-1')],
  ])('put right %s on a later day leaves the notebook', (_, putRight) => {
    const learner = withOneMistake();
    waitDays(learner, 1);
    putRight(learner);
    expect(notebookOf(learner)).toEqual([]);
  });

  it('missed again has to wait for yet another day', () => {
    const learner = withOneMistake();
    waitDays(learner, 1);
    retry(learner, false);
    retry(learner, false, SIGN_UP);
    retry(learner, true);
    expect(mistakesToReview(learner)).toEqual([]);
    waitDays(learner, 1);
    expect(idsOf(mistakesToReview(learner))).toEqual([MISSED]);
  });
});

describe('a pile of mistakes', () => {
  it('returns a few a day, oldest first, until none is left', () => {
    const learner = withOneMistake();
    waitDays(learner, 1);
    finish(learner, 'set', 'p1-1', { right: 0 });
    finish(learner, 'set', 'p2-1', { right: 0 });
    waitDays(learner, 1);
    expect(idsOf(mistakesToReview(learner))[0]).toBe(MISSED);
    times(7, () => {
      expect(mistakesToReview(learner).length).toBeLessThanOrEqual(10);
      doTask(learner, { kind: 'mistakes' });
      expect(mistakesToReview(learner)).toEqual([]);
      waitDays(learner, 1);
    });
    expect(notebookOf(learner)).toEqual([]);
  });
});

describe('a weak skill', () => {
  it('leads to the new set of its part that asks about it most', () => {
    const learner = withOneMistake();
    publish(learner, courseWithout('p7-2-q1'));
    expect(setForSkill(learner, 'gist', 7).id).toBe('p7-3');
  });

  it('leads to no set if none asks about it', () => {
    expect(setForSkill(signUp(), 'graphic', 7)).toBeUndefined();
  });
});
