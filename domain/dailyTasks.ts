import { recentTallies, roomToGain } from './accuracy';
import { readinessFor } from './advice';
import type { Day } from './calendar';
import { findSubtopic } from './catalog';
import { PARTS, TEST_MINUTES } from './exam';
import { todayOf, type Learner } from './learner';
import { interleave, sortedBy } from './lists';
import { countBySkill, dueMistakes, notebookOf } from './mistakes';
import {
  completionOf,
  isTicked,
  planItems,
  setTask,
  stepTasks,
  type PlanItem,
} from './planProgress';
import { MAX_DAILY_MINUTES } from './preferences';
import { isDone, isSubtopicDone, setsToServe, VOCAB_QUIZZES } from './progress';
import { activeMilestone } from './roadmap';
import type { DayTasks, Task } from './state';
import { dueWords } from './wordReview';

/** The daily caps keep a week away from leaving a mountain. */
export const REVIEWS = {
  wordReview: { dailyCap: 15, secondsEach: 10 },
  mistakes: { dailyCap: 6, secondsEach: 35 },
};
export type ReviewKind = keyof typeof REVIEWS;

export type DailyTask = Task & { done: boolean };

/** One task from each section in turn, the section that is furthest behind first. */
function planTasks(items: PlanItem[]): Task[] {
  const ofKind = (...kinds: PlanItem['kind'][]) => items.filter(({ kind }) => kinds.includes(kind));
  const parts = ofKind('extra', 'part');
  const sections = sortedBy([parts, ofKind('vocab'), ofKind('grammar')], completionOf);
  return interleave(
    sections.map((section) => {
      const lists = section.map(({ tasks }) => tasks);
      return section === parts ? interleave(lists) : lists.flat();
    }),
  );
}

/** New sets first. Parts take turns in proportion to their room to gain, so none is left stale. */
function optionalSets(learner: Learner) {
  const { state } = learner;
  const tallies = recentTallies(state);
  const candidates = PARTS.flatMap((part) => {
    const room = roomToGain(tallies, part);
    const turnsHad = state.summary.setsSincePass[part].count;
    return setsToServe(learner, part).map((set, index) => ({
      set,
      claim: room / (turnsHad + index + 1),
    }));
  });
  return sortedBy(
    candidates,
    ({ set }) => Number(isDone(state, 'set', set.id)),
    ({ claim }) => -claim,
  ).map(({ set }) => set);
}

/** Weak parts, the next vocabulary, and the grammar behind mistakes in Parts 5 and 6. */
function optionalTasks(learner: Learner, day: Day): Task[] {
  const { state, catalog } = learner;
  const missed = notebookOf(learner).filter(({ part }) => part === 5 || part === 6);
  const subtopicIds = sortedBy(
    countBySkill(missed).filter(({ skill }) => findSubtopic(catalog, skill)),
    ({ skill }) => state.grammar.practice[skill]?.finishedStep ?? 0,
  ).map(({ skill }) => skill);
  const sections = [
    optionalSets(learner).map((set) => setTask(learner, set)),
    catalog.vocabTopics.flatMap(({ id }) => stepTasks(learner, VOCAB_QUIZZES, id)),
    subtopicIds.flatMap((id) =>
      isSubtopicDone(state, id)
        ? stepTasks(learner, ['practice'], id, state.summary.step)
        : stepTasks(learner, ['theory', 'practice'], id),
    ),
  ];
  // A short day holds one or two tasks, so each section takes its turn to lead.
  sections.push(...sections.splice(0, day % sections.length));
  return interleave(sections).map((task) => ({ ...task, optional: true }));
}

