import { describe, expect, it } from 'vitest';
import { DAY, SECOND } from '@/domain/calendar';
import { reasonOf } from '@/domain/failure';
import { times } from '@/domain/lists';
import { realLibrary } from '@/scripts/learners/memoryServer';
import { CONTENT_BUDGET_BYTES } from './shelfSpace';
import { ANDROID_CAPS } from './testing/disk';
import { inTwoTabs, noticesIn, onPhone, shownIn } from './testing/phone';
import { eventIdsOn, LIBRARY, SECOND_EDITION } from './testing/server';
import { beginTest, record } from './testing/study';
import { finished, pass } from './testing/time';

const LESSON = { kind: 'subtopic', id: 'g1a' };
/** The budget counts items, and not their keys or the list of them. */
const MOST_BYTES = CONTENT_BUDGET_BYTES * 1.02;

/** Any article exists, and ten of them fill the shelf. */
const BULKY = {
  ...LIBRARY,
  find: ({ id }) => ({ id, body: 'ế'.repeat(CONTENT_BUDGET_BYTES / 3 / 10.5) }),
};
const articles = (first, last = first) =>
  times(last - first + 1, (index) => ({ kind: 'article', id: `a${first + index}` }));

const lessonIn = async (app) => (await finished(app.content.open([LESSON])))[0].lesson.en;

async function openEach(app, refs) {
  for (const ref of refs) await finished(app.content.open([ref]));
}

async function servedOffline({ app, network }, refs) {
  network.online = false;
  const outcomes = await finished(Promise.allSettled(refs.map((ref) => app.content.open([ref]))));
  network.online = true;
  return refs.filter((_, index) => outcomes[index].status === 'fulfilled');
}

describe('content', () => {
  it('once opened is served offline, also after a kill', async () => {
    const { app, phone, network } = await onPhone();
    await lessonIn(app);
    network.online = false;
    const again = await phone.relaunch(app);
    expect(await lessonIn(again)).toBe('Lesson of g1a (en)');
    expect(await finished(again.content.open(articles(1)).catch(reasonOf))).toBe('offline');
  });

  it('is fetched ahead in calls that the server accepts, and never twice', async () => {
    const { app, network } = await onPhone();
    const sets = LIBRARY.catalog.sets.map(({ id }) => ({ kind: 'set', id }));
    await finished(app.content.stock(sets.slice(0, 30)));
    await finished(app.content.stock(sets));
    const opened = await finished(app.content.open(sets));
    expect(opened).toMatchObject(sets.map(({ id }) => ({ id })));
    expect(network.inputsOf('content').map(({ refs }) => refs.length)).toEqual([25, 5, 25, 1]);
  });

  it('is served on a full device, which says that it was not kept', async () => {
    const { app, disk } = await onPhone();
    disk.leaveRoomFor(200);
    const { items, kept } = await finished(app.content.gather([LESSON]));
    expect(items).toMatchObject([{ id: 'g1a' }]);
    expect(await kept).toBe(false);
  });
});

describe('when the course has a new version', () => {
  it('the old edition serves until the new one has been fetched, once', async () => {
    const { app, network, server } = await onPhone();
    await lessonIn(app);
    server.library = SECOND_EDITION;
    await finished(app.refresh());

    network.next('content', { drop: 'request' });
    expect(await lessonIn(app)).toBe('Lesson of g1a (en)');
    expect(await lessonIn(app)).toBe('Lesson of g1a (en)');
    expect(await lessonIn(app)).toBe('New lesson of g1a (en)');
    expect(network.inputsOf('content')).toHaveLength(3);
  });

  it('a slow reply from before it does not pass for the new edition', async () => {
    const { app, network, server } = await onPhone();
    network.next('content', { replyTakes: 5 * SECOND });
    const opening = app.content.open([LESSON]);
    await pass(SECOND);
    server.library = SECOND_EDITION;
    await finished(Promise.all([app.refresh(), opening]));
    await lessonIn(app);
    expect(await lessonIn(app)).toBe('New lesson of g1a (en)');
  });
});

describe('the shelf keeps its budget', () => {
  it('by dropping what was least recently used', async () => {
    const scene = await onPhone(BULKY);
    await openEach(scene.app, [...articles(1, 10), ...articles(1), ...articles(11, 12)]);
    expect(await servedOffline(scene, articles(1, 12))).toEqual([
      ...articles(1),
      ...articles(4, 12),
    ]);
    expect(scene.disk.bytes('content')).toBeLessThan(MOST_BYTES);
  });

  it('when one download is larger, and says that not all of it was kept', async () => {
    const { app, disk } = await onPhone(BULKY);
    const { items, kept } = await finished(app.content.gather(articles(1, 15)));
    expect(items).toHaveLength(15);
    expect(await kept).toBe(false);
    expect(disk.bytes('content')).toBeLessThan(MOST_BYTES);
  });

  it('after it was filled under a clock a year ahead', async () => {
    const scene = await onPhone(BULKY);
    scene.phone.clockAhead = 365 * DAY;
    await openEach(scene.app, articles(1, 10));
    scene.phone.clockAhead = 0;
    await openEach(scene.app, articles(11, 20));
    expect(await servedOffline(scene, articles(1, 20))).toEqual(articles(11, 20));
  });

  it('after two tabs have filled it at once', async () => {
    const { left, right, disk, server } = await inTwoTabs();
    server.library = BULKY;
    await finished(
      Promise.all([left.content.open(articles(1, 9)), right.content.open(articles(11, 19))]),
    );
    await openEach(left, articles(20));
    expect(disk.bytes('content')).toBeLessThan(MOST_BYTES);
  });

  it('however many learners share the phone', async () => {
    const { phone, disk, network } = await onPhone(BULKY);
    disk.caps = ANDROID_CAPS;
    for (const accountId of ['minh', 'hoa', 'tuan', 'mai']) {
      const app = await phone.signIn(accountId);
      await openEach(app, articles(1, 10));
      expect(await servedOffline({ app, network }, articles(1, 10))).toHaveLength(10);
    }
    expect(disk.bytes('content')).toBeLessThan(MOST_BYTES);
  });
});

describe('with the whole real course opened, on storage capped as on Android', () => {
  it('the queue, the session and a full test survive', async () => {
    const { app, phone, disk, server } = await onPhone(realLibrary());
    disk.caps = ANDROID_CAPS;
    const { catalog } = server.library;
    const subtopics = catalog.grammarTopics.flatMap((topic) => topic.subtopics);
    const everything = Object.entries({
      set: catalog.sets,
      vocab: catalog.vocabTopics,
      subtopic: subtopics,
      article: catalog.articles,
      wordIndex: [{ id: 'all' }],
    }).flatMap(([kind, items]) => items.map(({ id }) => ({ kind, id })));
    const lessons = subtopics.map(({ id }) => ({ type: 'lessonRead', subtopicId: id }));

    const ids = record(app, lessons.slice(0, 5));
    await openEach(app, everything);
    const attemptId = await beginTest(app, { kind: 'full', formId: catalog.fullTestIds[0] });
    ids.push(...record(app, lessons.slice(5)));
    await openEach(app, everything);
    expect(noticesIn(app)).toEqual([]);
    expect(disk.bytes('content')).toBeLessThan(MOST_BYTES);

    const again = await phone.relaunch(app);
    expect(shownIn(again).grammar.lessonsRead).toHaveLength(lessons.length);
    expect(again.sittings.find(attemptId)).toBeDefined();
    await finished(again.flush());
    expect(eventIdsOn(server)).toEqual(ids);
  });
});
