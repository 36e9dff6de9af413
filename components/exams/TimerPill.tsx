import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';
import { radii, space, tones } from '@/constants/theme';
import { MINUTE, SECOND } from '@/domain/calendar';
import { clockText, useText } from '@/locales/useText';

const NEARLY_OVER = 2 * MINUTE;

export function TimerPill({ msLeft, running }: { msLeft: number; running: boolean }) {
  const { t } = useText();
  const { ink, fill } = tones[msLeft <= NEARLY_OVER ? 'wrong' : 'brand'];
  const time = clockText(msLeft / SECOND);
  return (
    <Row
      accessible
      role="timer"
      aria-label={t('runner.timeLeft', { time })}
      gap="xs"
      style={[styles.pill, { backgroundColor: fill }]}
    >
      <Icon name={running ? 'time' : 'pause-circle'} color={ink} />
      <Text variant="section" style={[styles.digits, { color: ink }]}>
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radii.button },
  digits: { minWidth: 48, textAlign: 'right' },
});
