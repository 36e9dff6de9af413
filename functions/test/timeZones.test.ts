import { describe, expect, it } from 'vitest';
import { DAY, isoDateOf, MINUTE } from '@/domain/calendar';
import { todayOf } from '@/domain/learner';
import { currentStreak } from '@/domain/streaks';
import { costOf, inVietnam, signUp } from './testing/learners';

const signUpIn = (timeZone, time) => signUp({ timeZone, now: Date.parse(time) });

function studyAt(learner, time, minutes = 10) {
  learner.now = Date.parse(time);
  return learner.spend(minutes);
}

function arrive(learner, timeZone, time) {
  learner.now = Date.parse(time);
  return learner.openApp(timeZone);
}

const minutesByDate = ({ state }) =>
  Object.fromEntries(
    state.summary.openDays.map(({ day, activeMs }) => [isoDateOf(day), activeMs / MINUTE]),
  );

const zoneOf = ({ state }) => state.summary.zone.name;

describe('in Vietnam', () => {
  it('study on Monday at 20:00 and Tuesday at 06:00 is a streak of 2', async () => {
    const learner = await signUp();
    await studyAt(learner, '2027-01-04T20:00+07:00');
    await studyAt(learner, '2027-01-05T06:00+07:00');
    expect(currentStreak(learner)).toBe(2);
  });

  it('study across midnight is shared between the two days', async () => {
    const learner = await signUp();
    await studyAt(learner, '2027-01-04T23:54+07:00', 15);
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 6, '2027-01-05': 9 });
    expect(currentStreak(learner)).toBe(0);
  });
});

describe('travel', () => {
  it('east leaves past days as they were, and counts new study by the new dates', async () => {
    const learner = await signUp();
    await studyAt(learner, '2027-01-04T23:00+07:00');
    await arrive(learner, 'Asia/Tokyo', '2027-01-05T12:00+09:00');
    await studyAt(learner, '2027-01-06T00:30+09:00');
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 10, '2027-01-06': 10 });
  });

  it('does not move study that was done before the flight and synced after it', async () => {
    const learner = await signUp();
    await arrive(learner, 'Asia/Tokyo', '2027-01-05T12:00+09:00');
    const from = inVietnam('2027-01-04T23:00');
    await learner.spend(0, [{ type: 'timeStudied', from, to: from + 10 * MINUTE }]);
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 10 });
  });

  it('west does not reopen a day that was missed', async () => {
    const learner = await signUp();
    await studyAt(learner, '2027-01-04T20:00+07:00');
    await arrive(learner, 'America/Los_Angeles', '2027-01-05T17:00-08:00');
    await learner.spend(10);
    await studyAt(learner, '2027-01-06T23:00-08:00');
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 10, '2027-01-06': 20 });
    expect(currentStreak(learner)).toBe(1);
  });

  it('changes the zone at most once a week', async () => {
    const learner = await signUp();
    await arrive(learner, 'Asia/Tokyo', '2027-01-05T12:00Z');
    await arrive(learner, 'Australia/Sydney', '2027-01-12T11:59Z');
    expect(zoneOf(learner)).toBe('Asia/Tokyo');
    await arrive(learner, 'Australia/Sydney', '2027-01-12T12:00Z');
    expect(zoneOf(learner)).toBe('Australia/Sydney');
  });
});

describe('daylight saving', () => {
  it.each([
    [23, ['2027-03-13T23:45-05:00', '2027-03-14T23:45-04:00', '2027-03-15T00:05-04:00']],
    [25, ['2027-11-06T00:05-04:00', '2027-11-07T23:45-05:00', '2027-11-08T23:45-05:00']],
  ])('makes a day of %i hours one day of a streak', async (_, sittings) => {
    const learner = await signUpIn('America/New_York', '2027-01-04T09:00-05:00');
    for (const time of sittings) await studyAt(learner, time);
    expect(minutesByDate(learner)).toEqual(
      Object.fromEntries(sittings.map((time) => [time.slice(0, 10), 10])),
    );
    expect(currentStreak(learner)).toBe(3);
  });

  it('that ends at midnight keeps the repeated hour in its own day', async () => {
    const learner = await signUpIn('America/Santiago', '2027-01-04T09:40-03:00');
    await studyAt(learner, '2027-04-03T23:05-04:00');
    expect(minutesByDate(learner)).toEqual({ '2027-04-03': 10 });
  });

  it.each(['01-29', '01-31', '05-31', '08-31', '09-30', '10-31'])(
    'is followed for years by an account made on 2027-%s',
    async (date) => {
      const learner = await signUpIn('Europe/Berlin', `2027-${date}T00:30Z`);
      for (const time of [
        '2027-11-01T23:30+01:00',
        '2028-03-27T00:30+02:00',
        '2030-07-01T00:30+02:00',
      ]) {
        await arrive(learner, 'Europe/Berlin', time);
        expect(isoDateOf(todayOf(learner))).toBe(time.slice(0, 10));
      }
    },
  );

  it('is known months ahead to a phone that stays offline', async () => {
    const learner = await signUpIn('Europe/Berlin', '2027-01-04T09:00+01:00');
    learner.now = Date.parse('2027-06-01T00:30+02:00');
    expect(isoDateOf(todayOf(learner))).toBe('2027-06-01');
  });
});

describe("a zone's name", () => {
  it("is no change when it is an alias, and does not use up the week's change", async () => {
    const learner = await signUp({ timeZone: 'Asia/Ho_Chi_Minh' });
    for (const alias of ['Asia/Saigon', 'Asia/Ho_Chi_Minh', 'asia/saigon']) {
      expect(await costOf(learner, () => learner.openApp(alias))).toMatchObject({ writes: 0 });
    }
    await learner.openApp('Asia/Tokyo');
    expect(zoneOf(learner)).toBe('Asia/Tokyo');
  });

  it.each(['', 'Mars/Olympus', '+14:00'])('is ignored when it is "%s"', async (name) => {
    const learner = await signUp({ timeZone: 'Asia/Tokyo' });
    learner.now += 8 * DAY;
    await learner.openApp(name);
    expect(zoneOf(learner)).toBe('Asia/Tokyo');
  });

  it("that is unknown at sign-up gives Vietnam's days", async () => {
    const learner = await signUp({ timeZone: 'Mars/Olympus' });
    await studyAt(learner, '2027-01-04T23:55+07:00');
    expect(minutesByDate(learner)).toEqual({ '2027-01-04': 5, '2027-01-05': 5 });
  });
});
