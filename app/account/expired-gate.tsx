import type { ReactNode } from 'react';
import { Button, Screen, StateView } from '@/components/ui';
import { expiryDay, hasAccess } from '@/domain/access';
import { redemptionOffer } from '@/domain/points';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

export function ExpiredGate() {
  const { t, date } = useText();
  const { navigate } = useStack();
  const learner = useLearner();
  return (
    <Screen title={t('gate.title')}>
      <StateView
        icon="lock-closed"
        title={t('gate.heading')}
        hint={t('gate.hint', { date: date(expiryDay(learner)) })}
        action={{ label: t('renew.title'), onPress: () => navigate('Renew') }}
      >
        {redemptionOffer(learner).days > 0 && (
          <Button variant="outline" label={t('points.use')} onPress={() => navigate('Points')} />
        )}
      </StateView>
    </Screen>
  );
}

export function Paid({ children }: { children: ReactNode }) {
  return hasAccess(useLearner()) ? children : <ExpiredGate />;
}
