import { sumOf, times } from '../../domain/lists';
import { GAIN_PER_MILESTONE, type Cohorts } from './cohorts';
import { GOAL_GAP, MILESTONES, type GoalOutcome, type Journey, type Measurement } from './journey';
import { roomLost } from './part-picks';
import type { Figure, FigureGroup, Target } from './report';
import type { World } from './world';

/** In percent. */
const TARGETS = {
  liveErrorShare: { max: 50 },
  coverage: { min: 75, max: 88 },
  smoothedLossShare: { max: 60 },
  wronglyReady: { max: 10 },
} satisfies Record<string, Target>;

/** Hardly anyone is exactly `GOAL_GAP` short of the roadmap's own goal. */
const GAP_TOLERANCE = 10;

const meanOf = <T>(items: T[], valueOf: (item: T) => number) =>
  sumOf(items, valueOf) / items.length;

const percentWhere = <T>(items: T[], holds: (item: T) => boolean) =>
  100 * meanOf(items, (item) => Number(holds(item)));

const meanError = (scores: Measurement[]) =>
  meanOf(scores, ({ shown, truth }) => Math.abs(shown.total - truth));
const bias = (scores: Measurement[]) => meanOf(scores, ({ shown, truth }) => shown.total - truth);
const coverage = (scores: Measurement[]) =>
  percentWhere(scores, ({ shown, truth }) => shown.low <= truth && truth <= shown.high);
const passRate = (outcomes: GoalOutcome[]) => percentWhere(outcomes, ({ passed }) => passed);
const readyRate = (outcomes: GoalOutcome[]) => percentWhere(outcomes, ({ toldReady }) => toldReady);

const figureIn =
  (unit: Figure['unit']) =>
  (label: string, value: number, target?: Target): Figure => ({ label, value, unit, target });
const points = figureIn('points');
const questions = figureIn('questions');
const percent = figureIn('%');

function scoreFigures(journeys: Journey[]): FigureGroup[] {
  const placements = journeys.map(({ placement }) => placement);
  const estimates = journeys.map(({ finalEstimate }) => finalEstimate);
  const earlyEstimates = journeys.flatMap(
    ({ checkpoints }) => checkpoints[0]?.estimateBefore ?? [],
  );
  const accuracyOf = (scores: Measurement[]) => [
    points('Mean error', meanError(scores)),
    points('Bias', bias(scores)),
    percent('80% range holds the truth', coverage(scores), TARGETS.coverage),
  ];
  const errorShare = (100 * meanError(estimates)) / meanError(placements);
  return [
    { title: 'Placement', figures: accuracyOf(placements) },
    { title: 'Live estimate before the first checkpoint', figures: accuracyOf(earlyEstimates) },
    {
      title: `Live estimate after ${MILESTONES} milestones`,
      figures: [
        ...accuracyOf(estimates),
        percent("Mean error, of the placement's", errorShare, TARGETS.liveErrorShare),
      ],
    },
  ];
}

function partPickFigures(world: World, journeys: Journey[]): FigureGroup {
  const losses = journeys.map((journey) => roomLost(world, journey));
  const smoothed = meanOf(losses, (loss) => loss.smoothed);
  const unsmoothed = meanOf(losses, (loss) => loss.unsmoothed);
  return {
    title: 'Room to gain lost by the part picks after the placement',
    figures: [
      questions('Smoothed', smoothed),
      questions('Unsmoothed', unsmoothed),
      percent('Smoothed, of unsmoothed', (100 * smoothed) / unsmoothed, TARGETS.smoothedLossShare),
    ],
  };
}

function checkpointFigures(journeys: Journey[]): FigureGroup[] {
  const all = journeys.flatMap(({ checkpoints }) => checkpoints);
  const shortAt = (index: number) =>
    journeys.flatMap(({ checkpoints }) => checkpoints[index]?.whenShort ?? []);
  const short = all.map(({ whenShort }) => whenShort);
  const ahead = all.map(({ whenAhead }) => whenAhead);
  // The roadmap's goal and the estimate share the placement's luck, which a set goal would hide.
  const shortOnRoadmap = all
    .map(({ onRoadmap }) => onRoadmap)
    .filter(({ pointsShort }) => Math.abs(pointsShort - GOAL_GAP) <= GAP_TOLERANCE);
  return [
    {
      title: `A learner ${GOAL_GAP} points short of the goal`,
      figures: [
        percent('Passes a checkpoint', passRate(short)),
        ...times(MILESTONES, (index) =>
          percent(
            `Is told "ready" for checkpoint ${index + 1}`,
            readyRate(shortAt(index)),
            TARGETS.wronglyReady,
          ),
        ),
      ],
    },
    {
      title: `A learner ${GOAL_GAP} ± ${GAP_TOLERANCE} points short of the roadmap's own goal`,
      figures: [
        percent('Passes a checkpoint', passRate(shortOnRoadmap)),
        percent('Is told "ready"', readyRate(shortOnRoadmap), TARGETS.wronglyReady),
      ],
    },
    // Advice that never said "ready" would meet the targets above; this shows the cost of caution.
    {
      title: `A learner ${GOAL_GAP} points above the goal`,
      figures: [
        percent('Passes a checkpoint', passRate(ahead)),
        percent('Is told "ready"', readyRate(ahead)),
      ],
    },
  ];
}

function lagFigures(journeys: Journey[]): FigureGroup {
  const estimates = journeys.map(({ finalEstimate }) => finalEstimate);
  return {
    title: `A learner who gains ${GAIN_PER_MILESTONE} points a milestone, after ${MILESTONES}`,
    figures: [
      points('The live estimate lags by', -bias(estimates)),
      percent('80% range holds the truth', coverage(estimates)),
    ],
  };
}

export const measure = (world: World, { steady, improving }: Cohorts): FigureGroup[] => [
  ...scoreFigures(steady),
  partPickFigures(world, steady),
  ...checkpointFigures(steady),
  lagFigures(improving),
];
