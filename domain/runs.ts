import { chartEstimate } from './accuracy';
import { setsOfPart, topicOfSubtopic } from './catalog';
import type { GradedAnswer, RunActivity } from './events';
import type { Part } from './exam';
import { localDay, type LearnerDraft } from './learner';
import { pushBounded } from './lists';
import { outcomesOf, PASS_PERCENT } from './progress';
import { percentOf } from './scoring';
import type { LearnerState, Run } from './state';

const OPEN_RUNS = 20;
const FINISHED_RUN_IDS = 60;

function countSet({ state, catalog }: LearnerDraft, part: Part, setId: string) {
  const finished = state.summary.setsSincePass[part];
  const isRoundOver = setsOfPart(catalog, part).every(({ id }) => finished.round.includes(id));
  if (isRoundOver) finished.round = [];
  if (finished.round.includes(setId)) return;
  finished.round.push(setId);
  finished.count += 1;
}

function finishRun(draft: LearnerDraft, run: Run, part: Part | null, at: number) {
  const { state, catalog } = draft;
  const { summary, grammar } = state;
  const pct = percentOf({ correct: run.correct, total: Object.keys(run.choices).length });
  const passed = pct >= PASS_PERCENT;
  const outcomes = outcomesOf(state, run.activity);
  const before = outcomes[run.refId];
  const step = ++summary.step;
  outcomes[run.refId] = {
    bestPct: Math.max(pct, before?.bestPct ?? 0),
    latestPct: before && before.updatedAt > at ? before.latestPct : pct,
    updatedAt: Math.max(at, before?.updatedAt ?? 0),
    finishedStep: step,
    passedStep: passed ? step : (before?.passedStep ?? 0),
  };
  pushBounded(summary.finishedRunIds, run.id, FINISHED_RUN_IDS);

  if (part !== null) {
    countSet(draft, part, run.refId);
    chartEstimate(draft, localDay(draft, at));
  }
  const failedTopic = run.activity === 'theory' && !passed && topicOfSubtopic(catalog, run.refId);
  if (failedTopic) grammar.failures[failedTopic.id] = (grammar.failures[failedTopic.id] ?? 0) + 1;
}

const isRunOf = (answer: GradedAnswer) => (run: Run) =>
  run.id === answer.runId && run.activity === answer.activity && run.refId === answer.refId;

/** Two tabs or devices can both continue one run; the first answer to each question stands. */
export const isAlreadyAnswered = ({ summary }: LearnerState, answer: GradedAnswer) =>
  summary.finishedRunIds.includes(answer.runId) ||
  summary.runs.find(isRunOf(answer))?.choices[answer.itemId] !== undefined;

/** A run finishes with its last answer; the app never declares it finished. */
export function advanceRun(
  draft: LearnerDraft,
  answer: GradedAnswer,
  activity: RunActivity,
  at: number,
) {
  const { runs } = draft.state.summary;
  const index = runs.findIndex(isRunOf(answer));
  const [before] = index < 0 ? [] : runs.splice(index, 1);
  const run: Run = {
    id: answer.runId,
    activity,
    refId: answer.refId,
    choices: { ...before?.choices, [answer.itemId]: answer.choice },
    correct: (before?.correct ?? 0) + Number(answer.correct),
  };
  if (Object.keys(run.choices).length >= answer.runLength) finishRun(draft, run, answer.part, at);
  else pushBounded(runs, run, OPEN_RUNS);
}
