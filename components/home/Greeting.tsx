import { Column, Hero, Pill, ProgressBar, Row, Text } from '@/components/ui';
import { MINUTE } from '@/domain/calendar';
import { isStudyDay, STUDY_DAY_MINUTES } from '@/domain/studyDays';
import { useText } from '@/locales/useText';

interface Props {
  now: number;
  streak: number;
  activeMs: number;
}

export function Greeting({ now, streak, activeMs }: Props) {
  const { t } = useText();
  const hour = new Date(now).getHours();
  const minutes = Math.floor(activeMs / MINUTE);
  const counts = isStudyDay(activeMs);
  const today = t(counts ? 'home.dayCounts' : 'home.minutesToday', {
    minutes,
    goal: STUDY_DAY_MINUTES,
  });
  return (
    <Hero look="soft">
      <Row wrap spread>
        <Text variant="heading" color="brandDeep">
          {t(hour < 12 ? 'home.morning' : hour < 18 ? 'home.afternoon' : 'home.evening')}
        </Text>
        <Pill
          tone={streak > 0 ? 'waiting' : 'plain'}
          icon="flame"
          label={t('home.streak', { count: streak })}
        />
      </Row>
      <Column gap="xs">
        <ProgressBar
          share={minutes / STUDY_DAY_MINUTES}
          label={today}
          color={counts ? 'right' : 'brand'}
          track="card"
        />
        <Text variant="small" color="secondary">
          {today}
        </Text>
      </Column>
    </Hero>
  );
}
