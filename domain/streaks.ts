import { lengthOf, type Day } from './calendar';
import { todayOf, type Learner, type LearnerDraft } from './learner';
import { distinct } from './lists';
import { postPoints } from './points';

/** Joins a new study day to the streaks on either side, and pays the tiers that neither was paid. */
export function extendStreak(draft: LearnerDraft, day: Day) {
  const { summary } = draft.state;
  const joined = summary.streaks.filter(({ first, last }) => last === day - 1 || first === day + 1);
  const streak = {
    first: Math.min(day, ...joined.map(({ first }) => first)),
    last: Math.max(day, ...joined.map(({ last }) => last)),
    paidTiers: distinct(joined.flatMap(({ paidTiers }) => [...paidTiers])),
  };
  for (const { days, points } of draft.catalog.config.streakTiers) {
    if (days > lengthOf(streak) || streak.paidTiers.includes(days)) continue;
    streak.paidTiers.push(days);
    postPoints(draft, points, { reason: 'streak', streakLength: days });
    summary.lastReward = { day: todayOf(draft), points, streakLength: days };
  }
  summary.streaks = [...summary.streaks.filter((other) => !joined.includes(other)), streak];
}

/** A streak is alive while its last day is today or yesterday. */
export function currentStreak(learner: Learner) {
  const alive = learner.state.summary.streaks.find(({ last }) => last >= todayOf(learner) - 1);
  return alive ? lengthOf(alive) : 0;
}
