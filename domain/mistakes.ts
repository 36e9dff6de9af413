import type { Day } from './calendar';
import type { GradedAnswer } from './events';
import type { Part } from './exam';
import type { Learner, LearnerDraft } from './learner';
import { sortedBy } from './lists';

export interface Mistake {
  questionId: string;
  /** The set or, when `part` is null, the grammar subtopic. */
  refId: string;
  part: Part | null;
  skill: string;
  lastWrong: Day;
}

/** Enters a wrong answer, and clears one put right on a later day. True if it was due. */
export function updateNotebook({ state }: LearnerDraft, answer: GradedAnswer, day: Day) {
  const { mistakes } = state.questions;
  const { refId, itemId, skill } = answer;
  const lastWrong = mistakes[refId]?.[itemId]?.[0] ?? day;
  const wasDue = lastWrong < day;
  if (!answer.correct) (mistakes[refId] ??= {})[itemId] = [Math.max(day, lastWrong), skill];
  else if (wasDue) delete mistakes[refId]?.[itemId];
  return wasDue;
}

/** Oldest first. */
export function notebookOf({ state, catalog }: Learner): Mistake[] {
  const subtopics = catalog.grammarTopics.flatMap((topic) => topic.subtopics);
  const sources = [...catalog.sets, ...subtopics.map(({ id }) => ({ id, part: null }))];
  const mistakes = sources.flatMap(({ id: refId, part }) =>
    Object.entries(state.questions.mistakes[refId] ?? {})
      .filter(([questionId]) => !catalog.retiredQuestionIds.includes(questionId))
      .map(([questionId, [lastWrong, skill]]) => ({ questionId, refId, part, skill, lastWrong })),
  );
  return sortedBy(mistakes, ({ lastWrong }) => lastWrong);
}

export const dueMistakes = (learner: Learner, day: Day) =>
  notebookOf(learner).filter(({ lastWrong }) => lastWrong < day);

/** Most missed first. */
export function countBySkill(misses: readonly { skill: string }[]) {
  const counts = new Map<string, number>();
  for (const { skill } of misses) counts.set(skill, (counts.get(skill) ?? 0) + 1);
  return sortedBy(
    Array.from(counts, ([skill, count]) => ({ skill, count })),
    ({ count }) => -count,
  );
}

/** The set with most questions on a skill, a new one if there is any. */
export function setForSkill({ state, catalog }: Learner, skill: string, part: Part) {
  return sortedBy(
    catalog.sets.filter((set) => set.part === part && set.skills.includes(skill)),
    (set) => state.questions.set[set.id]?.finishedStep ?? 0,
    (set) => -set.skills.filter((other) => other === skill).length,
  )[0];
}

export type WeakSkill = ReturnType<typeof weakSkills>[number];

/** The notebook's pages, one for each part and skill, the fullest first. */
export function weakSkills(notebook: Mistake[]) {
  const parts = [...new Set(notebook.map(({ part }) => part))];
  const pages = parts.flatMap((part) =>
    countBySkill(notebook.filter((mistake) => mistake.part === part)).map((page) => ({
      part,
      ...page,
    })),
  );
  return sortedBy(pages, ({ count }) => -count);
}
