import { Banner } from '@/components/ui';
import { expiryDay } from '@/domain/access';
import { placementDoubt } from '@/domain/advice';
import { todayOf, type Learner } from '@/domain/learner';
import { useUnfinishedPaper } from '@/hooks/useTests';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

const WARN_DAYS_BEFORE_EXPIRY = 2;

export function AccessBanner({ learner }: { learner: Learner }) {
  const { t, access } = useText();
  const { navigate } = useStack();
  if (expiryDay(learner) - todayOf(learner) > WARN_DAYS_BEFORE_EXPIRY) return null;
  return (
    <Banner
      tone="waiting"
      icon="hourglass"
      message={access(learner)}
      action={{ label: t('renew.title'), onPress: () => navigate('Renew') }}
    />
  );
}

export function OpenTestBanner() {
  const { t } = useText();
  const { navigate } = useStack();
  const paper = useUnfinishedPaper();
  if (!paper) return null;
  return (
    <Banner
      icon="pause-circle"
      message={t('home.openTest', { test: t(`test.${paper.test.kind}`) })}
      action={{
        label: t('runner.resume'),
        onPress: () => navigate('Runner', { attemptId: paper.attemptId }),
      }}
    />
  );
}

/** Says when the roadmap's starting score is only a guess, or has been shown to be off. */
export function BaselineBanner({ learner }: { learner: Learner }) {
  const { t } = useText();
  const { navigate } = useStack();
  const { baseline } = learner.state.summary;
  const doubt = baseline?.estimated ? 'estimated' : placementDoubt(learner);
  if (!doubt) return null;
  return (
    <Banner
      tone="waiting"
      icon="speedometer"
      message={t(`baseline.${doubt}`, { score: baseline?.score })}
      action={{
        label: t(doubt === 'estimated' ? 'baseline.take' : 'account.retake'),
        onPress: () => navigate('Placement'),
      }}
    />
  );
}
