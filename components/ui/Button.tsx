import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconName } from '@/constants/emblems';
import { colors, gradients, radii, shadows, sizes, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'main' | 'danger' | 'outline' | 'link';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  icon,
  busy,
  disabled,
  fill,
}: ButtonProps) {
  const solid = variant === 'main' || variant === 'danger';
  const ink = disabled ? 'muted' : solid ? 'onDark' : 'brand';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={busy || disabled}
      aria-busy={busy}
      style={[
        styles.button,
        styles[variant],
        disabled && solid && styles.disabled,
        fill && styles.fill,
      ]}
    >
      {solid && !disabled && (
        <LinearGradient
          colors={variant === 'main' ? gradients.button : gradients.danger}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.gradient}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={colors[ink]} />}
      <Text variant={variant === 'link' ? 'strong' : 'section'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.button,
  },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.button },
  main: { backgroundColor: colors.brand, boxShadow: shadows.featured },
  danger: { backgroundColor: colors.wrong },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.brandLine },
  link: { minHeight: sizes.touch, paddingHorizontal: space.xs },
  disabled: { backgroundColor: colors.quiet, boxShadow: 'none' },
  fill: { flex: 1 },
});
