import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  chartEstimate,
  liveEstimate,
  partsByRoomToGain,
  partsByWeakness,
  recentTallies,
} from './accuracy';
import { PARTS } from './exam';
import { todayOf } from './learner';
import { times } from './lists';
import { ALL_WRONG, FULL_TEST, partTest, PLACEMENT, sitTest } from './testing/exams';
import {
  apply,
  inEachPart,
  onRoadmap,
  SIGN_UP,
  signUp,
  talliesFrom,
  waitDays,
} from './testing/learner';
import { anyTallies, between, check } from './testing/properties';
import { answerTo, finish, finishSubtopic, finishVocabTopic, runOf, send } from './testing/study';

const figuresIn = ({ state }, part) => recentTallies(state)[part];

describe('accuracy in a part', () => {
  it('pools tests and practice, and counts each answer as it is given', () => {
    const learner = signUp();
    sitTest(learner, PLACEMENT, { 7: 4 });
    finish(learner, 'set', 'p7-1', { right: 6 });
    send(learner, runOf(learner, 'set', 'p7-2').slice(0, 2));
    expect(figuresIn(learner, 7)).toEqual({ correct: 4 + 6 + 2, total: 11 + 10 + 2 });
  });

  it('looks at the latest 60 answers only', () => {
    const learner = signUp();
    finish(learner, 'set', 'p5-8', { right: 0 });
    times(5, (index) => finish(learner, 'set', `p5-${index + 1}`));
    expect(figuresIn(learner, 5)).toEqual({ correct: 50, total: 60 });
    finish(learner, 'set', 'p5-6');
    expect(figuresIn(learner, 5)).toEqual({ correct: 60, total: 60 });
  });

  it('keeps the first answers when a set is given up and begun again', () => {
    const learner = signUp();
    send(learner, runOf(learner, 'set', 'p5-1', { right: 0 }).slice(0, 4));
    finish(learner, 'set', 'p5-1');
    expect(figuresIn(learner, 5)).toEqual({ correct: 6, total: 10 });
  });

  it('takes from a full test only the parts that were not sat alone before', () => {
    const learner = signUp();
    sitTest(learner, partTest(5), { 5: 12 });
    sitTest(learner, FULL_TEST);
    expect(figuresIn(learner, 5)).toEqual({ correct: 12, total: 30 });
    expect(figuresIn(learner, 6)).toEqual({ correct: 16, total: 16 });
  });
});

describe('the live estimate', () => {
  it('rises with right first answers, and falls with wrong ones', () => {
    const estimateAfter = (sets, right) => {
      const learner = onRoadmap(400, 600, inEachPart([10, 20]));
      times(sets, (index) => finish(learner, 'set', `p7-${index + 1}`, { right }));
      return liveEstimate(learner).total;
    };
    expect(estimateAfter(2, 10)).toBeGreaterThan(estimateAfter(0));
    expect(estimateAfter(2, 0)).toBeLessThan(estimateAfter(0));
  });

  it('is never moved by repeats, assisted answers, reviews, vocabulary or grammar', () => {
    const MOVES = {
      repeatSet: (learner) => finish(learner, 'set', 'p7-1'),
      retakeTest: (learner) => sitTest(learner, partTest(6)),
      reviewMistake: (learner) => send(learner, [answerTo(learner, 'mistakes', 'p7-1-q3', true)]),
      sleep: (learner) => waitDays(learner, 1),
      vocabulary: (learner) => finishVocabTopic(learner, 'v1'),
      grammar: (learner) => finishSubtopic(learner, 'g1a'),
      withReplayThenWithout(learner) {
        finish(learner, 'set', 'p3-1', { assisted: true });
        finish(learner, 'set', 'p3-1');
      },
    };
    const anyMoves = fc.array(fc.constantFrom(...Object.keys(MOVES)), { minLength: 3 });
    const property = fc.property(anyMoves, (moves) => {
      const learner = onRoadmap(400, 600, inEachPart([4, 10]));
      finish(learner, 'set', 'p7-1', { right: 0 });
      sitTest(learner, partTest(6), ALL_WRONG);
      const before = [liveEstimate(learner), recentTallies(learner.state)];
      for (const move of moves) MOVES[move](learner);
      expect([liveEstimate(learner), recentTallies(learner.state)]).toEqual(before);
    });
    check(property, 30);
  });
});

