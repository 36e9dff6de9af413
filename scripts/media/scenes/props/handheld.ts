import { palette, shade } from '../palette';
import { disc, group, line, mirrored, oval, rect, ring, shape, slab, times } from '../svg';
import type { Props } from './prop';

const {
  black,
  blue,
  brown,
  cream,
  glass,
  gray,
  mist,
  orange,
  red,
  silver,
  slate,
  water,
  white,
  yellow,
} = palette;

/** Small things that people carry. The origin is where the hand grips them. */
export const handheld = {
  mug: ({ color = white }) => [
    ring(8, 0, 9, shade(color), 4),
    rect(12, -17, 30, 34, color, 6),
    oval(27, -15, 13, 3, brown),
  ],
  bottle: ({ color = water }) => [
    slab(-26, 28, 62, color, 8),
    slab(-44, 12, 22, color, 3),
    slab(-6, 28, 20, white),
  ],
  'coffee-pot': () => [
    line('M73 14 Q84 30 84 70', brown, 5),
    group('rotate(35)', [
      ring(10, 0, 16, black, 6),
      shape('M20 -32 H70 L60 -18 Q78 30 60 34 H22 Q6 26 20 -32Z', slate),
      rect(18, -38, 42, 8, black, 4),
    ]),
  ],
  receiver: () => [
    line('M-4 -26 Q-14 4 16 20', black, 11),
    disc(-2, -26, 10, black),
    disc(18, 18, 10, black),
  ],
  camera: () => [
    rect(-4, -30, 42, 40, black, 6),
    rect(36, -23, 28, 27, slate, 3),
    oval(64, -10, 5, 13, glass),
    rect(6, -39, 20, 12, black, 3),
  ],
  card: ({ color = blue }) => [
    rect(4, -22, 48, 31, color, 4),
    rect(4, -16, 48, 6, black),
    rect(36, -4, 10, 7, yellow),
  ],
  paper: () => [
    rect(-1, -61, 54, 70, silver),
    rect(0, -60, 52, 68, white),
    times(5, (i) => rect(8, -50 + i * 10, 36, 3, gray)),
  ],
  clipboard: () => [
    slab(-84, 66, 88, brown, 5),
    slab(-76, 54, 74, white),
    slab(-88, 26, 13, gray, 3),
    times(4, (i) => slab(-64 + i * 13, 38, 3, gray)),
  ],
  pen: () => line('M-10 -18 L22 12', blue, 5),
  newspaper: () => [
    shape('M-8 -84 L48 -74 V16 L-8 6Z', white),
    shape('M48 -74 L104 -84 V6 L48 16Z', mist),
    line('M2 -68 L38 -62', black, 8),
    rect(58, -64, 36, 26, gray),
    times(5, (i) => line(`M2 ${-50 + i * 11} l36 6`, gray, 3)),
    times(3, (i) => line(`M58 ${-24 + i * 11} l36 -6`, gray, 3)),
  ],
  tray: () => slab(-17, 124, 8, gray, 4),
  umbrella: ({ color = red }) => [
    line('M0 -196 V22 q-8 14 -16 0', slate, 5),
    shape(
      'M-120 -124 Q-96 -190 0 -190 Q96 -190 120 -124 q-30 -16 -60 0 q-30 -16 -60 0 q-30 -16 -60 0 q-30 -16 -60 0Z',
      color,
    ),
    mirrored(line('M0 -189 Q46 -176 60 -126', shade(color), 2)),
  ],
  guitar: () => [
    disc(-16, 0, 44, orange),
    disc(32, 0, 33, orange),
    rect(30, -7, 122, 14, brown),
    rect(146, -11, 30, 22, black, 4),
    disc(20, 0, 14, black),
    rect(-30, -15, 8, 30, brown),
    line('M-26 -3 H150 M-26 3 H150', cream, 1),
  ],
} satisfies Props;
