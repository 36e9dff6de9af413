export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar date, counted from 1970-01-01. */
export type Day = number;

/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

/** Epoch milliseconds; `to` is excluded. */
export interface Period {
  from: number;
  to: number;
}

/** The learner's UTC offset from an instant on. Lists are in time order and never empty. */
export interface ZoneOffset {
  from: number;
  minutes: number;
}

export const lengthOf = ({ first, last }: DayRange) => last - first + 1;

export function offsetAt(instant: number, offsets: readonly ZoneOffset[]) {
  return offsets.reduce((current, next) => (next.from <= instant ? next : current));
}

export const dayOf = (instant: number, offsets: readonly ZoneOffset[]): Day =>
  Math.floor((instant + offsetAt(instant, offsets).minutes * MINUTE) / DAY);

/** Cuts a period at each local midnight and each change of offset. */
export function splitByDay({ from, to }: Period, offsets: readonly ZoneOffset[]) {
  const pieces: (Period & { day: Day })[] = [];
  for (let start = from; start < to;) {
    const day = dayOf(start, offsets);
    const midnight = (day + 1) * DAY - offsetAt(start, offsets).minutes * MINUTE;
    const nextChange = offsets.find((offset) => offset.from > start)?.from ?? Infinity;
    const end = Math.min(to, midnight, nextChange);
    pieces.push({ day, from: start, to: end });
    start = end;
  }
  return pieces;
}

/** `2027-01-31` */
export const isoDateOf = (day: Day) => new Date(day * DAY).toISOString().slice(0, 10);

export const dayOfIsoDate = (isoDate: string): Day => Date.parse(isoDate) / DAY;

/** `2027-01` */
export const monthOf = (day: Day) => isoDateOf(day).slice(0, 7);

export function daysOfMonth(month: string): DayRange {
  const first = dayOfIsoDate(`${month}-01`);
  return { first, last: dayOfIsoDate(`${monthOf(first + 31)}-01`) - 1 };
}

/** Monday is 0. */
export const weekdayOf = (day: Day) => (day + 3) % 7;
