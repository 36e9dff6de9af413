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
  const unsaved = new Map<string, Receipt>();

  async function present(receipt: Receipt) {
    const { transactionId } = receipt;
    function forget() {
      unsaved.delete(transactionId);
      return pending.remove([transactionId]);
    }
    await pending.write(transactionId, receipt).catch((cause: unknown) => {
      unsaved.set(transactionId, receipt);
      notices.unsaved(cause);
    });
    try {
      const renewal = await link.decide('renew', receipt);
      await forget();
      return renewal;
    } catch (error) {
      if (isWorthless(error)) await forget();
      throw error;
    }
  }

  async function presentAndTell(receipt: Receipt) {
    try {
      notices.post({ kind: 'renewed', renewal: await present(receipt) });
    } catch (error) {
      if (!isWorthless(error)) throw error;
      notices.post({ kind: 'error', error });
    }
  }

  /** Each goes by itself, so one that is refused holds up no other. */
  async function presentPending() {
    const waiting = { ...(await pending.readAll()), ...Object.fromEntries(unsaved) };
    await Promise.all(Object.values(waiting).map(presentAndTell));
  }

  return { present, presentPending };
}
