import { z } from 'zod';
import { LIMITS, type ApiReply, type Operation, type Revisions } from '@/domain/api';
import { Refusal } from '@/domain/refusal';
import { STATE_DOCUMENTS } from '@/domain/state';
import { changeLearner } from './learnerChange';
import * as account from './operations/account';
import * as billing from './operations/billing';
import { idSchema, type Handler } from './operations/handler';
import * as roadmap from './operations/roadmap';
import * as study from './operations/study';
import * as tests from './operations/tests';
import type { Call, Server } from './server';

const HANDLERS: { [Op in Operation]: Handler<Op> } = {
  ...account,
  ...billing,
  ...roadmap,
  ...study,
  ...tests,
};

export const OPERATIONS = Object.keys(HANDLERS) as Operation[];

const envelope = z.object({
  op: z.enum(OPERATIONS),
  input: z.unknown(),
  accountId: z.string(),
  known: z.partialRecord(z.enum([...STATE_DOCUMENTS, 'catalog']), idSchema),
});

function parse<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new Refusal('bad-request', z.prettifyError({ issues: parsed.error.issues.slice(0, 3) }));
}

async function dispatch<Op extends Operation>(op: Op, sent: unknown, known: Revisions, call: Call) {
  const handler: Handler<Op> = HANDLERS[op];
  const input = parse(handler.input, sent);
  return 'run' in handler
    ? { output: await handler.run(input, call) }
    : changeLearner(call, known, (change) => handler.change(input, change));
}

/** `uid` comes from a verified token, and is missing if the call carried none. */
export async function handleRequest(
  server: Server,
  { uid, now, data }: { uid: string | undefined; now: number; data: unknown },
): Promise<ApiReply> {
  if (!uid) throw new Refusal('signed-out', 'Sign in first.');
  if (Buffer.byteLength(JSON.stringify(data ?? null)) > LIMITS.requestBytes) {
    throw new Refusal('bad-request', `A request has at most ${LIMITS.requestBytes} bytes.`);
  }
  const { op, input, accountId, known } = parse(envelope, data);
  if (accountId !== uid) throw new Refusal('wrong-account', 'The token is of another account.');
  return { ...(await dispatch(op, input, known, { ...server, uid, now })), serverTime: now };
}
