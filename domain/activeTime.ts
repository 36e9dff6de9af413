import { MINUTE, SECOND, type Period } from './calendar';

const ACTIVE_AFTER = { touch: 2 * MINUTE, audio: 2 * SECOND };

/** Turns touches and playing audio into periods of study. Opening the screen counts as a touch. */
export function activeTimeMeter(openedAt: number, report: (period: Period) => void) {
  let reportedUntil = openedAt;
  let activeUntil = openedAt + ACTIVE_AFTER.touch;

  function settle(now: number) {
    const to = Math.min(now, activeUntil);
    if (to > reportedUntil) report({ from: reportedUntil, to });
    reportedUntil = now;
  }

  function notice(sign: keyof typeof ACTIVE_AFTER, now: number) {
    if (now > activeUntil) settle(now);
    activeUntil = Math.max(activeUntil, now + ACTIVE_AFTER[sign]);
  }

  return { notice, settle };
}
