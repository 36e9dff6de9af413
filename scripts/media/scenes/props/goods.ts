import { palette, shade } from '../palette';
import { across, disc, group, line, mirrored, moved, rect, ring, shape, slab, times } from '../svg';
import type { Props } from './prop';

const {
  black,
  blue,
  brown,
  cream,
  gray,
  green,
  orange,
  pink,
  red,
  slate,
  tan,
  white,
  wood,
  yellow,
} = palette;

export const goods = {
  box: ({ color = tan, width = 90, height = 72 }) => [
    slab(-height, width, height, shade(color), 3),
    slab(2 - height, width - 4, height - 4, color, 2),
    slab(2 - height, 16, height / 3, cream),
    rect(width / 2 - 30, -20, 20, 11, white),
  ],
  pallet: ({ width = 200 }) => [
    across(width - 24, 90, () => slab(-20, 24, 20, brown)),
    slab(-24, width, 8, wood),
    slab(-5, width, 5, wood),
  ],
  crate: ({ width = 130 }) => [
    slab(-44, width, 44, brown),
    times(3, (i) => slab(-44 + i * 16, width, 12, tan)),
    mirrored(rect(width / 2 - 10, -44, 10, 44, wood)),
  ],
  bricks: ({ width = 130, height = 60 }) =>
    times(Math.round(height / 20), (row) =>
      across(width - 44 * (1 + (row % 2)), 44, () => [
        slab(-20 - row * 20, 44, 20, cream),
        slab(-19 - row * 20, 41, 18, shade(red, 0.12), 2),
      ]),
    ),
  suitcase: ({ color = red }) => [
    line('M0 -120 V-186', slate, 7),
    slab(-132, 80, 122, color, 12),
    across(40, 20, () => slab(-116, 4, 90, shade(color), 2)),
    mirrored(disc(24, -7, 8, black)),
  ],
  pot: ({ color = gray }) => [
    slab(-58, 92, 58, color, 9),
    slab(-62, 102, 8, shade(color), 4),
    mirrored(line('M46 -42 h14', black, 7)),
  ],
  pan: ({ color = slate }) => [
    line('M0 -60 V-108', black, 9),
    ring(0, -116, 7, gray, 3),
    disc(0, -34, 34, shade(color)),
    disc(0, -34, 26, color),
  ],
  plates: ({ color = white, height = 9 }) =>
    times(Math.round(height / 9), (i) =>
      moved(0, -i * 9, [shape('M-42 -9 H42 L26 0 H-26Z', color), line('M-42 -9 H42', blue, 2.5)]),
    ),
  vase: ({ color = blue }) => [
    [-22, 0, 22].map((angle, i) =>
      group(`rotate(${angle} 0 -30)`, [
        line('M0 -30 V-92', green, 4),
        times(5, (petal) =>
          group(`rotate(${petal * 72} 0 -96)`, disc(0, -104, 6, i === 1 ? red : pink)),
        ),
        disc(0, -96, 5, yellow),
      ]),
    ),
    shape('M-12 -56 H12 Q8 -44 19 -26 Q22 -8 12 0 H-12 Q-22 -8 -19 -26 Q-8 -44 -12 -56Z', color),
  ],
  cone: () => [
    shape('M-6 -76 H6 L24 -6 H-24Z', orange),
    shape('M-12 -52 H12 L17 -34 H-17Z', white),
    slab(-7, 62, 7, shade(orange), 2),
  ],
} satisfies Props;
