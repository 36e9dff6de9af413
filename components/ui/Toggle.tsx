import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The label is part of the target, which the platform's own switch does not offer. */
export function Toggle({ label, on, onChange }: Props) {
  return (
    <Touchable role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.toggle}>
      <Text variant="strong">{label}</Text>
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: '50%', backgroundColor: colors.card },
});
