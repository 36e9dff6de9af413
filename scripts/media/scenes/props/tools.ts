import { palette, shade } from '../palette';
import {
  across,
  disc,
  group,
  line,
  mirrored,
  moved,
  oval,
  rect,
  ring,
  shape,
  slab,
  times,
  type Svg,
} from '../svg';
import type { Prop, Props } from './prop';

const {
  black,
  glass,
  gray,
  green,
  purple,
  red,
  silver,
  slate,
  tan,
  teal,
  water,
  white,
  wood,
  yellow,
} = palette;

/** A tool on a pole that hangs from the hand, with `end` drawn `height` below it. */
const onPole =
  (end: Svg, pole: string = wood): Prop =>
  ({ height = 220 }) => [line(`M0 -18 V${height - 20}`, pole, 8), moved(0, height, end)];

/** Things that people work with. The origin is the grip, or the foot of the ladder. */
export const tools = {
  broom: onPole([
    shape('M-14 -60 H14 L38 0 H-38Z', yellow),
    slab(-66, 34, 13, red, 3),
    across(40, 13, () => line('M0 -26 V-2', shade(yellow), 2)),
  ]),
  shovel: onPole(shape('M-25 -62 H25 V-26 Q20 -4 0 4 Q-20 -4 -25 -26Z', slate)),
  oar: onPole(slab(-70, 30, 76, tan, 12), tan),
  spoon: onPole(oval(0, -12, 10, 15, wood)),
  vacuum: onPole(
    [
      slab(-140, 50, 116, purple, 20),
      slab(-116, 28, 52, glass, 8),
      group('rotate(36)', [rect(-44, -26, 104, 28, slate, 10), disc(-30, -8, 13, black)]),
    ],
    gray,
  ),
  roller: ({ color = teal }) => [
    line('M0 12 V-22 L40 -34 V-62 H30', slate, 6),
    slab(-77, 72, 30, white, 10),
    slab(-74, 66, 24, shade(color, 0.25), 8),
  ],
  cloth: ({ color = yellow }) => [
    shape('M-20 -30 Q6 -22 30 -32 Q24 0 34 32 Q4 24 -18 36 Q-28 0 -20 -30Z', color),
    line('M16 -18 Q12 4 20 20', shade(color), 2),
  ],
  knife: () => [line('M-8 0 H18', black, 9), shape('M18 -6 H88 Q70 16 18 15Z', gray)],
  saw: () => [
    shape(`M14 -18 L150 -2 V10 ${'l-4 7 l-4.5 -6.5 '.repeat(16)}Z`, gray),
    rect(-18, -20, 40, 40, red, 10),
  ],
  nozzle: () => [line('M14 -4 L50 10', silver, 9), line('M-14 6 L0 -8 L22 -2', green, 18)],
  'fishing-rod': () => [
    line('M-36 26 Q110 -90 270 -110', black, 5),
    line('M270 -110 V270', white, 2.5),
    disc(14, 6, 11, gray),
    oval(270, 276, 26, 6, glass),
    disc(270, 270, 8, red),
  ],
  'watering-can': ({ color = teal }) => [
    times(4, (i) => line(`M116 30 q${8 + i * 9} 12 ${6 + i * 15} 84`, water, 3)),
    group('rotate(25)', [
      ring(12, 14, 22, shade(color), 7),
      rect(12, -8, 62, 62, color, 9),
      line('M70 38 L112 -16', color, 10),
      line('M105 -25 L122 -12', shade(color), 9),
    ]),
  ],
  ladder: ({ color = gray, height = 360 }) => [
    times(Math.floor(height / 42), (i) => slab(-36 - i * 42, 64, 7, color)),
    mirrored(line(`M32 0 V${-height}`, shade(color), 8)),
  ],
} satisfies Props;
