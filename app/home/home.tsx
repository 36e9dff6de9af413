import { Greeting } from '@/components/home/Greeting';
import { MilestoneCard } from '@/components/home/MilestoneCard';
import { Shortcuts } from '@/components/home/Shortcuts';
import { TargetReached } from '@/components/home/TargetReached';
import { TaskRow } from '@/components/home/TaskRow';
import { EstimateCard } from '@/components/roadmap/EstimateCard';
import { Banner, Button, Screen, Section } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { liveEstimate } from '@/domain/accuracy';
import { todaysTasks } from '@/domain/dailyTasks';
import { todayOf } from '@/domain/learner';
import { completionOf, planItems } from '@/domain/planProgress';
import { activeMilestone, levelOf } from '@/domain/roadmap';
import type { Task } from '@/domain/state';
import { currentStreak } from '@/domain/streaks';
import { activeMsOn } from '@/domain/studyDays';
import { useLearner } from '@/hooks/useLearner';
import { usePreferences } from '@/hooks/usePreferences';
import { useText } from '@/locales/useText';
import { destinationOf } from '../navigation/destinations';
import { useStack } from '../navigation/routes';
import { AccessBanner, BaselineBanner, OpenTestBanner } from './banners';

const SHORTCUTS = [
  ['Roadmap', EMBLEMS.roadmap],
  ['Parts', EMBLEMS.parts],
  ['Vocabulary', EMBLEMS.vocab],
  ['Grammar', EMBLEMS.grammar],
  ['Progress', EMBLEMS.progress],
] as const;

export function HomeScreen() {
  const { t } = useText();
  const { navigate } = useStack();
  const { dailyMinutes } = usePreferences();
  const learner = useLearner();
  const { state, catalog, now } = learner;
  const { milestones } = state.summary;
  const milestone = activeMilestone(state);
  const { tasks, next, allDone } = todaysTasks(learner, dailyMinutes);
  const open = (task: Task) => navigate(...destinationOf(learner, task));
  const openPlan = () => milestone && navigate('Plan', { milestoneId: milestone.id });

  return (
    <Screen title={t('tabs.Home')}>
      <Greeting
        now={now}
        streak={currentStreak(learner)}
        activeMs={activeMsOn(state, todayOf(learner))}
      />
      <AccessBanner learner={learner} />
      <OpenTestBanner />
      {milestone ? (
        <MilestoneCard
          range={milestone}
          number={milestones.indexOf(milestone) + 1}
          total={milestones.length}
          completion={completionOf(planItems(learner, milestone.plan))}
          onOpen={openPlan}
          onContinue={next ? () => open(next) : openPlan}
          onCheckpoint={() => navigate('Checkpoint')}
        />
      ) : (
        <TargetReached level={levelOf(state)} onRaise={() => navigate('Target')} />
      )}
      <BaselineBanner learner={learner} />
      <Section
        title={t('home.tasks')}
        trailing={
          <Button
            variant="link"
            icon="options"
            label={t('pace.perDay', { count: dailyMinutes })}
            onPress={() => navigate('Pace')}
          />
        }
      >
        {tasks.map((task, index) => (
          <TaskRow key={index} task={task} catalog={catalog} onPress={() => open(task)} />
        ))}
        {allDone && <Banner tone="right" icon="checkmark-done" message={t('home.allDone')} />}
      </Section>
      <Section title={t('home.shortcuts')}>
        <Shortcuts
          shortcuts={SHORTCUTS.map(([route, emblem]) => ({
            emblem,
            label: t(`shortcut.${route}`),
            onPress: () => navigate(route),
          }))}
        />
      </Section>
      <EstimateCard estimate={liveEstimate(learner)} />
    </Screen>
  );
}
