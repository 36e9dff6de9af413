import { describe, expect, it } from 'vitest';
import { expiryOf } from '@/domain/access';
import { DAY } from '@/domain/calendar';
import { reasonOf } from '@/domain/failure';
import { noticesIn, onPhone, shownIn, syncFaultIn } from './testing/phone';
import { stateOn } from './testing/server';
import { beginTest, handIn, pay } from './testing/study';
import { finished, pass, START } from './testing/time';

const TRIAL_END = START + 7 * DAY;
const daysBought = ({ summary }) => (expiryOf(summary) - TRIAL_END) / DAY;

async function payAndLoseSignal({ app, network }) {
  const receipt = await pay(app);
  network.online = false;
  expect(await finished(app.receipts.present(receipt).catch(reasonOf))).toBe('offline');
  network.online = true;
}

describe('a kill between paying and verifying', () => {
  it.each(['request', 'reply'])(
    'extends access once at the next launch, when the %s never arrived',
    async (drop) => {
      const { app, phone, disk, network, server } = await onPhone();
      network.next('renew', { drop, hang: true });
      app.receipts.present(await pay(app)).catch(reasonOf);
      await pass();
      app.kill();

      const again = await phone.signIn();
      expect([daysBought(stateOn(server)), daysBought(shownIn(again))]).toEqual([30, 30]);
      expect(noticesIn(again)).toMatchObject([{ kind: 'renewed', renewal: { periodDays: 30 } }]);
      expect(disk.keys('receipts')).toEqual([]);
    },
  );
});

describe('a receipt', () => {
  it('is kept while its store is unavailable, and holds up no other', async () => {
    const scene = await onPhone();
    await payAndLoseSignal(scene);
    await payAndLoseSignal(scene);
    scene.network.next('renew', { refuse: 'store-unavailable' });
    await finished(scene.app.flush());
    expect(syncFaultIn(scene.app)).toBe('store-unavailable');
    expect(daysBought(shownIn(scene.app))).toBe(30);

    await finished(scene.app.flush());
    expect(daysBought(shownIn(scene.app))).toBe(60);
  });

  it('is not held up by a paper that the server refuses', async () => {
    const { app, network } = await onPhone();
    handIn(app, await beginTest(app));
    await payAndLoseSignal({ app, network });
    network.next('submitTest', { refuse: 'bad-request' });
    await finished(app.flush());
    expect(daysBought(shownIn(app))).toBe(30);
  });

  it('is tried again even if the device had no room for it', async () => {
    const { app, disk, network } = await onPhone();
    disk.leaveRoomFor(0);
    await payAndLoseSignal({ app, network });
    await finished(app.flush());
    await finished(app.flush());
    expect(daysBought(shownIn(app))).toBe(30);
    expect(network.inputsOf('renew')).toHaveLength(1);
  });

  it.each([
    ['receipt-invalid', 'not a purchase'],
    ['receipt-of-another-account', JSON.stringify({ productId: 'month', accountId: 'minh' })],
  ])('is dropped when the answer is %s', async (reason, token) => {
    const { app, disk, server } = await onPhone();
    const receipt = { ...(await pay(app)), token };
    expect(await finished(app.receipts.present(receipt).catch(reasonOf))).toBe(reason);
    expect(disk.keys('receipts')).toEqual([]);
    expect(daysBought(stateOn(server))).toBe(0);
  });
});
