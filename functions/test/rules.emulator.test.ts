import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { LANGUAGES } from '@/domain/content';
import {
  AUDIO_SPEEDS,
  DAILY_MINUTES_CHOICES,
  DEFAULT_PREFERENCES,
  preferencesPath,
} from '@/domain/preferences';
import { STATE_DOCUMENTS, STORAGE_FORMAT } from '@/domain/state';
import { TEST_STACK } from '@/scripts/stack/stack';
import { paths } from '../src/records';

const PREFERENCES = { format: STORAGE_FORMAT, language: 'vi', ...DEFAULT_PREFERENCES };
const READ = ['get', 'list'];

/** What the owner may do at each path. Nobody else may do anything. */
const OWNER_MAY = [
  ...STATE_DOCUMENTS.map((name) => [paths.state('owner', name), READ]),
  [paths.change('owner', 'sync-1'), READ],
  [paths.attempt('owner', 'attempt-1'), READ],
  [paths.ledger('owner', 1), READ],
  [paths.month('owner', '2027-01'), READ],
  [preferencesPath('owner'), [...READ, 'create', 'update']],
  ['learners/owner/settings/roles', READ],
  ['learners/owner/state/preferences', READ],
  [paths.learner('owner'), []],
  [paths.receipt('test', 'transaction-1'), []],
  ['learners/owner/receipts/transaction-1', []],
  ['learners/owner/roles/editor', []],
  ['learners/owner/settings/preferences/settings/preferences', []],
  ['settings/preferences', []],
  ['unknown/owner', []],
];

let environment, callers;
beforeAll(async () => {
  // The SDK logs every refusal.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: TEST_STACK.host,
      port: TEST_STACK.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  callers = {
    visitor: environment.unauthenticatedContext().firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    owner: environment.authenticatedContext('owner').firestore(),
  };
});
afterAll(() => environment.cleanup());

/** Writes as the server does, past the rules. With no fields, it deletes. */
const arrange = (path, fields) =>
  environment.withSecurityRulesDisabled((server) => {
    const document = server.firestore().doc(path);
    return fields ? document.set(fields) : document.delete();
  });

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

const FROM_SERVER = { source: 'server' };

// Every write holds sound preferences, so only the path and the caller can be what is refused.
const ACTIONS = {
  get: (document) => document.get(FROM_SERVER),
  list: (document) => document.parent.get(FROM_SERVER),
  create: (document) => document.set(PREFERENCES),
  update: (document) => document.update({ language: 'en' }),
  delete: (document) => document.delete(),
};

it.each(OWNER_MAY)('%s allows its owner %j, and others nothing', async (path, owner) => {
  const allowed = { visitor: [], stranger: [], owner: [] };
  for (const [action, request] of Object.entries(ACTIONS)) {
    await arrange(path, action === 'create' ? null : PREFERENCES);
    for (const [caller, database] of Object.entries(callers)) {
      if (await isAllowed(request(database.doc(path)))) allowed[caller].push(action);
    }
  }
  expect(allowed).toEqual({ visitor: [], stranger: [], owner });
});

it.each(['learners', 'state', 'changes', 'attempts', 'ledger', 'months', 'settings', 'receipts'])(
  'nobody queries "%s" across learners',
  async (name) => {
    for (const database of Object.values(callers)) {
      expect(await isAllowed(database.collectionGroup(name).get(FROM_SERVER))).toBe(false);
    }
  },
);

describe('preferences', () => {
  const path = preferencesPath('owner');

  /** Merges the choices in, as the app does. */
  async function mayChoose(choices) {
    const save = () =>
      isAllowed(
        callers.owner.doc(path).set({ format: STORAGE_FORMAT, ...choices }, { merge: true }),
      );
    await arrange(path, null);
    const create = await save();
    await arrange(path, PREFERENCES);
    return { create, update: await save() };
  }

  const eachValue = (fields) =>
    Object.entries(fields).flatMap(([field, values]) =>
      values.map((value) => ({ [field]: value })),
    );

  it.each(
    eachValue({
      language: LANGUAGES,
      dailyMinutes: DAILY_MINUTES_CHOICES,
      examDate: ['2027-12-31', null],
      audioSpeed: AUDIO_SPEEDS,
    }),
  )('take %o, which the app offers', async (choices) => {
    expect(await mayChoose(choices)).toEqual({ create: true, update: true });
  });

  it.each(
    eachValue({
      accessExpiresAt: [4_000_000_000_000],
      points: [1000],
      role: ['editor'],
      format: [STORAGE_FORMAT + 1, '1', null],
      language: ['fr', 1, ['vi'], null],
      dailyMinutes: [9, 91, 20.5, '20', null],
      examDate: ['2027-13-01', '31/12/2027', '2027-12-31T00:00', 20271231, new Date(0)],
      audioSpeed: [2, '1', NaN, null],
    }),
  )('refuse %o', async (choices) => {
    expect(await mayChoose(choices)).toEqual({ create: false, update: false });
  });

  it('must name their format', async () => {
    expect(await isAllowed(callers.owner.doc(path).set({ language: 'en' }))).toBe(false);
  });
});
