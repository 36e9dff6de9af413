import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  cardStyles,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { EMBLEMS } from '@/constants/emblems';
import { gradients, space } from '@/constants/theme';
import type { ScoreRange } from '@/domain/state';
import { useText } from '@/locales/useText';

interface Props {
  range: ScoreRange;
  number: number;
  total: number;
  completion: number;
  onOpen(): void;
  onContinue(): void;
  onCheckpoint(): void;
}

export function MilestoneCard({ range, number, total, completion, ...on }: Props) {
  const { t } = useText();
  return (
    <Card style={[cardStyles.featured, styles.card]}>
      <LinearGradient colors={gradients.button} start={[0, 0]} end={[1, 0]} style={styles.stripe} />
      <Touchable onPress={on.onOpen} style={styles.summary}>
        <Row gap="md">
          <IconTile {...EMBLEMS.checkpoint} size={48} />
          <Column gap="none" fill>
            <Text variant="label" color="brand">
              {t('milestone.ofTotal', { number, total })}
            </Text>
            <Text variant="heading">{t('milestone.range', { ...range })}</Text>
          </Column>
          <Icon name="chevron-forward" />
        </Row>
        <Row>
          <Column fill>
            <ProgressBar share={completion / 100} label={t('plan.title')} />
          </Column>
          <Text variant="label" color="secondary">
            {t('plan.completion', { completion })}
          </Text>
        </Row>
      </Touchable>
      <Button label={t('common.continue')} onPress={on.onContinue} />
      {completion === 100 && (
        <Button
          variant="outline"
          icon="flag"
          label={t('test.checkpoint')}
          onPress={on.onCheckpoint}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
  summary: { gap: space.sm },
});
