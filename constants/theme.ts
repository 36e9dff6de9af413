import { Platform, type TextStyle } from 'react-native';

export const colors = {
  brand: '#6344D4',
  brandDeep: '#4B32AF',
  brandTint: '#F3EFFF',
  brandLine: '#D8CCFA',
  page: '#F8F9FC',
  card: '#FFFFFF',
  topBar: '#FFFBF7',
  text: '#1A1A2E',
  secondary: '#4A4A68',
  muted: '#686884',
  border: '#E8E8F0',
  fieldBorder: '#8E8EA9',
  track: '#EDE9FE',
  quiet: '#F1F5F9',
  right: '#15803D',
  wrong: '#B91C1C',
  waiting: '#B45309',
  highlight: '#FEF08A',
  gold: '#FCD34D',
  onDark: '#FFFFFF',
  onDarkMuted: '#EEE9FF',
  veil: 'rgba(255, 255, 255, 0.12)',
  shade: 'rgba(26, 15, 60, 0.25)',
  brandVeil: 'rgba(99, 68, 212, 0.09)',
  scrim: 'rgba(26, 15, 60, 0.55)',
};
export type ColorName = keyof typeof colors;

/** Text on its fill. */
export const tones = {
  right: { ink: colors.right, fill: '#DCFCE7' },
  wrong: { ink: colors.wrong, fill: '#FEE2E2' },
  waiting: { ink: colors.waiting, fill: '#FEF3C7' },
  done: { ink: '#4338CA', fill: '#E0E7FF' },
  brand: { ink: colors.brand, fill: colors.brandTint },
  quiet: { ink: colors.secondary, fill: colors.quiet },
  plain: { ink: colors.brandDeep, fill: colors.card },
  bare: { ink: colors.muted, fill: 'transparent' },
  onDark: { ink: colors.onDark, fill: colors.shade },
};
export type Tone = keyof typeof tones;

/** An icon on its fill. */
export const tiles = {
  violet: { ink: '#7C3AED', fill: colors.track },
  orange: { ink: '#EA580C', fill: '#FFEDD5' },
  green: { ink: '#16A34A', fill: tones.right.fill },
  blue: { ink: '#2563EB', fill: '#DBEAFE' },
  yellow: { ink: '#CA8A04', fill: '#FEF9C3' },
  grey: { ink: colors.muted, fill: colors.quiet },
};
export type TileColor = keyof typeof tiles;

export const gradients = {
  button: ['#7659DE', colors.brand, '#5546C9'],
  danger: ['#DC2626', colors.wrong],
  dark: ['#1A0F3C', '#2D2068', colors.brandDeep, colors.brand],
  soft: ['#F8F4FF', '#F0EAFF', '#E8E0FF'],
  success: ['#064E3B', '#047857'],
  points: [colors.waiting, '#C2410C'],
} as const;

export const radii = { badge: 10, answer: 12, button: 16, card: 20, bar: 25, round: 28 };

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, wide: 24 };

export const sizes = { touch: 44, button: 56, column: 560 };

export const shadows = {
  card: '0 4px 20px rgba(0, 0, 0, 0.06)',
  featured: '0 6px 16px rgba(99, 68, 212, 0.18)',
};

// A browser draws at once in its own face, and swaps ours in when it arrives.
const face = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: face('BeVietnamPro_400Regular'),
  semibold: face('BeVietnamPro_600SemiBold'),
  bold: face('BeVietnamPro_700Bold'),
};

export const type = {
  number: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 56 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  /** In the system's face, since ours has no IPA. */
  phonetic: { fontSize: 17, lineHeight: 24 },
} satisfies Record<string, TextStyle>;
