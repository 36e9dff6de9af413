import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setTarget, skipPlacement } from './milestones';
import { levelOf, milestoneRanges, stageOf, targetFault, typedTargetFault } from './roadmap';
import { passMilestones, placeAt, PLACEMENT, sitTest } from './testing/exams';
import { apply, onRoadmap, signUp } from './testing/learner';
import { anyScore, between, check } from './testing/properties';

const pathOf = (ranges) => [ranges[0].fromScore, ...ranges.map(({ toScore }) => toScore)].join('→');

describe('the steps of a roadmap', () => {
  it.each([
    [400, 600, 0, '400→425→450→500→550→600'],
    [300, 500, 0, '300→325→350→400→450→500'],
    [435, 540, 0, '435→460→485→535→540'],
    [400, 405, 0, '400→405'],
    [500, 575, 1, '500→525→575'],
    [500, 600, 2, '500→550→600'],
    [900, 1200, 0, '900→925→950→990'],
  ])('from %i to %i with %i passed are %s', (level, target, passed, path) => {
    expect(pathOf(milestoneRanges(level, target, passed))).toBe(path);
  });

  it('number 21 from the lowest score to the highest', () => {
    expect(milestoneRanges(10, 990, 0)).toHaveLength(21);
  });

  it('lead from the level to the target without a gap, and are none once it is reached', () => {
    check(
      fc.property(anyScore, anyScore, between(0, 20), (level, target, passed) => {
        const ranges = milestoneRanges(level, target, passed);
        const starts = ranges.map(({ fromScore }) => fromScore);
        const ends = ranges.map(({ toScore }) => toScore);
        expect([level, ...ends]).toEqual([...starts, Math.max(level, target)]);
        expect(ranges.length > 0).toBe(target > level);
      }),
    );
  });

  it('are 25 points for the first two ever and 50 after, with only the last cut short', () => {
    check(
      fc.property(anyScore, anyScore, between(0, 4), (level, target, passed) => {
        milestoneRanges(level, target, passed).forEach(({ fromScore, toScore }, index) => {
          const fullStep = passed + index < 2 ? 25 : 50;
          expect(toScore).toBeGreaterThan(fromScore);
          if (toScore === target) expect(toScore - fromScore).toBeLessThanOrEqual(fullStep);
          else expect(toScore - fromScore).toBe(fullStep);
        });
      }),
    );
  });

  it('stay the same when they are rebuilt after a pass', () => {
    check(
      fc.property(anyScore, anyScore, between(0, 4), (level, target, passed) => {
        fc.pre(level < target);
        const [first, ...rest] = milestoneRanges(level, target, passed);
        expect(milestoneRanges(first.toScore, target, passed + 1)).toEqual(rest);
      }),
    );
  });
});

describe('a target typed by a learner at 600', () => {
  it.each(['605', '990', '  700 ', '\t700\n'])('may be %j', (text) => {
    expect(typedTargetFault(text, 600)).toBeNull();
  });

  it.each([
    ['', 'target-empty'],
    ['   ', 'target-empty'],
    ['high', 'target-not-whole'],
    ['700.5', 'target-not-whole'],
    ['700,5', 'target-not-whole'],
    ['7 00', 'target-not-whole'],
    ['7e2', 'target-not-whole'],
    ['0x2BC', 'target-not-whole'],
    ['5', 'target-out-of-range'],
    ['-700', 'target-out-of-range'],
    ['995', 'target-out-of-range'],
    ['703', 'target-not-step'],
    ['550', 'target-not-above-level'],
    ['600', 'target-not-above-level'],
  ])('may not be %j: %s', (text, fault) => {
    expect(typedTargetFault(text, 600)).toBe(fault);
  });

  it('is judged alike as text in the app and as a number on the server', () => {
    check(
      fc.property(between(-50, 2200), (halves) => {
        expect(typedTargetFault(String(halves / 2), 600)).toBe(targetFault(halves / 2, 600));
      }),
    );
  });
});

describe('the level', () => {
  it('is the larger of the baseline and the highest score passed', () => {
    const learner = onRoadmap(300, 600);
    expect(levelOf(learner.state)).toBe(300);
    passMilestones(learner, 1);
    expect(levelOf(learner.state)).toBe(325);
    placeAt(learner, 500);
    expect(levelOf(learner.state)).toBe(500);
    placeAt(learner, 200);
    expect(levelOf(learner.state)).toBe(325);
  });
});

describe('after signing in', () => {
  it('a learner is led to the placement, then to the target, then Home', () => {
    const learner = signUp();
    expect(stageOf(learner.state)).toBe('placement');
    apply(learner, skipPlacement);
    expect(stageOf(learner.state)).toBe('target');
    apply(learner, setTarget, 500);
    expect(stageOf(learner.state)).toBe('study');
  });

  it('a learner placed at 990 goes Home, since no target is left to set', () => {
    const learner = signUp();
    sitTest(learner, PLACEMENT);
    expect(levelOf(learner.state)).toBe(990);
    expect(stageOf(learner.state)).toBe('study');
  });
});
