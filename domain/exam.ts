export const PARTS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Part = (typeof PARTS)[number];

export const SECTIONS = ['listening', 'reading'] as const;
export type Section = (typeof SECTIONS)[number];

/** How many of the real exam's 200 questions each part has. */
export const EXAM_QUESTIONS: Record<Part, number> = {
  1: 6,
  2: 25,
  3: 39,
  4: 30,
  5: 30,
  6: 16,
  7: 54,
};

/** The pace at which the exam's sections take 45 and 75 minutes. */
export const EXAM_SECONDS_PER_QUESTION: Record<Part, number> = {
  1: 35,
  2: 22,
  3: 28,
  4: 28,
  5: 20,
  6: 30,
  7: 60,
};

export const TEST_MINUTES = { placement: 20, checkpoint: 36, listening: 45, reading: 75 };
export const TEST_QUESTIONS = { placement: 40, checkpoint: 60, full: 200 };

export const sectionOf = (part: Part): Section => (part <= 4 ? 'listening' : 'reading');

export const partsOf = (section: Section) => PARTS.filter((part) => sectionOf(part) === section);

/** In Parts 1 and 2 the options are heard, so they are neither printed nor shuffled. */
export const hasSpokenOptions = (part: Part) => part <= 2;

export const byPart = <T>(valueFor: (part: Part) => T) =>
  Object.fromEntries(PARTS.map((part) => [part, valueFor(part)])) as Record<Part, T>;
