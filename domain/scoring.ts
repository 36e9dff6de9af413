import { byPart, EXAM_QUESTIONS, PARTS, partsOf, SECTIONS, type Part, type Section } from './exam';
import { sumOf } from './lists';

export type Tally = { correct: number; total: number };
export type Tallies = Record<Part, Tally>;
/** Indexed by raw score, 0 to 100. */
export type ConversionTable = { listening: number[]; reading: number[] };

/** `low` to `high` is the 80% range of the total. */
export interface Score {
  listening: number;
  reading: number;
  total: number;
  low: number;
  high: number;
}

export interface Estimate extends Score {
  /** Above zero, the estimate is too loose to show. */
  answersMissing: number;
}

export const MIN_SCORE = 10;
export const MAX_SCORE = 990;
export const SCORE_STEP = 5;

const Z_80 = 1.2816;
/** For ranking, a part's accuracy is pulled toward its section's as if by this many answers. */
const PRIOR_ANSWERS = 10;
/**
 * In the estimate, a part with this many answers keeps half its weight. Far fewer than for ranking:
 * thin parts tend to be the strong ones, so pulling them toward the practised ones reads low.
 */
const HALF_TRUST_ANSWERS = 2;
/** Parts differ by about 10 right in 100, so one tells of another only as this many answers do. */
const STAND_IN_ANSWERS = 25;
const ENOUGH_ANSWERS = { inAll: 50, perSection: 15 };

interface Share {
  value: number;
  low: number;
  high: number;
}

export const poolTallies = (tallies: Tallies, parts: readonly Part[] = PARTS): Tally => ({
  correct: sumOf(parts, (part) => tallies[part].correct),
  total: sumOf(parts, (part) => tallies[part].total),
});

export const tallyOf = (marks: readonly { correct: boolean }[]): Tally => ({
  correct: marks.filter((mark) => mark.correct).length,
  total: marks.length,
});

export const talliesOf = (marks: readonly { part: Part; correct: boolean }[]): Tallies =>
  byPart((part) => tallyOf(marks.filter((mark) => mark.part === part)));

export const accuracyOf = ({ correct, total }: Tally) => (total ? correct / total : 0);

/** Rounded down, so that 100 means all and 80 means a pass. */
export const percentOf = ({ correct, total }: Tally) =>
  total ? Math.floor((correct * 100) / total) : 0;

export const smoothedAccuracy = ({ correct, total }: Tally, prior: number) =>
  (correct + PRIOR_ANSWERS * prior) / (total + PRIOR_ANSWERS);

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

function toScore(shareOf: (section: Section) => Share, table: ConversionTable): Score {
  const scale = (section: Section) => {
    const { value, low, high } = shareOf(section);
    const convert = (share: number) => table[section][Math.round(clamp(share, 0, 1) * 100)] ?? 0;
    const score = convert(value);
    return { score, below: score - convert(low), above: convert(high) - score };
  };
  const listening = scale('listening');
  const reading = scale('reading');
  const total = listening.score + reading.score;
  const snap = (score: number) =>
    clamp(Math.round(score / SCORE_STEP) * SCORE_STEP, MIN_SCORE, MAX_SCORE);
  // The two sections err independently, so their margins add in quadrature.
  return {
    listening: listening.score,
    reading: reading.score,
    total: snap(total),
    low: snap(total - Math.hypot(listening.below, reading.below)),
    high: snap(total + Math.hypot(listening.above, reading.above)),
  };
}

/** Wilson's interval, which keeps its width at none right and all right. */
function sampleShare(tally: Tally): Share {
  const value = accuracyOf(tally);
  const weight = tally.total + Z_80 ** 2;
  const centre = (tally.correct + Z_80 ** 2 / 2) / weight;
  const margin = (Z_80 * Math.sqrt(tally.correct * (1 - value) + Z_80 ** 2 / 4)) / weight;
  return { value, low: centre - margin, high: centre + margin };
}

/** The score of one sitting. */
export const scoreTest = (tallies: Tallies, table: ConversionTable): Score =>
  toScore((section) => sampleShare(poolTallies(tallies, partsOf(section))), table);

/** A section's share correct with its parts mixed as in the exam, and its worth in answers. */
function weighAsExam(tallies: Tallies, section: Section) {
  const parts = partsOf(section);
  const examWeight = (part: Part) => EXAM_QUESTIONS[part] / 100;
  const trustIn = (part: Part) => tallies[part].total / (tallies[part].total + HALF_TRUST_ANSWERS);
  const trust = sumOf(parts, trustIn);
  if (trust === 0) return null;

  // Trust levels off, so a much practised weak part does not take all that thin parts leave over.
  const leftOver = sumOf(parts, (part) => examWeight(part) * (1 - trustIn(part)));
  const weightOf = (part: Part) => trustIn(part) * (examWeight(part) + leftOver / trust);

  // Two doubts: luck in the answers, and the weight that one part carries for another.
  const luck = sumOf(parts, (part) => weightOf(part) ** 2 / (tallies[part].total || 1));
  const wrongMix = sumOf(parts, (part) => (weightOf(part) - examWeight(part)) ** 2);
  return {
    share: sumOf(parts, (part) => weightOf(part) * accuracyOf(tallies[part])),
    worth: 1 / (luck + wrongMix / STAND_IN_ANSWERS),
  };
}

function estimatedShare(tallies: Tallies, section: Section): Share {
  const own = weighAsExam(tallies, section);
  if (own) return sampleShare({ correct: own.share * own.worth, total: own.worth });

  const other = weighAsExam(tallies, section === 'listening' ? 'reading' : 'listening');
  if (!other) return { value: 0.5, low: 0, high: 1 };
  // Counted twice, the other section's error has four times its variance; three belong here.
  const worth = 1 / (3 / other.worth + 1 / STAND_IN_ANSWERS);
  return sampleShare({ correct: other.share * worth, total: worth });
}

/** The learner's level, from recent first answers that are spread unevenly over the parts. */
export function estimateLevel(tallies: Tallies, table: ConversionTable): Estimate {
  const missingInSections = sumOf(SECTIONS, (section) =>
    Math.max(0, ENOUGH_ANSWERS.perSection - poolTallies(tallies, partsOf(section)).total),
  );
  return {
    ...toScore((section) => estimatedShare(tallies, section), table),
    answersMissing: Math.max(missingInSections, ENOUGH_ANSWERS.inAll - poolTallies(tallies).total),
  };
}
