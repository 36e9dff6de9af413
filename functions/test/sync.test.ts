import { describe, expect, it } from 'vitest';
import { recentTallies } from '@/domain/accuracy';
import { DAY, dayOfIsoDate, HOUR, MINUTE, SECOND } from '@/domain/calendar';
import { todayOf } from '@/domain/learner';
import { inChunks, times } from '@/domain/lists';
import { grammarStepStates, viewedWordIds } from '@/domain/progress';
import { currentStreak } from '@/domain/streaks';
import { activeMsOn } from '@/domain/studyDays';
import { dueWords } from '@/domain/wordReview';
import { contentIn } from '@/scripts/learners/answers';
import {
  batchOf,
  costOf,
  expiry,
  runOf,
  SIGN_UP,
  signUp,
  studyDaily,
  sync,
} from './testing/learners';

const YEAR = 365 * DAY;

const studied = (from, ms) => ({ type: 'timeStudied', from, to: from + ms });

const minutesToday = (learner) => activeMsOn(learner.state, todayOf(learner)) / MINUTE;

const viewings = ({ server }, count) =>
  contentIn(server.library, 'vocab', 'office-life')
    .words.slice(0, count)
    .map(({ id }) => ({ type: 'wordViewed', topicId: 'office-life', wordId: id }));

describe('a batch', () => {
  it('sent again after a lost reply gets the first reply and changes nothing', async () => {
    const learner = await signUp();
    learner.now += HOUR;
    const actions = [
      { type: 'unknown' },
      ...runOf(learner, 'set', 'p5-01'),
      studied(SIGN_UP, HOUR),
    ];
    const batch = batchOf(actions, learner.now);
    await learner.call('sync', batch);
    learner.now += MINUTE;

    expect(await costOf(learner, () => learner.call('sync', batch))).toMatchObject({
      value: { rejected: [0] },
      writes: 0,
    });
    expect(recentTallies(learner.state)[5]).toEqual({ correct: 10, total: 10 });
    expect(learner.state.summary.points).toBe(5);
  });

  it('that two tabs sealed under different ids counts once', async () => {
    const learner = await signUp();
    learner.now += HOUR;
    const actions = [...runOf(learner, 'theory', 'noun-slots', 0), studied(SIGN_UP, 6 * MINUTE)];
    const batch = batchOf(actions, learner.now);
    await learner.call('sync', batch);
    await learner.call('sync', { ...batch, changeId: 'other-tab' });
    expect(learner.state.grammar.failures).toEqual({ 'word-forms': 1 });
    expect(minutesToday(learner)).toBe(6);
  });

  const answer = { type: 'answer', activity: 'set', runId: 'run', choice: 0, assisted: false };
  it.each([
    ['is of no known type', () => ({ type: 'pointsEarned' })],
    ['has no id', () => ({ id: undefined })],
    ['has a mistyped time', () => ({ at: 'now' })],
    ['names no word of the course', () => ({ wordId: 'no-such-word' })],
    ['puts a word in the wrong topic', () => ({ topicId: 'constructor' })],
    ['names no lesson', () => ({ type: 'lessonRead', subtopicId: 'no-such-lesson' })],
    ['answers no question', () => ({ ...answer, itemId: 'no-such-question' })],
    ['picks a fifth option', (itemId) => ({ ...answer, itemId, choice: 4 })],
    [
      "passes a set's question off as a quiz's",
      (itemId) => ({ ...answer, itemId, activity: 'theory' }),
    ],
  ])('keeps the other four events when event 2 of 5 %s', async (_, spoil) => {
    const learner = await signUp();
    const [{ itemId }] = runOf(learner, 'set', 'p5-01');
    const [first, second, ...rest] = viewings(learner, 5);
    const reply = await sync(learner, [first, { ...second, ...spoil(itemId) }, ...rest]);
    expect(reply).toEqual({ rejected: [1] });
    expect(viewedWordIds(learner.state, 'office-life')).toEqual(
      [first, ...rest].map(({ wordId }) => wordId),
    );
  });

  it('sets aside whatever is not an event at all', async () => {
    const learner = await signUp();
    const reply = await learner.call('sync', { changeId: 'junk', events: [null, 7, 'text', []] });
    expect(reply).toEqual({ rejected: [0, 1, 2, 3] });
  });

  it("is graded from the course, whatever the app's own grade says", async () => {
    const learner = await signUp();
    const boast = { correct: true, refId: 'p7-01', runLength: 1, part: 7, skill: 'gist' };
    await sync(
      learner,
      runOf(learner, 'set', 'p5-01', 0).map((given) => ({ ...given, ...boast })),
    );
    expect(learner.state.questions.set).toEqual({
      'p5-01': expect.objectContaining({ bestPct: 0 }),
    });
    expect(recentTallies(learner.state)).toMatchObject({
      5: { correct: 0, total: 10 },
      7: { total: 0 },
    });
  });

  it('is taken in after access has lapsed, with answers of any age', async () => {
    const learner = await signUp();
    const queued = batchOf(runOf(learner, 'set', 'p5-01', 0.7), learner.now);
    learner.now += YEAR;
    expect(await learner.call('sync', queued)).toEqual({ rejected: [] });
    expect(learner.state.questions.set['p5-01'].bestPct).toBe(70);
  });
});