describe('parts ranked by room to gain', () => {
  const rank = (figures) => partsByRoomToGain(talliesFrom(figures));

  it('follow the exam at equal accuracy: the heavier part first, then the lower number', () => {
    check(
      fc.property(between(0, 30), between(0, 30), (right, wrong) => {
        expect(rank(inEachPart([right, right + wrong]))).toEqual([7, 3, 4, 5, 2, 6, 1]);
      }),
    );
  });

  it('put a long part at 80% before a short one with nothing right', () => {
    const order = rank({ ...inEachPart([48, 60]), 1: [0, 60] });
    expect(order.indexOf(7)).toBeLessThan(order.indexOf(1));
  });

  it('put a weak part before a longer one that is mastered', () => {
    expect(rank({ ...inEachPart([57, 60]), 6: [18, 60] })[0]).toBe(6);
  });

  it('judge a part by its section after two lucky answers, but by itself after sixty', () => {
    const weakListening = inEachPart([3, 10], [8, 10]);
    expect(rank({ ...weakListening, 3: [2, 2] }).slice(0, 3)).toContain(3);
    expect(rank({ ...weakListening, 3: [60, 60] }).slice(0, 3)).not.toContain(3);
  });

  it('pull a part toward its section as if by ten more answers', () => {
    // Part 5 counts as (0 + 10 × 75%) / 20, which lies between 22 and 23 of 60.
    const firstWith = (right) =>
      rank({ 4: [right, 60], 5: [0, 10], 7: [30, 30] }).find((part) => part === 4 || part === 5);
    expect([22, 23].map(firstWith)).toEqual([4, 5]);
  });

  it('never move a part up for a wrong answer put right', () => {
    check(
      fc.property(anyTallies, fc.constantFrom(...PARTS), (tallies, part) => {
        const { correct, total } = tallies[part];
        fc.pre(total >= 10 && correct < total);
        const better = { ...tallies, [part]: { correct: correct + 1, total } };
        expect(partsByRoomToGain(better).indexOf(part)).toBeGreaterThanOrEqual(
          partsByRoomToGain(tallies).indexOf(part),
        );
      }),
    );
  });
});

describe('parts ranked by weakness', () => {
  it('go by accuracy, not by length', () => {
    const tallies = talliesFrom({ ...inEachPart([16, 20]), 1: [2, 20], 6: [6, 20] });
    expect(partsByWeakness(tallies).slice(0, 2)).toEqual([1, 6]);
  });

  it('name every part with a miss before any part without one', () => {
    check(
      fc.property(anyTallies, (tallies) => {
        const missed = PARTS.filter((part) => tallies[part].correct < tallies[part].total);
        expect(partsByWeakness(tallies).slice(0, missed.length).sort()).toEqual(missed);
      }),
    );
  });
});

describe('the chart of estimates', () => {
  const daysCharted = ({ state }) => state.questions.estimates.map(([day]) => day);

  it('stays empty while there are too few answers', () => {
    const learner = signUp();
    finish(learner, 'set', 'p5-1');
    expect(daysCharted(learner)).toEqual([]);
  });

  it('has one point a day, the latest, in order even when a set syncs late', () => {
    const learner = onRoadmap(400, 600, inEachPart([10, 20]));
    const firstDay = todayOf(learner);
    finish(learner, 'set', 'p7-1');
    waitDays(learner, 2);
    finish(learner, 'set', 'p7-2');
    finish(learner, 'set', 'p3-1', { at: SIGN_UP });
    const { total, low, high } = liveEstimate(learner);
    expect(daysCharted(learner)).toEqual([firstDay, firstDay + 2]);
    expect(learner.state.questions.estimates[1]).toEqual([firstDay + 2, total, low, high]);
  });

  it('stays small over a year, and keeps its first day and its last week', () => {
    const learner = onRoadmap(400, 600, inEachPart([10, 20]));
    const days = times(365, (index) => todayOf(learner) + index);
    for (const day of days) apply(learner, chartEstimate, day);
    expect(daysCharted(learner).length).toBeLessThan(120);
    expect(daysCharted(learner)[0]).toBe(days[0]);
    expect(daysCharted(learner).slice(-7)).toEqual(days.slice(-7));
  });
});
