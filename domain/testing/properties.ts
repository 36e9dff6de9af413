import * as fc from 'fast-check';
import { byPart } from '../exam';

/** Checks a property on the same cases every time. */
export function check<Values>(property: fc.IProperty<Values>, numRuns = 300) {
  fc.assert(property, { seed: 990, numRuns });
}

export const between = (min: number, max: number) => fc.integer({ min, max });

export const anyScore = between(2, 198).map((steps) => steps * 5);

/** Up to 60 answers in each part. */
export const anyTallies = fc.record(
  byPart(() =>
    between(0, 60).chain((total) => between(0, total).map((correct) => ({ correct, total }))),
  ),
);
