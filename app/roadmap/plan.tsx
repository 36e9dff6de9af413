import { PlanSection } from '@/components/roadmap/PlanSection';
import { Readiness } from '@/components/roadmap/Readiness';
import { NotFound } from '@/components/shell/NotFound';
import {
  Banner,
  Button,
  ErrorBanner,
  Hero,
  ListRow,
  ProgressBar,
  Screen,
  Text,
} from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { readinessFor } from '@/domain/advice';
import { findById } from '@/domain/catalog';
import { contentOfPlan } from '@/domain/downloads';
import { roadmapStops } from '@/domain/forecast';
import { sizeOfTest } from '@/domain/paper';
import type { PlanItem } from '@/domain/planProgress';
import { useDownload } from '@/hooks/useContent';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { LatestResult } from '../exams/latest-result';
import { destinationOf, destinationOfItem } from '../navigation/destinations';
import type { ScreenProps } from '../navigation/routes';

function DownloadPlan({ items }: { items: PlanItem[] }) {
  const { t } = useText();
  const { mutate, isPending, isSuccess, error, share } = useDownload();
  if (isSuccess) return <Banner tone="right" icon="cloud-done" message={t('plan.downloaded')} />;
  const label = isPending
    ? t('plan.downloading', { percent: Math.round(share * 100) })
    : t('plan.download');
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        variant="outline"
        icon="cloud-download"
        label={label}
        busy={isPending}
        onPress={() => mutate(contentOfPlan(items))}
      />
      {isPending && <ProgressBar share={share} label={label} />}
    </>
  );
}

export function PlanScreen({ route, navigation: { navigate } }: ScreenProps<'Plan'>) {
  const { t } = useText();
  const learner = useLearner();
  const stop = findById(roadmapStops(learner), route.params.milestoneId);
  if (!stop) return <NotFound />;

  const { state, items, completion, number, fromScore, toScore } = stop;
  const active = state === 'active';
  const [task] = items.flatMap(({ tasks }) => tasks);
  const unlocked = active && !task;
  const toCheckpoint = () => navigate('Checkpoint');
  const main = task
    ? { label: t('common.continue'), onPress: () => navigate(...destinationOf(learner, task)) }
    : { label: t('plan.takeCheckpoint'), onPress: toCheckpoint };

  return (
    <Screen title={t('plan.title')} footer={active && <Button {...main} />}>
      <Hero
        look={state === 'passed' ? 'success' : 'dark'}
        title={`${t('milestone.numbered', { number })}: ${t('milestone.range', { fromScore, toScore })}`}
        hint={t(`plan.hint.${unlocked ? 'unlocked' : state}`)}
      >
        <ProgressBar share={completion / 100} label={t('plan.title')} color="gold" track="veil" />
        <Text variant="label" color="onDark">
          {t('plan.completion', { completion })}
        </Text>
      </Hero>
      {unlocked && <Readiness readiness={readinessFor(learner, toScore)} goal={toScore} />}
      {(['extra', 'part', 'vocab', 'grammar'] as const).map((kind) => (
        <PlanSection
          key={kind}
          kind={kind}
          items={items}
          catalog={learner.catalog}
          onOpen={(item) => navigate(...destinationOfItem(learner, item))}
        />
      ))}
      {state !== 'passed' && (
        <ListRow
          emblem={unlocked ? EMBLEMS.checkpoint : EMBLEMS.locked}
          title={t('test.checkpoint')}
          facts={t('intro.size', sizeOfTest({ kind: 'checkpoint' }))}
          status={unlocked ? undefined : { tone: 'quiet', label: t('status.locked') }}
          disabled={!unlocked}
          onPress={toCheckpoint}
        />
      )}
      {active && <LatestResult test={{ kind: 'checkpoint' }} />}
      {active && task && <DownloadPlan items={items} />}
    </Screen>
  );
}
