import { SECOND } from '@/domain/calendar';
import { Refusal } from '@/domain/refusal';

export const DEADLINE = 15 * SECOND;

export type FailureReason =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'media'
  | 'storage-full'
  | 'wrong-credentials'
  | 'email-in-use'
  | 'email-invalid'
  | 'password-weak'
  | 'too-many-tries'
  | 'social-cancelled'
  | 'social-failed';

/** Something outside the rules went wrong; a rule that says no throws a `Refusal`. */
export class Failure extends Error {
  constructor(
    readonly reason: FailureReason,
    cause?: unknown,
  ) {
    super(reason, { cause });
  }
}

export const reasonOf = (error: unknown) =>
  error instanceof Failure || error instanceof Refusal ? error.reason : 'unexpected';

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
