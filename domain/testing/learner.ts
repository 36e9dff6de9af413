import { assert } from 'vitest';
import { noteFirstAnswer } from '../accuracy';
import { DAY, type ZoneOffset } from '../calendar';
import { outlineCourse, type ServerConfig } from '../catalog';
import { closeOldDays } from '../closeOldDays';
import type { Course } from '../content';
import { byPart, PARTS, sectionOf, type Part } from '../exam';
import { evolve, type Journal, type Learner, type LearnerDraft } from '../learner';
import { times } from '../lists';
import { setBaseline, setTarget } from '../milestones';
import { planItems } from '../planProgress';
import { Refusal } from '../refusal';
import { activeMilestone } from '../roadmap';
import type { Tallies } from '../scoring';
import { newLearner } from '../state';
import { CONFIG, COURSE } from './course';

/** The helpers change it in place, and keep in `journal` all that a server would have logged. */
export interface TestLearner extends Learner {
  course: Course;
  journal: Journal;
}

interface Circumstances extends Partial<ServerConfig> {
  now?: number;
  offsets?: ZoneOffset[];
}

/** `[right, asked]` by part. */
type Figures = Partial<Record<Part, [number, number]>>;

export const VIETNAM = [{ from: 0, minutes: 420 }];
export const NEW_YORK = [
  { from: 0, minutes: -300 },
  { from: Date.parse('2027-03-14T07:00Z'), minutes: -240 },
  { from: Date.parse('2027-11-07T06:00Z'), minutes: -300 },
];

/** The instant when clocks in Vietnam show, say, `2027-01-04 20:00`. */
export const inVietnam = (time: string) => Date.parse(`${time.replace(' ', 'T')}+07:00`);

/** A Monday. */
export const SIGN_UP = inVietnam('2027-01-04 09:00');

export function signUp({
  now = SIGN_UP,
  offsets = VIETNAM,
  ...settings
}: Circumstances = {}): TestLearner {
  const config = { ...CONFIG, ...settings };
  const zone = { name: 'Made/Up', changedAt: null, offsets, knownUntil: now + 400 * DAY };
  return {
    state: newLearner(now, zone, config),
    catalog: outlineCourse(COURSE, config, COURSE.version),
    now,
    course: COURSE,
    journal: { ledger: [], closedDays: [] },
  };
}

/** Applies a rule as the server does: old days are closed first, and a refusal saves nothing. */
export function apply<Args extends unknown[]>(
  learner: TestLearner,
  rule: (draft: LearnerDraft, ...args: Args) => void,
  ...args: Args
) {
  const { state, journal } = evolve(learner, (draft) => {
    closeOldDays(draft);
    rule(draft, ...args);
  });
  learner.state = state;
  learner.journal.ledger.push(...journal.ledger);
  learner.journal.closedDays.push(...journal.closedDays);
}

export function waitDays(learner: TestLearner, days: number) {
  learner.now += days * DAY;
}

export function publish(learner: TestLearner, course: Course) {
  learner.course = course;
  learner.catalog = outlineCourse(course, learner.catalog.config, course.version);
}

export const talliesFrom = (figures: Figures): Tallies =>
  byPart((part) => ({ correct: figures[part]?.[0] ?? 0, total: figures[part]?.[1] ?? 0 }));

/** The same figures in each listening part, and in each reading part. */
export const inEachPart = (listening: [number, number], reading = listening): Figures =>
  byPart((part) => (sectionOf(part) === 'listening' ? listening : reading));

/** Gives the learner a record of first answers, without using up any set. */
export function recordAnswers(learner: TestLearner, figures: Figures) {
  const tallies = talliesFrom(figures);
  apply(learner, (draft) => {
    for (const part of PARTS) {
      const { correct, total } = tallies[part];
      times(total, (index) => noteFirstAnswer(draft, part, index < correct));
    }
  });
}

/** A placed learner with a roadmap and a year of access. The first plan is made from `figures`. */
export function onRoadmap(baseline: number, target: number, figures: Figures = {}) {
  const learner = signUp({ trialDays: 365 });
  recordAnswers(learner, figures);
  apply(learner, setBaseline, baseline);
  apply(learner, setTarget, target);
  return learner;
}

export function activeOf({ state }: Learner) {
  const milestone = activeMilestone(state);
  assert(milestone, 'No milestone is active.');
  return milestone;
}

export const itemsOf = (learner: Learner) => planItems(learner, activeOf(learner).plan);

/** The roadmap as `['400→425', '425→450']`. */
export const stepsOf = ({ state }: Learner) =>
  state.summary.milestones.map(({ fromScore, toScore }) => `${fromScore}→${toScore}`);

/** Why the action was refused, or null if it was not. */
export function refusalOf(action: () => unknown) {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}
