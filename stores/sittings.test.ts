import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@/domain/calendar';
import { times } from '@/domain/lists';
import { poolTallies } from '@/domain/scoring';
import { msLeftIn } from '@/domain/sitting';
import { inTwoTabs, noticesIn, onPhone, Phone, shownIn, syncFaultIn } from './testing/phone';
import { stateOn } from './testing/server';
import { answerPaper, beginTest, handIn } from './testing/study';
import { finished, pass } from './testing/time';

async function atQuestion12() {
  const scene = await onPhone();
  const attemptId = await beginTest(scene.app);
  answerPaper(scene.app, attemptId, [1, 11]);
  scene.app.sittings.act(attemptId, { type: 'turn', page: 11 });
  await pass();
  return { ...scene, attemptId };
}

async function marksOf(app, attemptId) {
  const { tallies, blanks } = await finished(app.sittings.resultOf(attemptId));
  return { right: poolTallies(tallies).correct, blanks };
}

describe('a test killed at question 12 of 40', () => {
  it('comes back offline with its answers, flags, position, clips and time left', async () => {
    const { app, phone, network, attemptId } = await atQuestion12();
    app.sittings.act(attemptId, { type: 'flag', questionId: 'placement-1-p2-q1' });
    app.sittings.act(attemptId, { type: 'hear', groupId: 'placement-1-p3-q4', position: 17 });
    app.sittings.act(attemptId, { type: 'spend', ms: 6 * MINUTE });
    const before = app.sittings.find(attemptId);
    network.online = false;
    await pass(HOUR);

    const { paper, sitting } = (await phone.relaunch(app)).sittings.find(attemptId);
    expect({ paper, sitting }).toEqual(before);
    expect(Object.keys(sitting.answers)).toHaveLength(11);
    expect(sitting.page).toBe(11);
    expect(msLeftIn(paper, sitting)).toBe(14 * MINUTE);
  });

  it('goes on when it is started again, and starts afresh after a day', async () => {
    const { app, phone, disk, attemptId } = await atQuestion12();
    const again = await phone.relaunch(app);
    expect(await beginTest(again)).toBe(attemptId);
    expect(again.sittings.find(attemptId).sitting.page).toBe(11);

    await pass(DAY + MINUTE);
    expect(again.sittings.find(await beginTest(again)).sitting.answers).toEqual({});
    expect(disk.keys(attemptId)).toEqual([]);
  });
});

describe('a test whose time runs out offline', () => {
  async function frozenOffline() {
    const scene = await atQuestion12();
    scene.network.online = false;
    scene.app.sittings.act(scene.attemptId, { type: 'spend', ms: 20 * MINUTE });
    await finished(scene.app.flush());
    await pass(2 * DAY);
    scene.network.online = true;
    return scene;
  }

  it('is scored once on reconnecting, with every answer given in time', async () => {
    const { app, phone, disk, network, server, attemptId } = await frozenOffline();
    const again = await phone.relaunch(app);
    answerPaper(again, attemptId, [12, 40]);
    network.next('submitTest', { drop: 'reply' });
    await finished(again.refresh());
    expect(syncFaultIn(again)).toBe('unreachable');
    await finished(again.refresh());

    expect(disk.keys(attemptId)).toEqual([]);
    expect(await marksOf(again, attemptId)).toEqual({ right: 11, blanks: 29 });
    expect(stateOn(server).questions.tests).toHaveLength(1);
    expect(shownIn(again)).toEqual(stateOn(server));
  });

  it.each(times(6, (count) => count))(
    'is scored once when the app is killed %i writes after the reply',
    async (count) => {
      const { app, phone, server, attemptId } = await frozenOffline();
      app.killAfterChanges(count);
      void app.flush();
      await pass();
      expect(app.isDead()).toBe(true);

      const again = await phone.signIn();
      expect(again.sittings.find(attemptId)).toBeUndefined();
      expect(await marksOf(again, attemptId)).toEqual({ right: 11, blanks: 29 });
      expect(stateOn(server).questions.tests).toHaveLength(1);
    },
  );

  it('is still scored if a new attempt begins first', async () => {
    const { app, attemptId } = await frozenOffline();
    const newer = await beginTest(app);
    await finished(app.flush());
    expect(await marksOf(app, attemptId)).toEqual({ right: 11, blanks: 29 });
    expect(app.sittings.find(newer)).toBeDefined();
  });

  it('gives way to a newer attempt from another device, and the learner is told', async () => {
    const { app, server, attemptId } = await frozenOffline();
    const other = await new Phone(server, 'tablet').signIn();
    const newer = await beginTest(other);
    handIn(other, newer);
    await finished(other.flush());

    await finished(app.refresh());
    expect(noticesIn(app)).toMatchObject([{ error: { reason: 'attempt-superseded' } }]);
    expect(app.sittings.find(attemptId)).toBeUndefined();
    expect(stateOn(server).questions.tests).toMatchObject([{ attemptId: newer }]);
    expect(syncFaultIn(app)).toBeNull();
  });
});

