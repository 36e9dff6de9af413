import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  DAY,
  dayOf,
  dayOfIsoDate,
  daysOfMonth,
  HOUR,
  isoDateOf,
  lengthOf,
  monthOf,
  splitByDay,
  weekdayOf,
} from './calendar';
import { NEW_YORK, VIETNAM } from './testing/learner';
import { between, check } from './testing/properties';

const NEW_YEAR = Date.parse('2027-01-01');
const anyInstant = between(0, 365 * 96).map((quarters) => NEW_YEAR + (quarters * HOUR) / 4);

describe('the local date', () => {
  it.each([
    ['Asia/Ho_Chi_Minh', VIETNAM],
    ['America/New_York', NEW_YORK],
  ])('in %s is the one that the zone database gives', (timeZone, offsets) => {
    const dates = new Intl.DateTimeFormat('sv', { timeZone });
    check(
      fc.property(anyInstant, between(-1, 0), (instant, nudge) => {
        expect(isoDateOf(dayOf(instant + nudge, offsets))).toBe(dates.format(instant + nudge));
      }),
    );
  });

  it.each([
    ['2027-03-14', 23],
    ['2027-06-01', 24],
    ['2027-11-07', 25],
  ])('%s lasts %i hours in New York', (date, hours) => {
    const pieces = splitByDay({ from: NEW_YEAR, to: NEW_YEAR + 365 * DAY }, NEW_YORK).filter(
      ({ day }) => isoDateOf(day) === date,
    );
    expect(pieces.at(-1).to - pieces[0].from).toBe(hours * HOUR);
  });
});

describe('a period that is split by day', () => {
  it('loses no time, and each piece lies on one date, even across a change of zone', () => {
    const anyOffset = between(-24, 28).map((halfHours) => halfHours * 30);
    const anySpan = between(1, 72).map((hours) => hours * HOUR);
    check(
      fc.property(anyInstant, anySpan, anySpan, anyOffset, (from, length, flight, minutes) => {
        const offsets = [...VIETNAM, { from: from + flight, minutes }];
        const pieces = splitByDay({ from, to: from + length }, offsets);
        const [starts, ends] = ['from', 'to'].map((end) => pieces.map((piece) => piece[end]));
        expect([from, ...ends]).toEqual([...starts, from + length]);
        for (const piece of pieces) {
          expect(dayOf(piece.from, offsets)).toBe(piece.day);
          expect(dayOf(piece.to - 1, offsets)).toBe(piece.day);
        }
      }),
    );
  });
});

describe('the month calendar', () => {
  it.each([
    ['2027-01', 31, 'Friday'],
    ['2027-02', 28, 'Monday'],
    ['2027-08', 31, 'Sunday'],
    ['2027-12', 31, 'Wednesday'],
    ['2028-02', 29, 'Tuesday'],
  ])('of %s has %i days from a %s', (month, length, weekday) => {
    const week = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
    const days = daysOfMonth(month);
    expect(days.first).toBe(dayOfIsoDate(`${month}-01`));
    expect(monthOf(days.last)).toBe(month);
    expect(lengthOf(days)).toBe(length);
    expect(week[weekdayOf(days.first)]).toBe(weekday);
  });
});
