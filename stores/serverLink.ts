import pLimit from 'p-limit';
import type { CallApi, InputOf, Operation } from '@/domain/api';
import { Refusal } from '@/domain/refusal';
import { Failure } from '@/domain/failure';
import { withDeadline } from '@/services/deadline';
import type { LearnerView } from './learnerView';
import type { Outbox } from './outbox';
import type { TabTurns } from './tabTurns';

export type ServerLink = ReturnType<typeof createServerLink>;

/** One account's calls. Those that change state go one at a time, so replies arrive in order. */
export function createServerLink(
  accountId: string,
  callApi: CallApi,
  outbox: Outbox,
  view: LearnerView,
  amongTabs: TabTurns,
) {
  const inTurn = pLimit(1);
  let closed = false;

  function assertOpen() {
    if (closed) throw new Refusal('signed-out');
  }

  async function send<Op extends Operation>(op: Op, input: InputOf<Op>) {
    assertOpen();
    const reply = await withDeadline(() => callApi({ op, input, accountId, known: view.known() }));
    assertOpen();
    return reply;
  }

  /** False if nothing was waiting. */
  async function sendBatch() {
    assertOpen();
    const batch = await outbox.nextBatch();
    if (!batch) return false;
    const { id: changeId, events } = batch;
    const reply = await send('sync', { changeId, events });
    const rejected = reply.output.rejected.flatMap((index) => events[index] ?? []);
    await outbox.acknowledge(batch, () =>
      Promise.all([view.accept(reply), outbox.setAside(rejected)]),
    );
    return true;
  }

  async function drain() {
    // Two tabs at once would each seal the same events, under different ids.
    while (await amongTabs(sendBatch));
  }

  /** The deadline covers the wait for a turn, and work that has outlived it is never begun. */
  const afterQueue = <T>(work: () => Promise<T>) =>
    withDeadline((signal) =>
      inTurn(async () => {
        if (!signal.aborted) await drain();
        if (signal.aborted) throw new Failure('timeout');
        return work();
      }),
    );

  return {
    sendQueue: () => afterQueue(async () => {}),

    /** For an operation that only reads. */
    ask: async <Op extends Operation>(op: Op, input: InputOf<Op>) => (await send(op, input)).output,

    /** The server decides, having seen every queued event. */
    decide: <Op extends Operation>(op: Op, input: InputOf<Op>) =>
      afterQueue(async () => {
        const reply = await send(op, input);
        await view.accept(reply);
        return reply.output;
      }),

    assertOpen,

    close() {
      closed = true;
    },
  };
}
