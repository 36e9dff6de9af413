import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, onRequest, type FunctionsErrorCode } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '@/domain/api';
import type { Course } from '@/domain/content';
import { Refusal, type RefusalReason } from '@/domain/refusal';
import { handleRequest } from './api';
import { SERVER_CONFIG } from './config';
import { firestoreDatabase } from './database';
import { openLibrary } from './library';
import { receiptVerifiers } from './receipts';
import { firebaseAccounts, type Server } from './server';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'signed-out': 'unauthenticated',
  'wrong-account': 'permission-denied',
  'access-expired': 'permission-denied',
  'bad-request': 'invalid-argument',
  'not-found': 'not-found',
};

const app = initializeApp();
const course = JSON.parse(readFileSync(join(__dirname, 'course.json'), 'utf8')) as Course;
const server: Server = {
  database: firestoreDatabase(getFirestore(app)),
  accounts: firebaseAccounts(getAuth(app)),
  library: openLibrary(course, SERVER_CONFIG),
  verifiers: receiptVerifiers(process.env),
};

export const api = onCall(
  { region: FUNCTIONS_REGION, memory: '512MiB' },
  async ({ auth, data }) => {
    try {
      return await handleRequest(server, { uid: auth?.uid, now: Date.now(), data });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason, message } = error;
      throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
    }
  },
);

/** Names are hashes that only content replies reveal, so a file never changes and needs no token. */
export const media = onRequest({ region: FUNCTIONS_REGION, cors: true }, (request, response) => {
  const options = { root: join(__dirname, '../media'), immutable: true, maxAge: '1y' };
  response.sendFile(basename(request.path) || 'none', options, (error) => {
    if (!error || response.headersSent) return;
    response.removeHeader('Cache-Control');
    response.sendStatus('status' in error && error.status === 416 ? 416 : 404);
  });
});
