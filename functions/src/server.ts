import type { Auth } from 'firebase-admin/auth';
import type { Database } from './database';
import type { Library } from './library';
import type { ReceiptVerifier } from './receipts';

interface Accounts {
  exists(uid: string): Promise<boolean>;
  remove(uid: string): Promise<void>;
}

/** What the operations reach outside themselves. */
export interface Server {
  database: Database;
  accounts: Accounts;
  library: Library;
  verifiers: Map<string, ReceiptVerifier>;
}

/** One request, after its token was checked. */
export interface Call extends Server {
  uid: string;
  now: number;
}

export function firebaseAccounts(auth: Auth): Accounts {
  const exists = async (uid: string) => (await auth.getUsers([{ uid }])).users.length > 0;
  return {
    exists,
    async remove(uid) {
      if (await exists(uid)) await auth.deleteUser(uid);
    },
  };
}
