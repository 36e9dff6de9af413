import { beforeAll, describe, expect, it } from 'vitest';
import { questionsOf } from '@/domain/content';
import { ACTIVITIES } from '@/domain/events';
import { inChunks } from '@/domain/lists';
import { ability } from '@/scripts/learners/answers';
import { realLibrary } from '@/scripts/learners/memoryServer';
import {
  atCheckpoint,
  batchOf,
  CHECKPOINT,
  copyOf,
  filledIn,
  FULL_TEST,
  groupsOn,
  outcomeOf,
  PART_TEST,
  PLACEMENT,
  recordsOf,
  send,
} from './testing/learners';

const { catalog, forms } = realLibrary();
const TEST_GROUPS = forms.flatMap(({ groups }) => groups);

/** What a device that holds nothing yet is sent. */
const fullReply = (learner, op, input) => send(learner, op, input, { known: {} });

/** A learner may also read these straight from the database. */
const ownRecords = (learner) => recordsOf(learner).map(([, { json }]) => JSON.parse(json));

function secretsOf(paper) {
  const ids = groupsOn(paper).map(({ id }) => id);
  const texts = TEST_GROUPS.filter(({ id }) => ids.includes(id)).flatMap((group) => [
    ...group.transcript.map(({ text }) => text),
    ...group.questions.flatMap(({ explanation, options }) => [
      explanation.en,
      explanation.vi,
      ...(group.part <= 2 ? options : []),
    ]),
  ]);
  return ['answerIndex', 'explanation', 'evidence', 'transcript', ...texts];
}

function leaksIn(sent, paper) {
  const json = JSON.stringify(sent);
  return secretsOf(paper).filter((secret) => json.includes(JSON.stringify(secret)));
}

let ready;
beforeAll(async () => {
  ready = await atCheckpoint();
});

describe.each([PLACEMENT, CHECKPOINT, FULL_TEST, PART_TEST])('a $kind test', (test) => {
  it('shows no key, explanation, transcript or heard option before submission', async () => {
    const learner = copyOf(ready);
    const started = await fullReply(learner, 'startTest', test);
    const resumed = await fullReply(learner, 'startTest', test);
    const home = await fullReply(learner, 'home', { timeZone: 'Asia/Saigon' });
    const paper = started.output;
    expect(leaksIn([started, resumed, home, ownRecords(learner)], paper)).toEqual([]);
    for (const op of ['result', 'review']) {
      expect(await outcomeOf(learner.call(op, { attemptId: paper.attemptId }))).toBe('not-found');
    }
  });

  it('shows them all in its review, beside the answers given', async () => {
    const learner = copyOf(ready);
    const paper = await learner.call('startTest', test);
    const given = filledIn(learner, paper, 0.8);
    await learner.call('submitTest', given);
    const review = await learner.call('review', { attemptId: paper.attemptId });
    expect(leaksIn(review, paper)).toEqual(secretsOf(paper));
    expect(review.answers).toEqual(given.answers);
  });
});

describe('a failed checkpoint', () => {
  it('names weak parts and skills, but no key', async () => {
    const learner = copyOf(ready);
    const paper = await learner.call('startTest', CHECKPOINT);
    const submitted = await fullReply(learner, 'submitTest', filledIn(learner, paper, 0.2));
    const result = await learner.call('result', { attemptId: paper.attemptId });
    expect(result.checkpoint).toMatchObject({ passed: false });
    expect(result.checkpoint.weakParts).toHaveLength(2);
    expect(result.checkpoint.weakSkills).not.toEqual([]);
    expect(leaksIn([submitted, result, ownRecords(learner)], paper)).toEqual([]);
  });

  it('has no review, even after the retry has passed', async () => {
    const learner = copyOf(ready);
    const { attemptId } = await learner.sit(CHECKPOINT, ability(0.2));
    expect(await outcomeOf(learner.call('review', { attemptId }))).toBe('review-closed');
    await learner.finishPlan();
    await learner.sit(CHECKPOINT);
    expect(await outcomeOf(learner.call('review', { attemptId }))).toBe('review-closed');
  });

  it('leaves no trace of which answers were the right ones', async () => {
    const seated = copyOf(ready);
    const paper = await seated.call('startTest', CHECKPOINT);
    const [allWrong, allRight] = [0, 1].map((share) => filledIn(seated, paper, share));
    async function stateWithOneRight({ id }) {
      const learner = copyOf(seated);
      const answers = { ...allWrong.answers, [id]: allRight.answers[id] };
      await learner.call('submitTest', { ...allWrong, answers });
      return learner.state;
    }
    const [first, second] = questionsOf(groupsOn(paper).filter(({ part }) => part === 5));
    expect(await stateWithOneRight(first)).toEqual(await stateWithOneRight(second));
  });
});

describe("a timed test's question", () => {
  it.each(ACTIVITIES)('is not graded when a guess at it is synced as "%s"', async (activity) => {
    const learner = copyOf(ready);
    const guess = { type: 'answer', activity, runId: 'guess', choice: 0, assisted: false };
    for (const questions of inChunks(questionsOf(TEST_GROUPS), 250)) {
      const guesses = questions.map(({ id }) => ({ ...guess, itemId: id }));
      const { output, update } = await send(learner, 'sync', batchOf(guesses, learner.now));
      expect(output.rejected).toHaveLength(guesses.length);
      expect(update.documents).toEqual({});
    }
  });

  it('is in none of the content that practice serves', async () => {
    const subtopics = catalog.grammarTopics.flatMap((topic) => topic.subtopics);
    const refs = [
      ...catalog.sets.map(({ id }) => ({ kind: 'set', id })),
      ...subtopics.map(({ id }) => ({ kind: 'subtopic', id })),
    ];
    const served = await Promise.all(
      inChunks(refs, 25).map((refs) => ready.call('content', { refs })),
    );
    const practised = served
      .flat()
      .flatMap(({ groups, theory, practice }) =>
        groups ? questionsOf(groups) : [...theory, ...practice],
      );
    const testIds = new Set(questionsOf(TEST_GROUPS).map(({ id }) => id));
    expect(practised.length).toBeGreaterThan(860);
    expect(practised.filter(({ id }) => testIds.has(id))).toEqual([]);
    for (const { id } of forms) {
      expect(await outcomeOf(ready.call('content', { refs: [{ kind: 'set', id }] }))).toBe(
        'not-found',
      );
    }
  });
});
