import { describe, expect, it } from 'vitest';
import { wordErrorRate } from './error-rate';
import { speechStretches } from './stretches';

describe('wordErrorRate', () => {
  it.each([
    ['the cafe will higher', 0],
    ['the coffee will hire', 0.25],
    ['cafe will hire you', 0.5],
    ['', 1],
  ])('of "%s" is %d', (heard, rate) => {
    expect(wordErrorRate('The café will hire.', heard)).toBe(rate);
  });
});

describe('speechStretches', () => {
  it('splits at a pause, but not at the gap between two words', () => {
    const tenths = [...'##.#.....##...'];
    const samples = tenths.flatMap((tenth) => Array<number>(1600).fill(tenth === '#' ? -900 : 3));
    expect(speechStretches(Int16Array.from(samples))).toEqual([
      { start: 0, end: 51 },
      { start: 78, end: 121 },
    ]);
  });
});
