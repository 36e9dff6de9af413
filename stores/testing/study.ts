import { assert } from 'vitest';
import { MINUTE } from '@/domain/calendar';
import { questionsOf } from '@/domain/content';
import type { AnswerGiven, RunActivity, StudyAction } from '@/domain/events';
import type { TestChoice } from '@/domain/paper';
import { answersTo } from '@/scripts/learners/answers';
import { openStorage } from '@/services/storage';
import { testStore } from '@/services/subscriptions';
import type { Session } from '../session';
import { Disk } from './disk';
import { LIBRARY, MONTH } from './server';
import { finished, pass } from './time';

/** Records the actions, and returns the ids of their events. */
export const record = (app: Session, actions: StudyAction[]) =>
  actions.map((action) => {
    app.record(action);
    return app.outbox.queued().at(-1)?.id;
  });

/** The answers of one whole run, of which the first `right` are right. */
export function runOf(app: Session, activity: RunActivity, refId: string, right = Infinity) {
  const { learner } = app.view.store.getState();
  assert(learner, 'The learner has not loaded.');
  const runId = app.newId();
  return answersTo({ kind: activity, refId }, learner, LIBRARY, () => right-- > 0).map((answer) => {
    const given: AnswerGiven = { type: 'answer', activity, runId, assisted: false, ...answer };
    const graded = LIBRARY.grade({ ...given, id: '', at: 0 });
    assert(graded, `${answer.itemId} cannot be answered in ${activity}.`);
    return graded;
  });
}

/** Gives the five answers of a theory quiz, and returns the ids of their events. */
export const takeQuiz = (app: Session, subtopicId = 'g1a', right?: number) =>
  record(app, runOf(app, 'theory', subtopicId, right));

export async function studyFor(app: Session, minutes: number) {
  const from = app.view.now();
  await pass(minutes * MINUTE);
  app.record({ type: 'timeStudied', from, to: app.view.now() });
}

export async function beginTest(app: Session, test: TestChoice = { kind: 'placement' }) {
  const paper = await finished(app.link.decide('startTest', test));
  await finished(app.sittings.begin(paper));
  return paper.attemptId;
}

const TEST_QUESTIONS = questionsOf(LIBRARY.forms.flatMap(({ groups }) => groups));
const KEYS = new Map(TEST_QUESTIONS.map(({ id, answerIndex }) => [id, answerIndex]));

/** Answers the questions of a paper from number `first` to number `last`. */
export function answerPaper(
  { sittings }: Session,
  attemptId: string,
  [first, last]: [number, number],
  how: 'right' | 'wrong' = 'right',
) {
  const groups = sittings.find(attemptId)?.paper.sections.flatMap((section) => section.groups);
  for (const { id } of questionsOf(groups ?? []).slice(first - 1, last)) {
    const key = KEYS.get(id) ?? 0;
    const option = how === 'right' ? key : Number(key === 0);
    sittings.act(attemptId, { type: 'choose', questionId: id, option });
  }
}

export const handIn = ({ sittings }: Session, attemptId: string) =>
  sittings.act(attemptId, { type: 'endSection', section: 0 });

/** Pays for a month in the test store, and returns the receipt. */
export async function pay({ accountId, newId }: Session) {
  const { device } = new Disk().connect(new AbortController());
  const result = await testStore({
    accountId,
    newId,
    products: [MONTH],
    outcome: 'purchased',
    history: openStorage(device, 'test-store'),
  }).purchase(MONTH.id);
  assert(result.outcome === 'purchased');
  return result.receipt;
}
