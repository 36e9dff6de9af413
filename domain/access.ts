import { DAY } from './calendar';
import type { Learner, LearnerDraft } from './learner';
import type { Summary } from './state';

export const expiryOf = ({ access }: Summary) => access.at(-1)?.to ?? 0;

export const hasAccess = ({ state, now }: Learner) => now < expiryOf(state.summary);

/** From the expiry, or from now if access has lapsed. */
export function extendAccess({ state, now }: LearnerDraft, days: number) {
  const { access } = state.summary;
  const current = access.at(-1);
  if (current && current.to >= now) current.to += days * DAY;
  else access.push({ from: now, to: now + days * DAY });
}
