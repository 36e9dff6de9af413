import { describe, expect, it } from 'vitest';
import { SECOND } from '@/domain/calendar';
import { times } from '@/domain/lists';
import { noticesIn, onPhone, shownIn, syncFaultIn } from './testing/phone';
import { batchesOn, eventIdsOn, stateOn } from './testing/server';
import { record, runOf, takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

describe('an answer', () => {
  it('shows at once, with no call and no wait for storage', async () => {
    const { app, disk, network } = await onPhone();
    disk.latency = () => SECOND;
    takeQuiz(app);
    expect(shownIn(app).grammar.theory.g1a.bestPct).toBe(100);
    await pass(10 * SECOND);
    expect(network.inputsOf('sync')).toEqual([]);
  });

  it('given offline is still shown after a kill, and syncs on reconnecting', async () => {
    const { app, phone, network, server } = await onPhone();
    network.online = false;
    const ids = takeQuiz(app, 'g1a', 4);
    await finished(app.flush());

    const again = await phone.relaunch(app);
    expect(shownIn(again).grammar.theory.g1a.bestPct).toBe(80);
    network.online = true;
    await finished(again.flush());
    expect(eventIdsOn(server)).toEqual(ids);
    expect(shownIn(again)).toEqual(stateOn(server));
  });

  it('leaves the device once the server has it', async () => {
    const { app, disk } = await onPhone();
    const keysBefore = disk.keys();
    takeQuiz(app);
    await finished(app.flush());
    expect(disk.keys()).toEqual(keysBefore);
  });
});

describe('five queued answers', () => {
  it('all remain when storage is slow and sign-in fires first', async () => {
    const { app, phone, disk, server } = await onPhone();
    const ids = takeQuiz(app);
    await pass();
    disk.latency = () => SECOND / 2;

    const again = await phone.relaunch(app);
    const firstSync = again.refresh();
    ids.push(...record(again, [{ type: 'lessonRead', subtopicId: 'g2a' }]));
    expect(again.outbox.queued().map(({ id }) => id)).toEqual(ids);
    await finished(firstSync);
    expect(eventIdsOn(server)).toEqual(ids);
  });

  it('sync without the second if it is invalid, and the learner is told', async () => {
    const { app, disk, server } = await onPhone();
    const answers = runOf(app, 'theory', 'g1a');
    const ids = record(app, answers.with(1, { ...answers[1], itemId: 'no-such-question' }));
    await finished(app.flush());

    const [run] = stateOn(server).summary.runs;
    expect(Object.keys(run.choices)).toEqual(['g1a-t1', 'g1a-t3', 'g1a-t4', 'g1a-t5']);
    expect(noticesIn(app)).toEqual([{ kind: 'setAside', count: 1 }]);
    expect(disk.values.get(disk.keys('set-aside')[0])).toContain(ids[1]);
    expect(app.outbox.queued()).toEqual([]);
    expect(shownIn(app)).toEqual(stateOn(server));
  });
});

describe('a batch that the server committed, though its reply was lost,', () => {
  async function afterLostReply() {
    const scene = await onPhone();
    const ids = takeQuiz(scene.app, 'g1a', 2);
    scene.network.next('sync', { drop: 'reply' });
    await finished(scene.app.flush());
    return { ...scene, ids };
  }

  it('has one effect when the app retries', async () => {
    const { app, server, ids } = await afterLostReply();
    expect(syncFaultIn(app)).toBe('unreachable');
    expect(app.outbox.queued()).toHaveLength(5);

    await finished(app.flush());
    expect(eventIdsOn(server)).toEqual(ids);
    expect(shownIn(app).grammar.failures).toEqual({ g1: 1 });
    expect(syncFaultIn(app)).toBeNull();
  });

  it('is sent unchanged after a kill, and later answers follow in their own', async () => {
    const { app, phone, network, server, ids } = await afterLostReply();
    const again = await phone.relaunch(app);
    const later = takeQuiz(again, 'g2a');
    await finished(again.flush());

    const [first, retry] = network.inputsOf('sync');
    expect(retry).toEqual(first);
    expect(batchesOn(server)).toHaveLength(2);
    expect(eventIdsOn(server)).toEqual([...ids, ...later]);
  });
});

describe('a kill in the middle of a sync', () => {
  it.each(times(9, (count) => count))(
    'hides and repeats nothing after %i writes',
    async (count) => {
      const { app, phone, server } = await onPhone();
      const ids = takeQuiz(app, 'g1a', 2);
      await pass();
      app.killAfterChanges(count);
      void app.flush();
      await pass();
      expect(app.isDead()).toBe(true);

      const again = await phone.relaunch(app);
      expect(shownIn(again).grammar.failures).toEqual({ g1: 1 });
      ids.push(...takeQuiz(again, 'g2a'));
      await finished(again.flush());
      expect(eventIdsOn(server)).toEqual(ids);
      expect(shownIn(again)).toEqual(stateOn(server));
    },
  );
});

describe('on a full device', () => {
  it('the learner is told, and answers still reach the server', async () => {
    const { app, disk, network, server } = await onPhone();
    disk.leaveRoomFor(800);
    const ids = takeQuiz(app);
    network.next('sync', { drop: 'reply' });
    await finished(app.flush());
    expect(noticesIn(app)).toMatchObject([{ error: { reason: 'storage-full' } }]);

    await finished(app.flush());
    expect(eventIdsOn(server)).toEqual(ids);
    expect(shownIn(app)).toEqual(stateOn(server));
  });
});

describe('a damaged value on the device', () => {
  it('costs the learner none of the others', async () => {
    const { app, phone, disk, server } = await onPhone();
    const [damaged, ...whole] = takeQuiz(app);
    await pass();
    for (const key of [...disk.keys(damaged), ...disk.keys('snapshot')]) {
      disk.values.set(key, disk.values.get(key).slice(0, 40));
    }

    const again = await phone.relaunch(app);
    await finished(again.refresh());
    expect(eventIdsOn(server)).toEqual(whole);
    expect(shownIn(again)).toEqual(stateOn(server));
  });
});
