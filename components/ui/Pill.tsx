import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/emblems';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'brand', icon }: PillProps) {
  const { ink, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="label" style={{ color: ink }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
