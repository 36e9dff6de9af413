export const PARTS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Part = (typeof PARTS)[number];

export const SECTIONS = ['listening', 'reading'] as const;
export type Section = (typeof SECTIONS)[number];

/** How many of the real exam's 200 questions each part has. */
export const EXAM_QUESTIONS: Record<Part, number> = { 1: 6, 2: 25, 3: 39, 4: 30, 5: 30, 6: 16, 7: 54 };

export const sectionOf = (part: Part): Section => (part <= 4 ? 'listening' : 'reading');

export const partsOf = (section: Section) => PARTS.filter((part) => sectionOf(part) === section);

/** In Parts 1 and 2 the options are heard, so they are neither printed nor shuffled. */
export const hasSpokenOptions = (part: Part) => part <= 2;

export const byPart = <T>(valueFor: (part: Part) => T) =>
  Object.fromEntries(PARTS.map((part) => [part, valueFor(part)])) as Record<Part, T>;
