import { StyleSheet } from 'react-native';
import { IconTile, Row, Text, Touchable } from '@/components/ui';
import type { Emblem } from '@/constants/emblems';
import { space } from '@/constants/theme';

interface Shortcut {
  emblem: Emblem;
  label: string;
  onPress(): void;
}

export function Shortcuts({ shortcuts }: { shortcuts: Shortcut[] }) {
  return (
    <Row top wrap gap="xs">
      {shortcuts.map(({ emblem, label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.shortcut}>
          <IconTile {...emblem} size={52} />
          <Text variant="label" color="secondary" centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
});
