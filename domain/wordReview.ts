import { FSRSAlgorithm, Rating } from 'ts-fsrs';
import type { Day } from './calendar';
import type { Learner, LearnerDraft } from './learner';
import { sortedBy } from './lists';

const scheduler = new FSRSAlgorithm({ enable_fuzz: false, enable_short_term: false });

const twoDecimals = (value: number) => Math.max(0.01, Math.round(value * 100) / 100);

export function noteWordViewed({ state }: LearnerDraft, topicId: string, wordId: string, day: Day) {
  (state.words.cards[topicId] ??= {})[wordId] ??= [day + 1, day, 0, 0];
}

/** Schedules a word's next review. False if it was not due, as when two devices both review it. */
export function reviewWord(
  { state }: LearnerDraft,
  { refId, itemId, correct }: { refId: string; itemId: string; correct: boolean },
  day: Day,
) {
  const cards = state.words.cards[refId];
  const card = cards?.[itemId];
  if (!cards || !card) return false;
  const [due, lastSeen, stability, difficulty] = card;
  if (day < due) return false;

  const elapsed = day - lastSeen;
  const memory = scheduler.next_state(
    stability ? { stability, difficulty } : null,
    elapsed,
    correct ? Rating.Good : Rating.Again,
  );
  const interval = scheduler.next_interval(memory.stability, elapsed);
  cards[itemId] = [
    day + interval,
    day,
    twoDecimals(memory.stability),
    twoDecimals(memory.difficulty),
  ];
  return true;
}

/** Longest overdue first. */
export function dueWords({ state, catalog }: Learner, day: Day) {
  const due = catalog.vocabTopics.flatMap(({ id: topicId }) =>
    Object.entries(state.words.cards[topicId] ?? {})
      .filter(([, [dueDay]]) => dueDay <= day)
      .map(([wordId, [dueDay]]) => ({ topicId, wordId, dueDay })),
  );
  return sortedBy(due, ({ dueDay }) => dueDay);
}
