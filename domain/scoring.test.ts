import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PARTS } from './exam';
import { times } from './lists';
import { estimateLevel, percentOf, scoreTest } from './scoring';
import { COURSE } from './testing/course';
import { inEachPart, talliesFrom } from './testing/learner';
import { anyTallies, between, check } from './testing/properties';

const TABLE = COURSE.conversion;
const anyScale = fc
  .array(between(1, 99), { minLength: 101, maxLength: 101 })
  .map((steps) => steps.map((step) => step * 5).sort((a, b) => a - b));
const anyTable = fc.record({ listening: anyScale, reading: anyScale });

const widthOf = ({ low, high }) => high - low;
const estimateFrom = (figures) => estimateLevel(talliesFrom(figures), TABLE);

describe.each([
  ['the score of a test', scoreTest],
  ['the estimate of a level', estimateLevel],
])('%s', (_, measure) => {
  it('lies within its range, all in steps of 5 from 10 to 990', () => {
    check(
      fc.property(anyTallies, anyTable, (tallies, table) => {
        const { low, total, high } = measure(tallies, table);
        const rising = [10, low, total, high, 990];
        expect(rising).toEqual(rising.toSorted((a, b) => a - b));
        expect([low % 5, total % 5, high % 5]).toEqual([0, 0, 0]);
      }),
    );
  });

  it('never falls when a wrong answer is put right', () => {
    check(
      fc.property(anyTallies, anyTable, fc.constantFrom(...PARTS), (tallies, table, part) => {
        const { correct, total } = tallies[part];
        fc.pre(correct < total);
        const better = { ...tallies, [part]: { correct: correct + 1, total } };
        expect(measure(better, table).total).toBeGreaterThanOrEqual(measure(tallies, table).total);
      }),
    );
  });

  it('has a narrower range on more answers', () => {
    for (const right of [1, 2, 3, 4]) {
      const few = measure(talliesFrom(inEachPart([right, 5])), TABLE);
      const many = measure(talliesFrom(inEachPart([right * 10, 50])), TABLE);
      expect(widthOf(many)).toBeLessThan(widthOf(few));
    }
  });

  it.each([0, 6])('is not called certain with %i of 6 right in every part', (right) => {
    expect(widthOf(measure(talliesFrom(inEachPart([right, 6])), TABLE))).toBeGreaterThan(0);
  });
});

describe('a test', () => {
  it('is scored by the share right in each section, through the conversion table', () => {
    check(
      fc.property(between(0, 20), between(0, 25), anyTable, (heard, read, table) => {
        const tallies = talliesFrom({
          1: [Math.min(heard, 2), 2],
          3: [Math.max(heard - 2, 0), 18],
          7: [read, 25],
        });
        const [listening, reading] = [table.listening[heard * 5], table.reading[read * 4]];
        expect(scoreTest(tallies, table)).toMatchObject({
          listening,
          reading,
          total: listening + reading,
        });
      }),
    );
  });

  it('scores 10 with nothing right, and 990 with everything', () => {
    expect(scoreTest(talliesFrom(inEachPart([0, 6])), TABLE).total).toBe(10);
    expect(scoreTest(talliesFrom(inEachPart([6, 6])), TABLE).total).toBe(990);
  });

  it('of 40 questions gives a range that holds the true score about four times in five', () => {
    const ways = (count, chosen) => (chosen ? (ways(count - 1, chosen - 1) * count) / chosen : 1);
    const trueScores = times(31, (index) => 200 + index * 20);
    let held = 0;
    for (const truth of trueScores) {
      const share = truth / 1000;
      const chanceOf = (right) => ways(20, right) * share ** right * (1 - share) ** (20 - right);
      times(21, (heard) =>
        times(21, (read) => {
          const { low, high } = scoreTest(talliesFrom({ 3: [heard, 20], 7: [read, 20] }), TABLE);
          if (low <= truth && truth <= high) held += chanceOf(heard) * chanceOf(read);
        }),
      );
    }
    expect(held / trueScores.length).toBeGreaterThan(0.75);
    expect(held / trueScores.length).toBeLessThan(0.88);
  });
});

describe('an estimate', () => {
  it('weighs each part as the exam does', () => {
    const weakIn = (part) => estimateFrom({ ...inEachPart([24, 30]), [part]: [6, 30] }).total;
    expect(weakIn(7)).toBeLessThan(weakIn(6));
    expect(weakIn(3)).toBeLessThan(weakIn(1));
  });

  it('is not dragged down by much practice on one weak part', () => {
    const { reading } = estimateFrom({ ...inEachPart([16, 20]), 6: [12, 60] });
    const asInTheExam = 500 * (0.84 * 0.8 + 0.16 * 0.2);
    const plainAverage = 500 * (44 / 100);
    expect(Math.abs(reading - asInTheExam)).toBeLessThan(Math.abs(reading - plainAverage));
  });

  it('believes a strong part on ten answers, beside sixty in each weak one', () => {
    const { reading } = estimateFrom({ ...inEachPart([24, 60]), 7: [8, 10] });
    const asInTheExam = 500 * (0.46 * 0.4 + 0.54 * 0.8);
    expect(Math.abs(reading - asInTheExam)).toBeLessThan(15);
  });

  it('lets one section stand in for an unanswered one, with a wider range', () => {
    const both = estimateFrom(inEachPart([48, 60]));
    const readingOnly = estimateFrom(inEachPart([0, 0], [48, 60]));
    expect(readingOnly.total).toBe(both.total);
    expect(widthOf(readingOnly)).toBeGreaterThan(widthOf(both));
  });

  it.each([18, 30, 48])('agrees with the table at %i of 60 in every part', (right) => {
    const { low, high } = estimateFrom(inEachPart([right, 60]));
    expect(low).toBeLessThan((right / 60) * 1000);
    expect(high).toBeGreaterThan((right / 60) * 1000);
  });

  it('says when it has too few answers, in all or in one section', () => {
    expect(estimateFrom({}).answersMissing).toBeGreaterThan(0);
    expect(estimateFrom(inEachPart([1, 2])).answersMissing).toBeGreaterThan(0);
    expect(estimateFrom(inEachPart([0, 0], [40, 60])).answersMissing).toBeGreaterThan(0);
    expect(estimateFrom(inEachPart([10, 20])).answersMissing).toBe(0);
  });

  it('is made of real numbers even with no answers', () => {
    expect(Object.values(estimateFrom({})).filter(Number.isNaN)).toEqual([]);
  });
});

describe('a percentage', () => {
  it('reaches 80 only with four in five right, and 100 only with all', () => {
    check(
      fc.property(between(0, 400), between(0, 100), (correct, wrong) => {
        const total = correct + wrong;
        fc.pre(total > 0);
        expect(percentOf({ correct, total }) >= 80).toBe(correct * 5 >= total * 4);
        expect(percentOf({ correct, total }) === 100).toBe(wrong === 0);
      }),
    );
  });
});
