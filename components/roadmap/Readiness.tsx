import { Banner } from '@/components/ui';
import type { Readiness as Advice } from '@/domain/advice';
import { useText } from '@/locales/useText';

const TONES = { ready: 'right', close: 'brand', notYet: 'waiting', unknown: 'quiet' } as const;

export function Readiness({ readiness, goal }: { readiness: Advice; goal: number }) {
  const { t } = useText();
  const { verdict, estimate, helpMost } = readiness;
  const [first, second] = helpMost.map(({ part }) => part);
  const standing = t(`readiness.${verdict}.why`, { ...estimate, goal });
  return (
    <Banner
      tone={TONES[verdict]}
      icon="speedometer"
      title={t(`readiness.${verdict}.title`)}
      message={
        verdict === 'ready' ? standing : `${standing} ${t('readiness.help', { first, second })}`
      }
    />
  );
}
