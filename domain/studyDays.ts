import { DAY, MINUTE, splitByDay, type Day, type Period } from './calendar';
import type { LearnerDraft } from './learner';
import { sortedBy, sumOf } from './lists';
import type { LearnerState } from './state';
import { extendStreak } from './streaks';

export const STUDY_DAY_MINUTES = 10;
/** Study time that arrives later than this is dropped. */
export const LATE_STUDY_LIMIT = 30 * DAY;
/** A day remembers its longest spans, to tell what another device has already counted. */
const SPANS_PER_DAY = 16;

const durationOf = ({ from, to }: Period) => to - from;

export const isStudyDay = (activeMs: number) => activeMs >= STUDY_DAY_MINUTES * MINUTE;

export const activeMsOn = ({ summary }: LearnerState, day: Day) =>
  summary.openDays.find((open) => open.day === day)?.activeMs ?? 0;

function addSpan(draft: LearnerDraft, day: Day, span: Period) {
  const { openDays } = draft.state.summary;
  let record = openDays.find((open) => open.day === day);
  if (!record) openDays.push((record = { day, activeMs: 0, spans: [] }));

  const touches = ({ from, to }: Period) => from <= span.to && to >= span.from;
  const touched = record.spans.filter(touches);
  const merged = {
    from: Math.min(span.from, ...touched.map(({ from }) => from)),
    to: Math.max(span.to, ...touched.map(({ to }) => to)),
  };
  const spans = [merged, ...record.spans.filter((other) => !touches(other))];
  const countedBefore = isStudyDay(record.activeMs);
  record.activeMs += durationOf(merged) - sumOf(touched, durationOf);
  record.spans = sortedBy(spans, (other) => -durationOf(other)).slice(0, SPANS_PER_DAY);
  if (!countedBefore && isStudyDay(record.activeMs)) extendStreak(draft, day);
}

export function addStudyTime(draft: LearnerDraft, { from, to }: Period) {
  const { summary } = draft.state;
  const believable = {
    from: Math.max(from, summary.createdAt, draft.now - LATE_STUDY_LIMIT),
    to: Math.min(to, draft.now),
  };
  for (const { day, ...span } of splitByDay(believable, summary.zone.offsets)) {
    addSpan(draft, day, span);
  }
}
