import { describe, expect, it } from 'vitest';
import { isCheckpointOpen } from './attempts';
import { DAY } from './calendar';
import { times } from './lists';
import { setBaseline, setTarget } from './milestones';
import { completionOf, isTicked } from './planProgress';
import { courseWithout } from './testing/course';
import { passMilestones } from './testing/exams';
import { apply, itemsOf, onRoadmap, publish, SIGN_UP, signUp } from './testing/learner';
import {
  doTask,
  finish,
  finishPlan,
  finishSubtopic,
  finishVocabTopic,
  readLesson,
  runOf,
  send,
  viewWords,
} from './testing/study';

const itemFor = (learner, subject) =>
  itemsOf(learner).find(({ part, topicId }) => (part ?? topicId) === subject);
const hasTick = (learner, subject) => isTicked(itemFor(learner, subject));

function roadmapAfter(earlierWork) {
  const learner = signUp();
  earlierWork(learner);
  apply(learner, setBaseline, 400);
  apply(learner, setTarget, 600);
  return learner;
}

describe('a part in a plan', () => {
  it('ticks when its sets are finished, whatever their marks', () => {
    const learner = onRoadmap(400, 600);
    finish(learner, 'set', 'p5-1', { right: 0 });
    expect(hasTick(learner, 5)).toBe(false);
    finish(learner, 'set', 'p5-7', { right: 0 });
    expect(hasTick(learner, 5)).toBe(true);
  });

  it('counts a set done with replay allowed', () => {
    const learner = onRoadmap(400, 600);
    finish(learner, 'set', 'p2-1', { assisted: true });
    expect(itemFor(learner, 2).stepsDone).toBe(1);
  });

  it('counts no unfinished set, and no set of another part', () => {
    const learner = onRoadmap(400, 600);
    send(learner, runOf(learner, 'set', 'p5-1').slice(0, 9));
    finish(learner, 'set', 'p6-1');
    expect(completionOf(itemsOf(learner))).toBe(0);
  });

  it('is not ticked by doing one set twice', () => {
    const learner = onRoadmap(400, 600);
    times(2, () => finish(learner, 'set', 'p5-1'));
    expect(itemFor(learner, 5)).toMatchObject({ stepsDone: 1, tasks: [{ refId: 'p5-2' }] });
  });

  it('counts the sets that arrived since the last pass, whatever their clocks said', () => {
    const learner = onRoadmap(400, 600, { 7: [0, 60] });
    finish(learner, 'set', 'p7-8', { at: SIGN_UP + 365 * DAY });
    passMilestones(learner, 1);
    expect(itemFor(learner, 7).stepsDone).toBe(0);
    finish(learner, 'set', 'p7-7', { at: SIGN_UP });
    expect(itemFor(learner, 7).stepsDone).toBe(1);
  });

  it('can be ticked when the course has fewer sets than the plan asks for', () => {
    const learner = onRoadmap(400, 600);
    publish(learner, courseWithout(...times(7, (index) => `p5-${index + 2}`)));
    times(2, () => doTask(learner, itemFor(learner, 5).tasks[0]));
    expect(hasTick(learner, 5)).toBe(true);
  });
});

describe('a topic in a plan', () => {
  it('of vocabulary ticks when both quizzes are passed, and stays ticked after a fail', () => {
    const learner = onRoadmap(400, 600);
    viewWords(learner, 'v1');
    finish(learner, 'end', 'v1');
    finish(learner, 'mid', 'v1', { right: 4 });
    expect(hasTick(learner, 'v1')).toBe(false);
    finish(learner, 'mid', 'v1', { right: 5 });
    expect(hasTick(learner, 'v1')).toBe(true);
    finish(learner, 'end', 'v1', { right: 0 });
    expect(hasTick(learner, 'v1')).toBe(true);
  });

  it('of grammar ticks after all three steps of every subtopic', () => {
    const learner = onRoadmap(400, 600);
    finishSubtopic(learner, 'g1a');
    readLesson(learner, 'g1b');
    finish(learner, 'theory', 'g1b');
    expect(itemFor(learner, 'g1')).toMatchObject({ stepsDone: 5, steps: 6 });
    finish(learner, 'practice', 'g1b', { right: 0 });
    expect(hasTick(learner, 'g1')).toBe(true);
  });

  it('of vocabulary to review needs a fresh pass of both quizzes', () => {
    const learner = roadmapAfter((fresh) => times(6, (i) => finishVocabTopic(fresh, `v${i + 1}`)));
    const { topicId } = itemsOf(learner).find(({ kind }) => kind === 'vocab');
    finish(learner, 'mid', topicId);
    finish(learner, 'end', topicId, { right: 9 });
    expect(itemFor(learner, topicId)).toMatchObject({ review: true, stepsDone: 1, steps: 2 });
    finish(learner, 'end', topicId, { right: 10 });
    expect(hasTick(learner, topicId)).toBe(true);
  });

  it('of grammar to review needs a fresh pass of each theory quiz', () => {
    const marks = { g1a: 2, g1b: 2, g2a: 10, g3a: 10, g4a: 10, g5a: 10 };
    const learner = roadmapAfter((fresh) =>
      Object.entries(marks).forEach(([id, right]) => finishSubtopic(fresh, id, right)),
    );
    finish(learner, 'theory', 'g1a');
    finish(learner, 'theory', 'g1b', { right: 3 });
    expect(hasTick(learner, 'g1')).toBe(false);
    finish(learner, 'theory', 'g1b', { right: 4 });
    expect(hasTick(learner, 'g1')).toBe(true);
  });

  it('that has been retired no longer stands before the checkpoint', () => {
    const learner = onRoadmap(400, 600);
    publish(learner, courseWithout('v1', 'g1'));
    finishPlan(learner);
    expect(itemsOf(learner).flatMap(({ topicId }) => topicId ?? [])).toEqual(['v2']);
    expect(isCheckpointOpen(learner)).toBe(true);
  });
});

describe('the completion of a plan', () => {
  it('is rounded down', () => {
    expect(completionOf([{ stepsDone: 2, steps: 3 }])).toBe(66);
    expect(completionOf([{ stepsDone: 299, steps: 300 }])).toBe(99);
  });

  it('rises with each task, and reaches 100% just as the checkpoint opens', () => {
    const learner = onRoadmap(400, 600);
    for (const task of itemsOf(learner).flatMap(({ tasks }) => tasks)) {
      const before = completionOf(itemsOf(learner));
      expect(isCheckpointOpen(learner)).toBe(false);
      doTask(learner, task);
      expect(completionOf(itemsOf(learner))).toBeGreaterThan(before);
    }
    expect(completionOf(itemsOf(learner))).toBe(100);
    expect(isCheckpointOpen(learner)).toBe(true);
  });

  it('gains nothing from sets beyond those asked for', () => {
    const learner = onRoadmap(400, 600);
    times(5, (index) => finish(learner, 'set', `p5-${index + 1}`));
    expect(itemFor(learner, 5)).toMatchObject({ stepsDone: 2, steps: 2, tasks: [] });
  });
});
