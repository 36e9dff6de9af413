import { Screen, StateView } from '@/components/ui';
import { APP } from '@/constants/app';
import { useText } from '@/locales/useText';

export function NotFound() {
  const { t } = useText();
  return (
    <Screen title={APP.name}>
      <StateView icon="compass" title={t('shell.notFound')} hint={t('problem.not-found')} />
    </Screen>
  );
}