it('a queue of 5,000 events drains in full batches', async () => {
  const learner = await signUp();
  const queue = times(1000, () => runOf(learner, 'theory', 'noun-slots', 0)).flat();
  expect(queue).toHaveLength(5000);
  for (const batch of inChunks(queue, 250)) await sync(learner, batch);
  expect(learner.state.grammar.failures).toEqual({ 'word-forms': 1000 });
});

describe('of two results for one quiz', () => {
  it('the best stands, the later is the status, and nothing relocks', async () => {
    const learner = await signUp();
    await learner.study({ kind: 'theory', refId: 'noun-slots' });
    learner.now += HOUR;
    await sync(learner, runOf(learner, 'theory', 'noun-slots', 0.6));
    expect(learner.state.grammar.theory['noun-slots']).toMatchObject({
      bestPct: 100,
      latestPct: 60,
    });
    expect(grammarStepStates(learner.state, 'noun-slots').practice).toBe('open');
  });

  it('the earlier does not become the status by arriving late', async () => {
    const learner = await signUp();
    learner.now += HOUR;
    await sync(learner, runOf(learner, 'theory', 'noun-slots', 0.6));
    await sync(learner, runOf(learner, 'theory', 'noun-slots', 0.8), SIGN_UP);
    expect(learner.state.grammar.theory['noun-slots']).toMatchObject({
      bestPct: 80,
      latestPct: 60,
    });
  });
});

describe('a device whose clock is a year ahead', () => {
  it('does not keep its result the latest', async () => {
    const learner = await signUp();
    await sync(learner, runOf(learner, 'theory', 'noun-slots', 0.2), SIGN_UP + YEAR);
    learner.now += MINUTE;
    await sync(learner, runOf(learner, 'theory', 'noun-slots', 0.6));
    expect(learner.state.grammar.theory['noun-slots']).toMatchObject({
      latestPct: 60,
      updatedAt: learner.now,
    });
  });

  it('does not put off the review of a word', async () => {
    const learner = await signUp();
    await sync(learner, viewings(learner, 1), SIGN_UP + YEAR);
    expect(dueWords(learner, todayOf(learner) + 1)).toHaveLength(1);
  });

  it('earns no study day, points or access, even once that year has passed', async () => {
    const learner = await signUp();
    const week = times(7, (day) => studied(SIGN_UP + YEAR - day * DAY, HOUR));
    await sync(learner, week, SIGN_UP + YEAR);
    learner.now += YEAR + HOUR;
    await learner.openApp();
    expect(currentStreak(learner)).toBe(0);
    expect(learner.state.summary.points).toBe(0);
    expect(expiry(learner)).toBe(SIGN_UP + 7 * DAY);
  });
});

describe('study time', () => {
  it('makes a study day at 10 minutes, and not a second sooner', async () => {
    const learner = await signUp();
    learner.now += HOUR;
    await sync(learner, [studied(SIGN_UP, 10 * MINUTE - SECOND)]);
    expect(currentStreak(learner)).toBe(0);
    await sync(learner, [studied(SIGN_UP + 30 * MINUTE, SECOND)]);
    expect(currentStreak(learner)).toBe(1);
  });

  it.each([
    ['from before sign-up', 0, studied(SIGN_UP - HOUR, HOUR)],
    ['over 30 days old', 31, studied(SIGN_UP, HOUR)],
    ['that ends before it begins', 1, studied(SIGN_UP + HOUR, -HOUR)],
  ])('%s earns nothing', async (_, daysLater, period) => {
    const learner = await signUp();
    learner.now += daysLater * DAY;
    await sync(learner, [period]);
    expect(learner.state.summary).toMatchObject({ points: 0, openDays: [] });
  });

  it("stays in the month's log once it is too old to change", async () => {
    const learner = await signUp();
    await studyDaily(learner, 35);
    learner.now += 60 * DAY;
    await learner.spend(1);
    const logFrom = (date, days) =>
      Object.fromEntries(times(days, (day) => [dayOfIsoDate(date) + day, 10 * MINUTE]));
    const logOf = (month) => learner.call('studyMonth', { month });
    expect(await logOf('2027-01')).toEqual(logFrom('2027-01-04', 28));
    expect(await logOf('2027-02')).toEqual(logFrom('2027-02-01', 7));
    expect(await logOf('2027-03')).toEqual({});
  });
});
