import type { Day } from './calendar';
import { TEST_MINUTES } from './exam';
import { todayOf, type Learner } from './learner';
import { sumOf } from './lists';
import { planDealer } from './planDealer';
import { completionOf, planItems, type PlanItem } from './planProgress';
import { activeMilestone, stateOfMilestone, type MilestoneState } from './roadmap';
import { noSetsFinished, type Milestone } from './state';

/** The rest of a day goes to word reviews and mistakes. */
const PLAN_SHARE_OF_DAY = 0.75;

export interface RoadmapStop extends Omit<Milestone, 'plan'> {
  /** From 1. */
  number: number;
  state: MilestoneState;
  /** A preview while the milestone is locked. */
  items: PlanItem[];
  completion: number;
  /** The work from now to the end of this milestone's checkpoint. */
  minutesAway: number;
}

export function roadmapStops(learner: Learner): RoadmapStop[] {
  const { summary } = learner.state;
  const dealPreview = planDealer(learner, activeMilestone(learner.state)?.plan);
  const afterNextPass: Learner = {
    ...learner,
    state: { ...learner.state, summary: { ...summary, setsSincePass: noSetsFinished() } },
  };
  let minutesAway = 0;

  return summary.milestones.map((milestone, index) => {
    const { plan, ...range } = milestone;
    const state = stateOfMilestone(milestone);
    const items = (
      plan ? planItems(learner, plan) : planItems(afterNextPass, dealPreview(range))
    ).map((item) => (state === 'passed' ? { ...item, stepsDone: item.steps, tasks: [] } : item));
    if (state !== 'passed') {
      const tasks = items.flatMap((item) => item.tasks);
      minutesAway += sumOf(tasks, ({ minutes }) => minutes) + TEST_MINUTES.checkpoint;
    }
    return {
      ...range,
      number: index + 1,
      state,
      items,
      completion: completionOf(items),
      minutesAway,
    };
  });
}

export const finishDay = (learner: Learner, stop: RoadmapStop, dailyMinutes: number): Day =>
  todayOf(learner) + Math.ceil(stop.minutesAway / (dailyMinutes * PLAN_SHARE_OF_DAY)) - 1;

/** The daily minutes that finish a plan by the eve of the exam. Null once no day is left. */
export function minutesNeeded(learner: Learner, stop: RoadmapStop, examDay: Day) {
  const daysLeft = examDay - todayOf(learner);
  return daysLeft > 0 ? Math.ceil(stop.minutesAway / PLAN_SHARE_OF_DAY / daysLeft) : null;
}
