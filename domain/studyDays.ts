import { DAY, MINUTE, splitByDay, type Day, type Period } from './calendar';
import type { LearnerDraft } from './learner';
import { sortedBy, sumOf } from './lists';
import type { LearnerState } from './state';
import { extendStreak } from './streaks';

export const STUDY_DAY_MINUTES = 10;
/** Study time that arrives later than this is dropped. */
export const LATE_STUDY_LIMIT = 30 * DAY;
/** A day remembers its spans, to tell what another device has already counted. */
const SPANS_PER_DAY = 16;

const durationOf = ({ from, to }: Period) => to - from;

const covering = (spans: Period[]): Period => ({
  from: Math.min(...spans.map(({ from }) => from)),
  to: Math.max(...spans.map(({ to }) => to)),
});

export const isStudyDay = (activeMs: number) => activeMs >= STUDY_DAY_MINUTES * MINUTE;

export const activeMsOn = ({ summary }: LearnerState, day: Day) =>
  summary.openDays.find((open) => open.day === day)?.activeMs ?? 0;

/** Past the limit, the narrowest gap closes: it earns nothing, and no time can count twice. */
function bounded(unordered: Period[]) {
  const spans = sortedBy(unordered, ({ from }) => from);
  if (spans.length <= SPANS_PER_DAY) return spans;
  const gaps = spans.map(({ to }, index) => (spans[index + 1]?.from ?? Infinity) - to);
  const narrowest = gaps.indexOf(Math.min(...gaps));
  spans.splice(narrowest, 2, covering(spans.slice(narrowest, narrowest + 2)));
  return spans;
}

function addSpan(draft: LearnerDraft, day: Day, span: Period) {
  const { openDays } = draft.state.summary;
  let record = openDays.find((open) => open.day === day);
  if (!record) openDays.push((record = { day, activeMs: 0, spans: [] }));

  const touches = ({ from, to }: Period) => from <= span.to && to >= span.from;
  const touched = record.spans.filter(touches);
  const merged = covering([span, ...touched]);
  const spans = [merged, ...record.spans.filter((other) => !touches(other))];
  const countedBefore = isStudyDay(record.activeMs);
  record.activeMs += durationOf(merged) - sumOf(touched, durationOf);
  record.spans = bounded(spans);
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
