import { SECOND } from '@/domain/calendar';
import { Failure } from '@/domain/failure';

export const DEADLINE = 15 * SECOND;

/** Stops waiting at the deadline. The signal tells `work` that nobody wants it any more. */
export function withDeadline<T>(work: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Failure('timeout'));
      controller.abort();
    }, DEADLINE);
    work(controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
