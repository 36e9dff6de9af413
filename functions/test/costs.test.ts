import { beforeAll, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@/domain/calendar';
import { PARTS } from '@/domain/exam';
import { inChunks } from '@/domain/lists';
import { notebookOf } from '@/domain/mistakes';
import { stepTasks } from '@/domain/planProgress';
import { courseProgress } from '@/domain/progress';
import { activeMilestone } from '@/domain/roadmap';
import { ability } from '@/scripts/learners/answers';
import { steadyLearner } from '@/scripts/learners/stories';
import {
  CHECKPOINT,
  copyOf,
  costOf,
  PLACEMENT,
  runOf,
  send,
  signUp,
  sync,
} from './testing/learners';

const KB = 1000;

const bytesOf = (value) => Buffer.byteLength(JSON.stringify(value));

const openHome = (learner, changes) =>
  costOf(learner, () => send(learner, 'home', { timeZone: 'Asia/Ho_Chi_Minh' }, changes));

/** Long enough for the oldest study days to have moved to the monthly log. */
let regular;
beforeAll(async () => {
  regular = await signUp();
  await steadyLearner(35, 20, 900).play(regular);
});

describe('Home', () => {
  it('takes at most 5 reads for a new account', async () => {
    expect((await signUp()).server.counts.reads).toBeLessThanOrEqual(5);
  });

  it.each([0, 1, 45])(
    'takes at most 5 reads, no write and 10 KB when nothing has changed in %i days',
    async (days) => {
      const learner = copyOf(regular);
      learner.now += days * DAY;
      const { value: reply, reads, writes } = await openHome(learner);
      expect(reads).toBeLessThanOrEqual(5);
      expect(writes).toBe(0);
      expect(bytesOf(reply)).toBeLessThanOrEqual(10 * KB);
    },
  );

  it('gives a new device the whole state and the catalog, in as few reads', async () => {
    const { value: reply, reads } = await openHome(copyOf(regular), { known: {} });
    expect(reply.update.documents).toEqual(regular.state);
    expect(reply.update.catalog).toEqual(regular.catalog);
    expect(reads).toBeLessThanOrEqual(5);
  });

  it('gives a second device only the documents that the first has changed', async () => {
    const learner = copyOf(regular);
    await learner.study({ kind: 'theory', refId: 'noun-slots' });
    const { value: reply } = await openHome(learner, { known: regular.known });
    expect(Object.keys(reply.update.documents)).toEqual(['summary', 'grammar']);
    expect(reply.update.catalog).toBeUndefined();
  });
});

it('a day of 100 answers, in four sittings, takes at most 60 writes', async () => {
  const sittings = [
    ['set p7-20', 'wordReview'],
    ['mid office-life', 'end office-life', 'set p3-20'],
    ['theory noun-slots', 'practice noun-slots', 'set p5-16'],
    ['theory adverb-slots', 'practice adverb-slots', 'set p6-08'],
  ];
  const learner = copyOf(regular);
  const isRight = ability(0.8);
  let answers = 0;
  learner.now += DAY;
  const { writes } = await costOf(learner, async () => {
    for (const sitting of sittings) {
      await learner.openApp();
      for (const [kind, refId] of sitting.map((work) => work.split(' '))) {
        answers += runOf(learner, kind, refId).length;
        await learner.study({ kind, refId, minutes: 6 }, isRight);
      }
      // Leaving the study screens sends the time spent on the last explanation.
      await learner.spend(1);
    }
  });
  expect(answers).toBe(100);
  expect(writes).toBeLessThanOrEqual(60);
});

it('the whole course, with all its practice in the notebook, is a state of at most 200 KB', async () => {
  const learner = await signUp();
  const { sets, vocabTopics, grammarTopics, fullTestIds } = learner.catalog;
  const subtopics = grammarTopics.flatMap((topic) => topic.subtopics);
  const allWrong = ability(0);
  await learner.renew('access-180');
  await learner.sit(PLACEMENT, allWrong);
  await learner.setTarget(990);
  while (activeMilestone(learner.state)) {
    await learner.finishPlan();
    await learner.sit(CHECKPOINT);
  }
  for (const formId of fullTestIds) {
    await learner.sit({ kind: 'full', formId });
    for (const part of PARTS) await learner.sit({ kind: 'part', formId, part });
  }
  for (const { id } of vocabTopics) {
    for (const quiz of stepTasks(learner, ['mid', 'end'], id)) await learner.study(quiz);
  }
  const practice = [
    ...sets.map(({ id }) => ({ kind: 'set', refId: id })),
    ...subtopics.map(({ id }) => ({ kind: 'practice', refId: id })),
  ];
  for (const work of practice) {
    learner.now += 6 * HOUR;
    await learner.study({ ...work, minutes: 10 }, allWrong);
  }
  learner.now += DAY;
  const reviews = vocabTopics
    .flatMap(({ id }) => runOf(learner, 'end', id))
    .map((answer) => ({ ...answer, activity: 'wordReview' }));
  for (const batch of inChunks(reviews, 250)) await sync(learner, batch);

  expect(courseProgress(learner)).toMatchObject({
    words: { done: 600 },
    vocabTopics: { done: 50 },
    grammarTopics: { done: 17 },
  });
  expect(notebookOf(learner).length).toBeGreaterThanOrEqual(860 + 400);
  expect(bytesOf(learner.state)).toBeLessThanOrEqual(200 * KB);
});
