import type { Point } from '../geometry';
import { assorted, palette, shade } from '../palette';
import { disc, faded, group, line, moved, oval, rect, shape, slab, through, times } from '../svg';
import type { Props } from './prop';

const { brown, glass, gray, green, red, silver, slate, white, wood, yellow } = palette;

const STEP = { run: 66, rise: 40 };

export const fixtures = {
  panel: ({ color = wood, width = 200, height = 12 }) => slab(-height, width, height, color, 3),
  window: ({ width = 190, height = 170 }) => [
    slab(-height, width, height, white, 3),
    slab(10 - height, width - 20, height - 20, glass),
    faded(0.5, line(`M${24 - width / 2} ${60 - height} l32 -32 m-26 50 l44 -44`, white, 5)),
    slab(-height, 8, height, white),
    slab(-6, width + 20, 11, silver, 3),
  ],
  door: ({ color = wood }) => [
    slab(-340, 160, 340, white),
    slab(-330, 140, 330, color),
    [-305, -145].map((top) => slab(top, 92, 120, shade(color, 0.08), 3)),
    disc(54, -165, 7, yellow),
  ],
  picture: ({ color = green, width = 160, height = 120 }) => [
    slab(-height, width, height, brown, 3),
    group(`translate(0 -9) scale(${(width - 18) / 100} ${(height - 18) / 100})`, [
      slab(-100, 100, 100, white),
      oval(26, -74, 9, 12, yellow),
      shape('M-10 0 L24 -48 L50 -14 V0Z', shade(color)),
      shape('M-50 0 V-20 L-20 -72 L24 0Z', color),
    ]),
  ],
  chart: () => [
    slab(-210, 300, 210, gray, 6),
    slab(-203, 286, 196, white, 3),
    times(5, (i) => rect(-104 + i * 45, -72 - i * 26, 30, 42 + i * 26, assorted(i))),
    line('M-118 -182 V-29 H122', slate, 3),
  ],
  'ceiling-lamp': ({ color = red }) => [
    line('M0 -40 V-400', slate, 3),
    disc(0, 0, 12, yellow),
    shape('M-44 0 Q-40 -42 0 -44 Q40 -42 44 0Z', color),
  ],
  lamp: ({ color = yellow, height = 110 }) => [
    slab(-height, 7, height, slate),
    slab(-8, 50, 8, slate, 4),
    shape(`M-24 ${-height} h48 l16 56 h-80Z`, color),
  ],
  stairs: ({ color = silver, height = 280 }) => {
    const steps = Math.round(height / STEP.rise);
    const post = (i: number): Point => [(i + 0.5) * STEP.run, -(i + 1) * STEP.rise - 150];
    return [
      times(steps, (i) => [
        line(`M${post(i)} v150`, gray, 5),
        moved(i * STEP.run, -(i + 1) * STEP.rise, [
          rect(0, 0, (steps - i) * STEP.run, STEP.rise + 1, color),
          rect(-4, 0, STEP.run + 4, 8, shade(color, 0.3)),
        ]),
      ]),
      line(through(post(-0.3), post(steps - 0.7)), brown, 10),
    ];
  },
} satisfies Props;
