import type { Day } from './calendar';
import { byPart, EXAM_QUESTIONS, PARTS, partsOf, sectionOf, type Part } from './exam';
import type { Learner, LearnerDraft } from './learner';
import { sortedBy } from './lists';
import { accuracyOf, estimateLevel, poolTallies, smoothedAccuracy, type Tallies } from './scoring';
import type { LearnerState } from './state';

const RECENT_ANSWERS_PER_PART = 60;
const ESTIMATE_POINTS = 80;

export function noteFirstAnswer({ state }: LearnerDraft, part: Part, correct: boolean) {
  const { recent } = state.summary;
  recent[part] = (recent[part] + (correct ? '1' : '0')).slice(-RECENT_ANSWERS_PER_PART);
}

export const recentTallies = ({ summary }: LearnerState): Tallies =>
  byPart((part) => ({
    correct: summary.recent[part].replaceAll('0', '').length,
    total: summary.recent[part].length,
  }));

export const liveEstimate = ({ state, catalog }: Learner) =>
  estimateLevel(recentTallies(state), catalog.conversion);

/** Keeps one point a day for the progress chart, thinning the older half when there are too many. */
export function chartEstimate(draft: LearnerDraft, day: Day) {
  const { total, low, high, answersMissing } = liveEstimate(draft);
  if (answersMissing > 0) return;
  const { questions } = draft.state;
  const latestDay = questions.estimates.at(-1)?.[0] ?? 0;
  if (day <= latestDay) questions.estimates.pop();
  if (questions.estimates.push([Math.max(day, latestDay), total, low, high]) > ESTIMATE_POINTS) {
    questions.estimates = questions.estimates.filter(
      (_, index) => index % 2 === 0 || index > ESTIMATE_POINTS / 2,
    );
  }
}

function errorRate(tallies: Tallies, part: Part) {
  const section = poolTallies(tallies, partsOf(sectionOf(part)));
  const prior = accuracyOf(section.total ? section : poolTallies(tallies));
  return 1 - smoothedAccuracy(tallies[part], prior);
}

const rankedBy = (parts: readonly Part[], measure: (part: Part) => number) =>
  sortedBy(
    parts,
    // Rounded, so that floating-point noise cannot break a true tie.
    (part) => -Math.round(measure(part) * 1e9),
    (part) => -EXAM_QUESTIONS[part],
  );

/** How many of the exam's questions in this part the learner would now get wrong. */
export const roomToGain = (tallies: Tallies, part: Part) =>
  errorRate(tallies, part) * EXAM_QUESTIONS[part];

/** Most first. */
export const partsByRoomToGain = (tallies: Tallies) =>
  rankedBy(PARTS, (part) => roomToGain(tallies, part));

/** Weakest first. Smoothing alone could name a part without a single miss, so those go last. */
export const partsByWeakness = (tallies: Tallies) =>
  rankedBy(PARTS, (part) =>
    tallies[part].correct < tallies[part].total ? errorRate(tallies, part) : 0,
  );
