import { sortedBy } from './lists';

// FNV-1a with a final mix, so that seeds that differ in one letter give unrelated orders.
function hash(text: string) {
  let value = 0x811c9dc5;
  for (const letter of text) value = Math.imul(value ^ letter.charCodeAt(0), 0x01000193);
  value = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  return Math.imul(value ^ (value >>> 13), 0xc2b2ae35) >>> 0;
}

/** One seed always gives one order, so a quiz resumes unchanged on any device. */
export const shuffled = <T>(items: readonly T[], seed: string) =>
  sortedBy([...items.entries()], ([index]) => hash(`${index}:${seed}`)).map(([, item]) => item);
