import { DAY, dayOf, type Day, type DayRange, type Period, type ZoneOffset } from './calendar';
import type { ServerConfig } from './catalog';
import type { Choice, RunActivity } from './events';
import { byPart, type Part } from './exam';
import type { Tally } from './scoring';

/** The version of everything stored, on the device and in Firestore. */
export const STORAGE_FORMAT = 1;

export interface PlanPart {
  part: Part;
  sets: number;
  /** The figures that it was picked on. */
  tally: Tally;
}

export interface PlanTopic {
  topicId: string;
  /** A finished topic, which ticks only on a fresh pass. */
  review: boolean;
  /** The failed theory quizzes that brought a grammar topic forward. */
  failures: number;
}

export interface Plan {
  /** The learner's `step` when the plan, or the one that it replaced in a rebuild, was made. */
  step: number;
  parts: PlanPart[];
  vocab: PlanTopic[];
  grammar: PlanTopic[];
  /** Added by the last failed checkpoint. Each is done once its part has `sets` finished. */
  extraSets: PlanPart[];
  failedCheckpoints: number;
}

export interface ScoreRange {
  fromScore: number;
  toScore: number;
}

export interface Milestone extends ScoreRange {
  id: string;
  /** Null while locked. */
  plan: Plan | null;
  passedAt: number | null;
}

/** How a set, quiz or grammar practice has gone over all its finished runs. */
export interface Outcome {
  bestPct: number;
  latestPct: number;
  updatedAt: number;
  finishedStep: number;
  /** Zero if never passed. */
  passedStep: number;
}

/** One go at a set, quiz or grammar practice that is not finished yet. */
export interface Run {
  id: string;
  activity: RunActivity;
  refId: string;
  choices: Record<string, Choice>;
  correct: number;
}

export type Work =
  | { kind: 'set' | 'mid' | 'end' | 'theory' | 'practice'; refId: string; afterStep: number }
  | { kind: 'wordReview' | 'mistakes'; count: number }
  | { kind: 'checkpoint' };

export type Task = Work & { minutes: number; optional?: true };

export interface DayTasks {
  day: Day;
  /** Changes when a checkpoint or a rebuild calls for other work. */
  planKey: string;
  /** Enough for the longest day; a learner sees as many as fill their daily minutes. */
  tasks: Task[];
  reviewed: { wordReview: number; mistakes: number };
}

export interface Zone {
  name: string;
  changedAt: number | null;
  offsets: ZoneOffset[];
  knownUntil: number;
}

export interface Summary {
  createdAt: number;
  zone: Zone;
  baseline: { score: number; estimated: boolean } | null;
  target: number | null;
  milestones: Milestone[];
  milestonesMade: number;
  /** Counts finished runs, so that "since" and "least recently" never depend on a clock. */
  step: number;
  /** `round` holds the sets that may not count again until the part's others are done. */
  setsSincePass: Record<Part, { count: number; round: string[] }>;
  /** The latest first answers, oldest first: `1` right, `0` wrong. */
  recent: Record<Part, string>;
  runs: Run[];
  finishedRunIds: string[];
  today: DayTasks | null;
  /** The last one ends at the expiry. */
  access: Period[];
  /** Days that late study can still change. Older ones move to the monthly log. */
  openDays: { day: Day; activeMs: number; spans: Period[] }[];
  streaks: (DayRange & { paidTiers: number[] })[];
  points: number;
  ledgerLength: number;
  lastReward: { day: Day; points: number; streakLength: number } | null;
  idle: {
    settledThrough: Day;
    settledRuns: DayRange[];
    creditedThrough: Day;
    applied: (DayRange & { appliedAt: number })[];
  };
}

/** A stability of zero marks a word that was viewed but never reviewed. */
export type WordCard = [due: Day, lastSeen: Day, stability: number, difficulty: number];

export interface WordsDocument {
  /** By topic, then by word in the order viewed. */
  cards: Record<string, Record<string, WordCard>>;
  mid: Record<string, Outcome>;
  end: Record<string, Outcome>;
}

export interface GrammarDocument {
  lessonsRead: string[];
  theory: Record<string, Outcome>;
  practice: Record<string, Outcome>;
  /** Theory quizzes failed since each topic last entered a plan. */
  failures: Record<string, number>;
}

export interface TestRecord {
  attemptId: string;
  kind: 'placement' | 'checkpoint' | 'full';
  day: Day;
  total: number;
}

/** The attempts at one kind of test; see `slotOf`. */
export interface TestSlot {
  open?: { attemptId: string; startedAt: number; milestoneId: string | null };
  latest?: { attemptId: string; startedAt: number };
  /** A score, or the number right in a part test. */
  best?: number;
}

export type EstimatePoint = [day: Day, total: number, low: number, high: number];

export interface QuestionsDocument {
  set: Record<string, Outcome>;
  /** By set, the questions that have had their first answer. */
  answered: Record<string, string[]>;
  /** By set or grammar subtopic, then by question. */
  mistakes: Record<string, Record<string, [lastWrong: Day, skill: string]>>;
  forms: Record<string, { seenAt: number; keysShown: boolean; answeredParts: Part[] }>;
  slots: Record<string, TestSlot>;
  tests: TestRecord[];
  estimates: EstimatePoint[];
}

export interface LearnerState {
  summary: Summary;
  words: WordsDocument;
  grammar: GrammarDocument;
  questions: QuestionsDocument;
}

export const STATE_DOCUMENTS = ['summary', 'words', 'grammar', 'questions'] as const;
export type StateDocument = (typeof STATE_DOCUMENTS)[number];

export const noSetsFinished = (): Summary['setsSincePass'] =>
  byPart(() => ({ count: 0, round: [] }));

export function newLearner(now: number, zone: Zone, config: ServerConfig): LearnerState {
  const yesterday = dayOf(now, zone.offsets) - 1;
  return {
    summary: {
      createdAt: now,
      zone,
      baseline: null,
      target: null,
      milestones: [],
      milestonesMade: 0,
      step: 0,
      setsSincePass: noSetsFinished(),
      recent: byPart(() => ''),
      runs: [],
      finishedRunIds: [],
      today: null,
      access: [{ from: now, to: now + config.trialDays * DAY }],
      openDays: [],
      streaks: [],
      points: 0,
      ledgerLength: 0,
      lastReward: null,
      idle: { settledThrough: yesterday, settledRuns: [], creditedThrough: yesterday, applied: [] },
    },
    words: { cards: {}, mid: {}, end: {} },
    grammar: { lessonsRead: [], theory: {}, practice: {}, failures: {} },
    questions: {
      set: {},
      answered: {},
      mistakes: {},
      forms: {},
      slots: {},
      tests: [],
      estimates: [],
    },
  };
}
