import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Text, Touchable } from '@/components/ui';
import type { IconName } from '@/constants/emblems';
import { colors, radii, shadows, space } from '@/constants/theme';

interface Tab {
  label: string;
  icon: IconName;
  selected: boolean;
  onPress(): void;
}

export function TabBar({ tabs }: { tabs: Tab[] }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Row top gap="none" role="tablist" style={[styles.bar, { paddingBottom: bottom + space.xs }]}>
      {tabs.map(({ label, icon, selected, onPress }) => (
        <Touchable
          key={icon}
          role="tab"
          aria-selected={selected}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.disc, selected && styles.selectedDisc]}>
            <Icon name={icon} size={22} color={selected ? colors.brand : colors.muted} />
          </View>
          <Text
            variant="label"
            color={selected ? 'brand' : 'muted'}
            maxFontSizeMultiplier={1.2}
            centered
          >
            {label}
          </Text>
          <View style={[styles.dot, selected && styles.selectedDot]} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.sm,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-start' },
  disc: {
    width: 42,
    height: 42,
    borderRadius: '50%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.quiet,
  },
  selectedDisc: { borderWidth: 1, borderColor: colors.brandLine, backgroundColor: colors.track },
  dot: { width: 5, height: 5, borderRadius: '50%' },
  selectedDot: { backgroundColor: colors.brand },
});
