import { DAY } from './calendar';
import { localDay, type Learner, type LearnerDraft } from './learner';
import type { Summary } from './state';

export const expiryOf = ({ access }: Summary) => access.at(-1)?.to ?? 0;

export const expiryDay = (learner: Learner) => localDay(learner, expiryOf(learner.state.summary));

export const hasAccess = ({ state, now }: Learner) => now < expiryOf(state.summary);

/** From the expiry, or from now if access has lapsed. */
export function extendAccess({ state, now }: LearnerDraft, days: number) {
  const { access } = state.summary;
  const current = access.at(-1);
  if (current && current.to >= now) current.to += days * DAY;
  else access.push({ from: now, to: now + days * DAY });
}
