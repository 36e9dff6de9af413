import { liveEstimate, partsByRoomToGain, recentTallies } from './accuracy';
import type { Learner } from './learner';
import { activeMilestone, levelOf } from './roadmap';
import type { Score } from './scoring';

/**
 * "Ready" needs the estimate's low end within this of the goal. Early estimates read a little high,
 * since the first plan retests the parts that went badly in the placement and not the lucky ones.
 */
const READY_MARGIN = 20;

export type Readiness = ReturnType<typeof readinessFor>;

/** Advice only: it never locks the checkpoint. */
export function readinessFor(learner: Learner, goal: number) {
  const estimate = liveEstimate(learner);
  const tallies = recentTallies(learner.state);
  const helpMost = partsByRoomToGain(tallies)
    .slice(0, 2)
    .map((part) => ({ part, tally: tallies[part] }));
  const verdict = () => {
    if (estimate.answersMissing > 0) return 'unknown';
    if (estimate.total >= goal && estimate.low >= goal - READY_MARGIN) return 'ready';
    return estimate.high >= goal ? 'close' : 'notYet';
  };
  return { verdict: verdict(), estimate, helpMost } as const;
}

/** Whether the answers from before a checkpoint tell the same story as its result. */
export function secondOpinion(earlier: Score | null, goal: number, passed: boolean) {
  if (!earlier) return 'unknown';
  if (earlier.total >= goal === passed) return 'agrees';
  if (earlier.high < goal) return 'lucky';
  return earlier.low >= goal ? 'unlucky' : 'unclear';
}

/** Whether practice has shown the placement to be off. */
export function placementDoubt(learner: Learner): 'tooHigh' | 'tooLow' | null {
  const { state } = learner;
  const { baseline } = state.summary;
  const { low, high, answersMissing } = liveEstimate(learner);
  if (!baseline || baseline.estimated || answersMissing > 0) return null;
  // Once a checkpoint has set the level, a lower placement would change nothing.
  if (high < baseline.score && baseline.score === levelOf(state)) return 'tooHigh';
  // Rising to the milestone's goal is the plan working, not a wrong placement.
  return low > (activeMilestone(state)?.toScore ?? Infinity) ? 'tooLow' : null;
}
