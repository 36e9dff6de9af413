import { findById, type GrammarOutline, type SetOutline, type VocabOutline } from './catalog';
import type { Localized } from './content';
import { EXAM_SECONDS_PER_QUESTION } from './exam';
import type { Learner } from './learner';
import { sumOf } from './lists';
import { GRAMMAR_STEPS, grammarStepsDone, isDone, setsToServe, VOCAB_QUIZZES } from './progress';
import { percentOf } from './scoring';
import type { Plan, PlanPart, PlanTopic, Task } from './state';

/** Each includes the study that leads to it: six words, or the lesson. */
const STEP_MINUTES = { mid: 5, end: 7, theory: 6, practice: 5 };
const SECONDS_PER_EXPLANATION = 15;

interface ItemProgress {
  stepsDone: number;
  steps: number;
  /** What is left to do, in order. */
  tasks: Task[];
}

export type PartItem = ItemProgress & PlanPart & { kind: 'part' | 'extra'; rank: number };
export type TopicItem = ItemProgress & PlanTopic & { kind: 'vocab' | 'grammar'; title: Localized };
export type PlanItem = PartItem | TopicItem;

export function setTask({ state }: Learner, set: SetOutline): Task {
  const seconds = EXAM_SECONDS_PER_QUESTION[set.part] + SECONDS_PER_EXPLANATION;
  const minutes = Math.round((set.skills.length * seconds) / 60);
  return { kind: 'set', refId: set.id, afterStep: state.summary.step, minutes };
}

/** The given steps of a topic or subtopic, less those done after `afterStep`. */
export function stepTasks(
  { state }: Learner,
  kinds: readonly (keyof typeof STEP_MINUTES)[],
  refId: string,
  afterStep = 0,
): Task[] {
  return kinds
    .filter((kind) => !isDone(state, kind, refId, afterStep))
    .map((kind) => ({ kind, refId, afterStep, minutes: STEP_MINUTES[kind] }));
}

function partProgress(learner: Learner, { part, sets }: PlanPart, steps: number): ItemProgress {
  const left = Math.max(0, sets - learner.state.summary.setsSincePass[part].count);
  const tasks = setsToServe(learner, part)
    .slice(0, left)
    .map((set) => setTask(learner, set));
  return { steps, stepsDone: steps - left, tasks };
}

const oneStepEach = (steps: number, tasks: Task[]): ItemProgress => ({
  steps,
  stepsDone: steps - tasks.length,
  tasks,
});

const vocabProgress = (learner: Learner, topic: VocabOutline, afterStep: number) =>
  oneStepEach(VOCAB_QUIZZES.length, stepTasks(learner, VOCAB_QUIZZES, topic.id, afterStep));

const grammarReviewProgress = (
  learner: Learner,
  { subtopics }: GrammarOutline,
  afterStep: number,
) =>
  oneStepEach(
    subtopics.length,
    subtopics.flatMap(({ id }) => stepTasks(learner, ['theory'], id, afterStep)),
  );

const grammarProgress = (learner: Learner, { subtopics }: GrammarOutline): ItemProgress => ({
  steps: subtopics.length * GRAMMAR_STEPS.length,
  stepsDone: sumOf(subtopics, ({ id }) => grammarStepsDone(learner.state, id)),
  tasks: subtopics.flatMap(({ id }) => stepTasks(learner, ['theory', 'practice'], id)),
});

/** A plan's items with their derived ticks. A topic that has been retired drops out. */
export function planItems(learner: Learner, plan: Plan): PlanItem[] {
  const { vocabTopics, grammarTopics } = learner.catalog;
  const items: PlanItem[] = [];
  plan.extraSets.forEach((item, rank) =>
    items.push({ kind: 'extra', rank, ...item, ...partProgress(learner, item, 1) }),
  );
  plan.parts.forEach((item, rank) =>
    items.push({ kind: 'part', rank, ...item, ...partProgress(learner, item, item.sets) }),
  );
  for (const item of plan.vocab) {
    const topic = findById(vocabTopics, item.topicId);
    if (!topic) continue;
    const progress = vocabProgress(learner, topic, item.review ? plan.step : 0);
    items.push({ kind: 'vocab', title: topic.title, ...item, ...progress });
  }
  for (const item of plan.grammar) {
    const topic = findById(grammarTopics, item.topicId);
    if (!topic) continue;
    const progress = item.review
      ? grammarReviewProgress(learner, topic, plan.step)
      : grammarProgress(learner, topic);
    items.push({ kind: 'grammar', title: topic.title, ...item, ...progress });
  }
  return items;
}

export const isTicked = ({ stepsDone, steps }: PlanItem) => stepsDone === steps;

export const completionOf = (items: PlanItem[]) =>
  percentOf({
    correct: sumOf(items, ({ stepsDone }) => stepsDone),
    total: sumOf(items, ({ steps }) => steps),
  });
