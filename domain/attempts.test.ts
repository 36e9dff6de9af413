import { describe, expect, it } from 'vitest';
import { resumableAttemptId } from './attempts';
import { HOUR } from './calendar';
import { times } from './lists';
import { setTarget } from './milestones';
import { courseWithout } from './testing/course';
import {
  ALL_WRONG,
  answersFor,
  CHECKPOINT,
  FULL_TEST,
  partTest,
  placeAt,
  PLACEMENT,
  startTest,
  submit,
} from './testing/exams';
import { apply, onRoadmap, publish, refusalOf, signUp, waitDays } from './testing/learner';
import { finishPlan } from './testing/study';

describe('starting a test', () => {
  it('is refused for a checkpoint until the plan is done', () => {
    const learner = onRoadmap(400, 600);
    expect(refusalOf(() => startTest(learner, CHECKPOINT))).toBe('plan-unfinished');
    finishPlan(learner);
    expect(startTest(learner, CHECKPOINT).questionIds).toHaveLength(60);
  });

  it('is refused for a checkpoint when there is no roadmap', () => {
    expect(refusalOf(() => startTest(signUp(), CHECKPOINT))).toBe('plan-unfinished');
  });

  it('is refused once access has lapsed, except for the placement', () => {
    const learner = onRoadmap(400, 600);
    finishPlan(learner);
    waitDays(learner, 365);
    for (const test of [CHECKPOINT, FULL_TEST, partTest(5)]) {
      expect(refusalOf(() => startTest(learner, test))).toBe('access-expired');
    }
    expect(startTest(learner, PLACEMENT).questionIds).toHaveLength(40);
  });

  it.each(['no-such-form', 'checkpoint-1', 'placement-1'])(
    'from the bank cannot open %s',
    (formId) => {
      expect(refusalOf(() => startTest(signUp(), { ...FULL_TEST, formId }))).toBe('not-found');
      expect(refusalOf(() => startTest(signUp(), { ...partTest(5), formId }))).toBe('not-found');
    },
  );

  it('of one part gives all of that part and nothing else', () => {
    const { questionIds } = startTest(signUp(), { kind: 'part', formId: 'full-2', part: 6 });
    expect(questionIds).toEqual(times(16, (index) => `full-2-p6-q${index + 1}`));
  });

  it('leaves out retired forms, and retired groups whole', () => {
    const learner = signUp();
    publish(learner, courseWithout('placement-1', 'placement-2-p3-q1'));
    const { formId, questionIds } = startTest(learner, PLACEMENT);
    expect(formId).toBe('placement-2');
    expect(questionIds).toHaveLength(37);
  });
});

describe('the form of an attempt', () => {
  const formsSat = (outcomes) => {
    const learner = onRoadmap(400, 900);
    return outcomes.map((outcome) => {
      finishPlan(learner);
      const attempt = startTest(learner, CHECKPOINT);
      submit(learner, attempt, answersFor(learner, attempt, outcome === 'pass' ? {} : ALL_WRONG));
      return Number(attempt.formId.at(-1));
    });
  };

  it('is an unseen one, else the least recently seen of those whose keys were never shown', () => {
    expect(formsSat(['pass', 'fail', 'fail', 'fail', 'fail', 'fail'])).toEqual([1, 2, 3, 2, 3, 2]);
  });

  it('is the least recently seen once all keys have been shown', () => {
    expect(formsSat(['fail', 'pass', 'pass', 'pass', 'fail', 'fail'])).toEqual([1, 2, 3, 1, 2, 3]);
  });

  it('counts as seen even if the attempt was abandoned', () => {
    const learner = signUp();
    startTest(learner, PLACEMENT);
    waitDays(learner, 2);
    expect(startTest(learner, PLACEMENT).formId).toBe('placement-2');
  });
});

describe('an unfinished attempt', () => {
  it.each([PLACEMENT, CHECKPOINT, FULL_TEST, partTest(5)])(
    'at a $kind test can be resumed for 24 hours and no longer',
    (test) => {
      const learner = onRoadmap(400, 600);
      finishPlan(learner);
      const { id } = startTest(learner, test);
      learner.now += 24 * HOUR;
      expect(resumableAttemptId(learner, test)).toBe(id);
      learner.now += 1;
      expect(resumableAttemptId(learner, test)).toBeNull();
    },
  );

  it('stays open beside attempts at other tests, until it is submitted', () => {
    const learner = signUp();
    const tests = [PLACEMENT, FULL_TEST, partTest(5), partTest(6)];
    const [placement, full, fifth, sixth] = tests.map((test) => startTest(learner, test));
    submit(learner, fifth);
    const resumable = tests.map((test) => resumableAttemptId(learner, test));
    expect(resumable).toEqual([placement.id, full.id, null, sixth.id]);
  });

  it('at a checkpoint survives a new target, but not the loss of its milestone', () => {
    const learner = onRoadmap(400, 600);
    finishPlan(learner);
    const { id } = startTest(learner, CHECKPOINT);
    apply(learner, setTarget, 700);
    expect(resumableAttemptId(learner, CHECKPOINT)).toBe(id);
    placeAt(learner, 500);
    expect(resumableAttemptId(learner, CHECKPOINT)).toBeNull();
  });
});
