import { Banner } from '@/components/ui';
import type { Readiness as Advice } from '@/domain/advice';
import { useText } from '@/locales/useText';

const TONES = { ready: 'right', close: 'brand', notYet: 'waiting', unknown: 'quiet' } as const;

export function Readiness({ readiness, goal }: { readiness: Advice; goal: number }) {
  const { t } = useText();
  const { verdict, estimate, helpMost } = readiness;
  const [first, second] = helpMost.map(({ part }) => part);
  const sentences = [
    verdict !== 'unknown' && t('readiness.standing', { ...estimate, goal }),
    verdict !== 'ready' && t('readiness.help', { first, second }),
  ];
  return (
    <Banner
      tone={TONES[verdict]}
      icon="speedometer"
      title={t(`readiness.${verdict}`)}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