function studyTasks(learner: Learner, day: Day): Task[] {
  const milestone = activeMilestone(learner.state);
  if (!milestone) return optionalTasks(learner, day);
  const items = planItems(learner, milestone.plan);
  if (!items.every(isTicked)) {
    const planned = planTasks(items);
    const refIds = planned.map((task) => 'refId' in task && task.refId);
    const isOther = (task: Task) => 'refId' in task && !refIds.includes(task.refId);
    return [...planned, ...optionalTasks(learner, day).filter(isOther)];
  }
  const isReady = readinessFor(learner, milestone.toScore).verdict === 'ready';
  const checkpoint: Task = { kind: 'checkpoint', minutes: TEST_MINUTES.checkpoint };
  return [...(isReady ? [checkpoint] : []), ...optionalTasks(learner, day)];
}

function reviewTasks(learner: Learner, day: Day, reviewed: DayTasks['reviewed']): Task[] {
  const due = { wordReview: dueWords(learner, day), mistakes: dueMistakes(learner, day) };
  return (['wordReview', 'mistakes'] as const).flatMap((kind) => {
    const count = Math.min(REVIEWS[kind].dailyCap, reviewed[kind] + due[kind].length);
    const minutes = Math.ceil((count * REVIEWS[kind].secondsEach) / 60);
    return count > 0 ? [{ kind, count, minutes }] : [];
  });
}

/** The first tasks whose lengths add up nearest to `minutes`; never none. */
function fill(tasks: Task[], minutes: number) {
  let used = 0;
  const firstOver = tasks.findIndex((task, index) => {
    // Longer than most days, the checkpoint stands beside the day's work until the learner has time.
    if (task.kind === 'checkpoint') return false;
    used += task.minutes;
    return index > 0 && used - task.minutes / 2 > minutes;
  });
  return firstOver < 0 ? tasks : tasks.slice(0, firstOver);
}

/** The day's first event stores this list, which is how it stays put while it is worked on. */
export function tasksOfDay(learner: Learner, day: Day): DayTasks {
  const stored = learner.state.summary.today;
  const milestone = activeMilestone(learner.state);
  const planKey = milestone ? `${milestone.id}:${milestone.plan.failedCheckpoints}` : '';
  if (stored && (stored.day > day || (stored.day === day && stored.planKey === planKey))) {
    return stored;
  }
  const reviewed = stored?.day === day ? { ...stored.reviewed } : { wordReview: 0, mistakes: 0 };
  const tasks = studyTasks(learner, day);
  tasks.splice(1, 0, ...reviewTasks(learner, day, reviewed));
  return { day, planKey, reviewed, tasks: fill(tasks, MAX_DAILY_MINUTES) };
}

/** Those of `due` that fit under what is left of today's cap. */
function underCap<T>(learner: Learner, kind: ReviewKind, due: T[]) {
  const { today } = learner.state.summary;
  const reviewed = today?.day === todayOf(learner) ? today.reviewed[kind] : 0;
  return due.slice(0, Math.max(0, REVIEWS[kind].dailyCap - reviewed));
}

export const wordsToReview = (learner: Learner) =>
  underCap(learner, 'wordReview', dueWords(learner, todayOf(learner)));

export const mistakesToReview = (learner: Learner) =>
  underCap(learner, 'mistakes', dueMistakes(learner, todayOf(learner)));

function isTaskDone(learner: Learner, task: Task) {
  if ('refId' in task) return isDone(learner.state, task.kind, task.refId, task.afterStep);
  // Sitting the checkpoint changes the plan, and so deals a new list.
  if (task.kind === 'checkpoint') return false;
  return (task.kind === 'wordReview' ? wordsToReview : mistakesToReview)(learner).length === 0;
}

export function todaysTasks(learner: Learner, dailyMinutes: number) {
  const all = tasksOfDay(learner, todayOf(learner)).tasks.map((task): DailyTask => ({
    ...task,
    done: isTaskDone(learner, task),
  }));
  const tasks = all.slice(0, fill(all, dailyMinutes).length);
  return {
    tasks,
    allDone: tasks.every(({ done }) => done),
    /** Past today's minutes once those are done, for a learner who wants to go on. */
    next: all.find(({ done }) => !done),
  };
}
