import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setBaseline, setTarget, skipPlacement } from './milestones';
import { completionOf } from './planProgress';
import { activeMilestone, passedMilestones, stageOf, stateOfMilestone } from './roadmap';
import {
  ALL_WRONG,
  passMilestones,
  placeAt,
  PLACEMENT,
  startTest,
  workToCheckpoint,
} from './testing/exams';
import { activeOf, apply, itemsOf, onRoadmap, refusalOf, signUp, stepsOf } from './testing/learner';
import { anyScore, check } from './testing/properties';
import { finish, finishVocabTopic, viewWords } from './testing/study';

const statesOf = ({ state }) => state.summary.milestones.map(stateOfMilestone);

describe('skipping the placement', () => {
  it('starts the roadmap from an estimated 300', () => {
    const learner = signUp();
    apply(learner, skipPlacement);
    apply(learner, setTarget, 500);
    expect(learner.state.summary.baseline).toEqual({ score: 300, estimated: true });
    expect(stepsOf(learner)).toEqual(['300→325', '325→350', '350→400', '400→450', '450→500']);
    expect(statesOf(learner)).toEqual(['active', 'locked', 'locked', 'locked', 'locked']);
  });

  it('is undone by a later placement, which rebuilds the roadmap', () => {
    const learner = signUp();
    apply(learner, skipPlacement);
    apply(learner, setTarget, 500);
    placeAt(learner, 400);
    expect(learner.state.summary.baseline).toEqual({ score: 400, estimated: false });
    expect(stepsOf(learner)).toEqual(['400→425', '425→450', '450→500']);
  });

  it('never overwrites a real baseline', () => {
    const learner = signUp();
    placeAt(learner, 550);
    apply(learner, skipPlacement);
    expect(learner.state.summary.baseline).toEqual({ score: 550, estimated: false });
  });
});

describe('setting a target', () => {
  it('needs a baseline', () => {
    expect(refusalOf(() => apply(signUp(), setTarget, 500))).toBe('baseline-missing');
  });

  it.each([
    [550, 'target-not-above-level'],
    [702, 'target-not-step'],
    [1000, 'target-out-of-range'],
    [700.5, 'target-not-whole'],
    [NaN, 'target-not-whole'],
  ])('of %d from 600 is refused as %s', (target, reason) => {
    expect(refusalOf(() => apply(onRoadmap(600, 700), setTarget, target))).toBe(reason);
  });

  it('is refused at a score that a checkpoint has confirmed', () => {
    const learner = onRoadmap(300, 500);
    passMilestones(learner, 1);
    expect(refusalOf(() => apply(learner, setTarget, 325))).toBe('target-not-above-level');
  });

  it.each([
    [800, 425],
    [410, 410],
  ])('of %i keeps the active milestone with its plan and its work', (target, toScore) => {
    const learner = onRoadmap(400, 600);
    finish(learner, 'set', 'p5-1');
    finishVocabTopic(learner, 'v1');
    const [milestone, items] = [activeOf(learner), itemsOf(learner)];
    apply(learner, setTarget, target);
    expect(activeOf(learner)).toEqual({ ...milestone, toScore });
    expect(itemsOf(learner)).toEqual(items);
    expect(learner.state.summary.milestones.at(-1).toScore).toBe(target);
  });

  it('is no way around the extra sets of a failed checkpoint', () => {
    const learner = onRoadmap(400, 600);
    workToCheckpoint(learner, ALL_WRONG);
    apply(learner, setTarget, 700);
    expect(completionOf(itemsOf(learner))).toBeLessThan(100);
  });
});

