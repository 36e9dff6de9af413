import { extendAccess } from './access';
import type { Learner, LearnerDraft, PointsCause } from './learner';
import { Refusal } from './refusal';

export const VND_PER_POINT = 100;

/** The only way that the balance changes, so it always equals the ledger's sum. */
export function postPoints(
  { state, journal, now }: LearnerDraft,
  delta: number,
  cause: PointsCause,
) {
  state.summary.points += delta;
  journal.ledger.push({ number: ++state.summary.ledgerLength, delta, at: now, ...cause });
}

const costOfDays = ({ catalog }: Learner, days: number) =>
  Math.ceil((days * catalog.config.dailyPriceVnd) / VND_PER_POINT);

export function redemptionOffer(learner: Learner) {
  const { points } = learner.state.summary;
  const days = Math.floor((points * VND_PER_POINT) / learner.catalog.config.dailyPriceVnd);
  return {
    days,
    cost: costOfDays(learner, days),
    pointsMissing: Math.max(0, costOfDays(learner, 1) - points),
  };
}

/** Buys exactly the days that the learner confirmed. */
export function redeemPoints(draft: LearnerDraft, days: number) {
  if (days > redemptionOffer(draft).days) throw new Refusal('not-enough-points');
  postPoints(draft, -costOfDays(draft, days), { reason: 'redeem', days });
  extendAccess(draft, days);
}
