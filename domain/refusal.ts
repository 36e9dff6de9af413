export const REFUSAL_REASONS = [
  'signed-out',
  'wrong-account',
  'bad-request',
  'not-found',
  'access-expired',
  'baseline-missing',
  'target-empty',
  'target-not-whole',
  'target-out-of-range',
  'target-not-step',
  'target-not-above-level',
  'plan-unfinished',
  'attempt-expired',
  'attempt-superseded',
  'review-closed',
  'not-enough-points',
  'receipt-invalid',
  'receipt-of-another-account',
  'store-unavailable',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** A rule said no. The app words the reason for the learner; the message is for developers. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string = reason,
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, ...reasons: RefusalReason[]): error is Refusal =>
  error instanceof Refusal && reasons.includes(error.reason);
