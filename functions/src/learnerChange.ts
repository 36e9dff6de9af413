import type { Revisions, StateUpdate } from '@/domain/api';
import { monthOf, type Day } from '@/domain/calendar';
import { evolve, type Journal, type Learner, type LearnerDraft } from '@/domain/learner';
import { distinct } from '@/domain/lists';
import { Refusal } from '@/domain/refusal';
import { newLearner, STATE_DOCUMENTS, type LearnerState } from '@/domain/state';
import type { Fields, Reader } from './database';
import { decodeRecord, encodeRecord, paths, readRecord } from './records';
import type { Call } from './server';
import { firstZone, keepAhead } from './timeZone';

/** A transaction on one learner. Nothing is written unless the whole operation succeeds. */
export interface LearnerChange extends Call {
  reader: Reader;
  /** As of the last `apply`. */
  learner: Learner;
  isNew: boolean;
  apply(rule: (draft: LearnerDraft) => void): void;
  write(path: string, record: unknown): void;
}

async function openState(call: Call, stored: (Fields | undefined)[]): Promise<LearnerState> {
  if (stored.every(Boolean)) {
    const documents = STATE_DOCUMENTS.map((name, index) => [name, decodeRecord(stored[index])]);
    return Object.fromEntries(documents) as LearnerState;
  }
  if (stored.some(Boolean)) throw new Error(`Part of the state of ${call.uid} is missing.`);
  // A deleted account's token stays valid for up to an hour.
  if (!(await call.accounts.exists(call.uid))) throw new Refusal('signed-out');
  return newLearner(call.now, firstZone('', call.now), call.library.catalog.config);
}

async function logClosedDays(change: LearnerChange, days: Journal['closedDays']) {
  for (const month of distinct(days.map(({ day }) => monthOf(day)))) {
    const path = paths.month(change.uid, month);
    const log = (await readRecord<Record<Day, number>>(change.reader, path)) ?? {};
    for (const { day, activeMs } of days) if (monthOf(day) === month) log[day] = activeMs;
    change.write(path, log);
  }
}

/** Loads the learner, runs `work`, commits what changed, and says what the app lacks. */
export function changeLearner<Output>(
  call: Call,
  known: Revisions,
  work: (change: LearnerChange) => Output | Promise<Output>,
): Promise<{ output: Output; update: StateUpdate }> {
  const { uid, now, library, database } = call;
  const { catalog } = library;

  return database.transact(async (transaction) => {
    const stored = await transaction.getAll(STATE_DOCUMENTS.map((name) => paths.state(uid, name)));
    const before = await openState(call, stored);
    // Firestore wants every read before the first write.
    const writes = new Map<string, Fields>();
    const closedDays: Journal['closedDays'] = [];
    const change: LearnerChange = {
      ...call,
      reader: transaction,
      learner: { state: before, catalog, now },
      isNew: !stored[0],
      write: (path, record) => writes.set(path, encodeRecord(record)),
      apply(rule) {
        const { state, journal } = evolve(change.learner, rule);
        change.learner = { state, catalog, now };
        for (const entry of journal.ledger) change.write(paths.ledger(uid, entry.number), entry);
        closedDays.push(...journal.closedDays);
      },
    };

    change.apply((draft) => {
      draft.state.summary.zone = keepAhead(before.summary.zone, now);
    });
    const output = await work(change);
    await logClosedDays(change, closedDays);

    const update: StateUpdate = { revisions: { catalog: catalog.version }, documents: {} };
    if (known.catalog !== catalog.version) update.catalog = catalog;
    STATE_DOCUMENTS.forEach((name, index) => {
      const path = paths.state(uid, name);
      const document = change.learner.state[name];
      if (change.isNew || document !== before[name]) change.write(path, document);
      update.revisions[name] = String((writes.get(path) ?? stored[index])?.revision);
      if (known[name] !== update.revisions[name])
        Object.assign(update.documents, { [name]: document });
    });
    writes.forEach((fields, path) => transaction.set(path, fields));
    return { output, update };
  });
}
