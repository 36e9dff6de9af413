import { liveEstimate } from '../../domain/accuracy';
import { readinessFor } from '../../domain/advice';
import type { Part } from '../../domain/exam';
import { interleave } from '../../domain/lists';
import { passMilestone, setTarget } from '../../domain/milestones';
import { planItems } from '../../domain/planProgress';
import { activeMilestone, type PlannedMilestone } from '../../domain/roadmap';
import { MAX_SCORE, SCORE_STEP, type Score, type Tallies } from '../../domain/scoring';
import { answerGroups, lifted, type Ability } from './ability';
import { openAccount, type Account, type Answerer } from './account';
import type { World } from './world';

export const MILESTONES = 3;
/** How far from the goal a learner stands when the checkpoint and its advice are judged. */
export const GOAL_GAP = 50;

export interface Measurement {
  shown: Score;
  truth: number;
}

export interface GoalOutcome {
  pointsShort: number;
  toldReady: boolean;
  passed: boolean;
}

/** One sitting, judged against the roadmap's goal and against goals set around the true score. */
interface Checkpoint {
  estimateBefore: Measurement;
  onRoadmap: GoalOutcome;
  whenShort: GoalOutcome;
  whenAhead: GoalOutcome;
}

export interface Journey {
  startingAbility: Ability;
  placement: Measurement & { tallies: Tallies };
  firstPlanParts: Part[];
  /** Fewer than `MILESTONES` if the placement left no room for them under the top score. */
  checkpoints: Checkpoint[];
  finalEstimate: Measurement;
}

const answererWith =
  ({ model, random }: World, ability: Ability): Answerer =>
  (groups) =>
    answerGroups(model, random, ability, groups);

/** Ability rises by `lift` in even steps, one after each practice set. */
function workThrough(
  world: World,
  account: Account,
  { plan }: PlannedMilestone,
  ability: Ability,
  lift: number,
) {
  const tasks = interleave(planItems(account.learner, plan).map((item) => item.tasks));
  const setCount = tasks.filter(({ kind }) => kind === 'set').length;
  let setsDone = 0;
  for (const task of tasks) {
    if (!('refId' in task)) continue;
    const current = lifted(ability, (lift * setsDone) / setCount);
    account.study(task.kind, task.refId, answererWith(world, current));
    if (task.kind === 'set') setsDone += 1;
  }
}

function sitCheckpoint(
  world: World,
  account: Account,
  { toScore }: PlannedMilestone,
  ability: Ability,
): Checkpoint {
  const truth = world.truth.score(ability);
  const nearestScore = Math.round(truth / SCORE_STEP) * SCORE_STEP;
  // The advice comes first, so it cannot draw on the checkpoint's own answers.
  const adviceFor = (goal: number) => ({
    goal,
    toldReady: readinessFor(account.learner, goal).verdict === 'ready',
  });
  const estimateBefore = { shown: liveEstimate(account.learner), truth };
  const onRoadmap = adviceFor(toScore);
  const whenShort = adviceFor(nearestScore + GOAL_GAP);
  const whenAhead = adviceFor(nearestScore - GOAL_GAP);

  const { score } = account.sit('checkpoint', answererWith(world, ability));
  const outcomeOf = ({ goal, toldReady }: typeof onRoadmap) => ({
    pointsShort: goal - truth,
    toldReady,
    passed: score.total >= goal,
  });
  return {
    estimateBefore,
    onRoadmap: outcomeOf(onRoadmap),
    whenShort: outcomeOf(whenShort),
    whenAhead: outcomeOf(whenAhead),
  };
}

/** The placement, then the whole plan and one checkpoint for each of the first milestones. */
export function travel(world: World, startingAbility: Ability, gainPerMilestone: number): Journey {
  const { library, truth } = world;
  const account = openAccount(library);
  const { learner } = account;
  const { score, tallies } = account.sit('placement', answererWith(world, startingAbility));
  if (score.total < MAX_SCORE) setTarget(learner, MAX_SCORE);

  let ability = startingAbility;
  let milestone = activeMilestone(learner.state);
  const firstPlanParts = milestone?.plan.parts.map(({ part }) => part) ?? [];
  const checkpoints: Checkpoint[] = [];
  while (milestone && checkpoints.length < MILESTONES) {
    const lift = truth.liftFor(ability, gainPerMilestone);
    workThrough(world, account, milestone, ability, lift);
    ability = lifted(ability, lift);
    checkpoints.push(sitCheckpoint(world, account, milestone, ability));
    // Everyone moves on. Retries would add evidence, and keeping only passes would keep the lucky.
    if (milestone.passedAt === null) passMilestone(learner, milestone);
    milestone = activeMilestone(learner.state);
  }

  return {
    startingAbility,
    placement: { shown: score, truth: truth.score(startingAbility), tallies },
    firstPlanParts,
    checkpoints,
    finalEstimate: { shown: liveEstimate(learner), truth: truth.score(ability) },
  };
}
