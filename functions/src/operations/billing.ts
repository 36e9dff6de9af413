import { z } from 'zod';
import { expiryOf } from '@/domain/access';
import { LIMITS, type Receipt, type Renewal } from '@/domain/api';
import { findById } from '@/domain/catalog';
import { pendingCreditDays, renewAccess } from '@/domain/idleCredit';
import type { PointsEntry } from '@/domain/learner';
import { times } from '@/domain/lists';
import { redeemPoints } from '@/domain/points';
import { Refusal } from '@/domain/refusal';
import { decodeRecord, paths, readRecord } from '../records';
import type { Call } from '../server';
import { idSchema, once, type Handler } from './handler';

const LEDGER_PAGE = 20;

export const ledger: Handler<'ledger'> = {
  input: z.object({ from: z.int().positive() }),
  async run({ from }, { database, uid }) {
    const page = times(Math.min(LEDGER_PAGE, from), (back) => paths.ledger(uid, from - back));
    return (await database.getAll(page)).flatMap(
      (fields) => decodeRecord<PointsEntry>(fields) ?? [],
    );
  },
};

export const redeem: Handler<'redeem'> = {
  input: z.object({ changeId: idSchema, days: z.int().positive() }),
  change: (input, change) =>
    once(change, 'redeem', input, () => {
      change.apply((draft) => redeemPoints(draft, input.days));
      return null;
    }),
};

async function verifiedPurchase(receipt: Receipt, { verifiers, library, uid }: Call) {
  const verifier = verifiers.get(receipt.store);
  if (!verifier) throw new Refusal('store-unavailable');
  const purchase = await verifier.verify(receipt);
  const product = purchase && findById(library.catalog.config.products, purchase.productId);
  if (!purchase || !product) throw new Refusal('receipt-invalid');
  if (purchase.accountId !== uid) throw new Refusal('receipt-of-another-account');
  return { transactionId: purchase.transactionId, periodDays: product.periodDays };
}

export const renew: Handler<'renew'> = {
  input: z.object({
    store: idSchema,
    transactionId: z.string().min(1).max(LIMITS.idLength),
    token: z.string().max(LIMITS.receiptLength),
  }),
  async change(receipt, change) {
    const { uid } = change;
    const { transactionId, periodDays } = await verifiedPurchase(receipt, change);
    const path = paths.receipt(receipt.store, transactionId);
    const earlier = await readRecord<{ uid: string; renewal: Renewal }>(change.reader, path);
    if (earlier && earlier.uid !== uid) throw new Refusal('receipt-of-another-account');
    if (earlier) return earlier.renewal;

    const creditDays = pendingCreditDays(change.learner);
    change.apply((draft) => renewAccess(draft, periodDays));
    const renewal = { periodDays, creditDays, expiresAt: expiryOf(change.learner.state.summary) };
    change.write(path, { uid, renewal });
    return renewal;
  },
};
