import { EMBLEMS, type Emblem } from '@/constants/emblems';
import type { StepState } from '@/domain/progress';
import { useText } from '@/locales/useText';
import { ListRow } from './ListRow';
import type { PillProps } from './Pill';

interface Props {
  emblem: Emblem;
  title: string;
  facts: string;
  state: StepState;
  bestPct?: number;
  onPress(): void;
}

/** A step that another unlocks. */
export function StepRow({ emblem, title, facts, state, bestPct, onPress }: Props) {
  const { t } = useText();
  const tried = bestPct !== undefined;
  const statuses: Record<StepState, PillProps | undefined> = {
    locked: { tone: 'quiet', label: t('status.locked') },
    open: tried ? { tone: 'waiting', label: t('run.retry') } : undefined,
    done: { tone: 'right', icon: 'checkmark', label: t('status.done') },
  };
  return (
    <ListRow
      emblem={state === 'locked' ? EMBLEMS.locked : emblem}
      title={title}
      facts={tried ? t('status.best', { best: `${bestPct}%` }) : facts}
      status={statuses[state]}
      disabled={state === 'locked'}
      onPress={onPress}
    />
  );
}
