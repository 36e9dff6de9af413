import { expiryOf } from '@/domain/access';
import { DAY } from '@/domain/calendar';
import { sectionOf, type Section } from '@/domain/exam';
import { ability } from './answers';
import type { VirtualLearner } from './virtualLearner';

/** A history that begins `daysAgo` and is played through the real rules. */
export interface Story {
  daysAgo: number;
  play(learner: VirtualLearner): Promise<unknown>;
}

const inSections = (shares: Record<Section, number>, gain = () => 0) =>
  ability((part) => (part ? shares[sectionOf(part)] + gain() : 0.9));

export async function everyDay(
  learner: VirtualLearner,
  days: number,
  live: (day: number) => Promise<unknown>,
) {
  const start = learner.now;
  for (let day = 0; day < days; day++) {
    learner.now = start + day * DAY;
    await live(day);
  }
}

const midPlan = (shares: Record<Section, number>): Story => ({
  daysAgo: 3,
  async play(learner) {
    const isRight = inSections(shares);
    await learner.sit({ kind: 'placement' }, isRight);
    await learner.setTarget(750);
    await everyDay(learner, 3, () => learner.doTodaysTasks(20, isRight));
  },
});

/** Studies daily and improves steadily, from about 400. */
export const steadyLearner = (days: number, dailyMinutes: number, target: number): Story => ({
  daysAgo: days,
  async play(learner) {
    let gain = 0;
    const isRight = inSections({ listening: 0.5, reading: 0.42 }, () => gain);
    await learner.sit({ kind: 'placement' }, isRight);
    await learner.setTarget(target);
    await everyDay(learner, days, async (day) => {
      gain = Math.min(0.4, day * 0.007);
      if (expiryOf(learner.state.summary) - learner.now < 5 * DAY)
        await learner.renew('access-180');
      await learner.doTodaysTasks(dailyMinutes, isRight);
    });
  },
});

export const STORIES = {
  'weak-listening': midPlan({ listening: 0.35, reading: 0.75 }),
  'weak-reading': midPlan({ listening: 0.75, reading: 0.35 }),
  'checkpoint-ready': {
    daysAgo: 1,
    async play(learner) {
      await learner.sit({ kind: 'placement' }, ability(0.45));
      await learner.setTarget(650);
      await learner.finishPlan(ability(0.75));
    },
  },
  'one-month': steadyLearner(30, 25, 750),
  // Access ends at midday on day 37, so study through day 28 leaves eight whole idle days.
  expired: {
    daysAgo: 40,
    async play(learner) {
      await learner.call('skipPlacement', null);
      await learner.setTarget(500);
      await learner.renew('access-30');
      await everyDay(learner, 29, () => learner.spend(12));
    },
  },
} satisfies Record<string, Story>;
