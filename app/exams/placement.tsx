import { Button, ErrorBanner } from '@/components/ui';
import type { TestChoice } from '@/domain/paper';
import { useSkipPlacement } from '@/hooks/useDecisions';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { SignOut } from '../account/sign-out';
import { LatestResult } from './latest-result';
import { TestIntro } from './test-intro';

const PLACEMENT: TestChoice = { kind: 'placement' };

export function PlacementScreen() {
  const { t } = useText();
  const skip = useSkipPlacement();
  const { baseline } = useLearner().state.summary;
  return (
    <TestIntro
      test={PLACEMENT}
      title={t('test.placement')}
      heading={t('placement.heading')}
      hint={t(baseline ? 'placement.retakeHint' : 'placement.hint')}
      otherAction={
        !baseline && (
          <>
            <Button
              variant="link"
              label={t('placement.skip')}
              busy={skip.isPending}
              onPress={skip.mutate}
            />
            <ErrorBanner error={skip.error} />
          </>
        )
      }
      afterRules={baseline ? <LatestResult test={PLACEMENT} /> : <SignOut variant="link" />}
    />
  );
}
