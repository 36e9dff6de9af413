import * as fc from 'fast-check';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { describe, expect, it } from 'vitest';
import { todaysTasks, wordsToReview } from './dailyTasks';
import { todayOf } from './learner';
import { times } from './lists';
import { courseWithout } from './testing/course';
import { publish, signUp, waitDays } from './testing/learner';
import { between, check } from './testing/properties';
import { answerTo, doTask, send, viewWords } from './testing/study';
import { dueWords } from './wordReview';

const idsToReview = (learner) => wordsToReview(learner).map(({ wordId }) => wordId);
const daysUntilDue = (learner) => dueWords(learner, Infinity)[0].dueDay - todayOf(learner);
const review = (learner, right) => send(learner, [answerTo(learner, 'wordReview', 'v1-w1', right)]);

function withOneWord() {
  const learner = signUp();
  viewWords(learner, 'v1', [1]);
  return learner;
}

function gapsAfter(answers) {
  const learner = withOneWord();
  return answers.map((right) => {
    waitDays(learner, daysUntilDue(learner));
    review(learner, right);
    return daysUntilDue(learner);
  });
}

describe('a studied word', () => {
  it('first returns the next day', () => {
    const learner = withOneWord();
    expect(idsToReview(learner)).toEqual([]);
    waitDays(learner, 1);
    expect(idsToReview(learner)).toEqual(['v1-w1']);
  });

  it('returns after ever longer gaps while remembered, and soon once forgotten', () => {
    const [first, second, third, afterLapse] = gapsAfter([true, true, true, false]);
    expect(second).toBeGreaterThan(first);
    expect(third).toBeGreaterThan(second);
    expect(afterLapse).toBeLessThan(second);
  });

  it('that is never remembered returns daily, and never twice in a day', () => {
    expect(gapsAfter(times(12, () => false))).toEqual(times(12, () => 1));
  });

  it('is remembered as firmly as FSRS says, however late its reviews', () => {
    const reference = fsrs({ enable_fuzz: false, enable_short_term: false });
    const anyReviews = fc.array(fc.tuple(fc.boolean(), between(0, 20)), { maxLength: 5 });
    const property = fc.property(anyReviews, (reviews) => {
      const learner = withOneWord();
      let card = createEmptyCard(learner.now);
      for (const [right, daysLate] of reviews) {
        waitDays(learner, daysUntilDue(learner) + daysLate);
        review(learner, right);
        ({ card } = reference.next(card, learner.now, right ? Rating.Good : Rating.Again));
        // Stability is the days until recall falls to 90%; ours is stored to two decimals.
        const slack = 1 + card.stability * 0.03;
        expect(Math.abs(daysUntilDue(learner) - card.stability)).toBeLessThanOrEqual(slack);
      }
    });
    check(property, 100);
  });

  it('keeps its schedule when it is viewed again, or reviewed on a second device', () => {
    const learner = withOneWord();
    waitDays(learner, 1);
    review(learner, true);
    const { cards } = learner.state.words;
    review(learner, true);
    viewWords(learner, 'v1', [1]);
    expect(learner.state.words.cards).toEqual(cards);
  });

  it('stops returning once its topic is retired', () => {
    const learner = withOneWord();
    waitDays(learner, 1);
    publish(learner, courseWithout('v1'));
    expect(idsToReview(learner)).toEqual([]);
  });
});

describe('after a week away from 72 words', () => {
  function backFromAWeekAway() {
    const learner = signUp();
    for (const topicId of ['v6', 'v5', 'v4', 'v3', 'v2', 'v1']) {
      viewWords(learner, topicId);
      waitDays(learner, 1);
    }
    waitDays(learner, 7);
    return learner;
  }

  it('the review is a short task, with the longest overdue first', () => {
    const learner = backFromAWeekAway();
    const task = todaysTasks(learner, 20).tasks.find(({ kind }) => kind === 'wordReview');
    expect(task.count).toBeLessThanOrEqual(20);
    expect(task.minutes).toBeLessThanOrEqual(5);
    expect(idsToReview(learner)).toHaveLength(task.count);
    expect(idsToReview(learner).slice(0, 12)).toEqual(times(12, (index) => `v6-w${index + 1}`));
  });

  it('a review that is interrupted goes on with the words left, and adds none', () => {
    const learner = backFromAWeekAway();
    const [first, ...rest] = idsToReview(learner);
    send(learner, [answerTo(learner, 'wordReview', first, true)]);
    expect(idsToReview(learner)).toEqual(rest);
  });

  it('the words over the cap all come on later days', () => {
    const learner = backFromAWeekAway();
    const reviewed = times(14, () => {
      const ids = idsToReview(learner);
      doTask(learner, { kind: 'wordReview' });
      expect(idsToReview(learner)).toEqual([]);
      waitDays(learner, 1);
      return ids;
    });
    expect(new Set(reviewed.flat()).size).toBe(72);
  });
});
