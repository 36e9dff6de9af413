import { extendAccess } from './access';
import { lengthOf, type Day, type DayRange } from './calendar';
import { localDay, todayOf, type Learner, type LearnerDraft } from './learner';
import { pushBounded, sumOf } from './lists';

export const IDLE_RUN_DAYS = 7;
const APPLIED_CREDITS_SHOWN = 12;

/** Runs of days that lay wholly inside access and were not study days. */
function idleRuns(learner: Learner, through: Day): DayRange[] {
  const { access, streaks, idle } = learner.state.summary;
  const wholeDays = access.map(({ from, to }) => ({
    first: localDay(learner, from - 1) + 1,
    last: localDay(learner, to) - 1,
  }));
  const runs = idle.settledRuns.map((run) => ({ ...run }));
  for (let day = idle.settledThrough + 1; day <= through; day++) {
    const holdsDay = ({ first, last }: DayRange) => first <= day && day <= last;
    if (!wholeDays.some(holdsDay) || streaks.some(holdsDay)) continue;
    const latest = runs.at(-1);
    if (latest?.last === day - 1) latest.last = day;
    else runs.push({ first: day, last: day });
  }
  return runs;
}

const earnsCredit = ({ state }: Learner, run: DayRange) =>
  lengthOf(run) >= IDLE_RUN_DAYS && run.last > state.summary.idle.creditedThrough;

/** The days that the next renewal will add. */
export function pendingCredits(learner: Learner): DayRange[] {
  const firstUncredited = learner.state.summary.idle.creditedThrough + 1;
  return idleRuns(learner, todayOf(learner) - 1)
    .filter((run) => earnsCredit(learner, run))
    .map(({ first, last }) => ({ first: Math.max(first, firstUncredited), last }));
}

export const pendingCreditDays = (learner: Learner) => sumOf(pendingCredits(learner), lengthOf);

/** Fixes the runs up to a day that late study can no longer reach. */
export function settleIdleDays(draft: LearnerDraft, through: Day) {
  const { idle } = draft.state.summary;
  idle.settledRuns = idleRuns(draft, through).filter(
    (run) => run.last === through || earnsCredit(draft, run),
  );
  idle.settledThrough = through;
}

export function renewAccess(draft: LearnerDraft, periodDays: number) {
  const { idle } = draft.state.summary;
  const credits = pendingCredits(draft);
  for (const credit of credits) {
    pushBounded(idle.applied, { ...credit, appliedAt: draft.now }, APPLIED_CREDITS_SHOWN);
    idle.creditedThrough = credit.last;
  }
  extendAccess(draft, periodDays + sumOf(credits, lengthOf));
}
