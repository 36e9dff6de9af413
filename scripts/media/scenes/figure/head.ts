import { palette, shade } from '../palette';
import { disc, line, oval, shape, type Svg } from '../svg';

export const skinTones = { light: '#efbd95', medium: '#dba377', dark: '#a06a44' };

const SWEPT_BACK = 'M25 -15 Q18 -38 -8 -34 Q-36 -28 -30 2 Q-27 16 -17 18 L-9 -4 Q10 -6 17 -19Z';

export const hairstyles = {
  short: (color) =>
    shape('M27 -17 Q32 -38 4 -35 Q-32 -36 -29 -2 Q-27 12 -19 16 L-11 -3 L-1 -1 L3 -16Z', color),
  long: (color) => [
    shape(SWEPT_BACK, color),
    shape('M-29 -10 Q-34 24 -42 50 Q-22 64 -6 46 Q-12 22 -6 -8Z', color),
  ],
  bob: (color) => [
    shape(SWEPT_BACK, color),
    shape('M-29 -12 Q-42 20 -30 34 Q-12 38 0 30 Q-8 14 -4 -8Z', color),
  ],
  bun: (color) => [shape(SWEPT_BACK, color), disc(-33, -20, 15, color)],
  ponytail: (color) => [
    shape(SWEPT_BACK, color),
    shape('M-26 -18 Q-56 -20 -50 14 Q-48 32 -56 44 Q-28 36 -32 0Z', color),
  ],
} satisfies Record<string, (color: string) => Svg>;

/** A head in profile, centered on the origin. */
export const head = (skin: string, hair: Svg): Svg => [
  oval(0, 0, 27, 31, shade(skin)),
  oval(0, 0, 26, 30, skin),
  shape('M23 -6 L32 8 Q32 12 22 13Z', skin),
  hair,
  oval(-6, 4, 5, 7, shade(skin, 0.08)),
  oval(15, -2, 2.6, 3.2, palette.black),
  line('M11 -9 q5 -3 9 0', shade(skin, 0.55), 1.8),
  line('M13 17 q4 3 8 1', '#a8453f', 2.2),
];
