import type { TestResult } from './attempts';
import type { Day } from './calendar';
import type { Catalog } from './catalog';
import type { Article, GrammarSubtopic, PracticeSet, QuestionGroup, VocabTopic } from './content';
import type { PointsEntry } from './learner';
import type { Answers, Paper, TestChoice } from './paper';
import type { Preferences } from './preferences';
import type { LearnerState, StateDocument } from './state';
import type { WordEntry } from './wordSearch';

export const FUNCTIONS_REGION = 'asia-southeast1';

/** Each is above real use; past it the server refuses before it reads anything. */
export const LIMITS = {
  requestBytes: 256_000,
  eventsPerBatch: 250,
  contentPerCall: 25,
  answersPerPaper: 200,
  idLength: 80,
  receiptLength: 16_000,
};

export interface ContentByKind {
  set: PracticeSet;
  vocab: VocabTopic;
  subtopic: GrammarSubtopic;
  article: Article;
  wordIndex: { id: 'all'; entries: WordEntry[] };
}
export type ContentKind = keyof ContentByKind;
export type Content = ContentByKind[ContentKind];
export interface ContentRef<Kind extends ContentKind = ContentKind> {
  kind: Kind;
  id: string;
}

export interface Receipt {
  store: string;
  transactionId: string;
  /** Whatever the store's verifier needs. */
  token: string;
}

/** What the test store puts in a receipt's token, as JSON. */
export interface Purchase {
  productId: string;
  accountId: string;
}

export const TEST_STORE = 'test';

export interface Renewal {
  periodDays: number;
  creditDays: number;
  expiresAt: number;
}

type Call<Input, Output> = { input: Input; output: Output };

export interface Operations {
  home: Call<{ timeZone: string }, { preferences: Partial<Preferences> }>;
  /** Each event is checked alone; `rejected` holds the positions of the bad ones. */
  sync: Call<{ changeId: string; events: unknown[] }, { rejected: number[] }>;
  skipPlacement: Call<null, null>;
  setTarget: Call<{ changeId: string; target: number }, null>;
  startTest: Call<TestChoice, Paper>;
  submitTest: Call<{ attemptId: string; answers: Answers; finishedAt: number }, TestResult>;
  result: Call<{ attemptId: string }, TestResult>;
  review: Call<{ attemptId: string }, { groups: QuestionGroup[]; answers: Answers }>;
  content: Call<{ refs: ContentRef[] }, Content[]>;
  /** Newest first, from entry number `from` down. */
  ledger: Call<{ from: number }, PointsEntry[]>;
  /** Active milliseconds by day, for days that have left the summary. */
  studyMonth: Call<{ month: string }, Record<Day, number>>;
  redeem: Call<{ changeId: string; days: number }, null>;
  renew: Call<Receipt, Renewal>;
  deleteAccount: Call<null, null>;
}
export type Operation = keyof Operations;
export type InputOf<Op extends Operation> = Operations[Op]['input'];
export type OutputOf<Op extends Operation> = Operations[Op]['output'];

export type Revisions = Partial<Record<StateDocument | 'catalog', string>>;

export interface ApiRequest<Op extends Operation = Operation> {
  op: Op;
  input: InputOf<Op>;
  /** Whose data this is. The server refuses it under another account's token. */
  accountId: string;
  /** What the app holds already. */
  known: Revisions;
}

export interface StateUpdate {
  revisions: Revisions;
  /** Only what the app lacks. */
  documents: Partial<LearnerState>;
  catalog?: Catalog;
}

export interface ApiReply<Op extends Operation = Operation> {
  output: OutputOf<Op>;
  serverTime: number;
  /** Absent when the operation only reads. */
  update?: StateUpdate;
}

export type CallApi = <Op extends Operation>(request: ApiRequest<Op>) => Promise<ApiReply<Op>>;
