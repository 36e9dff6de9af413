import type { RefusalReason } from './refusal';
import { MAX_SCORE, MIN_SCORE, SCORE_STEP } from './scoring';
import type { LearnerState, Milestone, Plan, ScoreRange } from './state';

export const PROVISIONAL_BASELINE = 300;
export const SMALL_STEP = 25;
const LARGE_STEP = 50;
const SMALL_STEP_MILESTONES = 2;

export type MilestoneState = 'locked' | 'active' | 'passed';
export type PlannedMilestone = Milestone & { plan: Plan };

/** The steps from `level` to `target`, for a learner who has passed `passedCount` milestones. */
export function milestoneRanges(level: number, target: number, passedCount: number): ScoreRange[] {
  const ranges: ScoreRange[] = [];
  const end = Math.min(target, MAX_SCORE);
  for (let fromScore = level; fromScore < end;) {
    const step = passedCount + ranges.length < SMALL_STEP_MILESTONES ? SMALL_STEP : LARGE_STEP;
    const toScore = Math.min(fromScore + step, end);
    ranges.push({ fromScore, toScore });
    fromScore = toScore;
  }
  return ranges;
}

export const stateOfMilestone = ({ passedAt, plan }: Milestone): MilestoneState =>
  passedAt !== null ? 'passed' : plan ? 'active' : 'locked';

export const passedMilestones = ({ summary }: LearnerState) =>
  summary.milestones.filter((milestone) => stateOfMilestone(milestone) === 'passed');

export const activeMilestone = ({ summary }: LearnerState) =>
  summary.milestones.find(
    (milestone): milestone is PlannedMilestone => stateOfMilestone(milestone) === 'active',
  );

export const isPlanned = (state: LearnerState, kind: 'vocab' | 'grammar', id: string) =>
  activeMilestone(state)?.plan[kind].some(({ topicId }) => topicId === id) ?? false;

/** The larger of the baseline and the highest score that a checkpoint has confirmed. */
export const levelOf = (state: LearnerState) =>
  Math.max(state.summary.baseline?.score ?? 0, ...passedMilestones(state).map((m) => m.toScore));

/** What the learner has to do before Home opens. */
export function stageOf(state: LearnerState): 'placement' | 'target' | 'study' {
  if (!state.summary.baseline) return 'placement';
  return state.summary.target === null && levelOf(state) < MAX_SCORE ? 'target' : 'study';
}

export function targetFault(target: number, level: number): RefusalReason | null {
  if (!Number.isInteger(target)) return 'target-not-whole';
  if (target < MIN_SCORE || target > MAX_SCORE) return 'target-out-of-range';
  if (target % SCORE_STEP !== 0) return 'target-not-step';
  return target > level ? null : 'target-not-above-level';
}

export function typedTargetFault(text: string, level: number): RefusalReason | null {
  if (text.trim() === '') return 'target-empty';
  return /^\s*-?\d+\s*$/.test(text) ? targetFault(Number(text), level) : 'target-not-whole';
}
