import type { Part } from './exam';
import type { LearnerDraft } from './learner';
import { planDealer } from './planDealer';
import { Refusal } from './refusal';
import {
  activeMilestone,
  levelOf,
  milestoneRanges,
  passedMilestones,
  PROVISIONAL_BASELINE,
  targetFault,
  type PlannedMilestone,
} from './roadmap';
import type { Tallies } from './scoring';
import { noSetsFinished, type Milestone } from './state';

function activateNext(draft: LearnerDraft, step = draft.state.summary.step) {
  const next = draft.state.summary.milestones.find(({ passedAt }) => passedAt === null);
  if (!next || next.plan) return;
  next.plan = { ...planDealer(draft)(next), step };
  for (const { topicId } of next.plan.grammar) delete draft.state.grammar.failures[topicId];
}

function rebuildRoadmap(draft: LearnerDraft) {
  const { state } = draft;
  const { summary, grammar } = state;
  if (summary.target === null) return;
  const passed = passedMilestones(state);
  const active = activeMilestone(state);
  const ahead = milestoneRanges(levelOf(state), summary.target, passed.length).map(
    (range): Milestone =>
      range.fromScore === levelOf(state) && active?.fromScore === range.fromScore
        ? { ...active, ...range }
        : { ...range, id: `m${++summary.milestonesMade}`, plan: null, passedAt: null },
  );
  if (active && ahead[0]?.id !== active.id) {
    // The dropped plan never dealt with these failures, so they still count for the new one.
    for (const { topicId, failures } of active.plan.grammar) {
      grammar.failures[topicId] = (grammar.failures[topicId] ?? 0) + failures;
    }
  }
  summary.milestones = [...passed, ...ahead];
  // Quizzes passed for the dropped plan stay fresh for the new one.
  activateNext(draft, active?.plan.step);
}

export function skipPlacement({ state }: LearnerDraft) {
  state.summary.baseline ??= { score: PROVISIONAL_BASELINE, estimated: true };
}

export function setBaseline(draft: LearnerDraft, score: number) {
  draft.state.summary.baseline = { score, estimated: false };
  rebuildRoadmap(draft);
}

export function setTarget(draft: LearnerDraft, target: number) {
  if (!draft.state.summary.baseline) throw new Refusal('baseline-missing');
  const fault = targetFault(target, levelOf(draft.state));
  if (fault) throw new Refusal(fault);
  draft.state.summary.target = target;
  rebuildRoadmap(draft);
}

export function passMilestone(draft: LearnerDraft, milestone: PlannedMilestone) {
  milestone.passedAt = draft.now;
  draft.state.summary.setsSincePass = noSetsFinished();
  activateNext(draft);
}

export function addExtraSets(
  { state }: LearnerDraft,
  { plan }: PlannedMilestone,
  parts: Part[],
  tallies: Tallies,
) {
  plan.failedCheckpoints += 1;
  plan.extraSets = parts.map((part) => ({
    part,
    sets: state.summary.setsSincePass[part].count + 1,
    tally: tallies[part],
  }));
}
