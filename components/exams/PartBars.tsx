import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { PARTS } from '@/domain/exam';
import { accuracyOf, percentOf, type Tallies } from '@/domain/scoring';
import { useText } from '@/locales/useText';

export function PartBars({ tallies }: { tallies: Tallies }) {
  const { t, partTitle } = useText();
  const answered = PARTS.filter((part) => tallies[part].total > 0);
  return (
    <Card>
      {answered.length === 0 && <Text color="muted">{t('part.noAnswers')}</Text>}
      {answered.map((part) => (
        <Column key={part} gap="xs">
          <Row>
            <Text variant="small" fill>
              {partTitle(part)}
            </Text>
            <Text variant="label" color="secondary">
              {tallies[part].correct}/{tallies[part].total} · {percentOf(tallies[part])}%
            </Text>
          </Row>
          <ProgressBar share={accuracyOf(tallies[part])} label={partTitle(part)} />
        </Column>
      ))}
    </Card>
  );
}
