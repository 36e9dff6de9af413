import { Card, Section, Text } from '@/components/ui';
import type { SpokenLine } from '@/domain/content';
import { useText } from '@/locales/useText';
import { Marked } from './Marked';

export function Transcript({ lines, quotes }: { lines: SpokenLine[]; quotes: string[] }) {
  const { t } = useText();
  return (
    <Card>
      <Section title={t('question.transcript')}>
        {lines.map(({ speaker, text }, index) => (
          <Text key={index}>
            <Text variant="strong" color="brandDeep">
              {t(`speaker.${speaker}`)}:{' '}
            </Text>
            <Marked text={text} quotes={quotes} />
          </Text>
        ))}
      </Section>
    </Card>
  );
}
