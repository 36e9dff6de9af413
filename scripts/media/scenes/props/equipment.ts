import { palette } from '../palette';
import {
  across,
  disc,
  group,
  line,
  moved,
  rect,
  shadow,
  shape,
  slab,
  times,
  type Svg,
} from '../svg';
import type { Props } from './prop';

const { black, glass, gray, green, red, silver, slate, teal, white } = palette;

const screen = (width: number, height: number): Svg => [
  slab(-height, width, height, black, 6),
  slab(6 - height, width - 12, height - 12, glass, 2),
  times(Math.floor(height / 26), (i) =>
    rect(16 - width / 2, 17 - height + i * 16, width - 36 - i * 14, 5, white),
  ),
];

export const equipment = {
  monitor: () => [
    slab(-34, 14, 34, slate),
    slab(-7, 64, 7, slate, 3),
    moved(0, -30, screen(130, 92)),
  ],
  laptop: () => [
    group('translate(24 -12) skewX(-14)', screen(88, 70)),
    shape('M-22 -14 H68 L36 0 H-66Z', gray),
    line('M-24 -9 H44 M-38 -4 H32', slate, 2.5),
  ],
  'desk-phone': () => [
    shape('M-36 0 L-26 -36 H26 L36 0Z', black),
    times(3, (row) => across(24, 12, () => disc(0, -27 + row * 9, 3, white))),
  ],
  register: () => [
    slab(-22, 100, 22, slate, 3),
    shape('M-44 -22 L-30 -52 H44 V-22Z', gray),
    across(44, 15, () => slab(-42, 9, 9, white)),
    moved(10, -52, screen(66, 44)),
  ],
  copier: () => [
    shadow(200),
    slab(-180, 170, 180, silver, 6),
    slab(-190, 184, 44, white, 6),
    slab(-194, 140, 7, glass),
    line('M84 -196 L-30 -290', slate, 14),
    rect(-84, -178, 56, 20, teal, 3),
    disc(-12, -168, 6, green),
    slab(-136, 130, 28, slate, 4),
    line('M84 -118 L140 -136', slate, 7),
    line('M88 -127 L138 -144', white, 7),
    [-94, -48].map((top) => [slab(top, 150, 38, white, 3), slab(top + 10, 44, 6, gray, 3)]),
  ],
  stove: () => [
    slab(-164, 180, 164, silver, 4),
    slab(-170, 184, 10, black, 3),
    across(120, 40, () => disc(0, -143, 8, slate)),
    slab(-104, 140, 80, slate, 8),
    slab(-120, 140, 7, white, 3),
  ],
  sink: () => [
    slab(-4, 130, 52, silver, 8),
    slab(2, 112, 10, gray, 5),
    line('M26 -4 V-56 Q26 -76 4 -76 Q-16 -76 -16 -54 M44 -4 V-20 h12', gray, 8),
  ],
  refrigerator: () => [
    slab(-350, 150, 350, silver, 10),
    slab(-236, 150, 5, gray),
    line('M-54 -300 v44 M-54 -210 v70', slate, 7),
  ],
  'fuel-pump': ({ color = red }) => [
    slab(-290, 120, 290, color, 12),
    slab(-14, 150, 14, slate, 3),
    moved(0, -205, screen(90, 62)),
    slab(-170, 120, 90, white),
    shape('M0 -158 Q36 -110 10 -96 Q-40 -88 0 -158Z', black),
  ],
} satisfies Props;
