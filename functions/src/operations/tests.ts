import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { LIMITS } from '@/domain/api';
import {
  isFreeTest,
  newAttempt,
  openAttempt,
  resumableAttemptId,
  showsKeys,
  type Attempt,
} from '@/domain/attempts';
import { findById } from '@/domain/catalog';
import { PARTS } from '@/domain/exam';
import { paperSections, type TestChoice } from '@/domain/paper';
import { Refusal } from '@/domain/refusal';
import { applyResult, assertSubmittable, markPaper, resultOf } from '@/domain/submission';
import type { Reader } from '../database';
import type { LearnerChange } from '../learnerChange';
import { paths, readRecord } from '../records';
import type { Call } from '../server';
import { idSchema, instantSchema, requireAccess, type Handler } from './handler';

const attemptRef = z.object({ attemptId: idSchema });

async function loadAttempt(reader: Reader, uid: string, attemptId: string) {
  const attempt = await readRecord<Attempt>(reader, paths.attempt(uid, attemptId));
  if (!attempt) throw new Refusal('not-found', 'You have no such attempt.');
  return attempt;
}

async function loadSubmitted({ database, uid }: Call, attemptId: string) {
  const attempt = await loadAttempt(database, uid, attemptId);
  if (!attempt.submission) throw new Refusal('not-found', 'The attempt has not been submitted.');
  return { attempt, ...attempt.submission };
}

function beginAttempt(change: LearnerChange, test: TestChoice) {
  const attempt = newAttempt(change.learner, randomUUID(), test, change.library.forms);
  change.apply((draft) => openAttempt(draft, attempt));
  change.write(paths.attempt(change.uid, attempt.id), attempt);
  return attempt;
}

/** Asking again returns the open attempt, so a lost reply or a second device starts no other. */
export const startTest: Handler<'startTest'> = {
  input: z.discriminatedUnion('kind', [
    z.object({ kind: z.enum(['placement', 'checkpoint']) }),
    z.object({ kind: z.literal('full'), formId: idSchema }),
    z.object({ kind: z.literal('part'), formId: idSchema, part: z.literal(PARTS) }),
  ]),
  async change(test, change) {
    // A made-up id could name another test's slot, and resume that paper on a longer clock.
    if ('formId' in test && !findById(change.library.forms, test.formId)) {
      throw new Refusal('not-found', 'No such test.');
    }
    const openId = resumableAttemptId(change.learner, test);
    const attempt = openId
      ? await loadAttempt(change.reader, change.uid, openId)
      : beginAttempt(change, test);
    const sections = paperSections(test, change.library.groupsOf(attempt));
    return { attemptId: attempt.id, test, startedAt: attempt.startedAt, sections };
  },
};

export const submitTest: Handler<'submitTest'> = {
  input: attemptRef.extend({
    answers: z
      .record(idSchema, z.int().nonnegative())
      .refine(
        (answers) => Object.keys(answers).length <= LIMITS.answersPerPaper,
        `A paper has at most ${LIMITS.answersPerPaper} answers.`,
      ),
    finishedAt: instantSchema,
  }),
  async change({ attemptId, answers, finishedAt }, change) {
    const { uid, now, learner } = change;
    const attempt = await loadAttempt(change.reader, uid, attemptId);
    if (attempt.submission) return attempt.submission.result;

    assertSubmittable(learner, attempt, finishedAt);
    const marks = markPaper(change.library.groupsOf(attempt), answers);
    const result = resultOf(learner, attempt, marks);
    change.apply((draft) => applyResult(draft, attempt, marks, result));
    change.write(paths.attempt(uid, attemptId), {
      ...attempt,
      submission: { at: now, answers, result },
    });
    return result;
  },
};

export const result: Handler<'result'> = {
  input: attemptRef,
  run: async ({ attemptId }, call) => (await loadSubmitted(call, attemptId)).result,
};

export const review: Handler<'review'> = {
  input: attemptRef,
  async run({ attemptId }, call) {
    const submitted = await loadSubmitted(call, attemptId);
    if (!isFreeTest(submitted.attempt.test)) await requireAccess(call);
    if (!showsKeys(submitted.result)) throw new Refusal('review-closed');
    return { groups: call.library.groupsOf(submitted.attempt), answers: submitted.answers };
  },
};
