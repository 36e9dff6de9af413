import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Renewal } from '@/domain/api';
import { Failure } from '@/domain/failure';
import { isRefusal } from '@/domain/refusal';
import { emulators } from '@/services/settings';
import {
  PURCHASE_OUTCOMES,
  testStore,
  unavailableStore,
  type PurchaseOutcome,
} from '@/services/subscriptions';
import { deviceStorage } from '@/stores/device';
import { useAction } from './useAction';
import { useLearner } from './useLearner';
import { useSession } from './useSession';

export function useRenewal() {
  const { accountId, newId, receipts } = useSession();
  const { products } = useLearner().catalog.config;
  const [outcome, setOutcome] = useState<PurchaseOutcome>('purchased');
  const store = emulators
    ? testStore({
        accountId,
        newId,
        products,
        outcome,
        history: deviceStorage.folder('test-store'),
      })
    : unavailableStore;

  async function buy(productId: string) {
    const result = await store.purchase(productId);
    if (result.outcome !== 'purchased') throw new Failure(`purchase-${result.outcome}`);
    return receipts.present(result.receipt).catch((error: unknown) => {
      // "Try again" would make the learner pay twice.
      throw error instanceof Failure ? new Failure('purchase-unconfirmed', error) : error;
    });
  }

  async function restore() {
    const renewals: Renewal[] = [];
    let refusal: unknown = new Failure('nothing-to-restore');
    for (const receipt of await store.restore()) {
      try {
        renewals.push(await receipts.present(receipt));
      } catch (error) {
        // On a shared phone, the store also lists what other learners bought.
        if (!isRefusal(error, 'receipt-of-another-account')) throw error;
        refusal = error;
      }
    }
    if (renewals.length === 0) throw refusal;
    return null;
  }

  return {
    products: useQuery({ queryKey: ['products', products], queryFn: store.listProducts }),
    /** Buys a product or, given none, restores. */
    order: useAction((id: string | null) => (id ? buy(id) : restore())),
    testControls: emulators && {
      values: PURCHASE_OUTCOMES,
      selected: outcome,
      onSelect: setOutcome,
    },
  };
}

export function usePoints() {
  const { link } = useSession();
  const { ledgerLength } = useLearner().state.summary;
  return {
    history: useInfiniteQuery({
      queryKey: ['ledger', ledgerLength],
      enabled: ledgerLength > 0,
      initialPageParam: ledgerLength,
      async queryFn({ pageParam: from }) {
        await link.sendQueue();
        return link.ask('ledger', { from });
      },
      getNextPageParam: (page) => (page.at(-1)?.number ?? 1) - 1 || null,
    }),
    // Named after the balance that it spends, so a retry or a second device cannot spend twice.
    redeem: useAction((days: number) =>
      link.decide('redeem', { changeId: `${ledgerLength}-${days}`, days }),
    ),
  };
}
