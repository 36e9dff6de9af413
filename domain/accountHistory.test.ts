import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { expiryOf } from './access';
import { DAY, HOUR, MINUTE } from './calendar';
import { closeOldDays } from './closeOldDays';
import { pendingCredits, renewAccess } from './idleCredit';
import { sumOf, times } from './lists';
import { redeemPoints } from './points';
import { currentStreak } from './streaks';
import { apply, refusalOf, signUp } from './testing/learner';
import { between, check } from './testing/properties';
import { reportStudy } from './testing/study';

const dateOf = (instant) => Math.floor((instant + 7 * HOUR) / DAY);
const startOf = (date) => date * DAY - 7 * HOUR;

/** The rules again for Vietnam, in the plainest way: minute by minute, forgetting nothing. */
function fullRecord(learner) {
  const signedUpAt = learner.now;
  const periods = [{ from: signedUpAt, to: signedUpAt + 7 * DAY }];
  const minutesByDate = new Map();
  const credited = new Set();
  const wasStudied = (date) => minutesByDate.get(date)?.size >= 10;
  const isIdle = (date) =>
    !wasStudied(date) &&
    periods.some(({ from, to }) => from <= startOf(date) && startOf(date + 1) <= to);

  return {
    credited,
    expiry: () => periods.at(-1).to,
    activeMs: () => [...minutesByDate].map(([day, { size }]) => [day, size * MINUTE]),
    study(from, minutes) {
      for (const minute of times(minutes, (index) => from + index * MINUTE)) {
        if (minute < Math.max(signedUpAt, learner.now - 30 * DAY) || minute >= learner.now)
          continue;
        const date = dateOf(minute);
        minutesByDate.set(date, (minutesByDate.get(date) ?? new Set()).add(minute));
      }
    },
    extend(days) {
      if (periods.at(-1).to < learner.now) periods.push({ from: learner.now, to: learner.now });
      periods.at(-1).to += days * DAY;
    },
    datesOwed() {
      const runs = [[]];
      for (let date = dateOf(signedUpAt); date < dateOf(learner.now); date++) {
        if (isIdle(date)) runs.at(-1).push(date);
        else runs.push([]);
      }
      return runs.flatMap((run) => (run.length >= 7 ? run.filter((d) => !credited.has(d)) : []));
    },
    streak() {
      const today = dateOf(learner.now);
      const last = wasStudied(today) ? today : today - 1;
      let length = 0;
      while (wasStudied(last - length)) length++;
      return length;
    },
  };
}

const MOVES = {
  sync(learner, record, minutesAgo, minutes) {
    const from = learner.now - minutesAgo * MINUTE;
    reportStudy(learner, from, minutes * MINUTE);
    record.study(from, minutes);
  },
  syncLate(learner, record, hoursAgo, minutes) {
    MOVES.sync(learner, record, hoursAgo * 60, minutes);
  },
  studyDaily(learner, record, days, minutes) {
    times(days, () => {
      learner.now += DAY;
      MOVES.sync(learner, record, minutes, minutes);
    });
  },
  stayAway(learner, _, days, minutes) {
    learner.now += days * DAY + minutes * MINUTE;
  },
  openTheApp(learner) {
    apply(learner, closeOldDays);
  },
  redeem(learner, record, days) {
    const canPay = learner.state.summary.points >= days * 25;
    const refusal = refusalOf(() => apply(learner, redeemPoints, days));
    expect(refusal).toBe(canPay ? null : 'not-enough-points');
    if (canPay) record.extend(days);
  },
  renew(learner, record, periodDays) {
    const owed = record.datesOwed();
    apply(learner, renewAccess, periodDays);
    record.extend(periodDays + owed.length);
    for (const date of owed) record.credited.add(date);
  },
};

const move = (name, ...values) => fc.tuple(fc.constant(name), ...values);
const anyHistory = fc.array(
  fc.oneof(
    move('studyDaily', between(1, 8), between(8, 20)),
    move('syncLate', between(0, 33 * 24), between(1, 40)),
    move('stayAway', between(0, 9), between(0, 1439)),
    move('stayAway', between(0, 50), between(0, 1439)),
    move('openTheApp'),
    move('redeem', between(1, 2)),
    move('renew', fc.constantFrom(3, 30)),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

function expectBalanceToEqualLedger({ state: { summary }, journal: { ledger } }) {
  expect(summary.points).toBe(sumOf(ledger, ({ delta }) => delta));
  expect(summary.points).toBeGreaterThanOrEqual(0);
  expect(ledger.map(({ number }) => number)).toEqual(times(summary.ledgerLength, (i) => i + 1));
}

function expectDaysToMatch(learner, record) {
  const pendingDates = pendingCredits(learner).flatMap(({ first, last }) =>
    times(last - first + 1, (index) => first + index),
  );
  const days = [...learner.journal.closedDays, ...learner.state.summary.openDays];
  expect(pendingDates).toEqual(record.datesOwed());
  expect(days.map(({ day, activeMs }) => [day, activeMs]).sort()).toEqual(record.activeMs().sort());
  expect(currentStreak(learner)).toBe(record.streak());
}

describe('through any history of study, idleness, expiry, renewal, redemption and late sync', () => {
  it('the balance equals the ledger, no day is credited twice, and expiry never moves back', () => {
    const property = fc.property(anyHistory, (history) => {
      const learner = signUp();
      const record = fullRecord(learner);
      for (const [name, ...values] of history) {
        const expiryBefore = expiryOf(learner.state.summary);
        MOVES[name](learner, record, ...values);
        expectBalanceToEqualLedger(learner);
        expectDaysToMatch(learner, record);
        expect(expiryOf(learner.state.summary)).toBeGreaterThanOrEqual(expiryBefore);
        expect(expiryOf(learner.state.summary)).toBe(record.expiry());
      }
    });
    check(property, 100);
  });
});
