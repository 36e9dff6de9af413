import { ListRow, Section } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { lengthOf, type DayRange } from '@/domain/calendar';
import { IDLE_RUN_DAYS } from '@/domain/idleCredit';
import { useText } from '@/locales/useText';

export function IdleCredits({ pending, applied }: Record<'pending' | 'applied', DayRange[]>) {
  const { t, date } = useText();
  return (
    <Section title={t('idle.title')} hint={t('idle.hint', { count: IDLE_RUN_DAYS })}>
      {[...applied, ...pending].reverse().map((credit) => (
        <ListRow
          key={credit.first}
          emblem={EMBLEMS.idle}
          title={t('common.days', { count: lengthOf(credit) })}
          facts={`${date(credit.first, 'short')} – ${date(credit.last)}`}
          status={
            pending.includes(credit)
              ? { tone: 'waiting', label: t('idle.pending') }
              : { tone: 'right', label: t('idle.applied') }
          }
        />
      ))}
    </Section>
  );
}
