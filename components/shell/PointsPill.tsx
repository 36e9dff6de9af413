import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { colors, gradients, radii, space } from '@/constants/theme';
import { useText } from '@/locales/useText';

export function PointsPill({ points, onPress }: { points: number; onPress(): void }) {
  const { t } = useText();
  return (
    <Touchable aria-label={t('points.count', { count: points })} onPress={onPress}>
      <LinearGradient colors={gradients.points} start={[0, 0]} end={[1, 0]} style={styles.pill}>
        <Icon name="star" size={16} color={colors.gold} />
        <Text variant="strong" color="onDark">
          {points}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
});
