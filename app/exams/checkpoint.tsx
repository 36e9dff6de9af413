import { Readiness } from '@/components/roadmap/Readiness';
import { Locked } from '@/components/shell/Locked';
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
    return <Locked title={t('test.checkpoint')} hint={t('problem.plan-unfinished')} />;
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
