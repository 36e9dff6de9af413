import { palette, shade } from '../palette';
import { disc, group, line, mirrored, moved, rect, ring, shadow, shape, times } from '../svg';
import type { Props } from './prop';
import { wheel } from './wheel';

const { black, gray, green, red, slate } = palette;

/** Wheeled things that a person pushes or pedals. */
export const carts = {
  bicycle: ({ color = red }) => [
    shadow(300),
    mirrored(
      moved(100, -62, [
        times(6, (i) => group(`rotate(${i * 30})`, line('M-56 0 H56', gray, 1))),
        ring(0, 0, 58, black, 8),
      ]),
    ),
    line('M-100 -62 L-38 -150 H70 L-10 -58Z M-10 -58 L-44 -170 M100 -62 L62 -184', color, 8),
    line('M-64 -174 H-26 M62 -184 L60 -204 H88', black, 9),
    disc(-10, -58, 13, slate),
  ],
  'shopping-cart': () => [
    line('M-116 -196 L-84 -180 L-62 -84 L-76 -30 H84 M-82 -170 H104 L84 -84 H-62', slate, 6),
    times(7, (i) => line(`M${-58 + i * 23} -170 L${-44 + i * 18} -84`, slate, 2.5)),
    line('M-74 -140 H96 M-68 -112 H90', slate, 2.5),
    mirrored(wheel(64, 14)),
  ],
  wheelbarrow: ({ color = green }) => [
    line('M-180 -164 L-70 -92 L90 -34 M-66 -90 L-56 -26 L-20 -72', slate, 9),
    wheel(90, 34),
    shape('M-104 -140 H130 L70 -66 H-56Z', color),
    line('M-106 -140 H132', shade(color), 9),
  ],
  mower: ({ color = red }) => [
    line('M-40 -44 L-140 -190 H-160', slate, 8),
    rect(-26, -92, 64, 40, black, 9),
    shape('M-78 -18 V-48 Q0 -78 76 -48 L90 -18Z', color),
    mirrored(wheel(52, 21)),
  ],
} satisfies Props;
