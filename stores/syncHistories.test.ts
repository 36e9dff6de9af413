import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE, SECOND } from '@/domain/calendar';
import { distinct, sumOf } from '@/domain/lists';
import { viewedWordIds } from '@/domain/progress';
import { between } from '@/domain/testing/properties';
import { BrowserLocks } from './testing/browserLocks';
import { Phone, shownIn, syncFaultIn } from './testing/phone';
import { eventIdsOn, startServer, stateOn } from './testing/server';
import { record, takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

const anyDelay = fc.constantFrom(0, 0, 30, 400, 3 * SECOND, 20 * SECOND);
const anyFate = fc.record({
  requestTakes: anyDelay,
  replyTakes: anyDelay,
  drop: fc.constantFrom(undefined, undefined, 'request', 'reply'),
  hang: fc.boolean(),
  repeatAfter: fc.option(anyDelay, { nil: undefined, freq: 2 }),
});

const step = (weight, does, fields = {}) => ({
  weight,
  arbitrary: fc.record({ does: fc.constant(does), on: between(0, 1), ...fields }),
});
const anyStep = fc.oneof(
  step(3, 'quiz', { topic: between(1, 5), right: between(0, 5) }),
  step(2, 'viewWord', { word: between(1, 12) }),
  step(4, 'flush'),
  step(2, 'refresh'),
  step(4, 'wait', { ms: anyDelay }),
  step(1, 'kill'),
  step(2, 'killMidWrite', { after: between(0, 10) }),
);
const anyHistory = fc.record({
  steps: fc.array(anyStep, { maxLength: 40, size: 'max' }),
  fates: fc.array(anyFate, { maxLength: 20, size: 'max' }),
  diskDelays: fc.array(fc.constantFrom(0, 0, 5, 40), { minLength: 1 }),
});

/** Plays a history on two apps, then lets the network heal and both catch up. */
async function play(phones, { steps, fates, diskDelays }) {
  const apps = [await phones[0].signIn(), await phones[1].signIn()];
  const studied = [];
  let [calls, diskUses] = [0, 0];
  for (const { network, disk } of phones) {
    network.usually = () => fates[calls++] ?? {};
    disk.latency = () => diskDelays[diskUses++ % diskDelays.length];
  }
  const running = async (on) =>
    (apps[on] = apps[on].isDead() ? await phones[on].launch() : apps[on]);

  for (const next of steps) {
    const app = await running(next.on);
    function note(ids) {
      const work = { ...next, app, ids, hadTimeToSave: false };
      studied.push(work);
      void app.diskCaughtUp().then(() => (work.hadTimeToSave = true));
    }
    await {
      quiz: () => note(takeQuiz(app, `g${next.topic}a`, next.right)),
      viewWord: () =>
        note(record(app, [{ type: 'wordViewed', topicId: 'v1', wordId: `v1-w${next.word}` }])),
      flush: () => void app.flush(),
      refresh: () => void app.refresh(),
      wait: () => pass(next.ms),
      kill: () => app.kill(),
      killMidWrite: () => app.killAfterChanges(next.after),
    }[next.does]();
  }

  await pass(2 * MINUTE);
  calls = fates.length;
  for (const app of apps) app.killAfterChanges(Infinity);
  await pass(2 * MINUTE);
  for (const on of [0, 1, 0]) await finished((await running(on)).refresh());
  return { apps, studied };
}

function expectEachEventOnce(server, { apps, studied }) {
  const arrived = eventIdsOn(server);
  expect(arrived, 'no event is counted twice').toEqual(distinct(arrived));

  // A kill may cost only what the disk was still writing.
  const owed = studied.filter(({ app, hadTimeToSave }) => hadTimeToSave || !app.isDead());
  const lost = owed.flatMap(({ ids }) => ids).filter((id) => !arrived.includes(id));
  expect(lost, 'no event is lost').toEqual([]);

  const state = stateOn(server);
  const whole = studied.filter(({ ids }) => ids.every((id) => arrived.includes(id)));
  const quizzes = whole.filter(({ does }) => does === 'quiz');
  expect(
    {
      finished: state.summary.step,
      failed: sumOf(Object.values(state.grammar.failures), Number),
      words: viewedWordIds(state, 'v1').sort(),
    },
    'the state counts each once',
  ).toEqual({
    finished: quizzes.length,
    failed: quizzes.filter(({ right }) => right < 4).length,
    words: distinct(whole.flatMap(({ word }) => (word ? `v1-w${word}` : []))).sort(),
  });

  for (const app of apps) {
    expect([syncFaultIn(app), app.outbox.queued()], 'nothing is left waiting').toEqual([null, []]);
    expect(shownIn(app), 'the app equals the server').toEqual(state);
  }
}

function checkHistories(numRuns, phonesOn) {
  const property = fc.asyncProperty(anyHistory, async (history) => {
    const server = startServer();
    expectEachEventOnce(server, await play(phonesOn(server), history));
  });
  return fc.assert(property, { seed: 990, numRuns });
}

describe('through drops, repeats, delays and kills, each event counts once and all end equal', () => {
  it('in 1,000 histories over two devices', () =>
    checkHistories(1000, (server) => [new Phone(server), new Phone(server, 'tablet')]));

  it('in 300 histories over two tabs of one browser', () =>
    checkHistories(300, (server) => {
      const browser = new Phone(server, 'browser');
      browser.locks = new BrowserLocks();
      return [browser, browser];
    }));
});
