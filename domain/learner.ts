import { produce } from 'immer';
import { dayOf, type Day } from './calendar';
import type { Catalog } from './catalog';
import type { LearnerState } from './state';

/** All that a rule may read. */
export interface Learner {
  state: LearnerState;
  catalog: Catalog;
  now: number;
}

export type PointsEntry = { number: number; delta: number; at: number } & PointsCause;
export type PointsCause =
  { reason: 'streak'; streakLength: number } | { reason: 'redeem'; days: number };

/** What a change adds to the logs, which the server stores beside the state. */
export interface Journal {
  ledger: PointsEntry[];
  closedDays: { day: Day; activeMs: number }[];
}

/** A learner in the middle of `evolve`. A rule that takes a draft may write to it. */
export interface LearnerDraft extends Learner {
  journal: Journal;
}

/** Runs a change and returns what it made, leaving the given state untouched. */
export function evolve(learner: Learner, change: (draft: LearnerDraft) => void) {
  const journal: Journal = { ledger: [], closedDays: [] };
  const state = produce(learner.state, (draft) => {
    change({ ...learner, state: draft, journal });
  });
  return { state, journal };
}

export const localDay = ({ state }: Learner, instant: number) =>
  dayOf(instant, state.summary.zone.offsets);

export const todayOf = (learner: Learner) => localDay(learner, learner.now);
