import { describe, expect, it } from 'vitest';
import { hasAccess } from '@/domain/access';
import { LIMITS } from '@/domain/api';
import { DAY, MINUTE, SECOND } from '@/domain/calendar';
import { reasonOf } from '@/domain/failure';
import { times } from '@/domain/lists';
import { ANDROID_CAPS } from './testing/disk';
import { HANG } from './testing/network';
import { onPhone, Phone, shownIn, syncFaultIn } from './testing/phone';
import { batchesOn, eventIdsOn, startServer, stateOn } from './testing/server';
import { record, runOf, takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

const setTarget = (app, target) =>
  app.link.decide('setTarget', { changeId: app.newId(), target }).then(() => 'saved', reasonOf);

async function withBaseline() {
  const scene = await onPhone();
  await finished(scene.app.link.decide('skipPlacement', null));
  return scene;
}

describe('a server that hangs', () => {
  it('shows progress, then a time-out at 15 seconds, and the answers sync later', async () => {
    const { app, network, server } = await onPhone();
    const ids = takeQuiz(app);
    network.next('sync', HANG);
    void app.flush();
    await pass(15 * SECOND - 1);
    expect(app.syncStatus.getState()).toMatchObject({ running: 1 });
    await pass(1);
    expect(app.syncStatus.getState()).toMatchObject({ running: 0, error: { reason: 'timeout' } });
    expect(app.outbox.queued()).toHaveLength(5);

    await finished(app.flush());
    expect(eventIdsOn(server)).toEqual(ids);
    expect(syncFaultIn(app)).toBeNull();
  });

  it('fails a waiting decision within its own 15 seconds, and never makes it after', async () => {
    const { app, network } = await withBaseline();
    takeQuiz(app);
    network.next('sync', HANG);
    network.next('sync', { replyTakes: 10 * SECOND });
    void app.flush();
    await pass(SECOND);

    const askedAt = Date.now();
    expect(await finished(setTarget(app, 500))).toBe('timeout');
    expect(Date.now() - askedAt).toBe(15 * SECOND);
    await pass(MINUTE);
    expect(app.outbox.queued()).toEqual([]);
    expect(network.inputsOf('setTarget')).toEqual([]);
  });

  it('cannot undo newer work with a reply that comes after the time-out', async () => {
    const { app, network, server } = await onPhone();
    takeQuiz(app);
    network.next('sync', { replyTakes: MINUTE });
    await finished(app.flush());
    takeQuiz(app, 'g2a');
    await finished(app.flush());
    await pass(MINUTE);
    expect(Object.keys(shownIn(app).grammar.theory)).toEqual(['g1a', 'g2a']);
    expect(shownIn(app)).toEqual(stateOn(server));
  });

  it('at the first load is not taken for a new learner', async () => {
    const phone = new Phone(startServer());
    phone.network.next('home', HANG);
    const app = await phone.signIn();
    expect(app.view.store.getState().learner).toBeNull();
    expect(syncFaultIn(app)).toBe('timeout');
  });
});

describe('a server that refuses', () => {
  it.each(['signed-out', 'wrong-account', 'bad-request'])(
    'with %s leaves the answers queued, to sync later',
    async (reason) => {
      const { app, network, server } = await onPhone();
      const ids = takeQuiz(app);
      network.next('sync', { refuse: reason });
      await finished(app.flush());
      expect(syncFaultIn(app)).toBe(reason);
      expect(app.outbox.queued()).toHaveLength(5);

      await finished(app.flush());
      expect(eventIdsOn(server)).toEqual(ids);
    },
  );
});

describe('the queue', () => {
  it('costs no call when it is empty, and one when it is flushed thrice at once', async () => {
    const { app, network } = await onPhone();
    network.sent = [];
    await finished(app.flush());
    expect(network.sent).toEqual([]);
    takeQuiz(app);
    await finished(Promise.all([app.flush(), app.flush(), app.flush()]));
    expect(network.sent).toHaveLength(1);
  });

  it('keeps showing an answer given while a batch is on its way, and sends it next', async () => {
    const { app, network, server } = await onPhone();
    network.usually = () => ({ replyTakes: 2 * SECOND });
    const ids = takeQuiz(app);
    const flushing = app.flush();
    await pass(SECOND);
    ids.push(...takeQuiz(app, 'g2a'));

    const runsShown = new Set();
    app.view.store.subscribe(({ learner }) => runsShown.add(learner.state.summary.step));
    await finished(flushing);
    expect([...runsShown]).toEqual([2]);
    expect(eventIdsOn(server)).toEqual(ids);
  });

  it('syncs after access has lapsed', async () => {
    const { app, server } = await onPhone();
    const ids = takeQuiz(app);
    await pass(8 * DAY);
    await finished(app.flush());
    expect(hasAccess(app.view.store.getState().learner)).toBe(false);
    expect(eventIdsOn(server)).toEqual(ids);
    expect(stateOn(server).grammar.theory.g1a.bestPct).toBe(100);
  });
});

describe('a queue of 5,000 events', () => {
  async function withLongQueue() {
    const scene = await withBaseline();
    const sets = times(500, (index) => `p${(index % 7) + 1}-${(index % 8) + 1}`);
    const ids = sets.flatMap((setId) => record(scene.app, runOf(scene.app, 'set', setId)));
    await pass();
    return { ...scene, ids };
  }

  it('fits in half of a phone, outlives a kill, and drains in order, in full batches', async () => {
    const { app, phone, disk, server, ids } = await withLongQueue();
    expect(disk.bytes()).toBeLessThan(ANDROID_CAPS.total / 2);
    const again = await phone.relaunch(app);
    await finished(again.flush());

    expect(batchesOn(server).map(({ length }) => length)).toEqual(
      times(5000 / LIMITS.eventsPerBatch, () => LIMITS.eventsPerBatch),
    );
    expect(eventIdsOn(server)).toEqual(ids);
    expect(stateOn(server).summary.step).toBe(500);
    expect(disk.keys('events')).toEqual([]);
  });

  it('keeps draining on a slow link while a decision times out, so a retry gets through', async () => {
    const { app, network, server, ids } = await withLongQueue();
    network.usually = () => ({ requestTakes: 3 * SECOND, replyTakes: SECOND });
    const outcomes = [];
    for (let tries = 0; tries < 6; tries++) outcomes.push(await finished(setTarget(app, 500)));

    expect(outcomes).toEqual([...times(5, () => 'timeout'), 'saved']);
    expect(network.inputsOf('sync')).toHaveLength(20);
    expect(network.inputsOf('setTarget')).toHaveLength(1);
    expect(network.sent.at(-1).op).toBe('setTarget');
    expect(eventIdsOn(server)).toEqual(ids);
    expect(shownIn(app).summary.target).toBe(500);
  });
});
