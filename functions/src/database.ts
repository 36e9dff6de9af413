import type { Firestore, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

export type Fields = Record<string, unknown>;

export interface Reader {
  getAll(paths: string[]): Promise<(Fields | undefined)[]>;
}

export interface Transaction extends Reader {
  set(path: string, fields: Fields): void;
}

/** Every read is by path, so no operation's cost can grow with a learner's history. */
export interface Database extends Reader {
  transact<T>(work: (transaction: Transaction) => Promise<T>): Promise<T>;
  deleteTree(path: string): Promise<void>;
}

export function firestoreDatabase(firestore: Firestore): Database {
  const readerOf = (source: Firestore | FirestoreTransaction): Reader => ({
    async getAll(paths) {
      const snapshots = await source.getAll(...paths.map((path) => firestore.doc(path)));
      return snapshots.map((snapshot) => snapshot.data());
    },
  });
  return {
    ...readerOf(firestore),
    transact: (work) =>
      firestore.runTransaction((transaction) =>
        work({
          ...readerOf(transaction),
          set: (path, fields) => transaction.set(firestore.doc(path), fields),
        }),
      ),
    deleteTree: (path) => firestore.recursiveDelete(firestore.doc(path)),
  };
}
