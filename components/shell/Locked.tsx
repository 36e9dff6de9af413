import { Screen, StateView } from '@/components/ui';
import { useText } from '@/locales/useText';

/** What a locked step shows when it is reached by its address. */
export function Locked({ title, hint }: { title: string; hint: string }) {
  const { t } = useText();
  return (
    <Screen title={title}>
      <StateView icon="lock-closed" title={t('status.locked')} hint={hint} />
    </Screen>
  );
}
