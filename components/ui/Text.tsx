import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, type, type ColorName } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  color?: ColorName;
  centered?: boolean;
  /** Takes the rest of a row, and wraps there. */
  fill?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, fill, style, ...rest }: Props) {
  return (
    <NativeText
      {...rest}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
