import { DAY, offsetAt } from './calendar';
import { settleIdleDays } from './idleCredit';
import { localDay, type LearnerDraft } from './learner';
import { LATE_STUDY_LIMIT } from './studyDays';

/** Keeps the summary bounded: days that can no longer change leave it for the monthly log. */
export function closeOldDays(draft: LearnerDraft) {
  const { summary } = draft.state;
  const limit = draft.now - LATE_STUDY_LIMIT;
  const lastClosed = localDay(draft, limit) - 1;
  if (lastClosed <= summary.idle.settledThrough) return;

  settleIdleDays(draft, lastClosed);
  for (const { day, activeMs } of summary.openDays) {
    if (day <= lastClosed) draft.journal.closedDays.push({ day, activeMs });
  }
  summary.openDays = summary.openDays.filter(({ day }) => day > lastClosed);
  summary.streaks = summary.streaks.filter(({ last }) => last >= lastClosed);

  const beforeOpenDays = limit - 2 * DAY;
  const { access, zone } = summary;
  summary.access = access.filter(
    ({ to }, index) => to > beforeOpenDays || index === access.length - 1,
  );
  const oldestNeeded = offsetAt(beforeOpenDays, zone.offsets).from;
  zone.offsets = zone.offsets.filter(({ from }) => from >= oldestNeeded);
}
