import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { times } from './lists';
import { isDone, openRun } from './progress';
import { courseWithout } from './testing/course';
import { publish, signUp, waitDays } from './testing/learner';
import { between, check } from './testing/properties';
import { finish, runOf, send } from './testing/study';

describe('a set or quiz', () => {
  it('left midway is there to resume, and finishes with its last answer', () => {
    const learner = signUp();
    const answers = runOf(learner, 'set', 'p5-1', { right: 7, runId: 'run' });
    send(learner, answers.slice(0, 2));
    waitDays(learner, 3);
    expect(openRun(learner.state, 'set', 'p5-1', 10)).toMatchObject({
      id: 'run',
      choices: { 'p5-1-q1': 0, 'p5-1-q2': 1 },
    });
    expect(isDone(learner.state, 'set', 'p5-1')).toBe(false);
    send(learner, answers.slice(2));
    expect(openRun(learner.state, 'set', 'p5-1', 10)).toBeUndefined();
    expect(learner.state.questions.set['p5-1'].bestPct).toBe(70);
  });

  it('continued on two devices keeps the first answer to each question', () => {
    const learner = signUp();
    send(learner, runOf(learner, 'theory', 'g1a', { right: 0, runId: 'run' }).slice(0, 2));
    finish(learner, 'theory', 'g1a', { runId: 'run' });
    expect(learner.state.grammar.theory.g1a.bestPct).toBe(60);
  });

  it('is not passed by adding up the halves of two tries', () => {
    const learner = signUp();
    send(learner, runOf(learner, 'theory', 'g1a').slice(0, 3));
    send(learner, runOf(learner, 'theory', 'g1a').slice(3));
    expect(isDone(learner.state, 'theory', 'g1a')).toBe(false);
  });

  it('has the same effect however often its answers arrive', () => {
    const answers = runOf(signUp(), 'theory', 'g1a', { right: 2 });
    const once = signUp();
    send(once, answers);
    expect(once.state.grammar.failures).toEqual({ g1: 1 });
    check(
      fc.property(fc.array(between(1, 5)), (deliveries) => {
        const learner = signUp();
        for (const length of [...deliveries, 5]) send(learner, answers.slice(0, length));
        expect(learner.state).toEqual(once.state);
      }),
      50,
    );
  });

  it('finishes without a question that has been retired', () => {
    const learner = signUp();
    publish(learner, courseWithout('p5-1-q4'));
    const answers = runOf(learner, 'set', 'p5-1');
    send(learner, answers);
    expect(answers).toHaveLength(9);
    expect(learner.state.questions.set['p5-1'].bestPct).toBe(100);
  });

  it('begun again and again resumes at the latest try, and older ones are let go', () => {
    const learner = signUp();
    times(100, (index) =>
      send(learner, runOf(learner, 'set', 'p5-1', { runId: `run-${index}` }).slice(0, 1)),
    );
    expect(openRun(learner.state, 'set', 'p5-1', 10).id).toBe('run-99');
    expect(learner.state.summary.runs.length).toBeLessThan(50);
  });
});
