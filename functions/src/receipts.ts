import { z } from 'zod';
import { TEST_STORE, type Purchase, type Receipt } from '@/domain/api';

/** Asks a store about a receipt. Null means that the store does not vouch for it. */
export interface ReceiptVerifier {
  verify(receipt: Receipt): Promise<(Purchase & { transactionId: string }) | null>;
}

const testPurchase = z.object({ productId: z.string(), accountId: z.string() });

const testStoreVerifier: ReceiptVerifier = {
  async verify({ token, transactionId }) {
    try {
      return { ...testPurchase.parse(JSON.parse(token)), transactionId };
    } catch {
      return null;
    }
  },
};

/** By store. Anyone can write a test receipt, so only the emulator has a verifier for them. */
export const receiptVerifiers = (env: Record<string, string | undefined>) =>
  new Map<string, ReceiptVerifier>(
    env.FUNCTIONS_EMULATOR === 'true' ? [[TEST_STORE, testStoreVerifier]] : [],
  );
