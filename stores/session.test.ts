import { describe, expect, it } from 'vitest';
import { MINUTE, SECOND } from '@/domain/calendar';
import { reasonOf } from '@/domain/failure';
import { onPhone, shownIn, syncFaultIn } from './testing/phone';
import { eventIdsOn, LAN, preferencesOn, stateOn } from './testing/server';
import { answerPaper, beginTest, handIn, pay, studyFor, takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

const TOPIC = { kind: 'vocab', id: 'v1' };

/** Leaves content, a frozen paper, a receipt, a preference and a queue on the device. */
async function leaveOneOfEverything(app, network) {
  await finished(app.content.open([TOPIC]));
  const attemptId = await beginTest(app);
  network.online = false;
  answerPaper(app, attemptId, [1, 3]);
  handIn(app, attemptId);
  await finished(app.receipts.present(await pay(app)).catch(reasonOf));
  app.preferences.choose({ dailyMinutes: 45 });
  const ids = takeQuiz(app);
  await finished(app.flush());
  network.online = true;
  return ids;
}

describe('a learner signs out with a queue and a call in flight, and another signs in', () => {
  async function afterHandingOver(fate) {
    const scene = await onPhone();
    const { app, phone, network } = scene;
    const ids = await leaveOneOfEverything(app, network);
    network.next('sync', { ...fate, requestTakes: 5 * SECOND });
    app.link.sendQueue().catch(reasonOf);
    await pass(SECOND);
    ids.push(...takeQuiz(app, 'g2a'));
    app.link.close();
    network.sent = [];
    const second = await phone.signIn('minh');
    await pass(MINUTE);
    return { ...scene, ids, second };
  }

  it('the second sees and sends none of it', async () => {
    const { second, network, server } = await afterHandingOver();
    await finished(second.flush());
    expect(network.sent).toMatchObject([{ op: 'home', accountId: 'minh' }]);
    expect(shownIn(second)).toEqual(stateOn(server, 'minh'));
    expect(shownIn(second).grammar.theory).toEqual({});
    expect(second.sittings.store.getState().tests).toEqual([]);
    expect(second.preferences.store.getState().chosen).toEqual({});
    network.online = false;
    expect(await finished(second.content.open([TOPIC]).catch(reasonOf))).toBe('offline');
  });

  it.each([
    ['arrived', {}],
    ['was lost', { drop: 'request' }],
  ])('it all syncs when the first returns, if that call %s', async (_, fate) => {
    const { phone, second, server, ids } = await afterHandingOver(fate);
    second.link.close();
    const first = await phone.signIn(LAN);
    expect(eventIdsOn(server)).toEqual(ids);
    expect(shownIn(first).questions.tests).toHaveLength(1);
    expect(phone.network.inputsOf('renew')).toHaveLength(1);
    expect(preferencesOn(server)).toMatchObject({ dailyMinutes: 45 });
  });

  it("a call that leaves under the second one's token is refused, and stays queued", async () => {
    const { app, phone, server } = await onPhone();
    takeQuiz(app);
    await phone.signIn('minh');
    await finished(app.flush());
    expect(syncFaultIn(app)).toBe('wrong-account');
    expect(eventIdsOn(server, 'minh')).toEqual([]);
    expect(app.outbox.queued()).toHaveLength(5);
  });
});

describe('deleting the account', () => {
  it('leaves nothing on the device or the server', async () => {
    const { app, disk, network, server } = await onPhone();
    await leaveOneOfEverything(app, network);
    await finished(app.deleteAccount());
    expect(disk.keys()).toEqual([]);
    expect([...server.documents.keys()]).toEqual([]);
  });

  it('leaves nothing of a download or a screen that was still at work', async () => {
    const { app, disk } = await onPhone();
    disk.latency = () => 100;
    await finished(app.content.open([TOPIC]));
    await finished(app.deleteAccount());
    await studyFor(app, 1);
    await pass(MINUTE);
    expect(disk.keys()).toEqual([]);
  });

  it('is not undone by a preference that was waiting to be sent', async () => {
    const { app, server } = await onPhone();
    app.preferences.choose({ language: 'vi' });
    await finished(app.deleteAccount());
    await finished(app.flush());
    expect([...server.documents.keys()]).toEqual([]);
  });

  it("leaves another learner's data as it was", async () => {
    const { app, phone, disk, network } = await onPhone();
    await leaveOneOfEverything(app, network);
    app.link.close();
    const before = new Map(disk.values);

    const leaver = await phone.signIn(LAN.slice(0, -1));
    await leaveOneOfEverything(leaver, network);
    await finished(leaver.deleteAccount());
    expect(disk.values).toEqual(before);
  });

  it.each(['request', 'reply'])('can be tried again when the %s is lost', async (drop) => {
    const { app, disk, network } = await onPhone();
    await leaveOneOfEverything(app, network);
    const before = new Map(disk.values);
    network.next('deleteAccount', { drop });
    expect(await finished(app.deleteAccount().catch(reasonOf))).toBe('unreachable');
    expect(disk.values).toEqual(before);

    await finished(app.deleteAccount());
    expect(disk.keys()).toEqual([]);
  });
});
