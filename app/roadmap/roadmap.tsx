import { EstimateCard } from '@/components/roadmap/EstimateCard';
import { Road } from '@/components/roadmap/Road';
import { Button, Hero, ListRow, Screen, Text } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { liveEstimate } from '@/domain/accuracy';
import { finishDay, roadmapStops } from '@/domain/forecast';
import { localDay } from '@/domain/learner';
import { levelOf, passedMilestones } from '@/domain/roadmap';
import { MAX_SCORE } from '@/domain/scoring';
import { useLearner } from '@/hooks/useLearner';
import { usePreferences } from '@/hooks/usePreferences';
import { useText } from '@/locales/useText';
import { BaselineBanner } from '../home/banners';
import type { ScreenProps } from '../navigation/routes';
import { useExamAdvice } from './pace';

export function RoadmapScreen({ navigation: { navigate } }: ScreenProps<'Roadmap'>) {
  const { t } = useText();
  const { dailyMinutes } = usePreferences();
  const learner = useLearner();
  const { state } = learner;
  const stops = roadmapStops(learner);
  const level = levelOf(state);
  const target = state.summary.target ?? level;
  return (
    <Screen
      title={t('shortcut.Roadmap')}
      trailing={
        level < MAX_SCORE && (
          <Button variant="link" label={t('roadmap.change')} onPress={() => navigate('Target')} />
        )
      }
    >
      <Hero
        title={target > level ? t('roadmap.heading', { count: target - level }) : t('home.reached')}
        figures={[
          { value: level, label: t('roadmap.level') },
          { value: target, label: t('target.title') },
          {
            value: `${passedMilestones(state).length}/${stops.length}`,
            label: t('roadmap.milestones'),
          },
        ]}
      />
      <BaselineBanner learner={learner} />
      <Road
        stops={stops}
        dayOf={(stop) =>
          stop.passedAt ? localDay(learner, stop.passedAt) : finishDay(learner, stop, dailyMinutes)
        }
        onOpen={({ id }) => navigate('Plan', { milestoneId: id })}
      />
      <ListRow
        emblem={EMBLEMS.pace}
        title={t('pace.perDay', { count: dailyMinutes })}
        facts={useExamAdvice(learner, stops)}
        onPress={() => navigate('Pace')}
      />
      <EstimateCard estimate={liveEstimate(learner)} />
      <Text variant="caption" color="muted">
        {t('pace.caveat')}
      </Text>
    </Screen>
  );
}
