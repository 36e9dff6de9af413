import { Button, Hero } from '@/components/ui';
import { MAX_SCORE } from '@/domain/scoring';
import { useText } from '@/locales/useText';

export function TargetReached({ level, onRaise }: { level: number; onRaise(): void }) {
  const { t } = useText();
  return (
    <Hero look="success" title={t('home.reached')} hint={t('home.reachedHint', { level })}>
      {level < MAX_SCORE && (
        <Button variant="outline" icon="trending-up" label={t('home.raise')} onPress={onRaise} />
      )}
    </Hero>
  );
}
