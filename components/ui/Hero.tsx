import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, gradients, radii, space } from '@/constants/theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface Figure {
  value: string | number;
  label: string;
}

interface Props {
  look?: 'dark' | 'soft' | 'success';
  title?: string;
  hint?: string;
  figures?: Figure[];
  children?: ReactNode;
}

export function Hero({ look = 'dark', title, hint, figures, children }: Props) {
  const soft = look === 'soft';
  const veil = { backgroundColor: soft ? colors.brandVeil : colors.veil };
  return (
    <LinearGradient
      colors={gradients[look]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.hero, soft && styles.soft]}
    >
      <View style={[styles.circle, styles.upper, veil]} />
      <View style={[styles.circle, styles.lower, veil]} />
      {title !== undefined && (
        <Column gap="xs">
          <Text variant="heading" color={soft ? 'brandDeep' : 'onDark'}>
            {title}
          </Text>
          {hint !== undefined && (
            <Text variant="small" color={soft ? 'secondary' : 'onDarkMuted'}>
              {hint}
            </Text>
          )}
        </Column>
      )}
      {children}
      {figures && (
        <Row top>
          {figures.map(({ value, label }) => (
            <View key={label} accessible style={styles.figure}>
              <Text variant="section" color="onDark" centered>
                {value}
              </Text>
              <Text variant="caption" color="onDarkMuted" centered>
                {label}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md, padding: space.gutter, borderRadius: radii.card, overflow: 'hidden' },
  soft: { borderWidth: 1, borderColor: colors.brandLine },
  circle: { position: 'absolute', borderRadius: '50%' },
  upper: { width: 150, height: 150, top: -60, right: -40 },
  lower: { width: 96, height: 96, bottom: -48, left: -32 },
  figure: {
    flex: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radii.answer,
    borderWidth: 1,
    borderColor: colors.veil,
    backgroundColor: colors.shade,
  },
});
