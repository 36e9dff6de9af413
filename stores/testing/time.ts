import { vi } from 'vitest';

/** Monday 4 January 2027, 09:00 in Vietnam. */
export const START = Date.UTC(2027, 0, 4, 2);

export const never = () => new Promise<never>(() => {});

export const sleep = async (ms: number) => {
  if (ms > 0) await new Promise((resolve) => setTimeout(resolve, ms));
};

export function startClock(now = START) {
  vi.useRealTimers();
  vi.useFakeTimers({ now, toFake: ['Date', 'setTimeout', 'clearTimeout'] });
}

/** Lets time pass, and everything that is due in it happen. */
export const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Lets as much time pass as the work takes. */
export async function finished<T>(work: Promise<T>) {
  let settled = false;
  void Promise.allSettled([work]).then(() => (settled = true));
  await pass();
  while (!settled) {
    if (vi.getTimerCount() === 0) throw new Error('The work is stuck for ever.');
    await vi.advanceTimersToNextTimerAsync();
    await pass();
  }
  return work;
}
