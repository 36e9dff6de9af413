import { describe, expect, it } from 'vitest';
import { sumOf, times } from '../../domain/lists';
import { scoreTest, talliesOf } from '../../domain/scoring';
import { markPaper } from '../../domain/submission';
import { compileCourse } from '../content/compile';
import { CONTENT_DIR } from '../content/paths';
import { answerGroups, drawAbility } from './ability';
import { GAIN_PER_MILESTONE, runCohorts } from './cohorts';
import { LEARNER_MODELS } from './learner-models';
import { readOptions } from './options';
import { countMisses } from './report';
import { createWorld } from './world';

const { course } = compileCourse(CONTENT_DIR);
const cohortsFrom = (seed: number) =>
  runCohorts(createWorld(course, LEARNER_MODELS.typical, seed), 8);

describe('the simulation', () => {
  it.each(Object.entries(LEARNER_MODELS))(
    'takes as truth what a %s learner averages over many full tests',
    (_, model) => {
      const { random, truth } = createWorld(course, model, 1);
      const ability = drawAbility(model, random);
      const papers = times(500, () => course.forms.filter(({ kind }) => kind === 'full')).flat();
      const sum = sumOf(papers, ({ groups }) => {
        const marks = markPaper(groups, answerGroups(model, random, ability, groups));
        return scoreTest(talliesOf(marks), course.conversion).total;
      });
      expect(Math.abs(sum / papers.length - truth.score(ability))).toBeLessThan(5);
    },
  );

  it('repeats itself for one seed, and not for another', () => {
    expect(cohortsFrom(1)).toEqual(cohortsFrom(1));
    expect(cohortsFrom(1)).not.toEqual(cohortsFrom(2));
  });

  it('gives an improving learner the stated gain at each milestone', () => {
    for (const { placement, checkpoints, finalEstimate } of cohortsFrom(1).improving) {
      const gain = (finalEstimate.truth - placement.truth) / checkpoints.length;
      expect(gain).toBeCloseTo(GAIN_PER_MILESTONE, 0);
    }
  });

  it.each([
    [74.9, 1],
    [75, 0],
    [88, 0],
    [88.1, 1],
    [NaN, 1],
  ])('counts %d against a target of 75 to 88 as %i missed', (value, misses) => {
    const figure = { label: '', value, unit: '%', target: { min: 75, max: 88 } } as const;
    expect(countMisses([{ title: '', figures: [figure] }])).toBe(misses);
  });

  it('names an option that it cannot use', () => {
    expect(() => readOptions(['--learners', 'many'])).toThrow('--learners');
    expect(() => readOptions(['--model', 'ideal'])).toThrow('typical, uneven, wide');
  });
});
