import type { Course } from '@/domain/content';
import type { StudyEvent } from '@/domain/events';
import { preferencesPath } from '@/domain/preferences';
import { STATE_DOCUMENTS, type LearnerState } from '@/domain/state';
import { CONFIG, COURSE } from '@/domain/testing/course';
import { openLibrary } from '@/functions/src/library';
import { decodeRecord, paths } from '@/functions/src/records';
import { memoryServer, type MemoryServer } from '@/scripts/learners/memoryServer';
import { startClock } from './time';

/** The account of every test that needs only one. */
export const LAN = 'lan';

export const MONTH = {
  id: 'month',
  title: { en: '1 month', vi: '1 tháng' },
  priceVnd: 99_000,
  periodDays: 30,
};

const libraryOf = (course: Course) => openLibrary(course, { ...CONFIG, products: [MONTH] });

export const LIBRARY = libraryOf(COURSE);

/** The same course after an editor has reworded its lessons. */
export const SECOND_EDITION = libraryOf({
  ...(JSON.parse(JSON.stringify(COURSE).replaceAll('Lesson of', 'New lesson of')) as Course),
  version: 'second',
});

/** An empty server with the real operations, on a clock that only the test moves. */
export function startServer(library = LIBRARY, now?: number) {
  startClock(now);
  return memoryServer(library);
}

export function stateOn({ documents }: MemoryServer, uid = LAN) {
  const read = (name: keyof LearnerState) => decodeRecord(documents.get(paths.state(uid, name)));
  return Object.fromEntries(STATE_DOCUMENTS.map((name) => [name, read(name)]));
}

export function batchesOn({ documents }: MemoryServer, uid = LAN) {
  return [...documents]
    .filter(([path]) => path.startsWith(paths.change(uid, 'sync-')))
    .map(([, fields]) => decodeRecord<{ input: { events: (StudyEvent | null)[] } }>(fields))
    .map((record) => record?.input.events ?? []);
}

/** In order of arrival. An event that was counted twice is listed twice. */
export const eventIdsOn = (server: MemoryServer, uid = LAN) =>
  batchesOn(server, uid).flatMap((events) => events.map((event) => event?.id));

export const preferencesOn = ({ documents }: MemoryServer) => documents.get(preferencesPath(LAN));
