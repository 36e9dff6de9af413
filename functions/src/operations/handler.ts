import { z } from 'zod';
import { expiryOf } from '@/domain/access';
import { LIMITS, type InputOf, type Operation, type OutputOf } from '@/domain/api';
import { Refusal } from '@/domain/refusal';
import type { Summary } from '@/domain/state';
import type { LearnerChange } from '../learnerChange';
import { paths, readRecord } from '../records';
import type { Call } from '../server';

/** `change` runs in a transaction on the learner's state; `run` does not load it. */
export type Handler<Op extends Operation> = { input: z.ZodType<InputOf<Op>> } & (
  | { change(input: InputOf<Op>, change: LearnerChange): OutputOf<Op> | Promise<OutputOf<Op>> }
  | { run(input: InputOf<Op>, call: Call): Promise<OutputOf<Op>> }
);

/** Safe as a segment of a document path. */
export const idSchema = z
  .string()
  .max(LIMITS.idLength)
  .regex(/^[a-z\d][a-z\d-]*$/i);

export const instantSchema = z.int().nonnegative();

export async function requireAccess({ database, uid, now }: Call) {
  const summary = await readRecord<Summary>(database, paths.state(uid, 'summary'));
  if (!summary || expiryOf(summary) <= now) throw new Refusal('access-expired');
}

/** A repeat of a change gets the first reply. The record is also the learner's history. */
export async function once<Output>(
  change: LearnerChange,
  op: Operation,
  { changeId, ...input }: { changeId: string } & Record<string, unknown>,
  work: () => Output,
): Promise<Output> {
  const path = paths.change(change.uid, `${op}-${changeId}`);
  const earlier = await readRecord<{ output: Output }>(change.reader, path);
  if (earlier) return earlier.output;
  const output = work();
  change.write(path, { at: change.now, input, output });
  return output;
}
