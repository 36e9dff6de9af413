import { tzOffset, tzScan } from '@date-fns/tz';
import { DAY, dayOf, MINUTE, monthOf, type ZoneOffset } from '@/domain/calendar';
import type { Zone } from '@/domain/state';

const DEFAULT_ZONE = 'Asia/Saigon';
const CHANGE_AT_MOST_EVERY = 7 * DAY;
const LOOK_AHEAD = 400 * DAY;

/** One name for all of a zone's aliases, or null if it is no IANA name. */
function canonicalName(timeZone: string) {
  if (!/^[a-z]/i.test(timeZone)) return null;
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

const offsetIn = (name: string, instant: number) => tzOffset(name, new Date(instant));

// `tzScan` steps by months and hours from its start: from a 31st it can miss a change, and from
// mid-hour it finds one late.
const startOfMonth = (instant: number) => new Date(monthOf(Math.floor(instant / DAY)));

const changesIn = (name: string, from: number, to: number): ZoneOffset[] =>
  tzScan(name, { start: startOfMonth(from), end: new Date(to) })
    .map(({ date, offset }) => ({ from: date.getTime(), minutes: offset }))
    .filter((change) => change.from > from && change.from <= to);

function zoneFrom(name: string, from: number) {
  const knownUntil = from + LOOK_AHEAD;
  const offsets = [{ from, minutes: offsetIn(name, from) }, ...changesIn(name, from, knownUntil)];
  return { name, offsets, knownUntil };
}

/** A phone that reports a zone unknown to us must still be able to study. */
export const firstZone = (reported: string, now: number): Zone => ({
  ...zoneFrom(canonicalName(reported) ?? DEFAULT_ZONE, now),
  changedAt: null,
});

/** Follows the learner to a new zone from now on; offsets of the past are never rewritten. */
export function followZone(zone: Zone, reported: string, now: number): Zone {
  if (reported === zone.name) return zone;
  const name = canonicalName(reported);
  const changedLately = zone.changedAt !== null && now - zone.changedAt < CHANGE_AT_MOST_EVERY;
  if (!name || name === canonicalName(zone.name) || changedLately) return zone;

  // After a flight west the change waits for the date to catch up, so no finished day reopens.
  const todayStartsThere = dayOf(now, zone.offsets) * DAY - offsetIn(name, now) * MINUTE;
  const from = Math.max(now, todayStartsThere);
  const next = zoneFrom(name, from);
  const past = zone.offsets.filter((offset) => offset.from < from);
  return { ...next, offsets: [...past, ...next.offsets], changedAt: now };
}

/** Keeps coming daylight-saving changes listed, so that an offline phone needs no zone database. */
export function keepAhead(zone: Zone, now: number): Zone {
  if (zone.knownUntil - now > LOOK_AHEAD / 2) return zone;
  const knownUntil = now + LOOK_AHEAD;
  const offsets = [...zone.offsets, ...changesIn(zone.name, zone.knownUntil, knownUntil)];
  return { ...zone, offsets, knownUntil };
}
