import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import type { IconName } from '@/constants/emblems';
import { colors, space, tones } from '@/constants/theme';

const NODE = 60;
const ROAD = 10;
const CURVE = 40;

const NODES = {
  start: { icon: 'footsteps', ink: colors.onDark, fill: colors.brandDeep, ring: colors.page },
  passed: { icon: 'checkmark', ink: colors.onDark, fill: colors.right, ring: tones.right.fill },
  active: { icon: 'flag', ink: colors.onDark, fill: colors.brand, ring: colors.brandLine },
  locked: { icon: 'lock-closed', ink: colors.muted, fill: colors.card, ring: colors.track },
  target: { icon: 'trophy', ink: colors.text, fill: colors.gold, ring: tones.waiting.fill },
} satisfies Record<string, { icon: IconName; ink: string; fill: string; ring: string }>;

interface Props {
  /** Its place on the road; the bends alternate between left and right. */
  index: number;
  kind: keyof typeof NODES;
  score: number;
  reached: boolean;
  children: ReactNode;
}

/** One turn of the winding road, with its node on the turn and its card inside it. */
export function Bend({ index, kind, score, reached, children }: Props) {
  const { icon, ink, fill, ring } = NODES[kind];
  const onRight = index % 2 === 1;
  const leftBehind = kind === 'start' || kind === 'passed';
  return (
    <View style={[styles.bend, onRight && styles.reversed]}>
      <View style={[StyleSheet.absoluteFill, onRight && styles.mirrored]}>
        {kind !== 'start' && (
          <View style={[styles.road, styles.arriving, reached && styles.travelled]} />
        )}
        {kind !== 'target' && (
          <View style={[styles.road, styles.leaving, leftBehind && styles.travelled]} />
        )}
      </View>
      <View
        aria-hidden
        style={[styles.node, { backgroundColor: fill, boxShadow: `0 0 0 5px ${ring}` }]}
      >
        <Icon name={icon} size={18} color={ink} />
        <Text variant="strong" maxFontSizeMultiplier={1.1} style={{ color: ink }}>
          {score}
        </Text>
      </View>
      <View style={[styles.beside, onRight && styles.towardNode]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bend: { flexDirection: 'row', alignItems: 'center', gap: space.gutter, paddingVertical: 22 },
  reversed: { flexDirection: 'row-reverse' },
  mirrored: { transform: [{ scaleX: -1 }] },
  road: {
    position: 'absolute',
    left: (NODE - ROAD) / 2,
    right: '49.8%',
    borderLeftWidth: ROAD,
    borderColor: colors.brandLine,
  },
  arriving: { top: -ROAD / 2, bottom: '50%', borderTopWidth: ROAD, borderTopLeftRadius: CURVE },
  leaving: {
    top: '50%',
    bottom: -ROAD / 2,
    borderBottomWidth: ROAD,
    borderBottomLeftRadius: CURVE,
  },
  travelled: { borderColor: colors.brand },
  node: {
    width: NODE,
    height: NODE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
  },
  beside: { flex: 1 },
  towardNode: { alignItems: 'flex-end' },
});
