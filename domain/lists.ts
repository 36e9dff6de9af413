export const sumOf = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** A sorted copy, smallest first. Later measures break ties, and then the original order does. */
export function sortedBy<T>(items: readonly T[], ...measures: ((item: T) => number)[]): T[] {
  return [...items].sort((a, b) =>
    measures.reduce((order, measure) => order || measure(a) - measure(b), 0),
  );
}

export const distinct = <T>(items: readonly T[]) => [...new Set(items)];

export const times = <T>(length: number, make: (index: number) => T) =>
  Array.from({ length }, (_, index) => make(index));

export const inChunks = <T>(items: readonly T[], size: number) =>
  times(Math.ceil(items.length / size), (index) => items.slice(index * size, (index + 1) * size));

/** The first of each list, then the second of each, and so on. */
export function interleave<T>(lists: readonly T[][]): T[] {
  const longest = Math.max(0, ...lists.map((list) => list.length));
  return times(longest, (index) => lists.flatMap((list) => list.slice(index, index + 1))).flat();
}

/** Appends to a stored list that must stay bounded, dropping its oldest item. */
export function pushBounded<T>(list: T[], item: T, limit: number) {
  if (list.push(item) > limit) list.shift();
}