describe('a paper that is handed in', () => {
  it('has one result when two devices submit it at once', async () => {
    const { app, server, attemptId } = await atQuestion12();
    const other = await new Phone(server, 'tablet').signIn();
    expect(await beginTest(other)).toBe(attemptId);
    const submit = (device) => (handIn(device, attemptId), device.sittings.resultOf(attemptId));
    const [first, second] = await finished(Promise.all([app, other].map(submit)));
    expect(second).toEqual(first);
    expect(stateOn(server).questions.tests).toHaveLength(1);
  });

  it('is kept if the server refuses it, and holds up no other', async () => {
    const { app, network, server, attemptId } = await atQuestion12();
    handIn(app, attemptId);
    const partTest = await beginTest(app, { kind: 'part', formId: 'full-1', part: 5 });
    answerPaper(app, partTest, [1, 7]);
    handIn(app, partTest);
    network.next('submitTest', { refuse: 'bad-request' });
    await finished(app.flush());

    expect(syncFaultIn(app)).toBe('bad-request');
    expect(app.sittings.find(attemptId)).toBeDefined();
    expect(stateOn(server).questions.slots['full-1-part-5'].best).toBe(7);
  });

  it('carries the answers given, and changed, after the device filled up', async () => {
    const { app, disk, attemptId } = await atQuestion12();
    disk.caps.total = 0;
    answerPaper(app, attemptId, [1, 2], 'wrong');
    answerPaper(app, attemptId, [12, 40]);
    handIn(app, attemptId);
    expect(await marksOf(app, attemptId)).toEqual({ right: 38, blanks: 0 });
    expect(noticesIn(app)).toMatchObject([{ error: { reason: 'storage-full' } }]);
  });
});

describe('one test open in two tabs', () => {
  it("is scored with both tabs' answers, and the later one where they differ", async () => {
    const { left, right } = await inTwoTabs();
    const attemptId = await beginTest(left);
    answerPaper(left, attemptId, [1, 5], 'wrong');
    await beginTest(right);
    answerPaper(left, attemptId, [1, 10]);
    answerPaper(right, attemptId, [11, 20]);
    await pass();
    handIn(right, attemptId);
    expect(await marksOf(right, attemptId)).toEqual({ right: 20, blanks: 20 });
  });

  it('stays handed in, though the clock runs on in the other tab', async () => {
    const { left, right, browser, server } = await inTwoTabs();
    const attemptId = await beginTest(left);
    await beginTest(right);
    handIn(left, attemptId);
    await pass(MINUTE);
    right.sittings.act(attemptId, { type: 'spend', ms: MINUTE });
    await pass(2 * DAY);

    await browser.signIn();
    expect(stateOn(server).questions.tests).toMatchObject([{ attemptId }]);
  });
});
