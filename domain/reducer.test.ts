import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR, MINUTE } from './calendar';
import { inChunks } from './lists';
import { isDone } from './progress';
import { stateAfter } from './reducer';
import { onRoadmap, SIGN_UP, signUp, waitDays } from './testing/learner';
import { between, check } from './testing/properties';
import { answerTo, finish, runOf } from './testing/study';

const stored = (state) => JSON.parse(JSON.stringify(state));

function threeDaysOfStudy() {
  const learner = onRoadmap(400, 600);
  waitDays(learner, 3);
  const actions = [
    { type: 'wordViewed', topicId: 'v1', wordId: 'v1-w1' },
    { type: 'lessonRead', subtopicId: 'g1a' },
    { type: 'timeStudied', from: SIGN_UP, to: SIGN_UP + 6 * MINUTE },
    { type: 'timeStudied', from: SIGN_UP + 4 * MINUTE, to: SIGN_UP + 12 * MINUTE },
    ...runOf(learner, 'set', 'p5-1', { right: 6 }),
    ...runOf(learner, 'theory', 'g1a', { right: 3 }),
    ...runOf(learner, 'mid', 'v1'),
    answerTo(learner, 'wordReview', 'v1-w1', true),
    answerTo(learner, 'mistakes', 'p5-1-q10', true),
  ];
  const events = actions.map((action, index) => ({
    ...action,
    id: `event-${index}`,
    at: SIGN_UP + 2 * index * HOUR,
  }));
  return { learner, events };
}

describe('study events', () => {
  it('give the app, from its whole queue, the state that the server reaches in batches', () => {
    const { learner, events } = threeDaysOfStudy();
    const anyOrder = fc.shuffledSubarray(events, { minLength: events.length });
    check(
      fc.property(anyOrder, between(1, 10), (queue, batchSize) => {
        const onServer = inChunks(queue, batchSize).reduce(
          (state, batch) => stored(stateAfter({ ...learner, state }, batch)),
          learner.state,
        );
        expect(stateAfter(learner, queue)).toEqual(onServer);
      }),
      60,
    );
  });

  it('leave the state that they were applied to as it was', () => {
    const { learner, events } = threeDaysOfStudy();
    const state = stored(learner.state);
    expect(stateAfter({ ...learner, state }, events)).not.toEqual(learner.state);
    expect(state).toEqual(learner.state);
  });

  it('leave alone the documents that they do not concern, so those are not sent again', () => {
    const learner = onRoadmap(400, 600);
    const { words, grammar } = learner.state;
    finish(learner, 'set', 'p7-1', { right: 5 });
    expect(learner.state.words).toBe(words);
    expect(learner.state.grammar).toBe(grammar);
  });

  it('keep their answers at any age, even after access has lapsed', () => {
    const learner = signUp();
    waitDays(learner, 200);
    finish(learner, 'theory', 'g1a', { at: SIGN_UP + HOUR });
    finish(learner, 'theory', 'g1b', { at: 0 });
    expect(isDone(learner.state, 'theory', 'g1a')).toBe(true);
    expect(isDone(learner.state, 'theory', 'g1b')).toBe(true);
  });
});
