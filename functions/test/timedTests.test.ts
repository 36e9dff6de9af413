import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/domain/calendar';
import { questionsOf } from '@/domain/content';
import { distinct } from '@/domain/lists';
import { stateOfMilestone } from '@/domain/roadmap';
import { ability } from '@/scripts/learners/answers';
import { memoryServer, realLibrary } from '@/scripts/learners/memoryServer';
import { openLibrary } from '../src/library';
import {
  atCheckpoint,
  CHECKPOINT,
  costOf,
  expiry,
  filledIn,
  FULL_TEST,
  groupsOn,
  outcomeOf,
  PART_TEST,
  PLACEMENT,
  signUp,
  withRoadmap,
} from './testing/learners';

const start = (learner, test) => learner.call('startTest', test);
const submit = (learner, paper) => learner.call('submitTest', paper);
const states = ({ state }) => state.summary.milestones.map(stateOfMilestone);

describe('a paper', () => {
  it.each([
    { test: PLACEMENT, parts: 7, sections: [{ questions: 40, minutes: 20 }] },
    { test: CHECKPOINT, parts: 7, sections: [{ questions: 60, minutes: 36 }] },
    {
      test: FULL_TEST,
      parts: 7,
      sections: [45, 75].map((minutes) => ({ questions: 100, minutes })),
    },
    { test: PART_TEST, parts: 1, sections: [{ questions: 25 }] },
  ])('of a $test.kind test has its stated length and parts', async ({ test, parts, sections }) => {
    const paper = await start(await atCheckpoint(), test);
    expect(
      paper.sections.map(({ minutes, groups }) => ({
        minutes,
        questions: questionsOf(groups).length,
      })),
    ).toMatchObject(sections);
    expect(distinct(groupsOn(paper).map(({ part }) => part))).toHaveLength(parts);
  });

  it.each(['full-99', 'placement-1', 'checkpoint-1', 'placement', 'full-2-part-2'])(
    'is not given out for "%s", which is no test of the bank',
    async (formId) => {
      const learner = await signUp();
      await start(learner, PLACEMENT);
      await start(learner, PART_TEST);
      expect(await outcomeOf(start(learner, { kind: 'full', formId }))).toBe('not-found');
    },
  );

  it('is resumed for 24 hours, and then expires and restarts', async () => {
    const learner = await signUp();
    const paper = await start(learner, PLACEMENT);
    learner.now += 24 * HOUR;
    expect(await start(learner, PLACEMENT)).toEqual(paper);
    learner.now += 1;
    expect(await outcomeOf(submit(learner, filledIn(learner, paper)))).toBe('attempt-expired');
    expect((await start(learner, PLACEMENT)).attemptId).not.toBe(paper.attemptId);
    expect(learner.state.summary.baseline).toBeNull();
  });

  it('frozen offline in time is scored days later, though another has been started', async () => {
    const learner = await signUp();
    const frozen = filledIn(learner, await start(learner, PLACEMENT));
    learner.now += 3 * DAY;
    const newer = await start(learner, PLACEMENT);
    expect(await submit(learner, frozen)).toMatchObject({ blanks: 0, score: { total: 990 } });
    expect(await start(learner, PLACEMENT)).toEqual(newer);
  });

  it('frozen offline gives way to a newer one that was submitted', async () => {
    const learner = await signUp();
    const frozen = filledIn(learner, await start(learner, PLACEMENT));
    learner.now += 2 * DAY;
    await learner.sit(PLACEMENT, ability(0));
    expect(await costOf(learner, () => outcomeOf(submit(learner, frozen)))).toMatchObject({
      value: 'attempt-superseded',
      writes: 0,
    });
  });

  it('is not lost to a clock that is a year ahead', async () => {
    const learner = await signUp();
    const paper = filledIn(learner, await start(learner, PLACEMENT));
    const finishedAt = learner.now + 365 * DAY;
    expect(await outcomeOf(submit(learner, { ...paper, finishedAt }))).toBe('accepted');
  });

  it.each([CHECKPOINT, FULL_TEST])(
    'of a $kind test begun before access lapsed may be resumed and finished',
    async (test) => {
      const learner = await atCheckpoint();
      learner.now = expiry(learner) - MINUTE;
      const paper = await start(learner, test);
      learner.now += 2 * HOUR;
      expect(await start(learner, test)).toEqual(paper);
      expect((await submit(learner, filledIn(learner, paper))).score.total).toBe(990);
    },
  );

  it('is graded on the questions that it was given, though they were retired since', async () => {
    const { catalog, forms } = realLibrary();
    const publish = (form) =>
      openLibrary(
        { ...catalog, sets: [], vocabTopics: [], grammarTopics: [], articles: [], forms: [form] },
        catalog.config,
      );
    const form = forms.find(({ kind }) => kind === 'placement');
    const learner = await signUp({ server: memoryServer(publish(form)) });
    const paper = filledIn(learner, await start(learner, PLACEMENT));

    const [first, ...rest] = form.groups;
    const added = { ...first, id: 'added', questions: [{ ...first.questions[0], id: 'added' }] };
    learner.server.library = publish({
      ...form,
      groups: [{ ...first, retired: true }, added, ...rest],
    });
    expect(await submit(learner, paper)).toMatchObject({ blanks: 0, score: { total: 990 } });
    const next = await start(learner, PLACEMENT);
    expect(groupsOn(next).map(({ id }) => id)).toEqual([added, ...rest].map(({ id }) => id));
  });
});

