import { SERVER_CONFIG } from '@/functions/src/config';
import type { Database, Fields } from '@/functions/src/database';
import { openLibrary, type Library } from '@/functions/src/library';
import { receiptVerifiers } from '@/functions/src/receipts';
import type { Server } from '@/functions/src/server';
import { compileCourse } from '../content/compile';
import { CONTENT_DIR } from '../content/paths';

let opened: Library | undefined;
export const realLibrary = () =>
  (opened ??= openLibrary(compileCourse(CONTENT_DIR).course, SERVER_CONFIG));

export type MemoryServer = ReturnType<typeof memoryServer>;

/** The real operations and course over a database in memory, which counts its reads and writes. */
export function memoryServer(library = realLibrary()) {
  const documents = new Map<string, Fields>();
  const counts = { reads: 0, writes: 0 };
  let lastTransaction: Promise<unknown> = Promise.resolve();

  async function getAll(paths: string[]) {
    counts.reads += paths.length;
    return paths.map((path) => documents.get(path));
  }

  const database: Database = {
    getAll,
    transact(work) {
      const transaction = Promise.allSettled([lastTransaction]).then(async () => {
        const writes = new Map<string, Fields>();
        const output = await work({ getAll, set: (path, fields) => writes.set(path, fields) });
        writes.forEach((fields, path) => documents.set(path, fields));
        counts.writes += writes.size;
        return output;
      });
      lastTransaction = transaction;
      return transaction;
    },
    async deleteTree(root) {
      for (const path of documents.keys()) if (path.startsWith(`${root}/`)) documents.delete(path);
    },
  };

  const removed = new Set<string>();
  const server: Server = {
    database,
    library,
    accounts: {
      exists: async (uid) => !removed.has(uid),
      remove: async (uid) => void removed.add(uid),
    },
    verifiers: receiptVerifiers({ FUNCTIONS_EMULATOR: 'true' }),
  };
  return { ...server, documents, counts };
}
