import { describe, expect, it } from 'vitest';
import { MINUTE, SECOND } from '@/domain/calendar';
import { tabTurns } from './tabTurns';
import { HANG } from './testing/network';
import { inTwoTabs, shownIn, syncFaultIn } from './testing/phone';
import { eventIdsOn, stateOn } from './testing/server';
import { takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

describe('two browser tabs', () => {
  it('that reconnect at the same moment send each answer once', async () => {
    const { left, right, network, server } = await inTwoTabs();
    const ids = [...takeQuiz(left, 'g1a'), ...takeQuiz(right, 'g2a')];
    await pass();
    network.usually = () => ({ requestTakes: 100, replyTakes: 100 });
    await finished(Promise.all([left.refresh(), right.refresh()]));
    expect(eventIdsOn(server).sort()).toEqual(ids.sort());
    expect([shownIn(left), shownIn(right)]).toEqual([stateOn(server), stateOn(server)]);
  });

  it('send the answers of one that was closed', async () => {
    const { left, right, server } = await inTwoTabs();
    const ids = takeQuiz(left);
    await pass();
    left.kill();
    await finished(right.flush());
    expect(eventIdsOn(server)).toEqual(ids);
  });

  it('do not send again what the other has sent', async () => {
    const { left, right, server } = await inTwoTabs();
    const ids = takeQuiz(left);
    await pass();
    await finished(right.flush());
    await finished(left.flush());
    expect(eventIdsOn(server)).toEqual(ids);
    expect(left.outbox.queued()).toEqual([]);
    expect(shownIn(left)).toEqual(stateOn(server));
  });

  it('wait only briefly for one whose call hangs', async () => {
    const { left, right, network, server } = await inTwoTabs();
    const ids = takeQuiz(left);
    network.next('sync', { ...HANG, drop: 'reply' });
    void left.flush();
    await pass();
    ids.push(...takeQuiz(right, 'g2a'));
    void right.flush();
    await pass(3 * SECOND);
    expect(eventIdsOn(server)).toEqual(ids);

    await pass(MINUTE);
    await finished(left.flush());
    expect(eventIdsOn(server)).toEqual(ids);
    expect([syncFaultIn(left), syncFaultIn(right)]).toEqual([null, null]);
  });

  it.each([1, 2, 3])(
    'lose no answer when one is put to sleep at read %i of its turn',
    async (read) => {
      const { left, right, disk, network, server } = await inTwoTabs();
      const ids = takeQuiz(left);
      await pass();
      let reads = 0;
      disk.latency = () => (++reads === read ? 5 * SECOND : 0);
      const sleeper = right.flush();
      await pass();

      ids.push(...takeQuiz(left, 'g2a'));
      network.next('sync', { drop: 'request' });
      await finished(Promise.all([left.flush(), sleeper]));
      await finished(left.flush());
      expect(eventIdsOn(server)).toEqual(expect.arrayContaining(ids));
    },
  );

  it('lose no answer that one of them had no room to store', async () => {
    const { left, right, disk, network, server } = await inTwoTabs();
    // Room for a batch's list of ids, but not for an answer.
    disk.leaveRoomFor(280);
    const ids = takeQuiz(left);
    network.next('sync', { drop: 'request' });
    await finished(left.flush());
    expect(disk.keys('events')).toEqual([]);

    disk.leaveRoomFor(Infinity);
    ids.push(...takeQuiz(right, 'g2a'));
    await finished(right.flush());
    await finished(left.flush());
    expect(eventIdsOn(server).sort()).toEqual(ids.sort());
  });
});

describe('a browser that denies locks', () => {
  it('still gets the work done', async () => {
    const request = () => Promise.reject(new DOMException('Denied.', 'SecurityError'));
    expect(await tabTurns('sync', { request })(async () => 'done')).toBe('done');
  });
});