describe('retaking the placement', () => {
  it('keeps passed milestones, and does not bring back the 25-point steps', () => {
    const learner = onRoadmap(300, 575);
    passMilestones(learner, 1);
    const passed = passedMilestones(learner.state);
    placeAt(learner, 500);
    expect(stepsOf(learner)).toEqual(['300→325', '500→525', '525→575']);
    expect(passedMilestones(learner.state)).toEqual(passed);
  });

  it('with a lower score replaces the baseline and says so', () => {
    const learner = onRoadmap(500, 550);
    expect(placeAt(learner, 450).loweredFrom).toBe(500);
    expect(stepsOf(learner)).toEqual(['450→475', '475→500', '500→550']);
  });

  it('with a score below a pass keeps the pass, and the milestone after it', () => {
    const learner = onRoadmap(400, 500);
    passMilestones(learner, 1);
    const active = activeOf(learner);
    expect(placeAt(learner, 250).loweredFrom).not.toBeNull();
    expect(learner.state.summary.baseline.score).toBe(250);
    expect(stepsOf(learner)).toEqual(['400→425', '425→450', '450→500']);
    expect(activeOf(learner)).toEqual(active);
  });

  it('reports no drop for an equal score, or from a baseline that was only a guess', () => {
    const skipped = signUp();
    apply(skipped, skipPlacement);
    expect(placeAt(skipped, 200).loweredFrom).toBeNull();
    expect(placeAt(onRoadmap(400, 600), 400).loweredFrom).toBeNull();
  });

  it('changes nothing until it is submitted', () => {
    const learner = onRoadmap(400, 600);
    const { summary } = learner.state;
    startTest(learner, PLACEMENT);
    expect(learner.state.summary).toEqual(summary);
  });

  it('loses no work: sets and quizzes count toward the rebuilt plan', () => {
    const learner = onRoadmap(300, 600);
    finish(learner, 'set', 'p7-1', { right: 2 });
    viewWords(learner, 'v1');
    finish(learner, 'mid', 'v1');
    placeAt(learner, 450);
    expect(activeOf(learner).fromScore).toBe(450);
    expect(itemsOf(learner).find(({ part }) => part === 7).stepsDone).toBe(1);
    expect(itemsOf(learner).find(({ topicId }) => topicId === 'v1').stepsDone).toBe(1);
  });
});

describe('the target is reached', () => {
  it.each([500, 700])('by a placement of %i for 500, which marks nothing passed', (score) => {
    const learner = onRoadmap(300, 500);
    passMilestones(learner, 1);
    placeAt(learner, score);
    expect(stepsOf(learner)).toEqual(['300→325']);
    expect(activeMilestone(learner.state)).toBeUndefined();
    expect(stageOf(learner.state)).toBe('study');
  });

  it('by passing the last milestone, and a higher target carries on from there', () => {
    const learner = onRoadmap(400, 450);
    passMilestones(learner, 2);
    expect(statesOf(learner)).toEqual(['passed', 'passed']);
    expect(stageOf(learner.state)).toBe('study');
    apply(learner, setTarget, 550);
    expect(stepsOf(learner)).toEqual(['400→425', '425→450', '450→500', '500→550']);
    expect(statesOf(learner)).toEqual(['passed', 'passed', 'active', 'locked']);
  });
});

describe('through any run of placements, targets, passes and fails', () => {
  const MOVES = {
    place: (learner, score) => apply(learner, setBaseline, score),
    aim: (learner, score) => refusalOf(() => apply(learner, setTarget, score)),
    skip: (learner) => apply(learner, skipPlacement),
    pass: (learner) => activeMilestone(learner.state) && workToCheckpoint(learner),
    fail: (learner) => activeMilestone(learner.state) && workToCheckpoint(learner, ALL_WRONG),
  };
  const anyMoves = fc.array(fc.tuple(fc.constantFrom(...Object.keys(MOVES)), anyScore), {
    minLength: 6,
    maxLength: 14,
  });

  it('passes never change, one milestone leads on from the level, and no id returns', () => {
    const property = fc.property(anyMoves, (moves) => {
      const learner = onRoadmap(300, 800);
      const droppedIds = new Set();
      for (const [move, score] of moves) {
        const before = learner.state;
        MOVES[move](learner, score);
        const { milestones, baseline, target } = learner.state.summary;

        const [passedBefore, passed] = [before, learner.state].map(passedMilestones);
        const newPasses = move === 'pass' && activeMilestone(before) ? 1 : 0;
        expect(passed).toHaveLength(passedBefore.length + newPasses);
        expect(milestones.slice(0, passedBefore.length)).toEqual(passedBefore);

        const level = Math.max(baseline.score, ...passed.map(({ toScore }) => toScore));
        const ahead = milestones.slice(passed.length);
        expect(ahead.map(stateOfMilestone)).toEqual(ahead.map((_, i) => (i ? 'locked' : 'active')));
        expect([level, ...ahead.map(({ toScore }) => toScore)]).toEqual([
          ...ahead.map(({ fromScore }) => fromScore),
          Math.max(level, target),
        ]);

        const ids = milestones.map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
        expect(ids.filter((id) => droppedIds.has(id))).toEqual([]);
        for (const { id, fromScore } of before.summary.milestones) {
          if (ids.includes(id)) expect(milestones[ids.indexOf(id)].fromScore).toBe(fromScore);
          else droppedIds.add(id);
        }
      }
    });
    check(property, 40);
  });
});
