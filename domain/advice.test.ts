import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { placementDoubt, readinessFor, secondOpinion } from './advice';
import { isCheckpointOpen } from './attempts';
import { times } from './lists';
import { setTarget, skipPlacement } from './milestones';
import { passMilestones } from './testing/exams';
import { apply, inEachPart, onRoadmap, recordAnswers, signUp } from './testing/learner';
import { between, check } from './testing/properties';
import { finishPlan } from './testing/study';

/** A full record of answers that is worth about this score. */
const answersWorth = (score) => inEachPart([Math.round(score * 0.06), 60]);

describe('before a checkpoint', () => {
  it.each([
    [600, 'ready'],
    [485, 'close'],
    [400, 'notYet'],
  ])('for 500, a learner whose answers are worth %i is told %s', (score, verdict) => {
    expect(readinessFor(onRoadmap(475, 600, answersWorth(score)), 500).verdict).toBe(verdict);
  });

  it('a handful of answers gives no verdict, even if all are right', () => {
    expect(readinessFor(onRoadmap(300, 600, inEachPart([2, 2])), 325).verdict).toBe('unknown');
  });

  it('the verdict only worsens as the goal rises, and is never ready above the estimate', () => {
    const anyFigures = fc.tuple(between(0, 20), between(20, 60));
    const property = fc.property(anyFigures, anyFigures, (listening, reading) => {
      const learner = onRoadmap(400, 600, inEachPart(listening, reading));
      const ranks = times(40, (index) => {
        const goal = 15 + index * 25;
        const { verdict, estimate } = readinessFor(learner, goal);
        if (goal > estimate.total) expect(verdict).not.toBe('ready');
        if (goal > estimate.high) expect(verdict).toBe('notYet');
        return ['ready', 'close', 'notYet'].indexOf(verdict);
      });
      expect(ranks).toEqual(ranks.toSorted());
    });
    check(property, 50);
  });

  it('the parts that would help most are named with their figures', () => {
    const helpFor = (figures) => readinessFor(onRoadmap(400, 600, figures), 700).helpMost;
    const tally = { correct: 6, total: 20 };
    expect(helpFor(inEachPart([6, 20], [18, 20]))[0]).toEqual({ part: 3, tally });
    expect(helpFor(inEachPart([18, 20], [6, 20]))[0]).toEqual({ part: 7, tally });
  });

  it('advice is never a lock', () => {
    const learner = onRoadmap(400, 600);
    finishPlan(learner);
    recordAnswers(learner, answersWorth(200));
    expect(readinessFor(learner, 425).verdict).toBe('notYet');
    expect(isCheckpointOpen(learner)).toBe(true);
  });
});

describe('after a checkpoint for 500', () => {
  it.each([
    ['pass', 560, 'agrees'],
    ['pass', 480, 'unclear'],
    ['pass', 420, 'lucky'],
    ['fail', 440, 'agrees'],
    ['fail', 520, 'unclear'],
    ['fail', 580, 'unlucky'],
  ])('a %s beside an earlier estimate of %i ± 40 reads: %s', (outcome, total, opinion) => {
    const earlier = { total, low: total - 40, high: total + 40 };
    expect(secondOpinion(earlier, 500, outcome === 'pass')).toBe(opinion);
  });

  it('there is no second opinion without an earlier estimate', () => {
    expect(secondOpinion(null, 500, true)).toBe('unknown');
  });
});

describe('a placement of 500', () => {
  it.each([
    [350, 'tooHigh'],
    [700, 'tooLow'],
  ])('is doubted when practice is worth %i: %s', (score, doubt) => {
    expect(placementDoubt(onRoadmap(500, 800, answersWorth(score)))).toBe(doubt);
  });

  it.each([485, 500, 535])('is not doubted when practice is worth %i', (score) => {
    expect(placementDoubt(onRoadmap(500, 800, answersWorth(score)))).toBeNull();
  });

  it('is not doubted on a handful of answers', () => {
    expect(placementDoubt(onRoadmap(500, 800, inEachPart([0, 2])))).toBeNull();
  });

  it('is not called too high once a checkpoint has been passed above it', () => {
    const learner = onRoadmap(500, 800);
    passMilestones(learner, 1);
    recordAnswers(learner, answersWorth(350));
    expect(placementDoubt(learner)).toBeNull();
  });
});

describe('a skipped placement', () => {
  it('is not doubted, since Home already calls its baseline estimated', () => {
    const learner = signUp();
    apply(learner, skipPlacement);
    apply(learner, setTarget, 800);
    recordAnswers(learner, answersWorth(700));
    expect(placementDoubt(learner)).toBeNull();
  });
});
