import { Refusal } from './refusal';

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
  | 'social-failed'
  | 'purchase-cancelled'
  | 'purchase-failed'
  | 'purchase-unconfirmed'
  | 'nothing-to-restore';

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
