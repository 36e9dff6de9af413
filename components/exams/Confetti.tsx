import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/components/ui';
import { colors, tiles } from '@/constants/theme';
import { times } from '@/domain/lists';

const PIECES = 28;
const HUES = [colors.gold, colors.card, tiles.orange.ink, colors.brandLine];

/** Falls once over its parent. */
export function Confetti() {
  const [fall] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();

  useEffect(() => {
    if (reduced) return;
    const animation = Animated.timing(fall, {
      toValue: 1,
      duration: 2400,
      easing: Easing.in(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [fall, reduced]);

  if (reduced) return null;
  const between = (outputRange: number[] | string[]) =>
    fall.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View aria-hidden testID="confetti" style={styles.sky}>
      {times(PIECES, (index) => {
        const scatter = (index * 37) % 11;
        const motion = [
          { translateY: between([-16 - scatter * 12, 620 - scatter * 22]) },
          { rotate: between(['0deg', `${(scatter - 5) * 160}deg`]) },
        ];
        const left = `${(index * 100) / PIECES}%` as const;
        const backgroundColor = HUES[index % HUES.length];
        return (
          <Animated.View
            key={index}
            style={[styles.piece, { left, backgroundColor, transform: motion }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 8, height: 12, borderRadius: 2 },
});
