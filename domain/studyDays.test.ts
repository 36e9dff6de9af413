import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, isoDateOf, MINUTE, SECOND } from './calendar';
import { todayOf } from './learner';
import { times } from './lists';
import { currentStreak } from './streaks';
import { activeMsOn } from './studyDays';
import { apply, inVietnam, SIGN_UP, signUp, waitDays } from './testing/learner';
import { between, check } from './testing/properties';
import { reportStudy, studyFor } from './testing/study';

const minutesByDate = ({ state }) =>
  Object.fromEntries(
    state.summary.openDays.map(({ day, activeMs }) => [isoDateOf(day), activeMs / MINUTE]),
  );

function onTheFirstEvening() {
  const learner = signUp();
  learner.now += 12 * HOUR;
  return learner;
}

describe('a study day', () => {
  it('is not made by 9 min 59 s, but is by one second more', () => {
    const learner = signUp();
    studyFor(learner, 9 * MINUTE + 59 * SECOND);
    expect([currentStreak(learner), learner.state.summary.points]).toEqual([0, 0]);
    learner.now += 5 * HOUR;
    studyFor(learner, SECOND);
    expect([currentStreak(learner), learner.state.summary.points]).toEqual([1, 5]);
  });

  it('is not made by two devices for the same six minutes', () => {
    const learner = onTheFirstEvening();
    times(2, () => reportStudy(learner, SIGN_UP, 6 * MINUTE));
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 6 });
    expect(currentStreak(learner)).toBe(0);
  });

  it('is not made by two devices for the same forty short spells', () => {
    const learner = onTheFirstEvening();
    times(80, (index) => reportStudy(learner, SIGN_UP + (index % 40) * MINUTE, 12 * SECOND));
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 8 });
  });

  it('is not made by twelve minutes that straddle local midnight', () => {
    const learner = signUp();
    learner.now = inVietnam('2027-01-04 23:53');
    studyFor(learner, 12 * MINUTE);
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 7, '2027-01-05': 5 });
    expect(currentStreak(learner)).toBe(0);
  });
});

describe('active time', () => {
  it('counts each minute once, however the reports overlap and in whatever order', () => {
    const anyReports = fc.array(fc.tuple(between(0, 120), between(1, 20)), { maxLength: 16 });
    const property = fc.property(anyReports, (reports) => {
      const learner = onTheFirstEvening();
      for (const [start, length] of reports) {
        reportStudy(learner, SIGN_UP + start * MINUTE, length * MINUTE);
      }
      const minutes = new Set(
        reports.flatMap(([start, length]) => times(length, (i) => start + i)),
      );
      expect(activeMsOn(learner.state, todayOf(learner))).toBe(minutes.size * MINUTE);
    });
    check(property, 100);
  });

  it('adds up over hundreds of glances, without storing each', () => {
    const learner = onTheFirstEvening();
    times(300, (index) => reportStudy(learner, SIGN_UP + index * MINUTE, 2 * SECOND));
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 10 });
    expect(JSON.stringify(learner.state.summary.openDays).length).toBeLessThan(2000);
  });

  it('counts only from sign-up until now', () => {
    const learner = signUp();
    learner.now += 4 * MINUTE;
    reportStudy(learner, SIGN_UP - 3 * DAY, 6 * DAY);
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 4 });
  });

  it.each([
    ['from a clock that is a year ahead', SIGN_UP + 365 * DAY, HOUR],
    ['that ends before it begins', SIGN_UP + 2 * HOUR, -HOUR],
  ])('%s earns nothing', (_, from, length) => {
    const learner = onTheFirstEvening();
    reportStudy(learner, from, length);
    expect(minutesByDate(learner)).toEqual({});
    expect(learner.state.summary.points).toBe(0);
  });

  it('is dropped as far as it is over 30 days old', () => {
    const learner = signUp();
    waitDays(learner, 31);
    reportStudy(learner, SIGN_UP, HOUR);
    reportStudy(learner, SIGN_UP + DAY - 20 * MINUTE, 35 * MINUTE);
    expect(minutesByDate(learner)).toEqual({ '2027-01-05': 15 });
  });

  it('from before a flight keeps its date, even when it syncs after landing', () => {
    const learner = signUp({ now: SIGN_UP - 90 * DAY });
    learner.now = inVietnam('2027-01-05 01:00');
    studyFor(learner, 10 * MINUTE);
    learner.now = Date.parse('2027-01-07T12:00Z');
    apply(learner, ({ state, now }) => state.summary.zone.offsets.push({ from: now, minutes: 0 }));
    learner.now = Date.parse('2027-01-07T22:00Z');
    studyFor(learner, 10 * MINUTE);
    waitDays(learner, 1);
    reportStudy(learner, inVietnam('2027-01-06 01:00'));
    expect(minutesByDate(learner)).toEqual({
      '2027-01-05': 10,
      '2027-01-06': 10,
      '2027-01-07': 10,
    });
    expect(currentStreak(learner)).toBe(3);
  });
});
