import { describe, expect, it } from 'vitest';
import { expiryOf } from '@/domain/access';
import { MINUTE } from '@/domain/calendar';
import { distinct } from '@/domain/lists';
// Written by the app and the server in format 1, on the made-up course. Never edit or remake
// them: learners hold such data, so a release that cannot open it needs an upgrade step.
import device from './testing/format-1/device.json';
import firestore from './testing/format-1/firestore.json';
import { Phone, shownIn, syncFaultIn } from './testing/phone';
import {
  eventIdsOn,
  LIBRARY,
  preferencesOn,
  SECOND_EDITION,
  startServer,
  stateOn,
} from './testing/server';
import { answerPaper, handIn } from './testing/study';
import { finished } from './testing/time';

const SECOND_DAY = Date.parse('2027-01-05T12:00+07:00');
const CHOSEN = { language: 'vi', dailyMinutes: 30, audioSpeed: 1.25 };

async function restored(library = LIBRARY) {
  const server = startServer(library, SECOND_DAY);
  for (const [path, fields] of Object.entries(firestore)) server.documents.set(path, fields);
  const phone = new Phone(server, 'restored');
  phone.disk.values = new Map(Object.entries(device));
  return { server, network: phone.network, app: await phone.launch() };
}

const testOn = (app, formId) =>
  app.sittings.store.getState().tests.find(({ paper }) => paper.test.formId === formId);

describe("a learner's data in format 1", () => {
  it('opens offline, with the queue counted in', async () => {
    const { app, network } = await restored();
    const { summary, grammar, words, questions } = shownIn(app);
    expect(summary).toMatchObject({ baseline: { score: 450 }, target: 600, points: 5 });
    expect(summary.milestones.map(({ toScore }) => toScore)).toEqual([475, 500, 550, 600]);
    expect(expiryOf(summary)).toBe(Date.parse('2027-01-11T09:00+07:00'));
    expect(questions.set['p5-1'].bestPct).toBe(80);

    expect(app.outbox.queued()).toHaveLength(13);
    expect(grammar).toMatchObject({
      lessonsRead: ['g1a', 'g1b'],
      theory: { g1a: { bestPct: 80 } },
    });
    expect(Object.keys(words.cards.v1)).toEqual(['v1-w1', 'v1-w2']);
    expect(app.preferences.store.getState().chosen).toEqual(CHOSEN);
    const [article] = await finished(app.content.open([{ kind: 'article', id: 'a1' }]));
    expect(article.body.vi).toBe('Body of a1 (vi)');
    expect(network.sent).toEqual([]);
  });

  it('lets the test in progress go on to its score', async () => {
    const { app } = await restored();
    const { paper, sitting } = testOn(app, 'full-1');
    expect(sitting).toEqual({
      section: 0,
      page: 3,
      elapsedMs: MINUTE,
      answers: { 'full-1-p1-q1': 0, 'full-1-p1-q2': 1, 'full-1-p1-q3': 2 },
      flagged: ['full-1-p1-q2'],
      clips: { 'full-1-p1-q4': 7 },
      finishedAt: null,
    });
    answerPaper(app, paper.attemptId, [4, 5]);
    handIn(app, paper.attemptId);
    const { tallies } = await finished(app.sittings.resultOf(paper.attemptId));
    expect(tallies[1]).toEqual({ correct: 5, total: 6 });
  });

  it.each([
    ['the same course', LIBRARY],
    ['a reworded course', SECOND_EDITION],
  ])('syncs its queue, frozen paper, receipt and preference with %s', async (_, library) => {
    const { app, server } = await restored(library);
    await finished(app.refresh());
    expect(syncFaultIn(app)).toBeNull();
    expect(shownIn(app)).toEqual(stateOn(server));

    // The server already had the sealed batch, a failed quiz: only its reply was lost.
    const { summary, grammar, questions } = stateOn(server);
    expect(eventIdsOn(server)).toHaveLength(26);
    expect(distinct(eventIdsOn(server))).toHaveLength(26);
    expect(grammar).toMatchObject({ failures: { g1: 1 }, theory: { g1a: { bestPct: 80 } } });
    expect(summary.openDays.map(({ activeMs }) => activeMs / MINUTE)).toEqual([12, 11]);
    expect(questions.slots['full-2-part-1'].best).toBe(2);
    expect(expiryOf(summary)).toBe(Date.parse('2027-02-10T09:00+07:00'));
    expect(preferencesOn(server)).toMatchObject(CHOSEN);
  });

  it('gives a new device the history that the server holds', async () => {
    const { server } = await restored();
    const app = await new Phone(server, 'tablet').signIn();
    const [{ attemptId }] = shownIn(app).questions.tests;
    expect((await finished(app.sittings.resultOf(attemptId))).score.total).toBe(450);
    expect(await finished(app.link.ask('ledger', { from: 1 }))).toMatchObject([
      { delta: 5, reason: 'streak', streakLength: 1 },
    ]);
    expect(app.preferences.store.getState().chosen).toEqual({ language: 'vi', dailyMinutes: 30 });
  });
});
