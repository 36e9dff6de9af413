import type { FallbackProps } from 'react-error-boundary';
import { Screen, StateView } from '@/components/ui';
import { APP } from '@/constants/app';
import { useText } from '@/locales/useText';

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useText();
  return (
    <Screen title={APP.name}>
      <StateView
        icon="construct"
        title={t('shell.crashed')}
        hint={t('shell.crashedHint')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
