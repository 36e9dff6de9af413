import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  fill?: boolean;
}

export function Column({
  gap = 'md',
  fill,
  centered,
  style,
  ...rest
}: Props & { centered?: boolean }) {
  return (
    <View {...rest} style={[gaps[gap], fill && styles.fill, centered && styles.centered, style]} />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  top,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; top?: boolean; spread?: boolean }) {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, spread && styles.spread, style]}
    />
  );
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  gutter: { gap: space.gutter },
  wide: { gap: space.wide },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'stretch' },
  spread: { justifyContent: 'space-between' },
});
