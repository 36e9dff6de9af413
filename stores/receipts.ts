import type { Receipt } from '@/domain/api';
import { isRefusal } from '@/domain/refusal';
import type { Storage } from '@/services/storage';
import type { Notices } from './notices';
import type { ServerLink } from './serverLink';

const isWorthless = (error: unknown) =>
  isRefusal(error, 'receipt-invalid', 'receipt-of-another-account');

/** A receipt is kept from the moment of paying until the server has answered for it. */
export function openReceipts(storage: Storage, link: ServerLink, notices: Notices) {
  const pending = storage.folder<Receipt>('receipts');

  async function present(receipt: Receipt) {
    const forget = () => pending.remove([receipt.transactionId]);
    await pending.write(receipt.transactionId, receipt).catch(notices.unsaved);
    try {
      const renewal = await link.decide('renew', receipt);
      await forget();
      return renewal;
    } catch (error) {
      if (isWorthless(error)) await forget();
      throw error;
    }
  }

  async function presentPending() {
    for (const receipt of Object.values(await pending.readAll())) {
      try {
        notices.post({ kind: 'renewed', renewal: await present(receipt) });
      } catch (error) {
        if (!isWorthless(error)) throw error;
        notices.post({ kind: 'error', error });
      }
    }
  }

  return { present, presentPending };
}
