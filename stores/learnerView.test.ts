import { describe, expect, it } from 'vitest';
import { hasAccess } from '@/domain/access';
import { DAY, HOUR, MINUTE } from '@/domain/calendar';
import { grammarStepStates } from '@/domain/progress';
import { noticesIn, onPhone, Phone, shownIn } from './testing/phone';
import { startServer, stateOn } from './testing/server';
import { record, runOf, studyFor, takeQuiz } from './testing/study';
import { finished, pass } from './testing/time';

async function onTwoDevices() {
  const scene = await onPhone();
  return { ...scene, other: await new Phone(scene.server, 'tablet').signIn() };
}

describe('on two devices', () => {
  it('a later 60% leaves the best at 90%, and relocks nothing', async () => {
    const { app, other, server } = await onTwoDevices();
    takeQuiz(app, 'g1a', 5);
    record(app, runOf(app, 'practice', 'g1a', 9));
    await finished(app.flush());
    await pass(HOUR);
    takeQuiz(other, 'g1a', 3);
    record(other, runOf(other, 'practice', 'g1a', 6));
    await finished(other.flush());
    await finished(app.refresh());

    for (const state of [stateOn(server), shownIn(app), shownIn(other)]) {
      expect(state.grammar.practice.g1a).toMatchObject({ bestPct: 90, latestPct: 60 });
      expect(state.grammar.theory.g1a).toMatchObject({ bestPct: 100, latestPct: 60 });
      expect(grammarStepStates(state, 'g1a')).toMatchObject({ theory: 'done', practice: 'done' });
    }
  });

  it('two targets saved at once leave one active milestone, and lose no answer', async () => {
    const { app, other, server } = await onTwoDevices();
    await finished(app.link.decide('skipPlacement', null));
    takeQuiz(app, 'g1a');
    takeQuiz(other, 'g2a');
    await finished(
      Promise.all([
        app.link.decide('setTarget', { changeId: 'one', target: 500 }),
        other.link.decide('setTarget', { changeId: 'another', target: 600 }),
      ]),
    );
    await finished(Promise.all([app.refresh(), other.refresh()]));

    const { summary, grammar } = stateOn(server);
    expect(summary.milestones.filter(({ plan }) => plan)).toHaveLength(1);
    expect(summary.milestones.at(-1).toScore).toBe(summary.target);
    expect(Object.keys(grammar.theory).sort()).toEqual(['g1a', 'g2a']);
    expect([shownIn(app), shownIn(other)]).toEqual([stateOn(server), stateOn(server)]);
  });
});

describe('a clock that is a year ahead', () => {
  it('is corrected by the server, also after a launch offline', async () => {
    const phone = new Phone(startServer());
    phone.clockAhead = 365 * DAY;
    const app = await phone.relaunch(await phone.signIn());
    expect(app.view.now()).toBe(Date.now());
    expect(hasAccess(app.view.store.getState().learner)).toBe(true);
  });

  it('does not keep its result the latest', async () => {
    const { app, other, phone, server } = await onTwoDevices();
    phone.clockAhead = 365 * DAY;
    takeQuiz(app, 'g1a', 1);
    await finished(app.flush());
    await pass(MINUTE);
    takeQuiz(other, 'g1a', 3);
    await finished(other.flush());
    expect(stateOn(server).grammar.theory.g1a).toMatchObject({
      latestPct: 60,
      updatedAt: Date.now(),
    });
  });

  it('earns no study day and no points', async () => {
    const { app, phone, server } = await onPhone();
    for (const days of [365, 366, 367]) {
      phone.clockAhead = days * DAY;
      await studyFor(app, 10);
    }
    await finished(app.flush());
    expect(stateOn(server).summary).toMatchObject({ points: 0, streaks: [], openDays: [] });
    expect(shownIn(app)).toEqual(stateOn(server));
  });
});

describe('points earned offline', () => {
  it('are announced at once, and not again when they sync', async () => {
    const { app, server } = await onPhone();
    await studyFor(app, 10);
    expect(noticesIn(app)).toMatchObject([{ kind: 'pointsEarned', points: 5, streakLength: 1 }]);
    app.notices.dismiss(noticesIn(app)[0]);

    await finished(app.flush());
    await studyFor(app, 1);
    expect(noticesIn(app)).toEqual([]);
    expect(stateOn(server).summary.points).toBe(5);
  });
});
