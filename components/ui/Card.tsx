import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, space } from '@/constants/theme';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[cardStyles.card, style]} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  featured: { borderColor: colors.brandLine, boxShadow: shadows.featured },
});
