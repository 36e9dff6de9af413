import { Readiness } from '@/components/roadmap/Readiness';
import { Screen, StateView } from '@/components/ui';
import { readinessFor } from '@/domain/advice';
import { isCheckpointOpen } from '@/domain/attempts';
import type { TestChoice } from '@/domain/paper';
import { activeMilestone } from '@/domain/roadmap';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { TestIntro } from './test-intro';

const CHECKPOINT: TestChoice = { kind: 'checkpoint' };

export function CheckpointScreen() {
  const { t } = useText();
  const learner = useLearner();
  const goal = activeMilestone(learner.state)?.toScore;
  if (!goal || !isCheckpointOpen(learner)) {
    return (
      <Screen title={t('test.checkpoint')}>
        <StateView
          icon="lock-closed"
          title={t('status.locked')}
          hint={t('problem.plan-unfinished')}
        />
      </Screen>
    );
  }
  return (
    <TestIntro
      test={CHECKPOINT}
      title={t('test.checkpoint')}
      heading={t('checkpoint.heading', { goal })}
      hint={t('checkpoint.hint')}
    >
      <Readiness readiness={readinessFor(learner, goal)} goal={goal} />
    </TestIntro>
  );
}
