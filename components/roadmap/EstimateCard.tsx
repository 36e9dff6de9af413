import { StyleSheet, View } from 'react-native';
import { Card, Column, Pill, Row, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { MAX_SCORE, type Estimate } from '@/domain/scoring';
import { useText } from '@/locales/useText';

const across = (score: number) => `${(score / MAX_SCORE) * 100}%` as const;

export function EstimateCard({ estimate }: { estimate: Estimate }) {
  const { t } = useText();
  const { total, low, high, listening, reading, answersMissing } = estimate;
  if (answersMissing > 0) {
    return (
      <Card>
        <Column gap="xs">
          <Text variant="section">{t('estimate.title')}</Text>
          <Text variant="small" color="secondary">
            {t('estimate.tooFew', { count: answersMissing })}
          </Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Column gap="none" fill>
          <Text variant="section">{t('estimate.title')}</Text>
          <Text variant="small" color="secondary">
            {t('estimate.range', { low, high })}
          </Text>
        </Column>
        <Text testID="estimate" variant="title" color="brand">
          {total}
        </Text>
      </Row>
      <View style={styles.scale}>
        <View style={[styles.range, { left: across(low), width: across(high - low) }]} />
        <View style={[styles.needle, { left: across(total) }]} />
      </View>
      <Row wrap>
        <Pill tone="done" icon="headset" label={`${t('section.listening')} ${listening}`} />
        <Pill icon="book" label={`${t('section.reading')} ${reading}`} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { height: 8, borderRadius: radii.badge, backgroundColor: colors.quiet },
  range: {
    position: 'absolute',
    height: 8,
    borderRadius: radii.badge,
    backgroundColor: colors.brandLine,
  },
  needle: {
    position: 'absolute',
    top: -4,
    width: 4,
    height: 16,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
});
