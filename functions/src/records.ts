import { createHash } from 'node:crypto';
import { STORAGE_FORMAT, type StateDocument } from '@/domain/state';
import type { Fields, Reader } from './database';

export const digest = (text: string) =>
  createHash('sha256').update(text).digest('hex').slice(0, 24);

export const paths = {
  learner: (uid: string) => `learners/${uid}`,
  state: (uid: string, name: StateDocument) => `learners/${uid}/state/${name}`,
  change: (uid: string, id: string) => `learners/${uid}/changes/${id}`,
  attempt: (uid: string, id: string) => `learners/${uid}/attempts/${id}`,
  ledger: (uid: string, number: number) => `learners/${uid}/ledger/${number}`,
  month: (uid: string, month: string) => `learners/${uid}/months/${month}`,
  receipt: (store: string, transactionId: string) =>
    `receipts/${digest(`${store}:${transactionId}`)}`,
};

/** As JSON text, a record keeps its key order and nested arrays, and costs no index entries. */
export function encodeRecord(value: unknown) {
  const json = JSON.stringify(value);
  return { format: STORAGE_FORMAT, revision: digest(json), json };
}

export function decodeRecord<T>(fields: Fields | undefined): T | undefined {
  if (!fields) return undefined;
  if (fields.format !== STORAGE_FORMAT) {
    throw new Error(`A record has format ${fields.format}; this server reads ${STORAGE_FORMAT}.`);
  }
  return JSON.parse(String(fields.json)) as T;
}

export async function readRecord<T>(reader: Reader, path: string) {
  const [fields] = await reader.getAll([path]);
  return decodeRecord<T>(fields);
}
