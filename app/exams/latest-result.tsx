import { ListRow } from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { localDay } from '@/domain/learner';
import { slotOf, type TestChoice } from '@/domain/paper';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

export function LatestResult({ test }: { test: TestChoice }) {
  const { t, date } = useText();
  const { navigate } = useStack();
  const learner = useLearner();
  const latest = learner.state.questions.slots[slotOf(test)]?.latest;
  if (!latest) return null;
  return (
    <ListRow
      emblem={EMBLEMS.progress}
      title={t('intro.latestResult')}
      facts={date(localDay(learner, latest.startedAt))}
      onPress={() => navigate('Result', { attemptId: latest.attemptId })}
    />
  );
}
