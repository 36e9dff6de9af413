import { describe, expect, it } from 'vitest';
import { SECOND } from '@/domain/calendar';
import { HANG } from './testing/network';
import { inTwoTabs, onPhone, Phone, syncFaultIn } from './testing/phone';
import { eventIdsOn, preferencesOn } from './testing/server';
import { takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

const chosenIn = (app) => app.preferences.store.getState().chosen;

describe('a preference', () => {
  it('applies at once, and outlives a kill while offline', async () => {
    const { app, phone, network, server } = await onPhone();
    network.online = false;
    app.preferences.choose({ dailyMinutes: 45, examDate: null });
    expect(chosenIn(app)).toEqual({ dailyMinutes: 45, examDate: null });
    await finished(app.flush());

    const again = await phone.relaunch(app);
    expect(chosenIn(again)).toEqual({ dailyMinutes: 45, examDate: null });
    network.online = true;
    await finished(again.refresh());
    expect(preferencesOn(server)).toMatchObject({ dailyMinutes: 45, examDate: null });
  });

  it('is retried until it is written, holds up no answer, and is then left alone', async () => {
    const { app, phone, network, server } = await onPhone();
    const ids = takeQuiz(app);
    app.preferences.choose({ language: 'vi' });
    network.next('preferences', HANG);
    await finished(app.flush());
    expect(syncFaultIn(app)).toBe('timeout');
    expect(eventIdsOn(server)).toEqual(ids);

    await finished(app.flush());
    expect(preferencesOn(server)).toMatchObject({ language: 'vi' });
    await finished(app.flush());
    await finished((await phone.relaunch(app)).flush());
    expect(network.inputsOf('preferences')).toHaveLength(2);
  });

  it('survives a reply that left the server before it was chosen', async () => {
    const { app, network } = await onPhone();
    app.preferences.choose({ dailyMinutes: 10 });
    await finished(app.flush());
    network.next('home', { replyTakes: 5 * SECOND });
    const refreshing = app.refresh();
    await pass(SECOND);
    app.preferences.choose({ dailyMinutes: 60 });
    await finished(Promise.all([app.flush(), refreshing]));
    expect(chosenIn(app)).toEqual({ dailyMinutes: 60 });
  });

  it('changed while the last one is on its way ends as the later choice', async () => {
    const { app, network, server } = await onPhone();
    network.next('preferences', { requestTakes: 5 * SECOND });
    app.preferences.choose({ audioSpeed: 0.75 });
    void app.flush();
    await pass(SECOND);
    app.preferences.choose({ audioSpeed: 1.25 });
    await finished(app.flush());
    expect(preferencesOn(server)).toMatchObject({ audioSpeed: 1.25 });
  });

  it("from another device is taken up, without undoing this one's unsent choice", async () => {
    const { app, network, server } = await onPhone();
    const other = await new Phone(server, 'tablet').signIn();
    other.preferences.choose({ language: 'vi', dailyMinutes: 10 });
    await finished(other.flush());

    app.preferences.choose({ dailyMinutes: 60 });
    network.next('preferences', { drop: 'request' });
    await finished(app.refresh());
    expect(chosenIn(app)).toEqual({ language: 'vi', dailyMinutes: 60 });
  });

  it('chosen offline in one tab is not lost to a choice in another', async () => {
    const { left, right, browser, server } = await inTwoTabs();
    left.preferences.choose({ dailyMinutes: 60 });
    right.preferences.choose({ language: 'vi' });
    await pass();
    expect(chosenIn(await browser.signIn())).toEqual({ dailyMinutes: 60, language: 'vi' });
    expect(preferencesOn(server)).toMatchObject({ dailyMinutes: 60, language: 'vi' });
  });
});