describe('a submission', () => {
  it('counts blanks as wrong, says how many, and takes no score from the app', async () => {
    const learner = await signUp();
    const paper = filledIn(learner, await start(learner, PLACEMENT));
    const result = await submit(learner, { ...paper, answers: {}, score: { total: 990 } });
    expect(result).toMatchObject({ blanks: 40, score: { listening: 5, reading: 5, total: 10 } });
    expect(learner.state.summary.baseline).toEqual({ score: 10, estimated: false });
  });

  it('is final: a repeat with better answers gets the first result', async () => {
    const learner = await atCheckpoint();
    const paper = await start(learner, CHECKPOINT);
    const first = await submit(learner, filledIn(learner, paper, 0));
    learner.now += 2 * DAY;
    expect(await costOf(learner, () => submit(learner, filledIn(learner, paper)))).toMatchObject({
      value: first,
      writes: 0,
    });
    expect(await learner.call('result', { attemptId: paper.attemptId })).toEqual(first);
  });

  it('that names a question or option not on the paper leaves the paper open', async () => {
    const learner = await signUp();
    const paper = filledIn(learner, await start(learner, PART_TEST));
    const [withThreeOptions] = Object.keys(paper.answers);
    for (const answers of [{ elsewhere: 0 }, { [withThreeOptions]: 3 }]) {
      expect(await outcomeOf(submit(learner, { ...paper, answers }))).toBe('bad-request');
    }
    expect(await outcomeOf(submit(learner, paper))).toBe('accepted');
  });

  it('of a part test gives the number right, and no score', async () => {
    const result = await (await signUp()).sit(PART_TEST, ability(0.8));
    expect(result).toMatchObject({ score: null, tallies: { 2: { correct: 20, total: 25 } } });
  });

  it('of a full test keeps the best score, and leaves the roadmap alone', async () => {
    const learner = await withRoadmap();
    const { baseline, milestones } = learner.state.summary;
    await learner.sit(FULL_TEST);
    await learner.sit(FULL_TEST, ability(0.5));
    expect(learner.state.questions.slots['full-1'].best).toBe(990);
    expect(learner.state.summary).toMatchObject({ baseline, milestones });
  });
});

describe('a checkpoint', () => {
  it('does not start without a roadmap, or before the plan is done', async () => {
    for (const learner of [await signUp(), await withRoadmap()]) {
      expect(await outcomeOf(start(learner, CHECKPOINT))).toBe('plan-unfinished');
    }
  });

  it('passes one milestone, however high the score and however often it is sent', async () => {
    const learner = await atCheckpoint();
    const paper = filledIn(learner, await start(learner, CHECKPOINT));
    await submit(learner, paper);
    expect((await submit(learner, paper)).checkpoint).toMatchObject({ goal: 325, passed: true });
    expect(states(learner)).toEqual(['passed', 'active', 'locked', 'locked', 'locked']);
  });

  it('once failed, reopens after one more set of each of its two weakest parts', async () => {
    const learner = await atCheckpoint();
    const weakIn3And4 = ability((part) => (part === 3 || part === 4 ? 0 : 0.4));
    const { checkpoint } = await learner.sit(CHECKPOINT, weakIn3And4);
    expect(checkpoint).toMatchObject({ passed: false, weakParts: [3, 4] });
    for (const refId of ['p3-01', 'p4-01']) {
      expect(await outcomeOf(start(learner, CHECKPOINT))).toBe('plan-unfinished');
      await learner.study({ kind: 'set', refId });
    }
    expect(await outcomeOf(start(learner, CHECKPOINT))).toBe('accepted');
  });

  it('whose milestone is gone keeps its score and passes nothing', async () => {
    const learner = await atCheckpoint();
    const paper = filledIn(learner, await start(learner, CHECKPOINT));
    await learner.sit(PLACEMENT, ability(0));
    expect(await submit(learner, paper)).toMatchObject({ score: { total: 990 }, checkpoint: null });
    expect(states(learner)).not.toContain('passed');
  });
});
