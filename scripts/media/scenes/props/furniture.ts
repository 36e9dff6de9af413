import { assorted, palette, shade } from '../palette';
import {
  across,
  disc,
  line,
  mirrored,
  moved,
  oval,
  rect,
  shadow,
  shape,
  slab,
  times,
} from '../svg';
import type { Prop, Props } from './prop';

const { black, blue, brown, cream, gray, mist, red, slate, teal, white, wood, yellow } = palette;

const SHELF_GAP = 85;

const table: Prop = ({ color = wood, width = 280, height = 150 }) => [
  shadow(width),
  mirrored(rect(width / 2 - 26, -height, 12, height, shade(color))),
  slab(-height, width, 14, color, 4),
];

const drawers: Prop = ({ color = wood, width = 100, height = 110 }) => {
  const count = Math.max(1, Math.round(height / 58));
  const pitch = (height - 8) / count;
  return [
    slab(-height, width, height, shade(color), 3),
    times(count, (i) =>
      moved(0, 7 - height + i * pitch, [
        slab(0, width - 14, pitch - 6, color, 2),
        slab(14, 26, 5, slate, 2),
      ]),
    ),
  ];
};

const shelves: Prop = ({ color = wood, width = 260, height = 350 }) => [
  slab(-height, width, height, shade(color, 0.25)),
  mirrored(rect(width / 2 - 10, -height, 10, height, color)),
  times(Math.ceil(height / SHELF_GAP), (i) => slab(-10 - i * SHELF_GAP, width, 10, color)),
];

export const furniture = {
  table,
  drawers,
  shelves,
  desk: ({ color, width = 320 }) => [
    table({ color, width }),
    moved(width / 2 - 60, 0, drawers({ color, height: 136 })),
  ],
  'cafe-table': ({ color = white, width = 190 }) => [
    shadow(width),
    slab(-140, 14, 140, slate),
    slab(-9, 90, 9, slate, 4),
    slab(-150, width, 40, color, 7),
    slab(-118, width, 8, shade(color, 0.1)),
  ],
  chair: ({ color = brown }) => [
    line('M-42 -4 L-32 -84 H42 L50 -4 M-32 -84 L-42 -185', shade(color), 8),
    line('M-32 -86 H46 M-35 -132 L-41 -186', color, 14),
  ],
  'office-chair': ({ color = slate }) => [
    line('M4 -80 V-22 M-36 -12 L4 -24 L44 -12 M-10 -78 H-38 V-130', gray, 8),
    rect(-36, -94, 88, 18, color, 9),
    rect(-50, -210, 22, 100, color, 11),
    disc(-36, -7, 8, black),
    disc(44, -7, 8, black),
  ],
  bench: ({ color = wood, width = 300 }) => [
    shadow(width),
    mirrored(rect(width / 2 - 34, -180, 10, 180, slate)),
    times(3, (i) => slab(-184 + i * 27, width - 16, 19, color, 4)),
    slab(-94, width, 17, shade(color), 5),
  ],
  sofa: ({ color = teal, width = 340 }) => [
    shadow(width),
    slab(-170, width - 40, 130, shade(color), 24),
    slab(-56, width - 20, 42, shade(color, 0.25), 8),
    mirrored([
      rect(1, -92, width / 2 - 34, 40, color, 12),
      rect(width / 2 - 38, -122, 38, 106, color, 16),
      rect(width / 2 - 40, -16, 12, 16, brown),
    ]),
  ],
  cushion: ({ color = yellow }) => [
    shape('M-32 -62 Q0 -54 32 -62 Q25 -30 32 0 Q0 -5 -32 0 Q-25 -30 -32 -62Z', color),
    disc(0, -30, 3, shade(color)),
  ],
  bed: ({ color = blue }) => [
    slab(-250, 310, 170, brown, 14),
    shape('M-145 -165 H145 L185 -70 H-185Z', mist),
    mirrored([rect(12, -196, 118, 52, white, 18), rect(156, -20, 16, 20, brown)]),
    shape('M-162 -128 H162 L188 -70 H-188Z', color),
    slab(-72, 376, 58, shade(color), 6),
  ],
  counter: ({ color = teal, width = 320, height = 170 }) => [
    slab(-height, width - 16, height, color),
    across(width - 130, 105, () => slab(30 - height, 84, height - 54, shade(color, 0.09), 4)),
    slab(-height, width, 15, slate, 3),
  ],
  bookcase: ({ color, width = 260, height = 350 }) => [
    shelves({ color, width, height }),
    times(Math.floor(height / SHELF_GAP), (row) =>
      across(width - 44, 20, (i) => {
        const tall = 48 + ((i * 7 + row * 5) % 18);
        const top = -10 - row * SHELF_GAP - tall;
        return [slab(top, 17, tall, assorted(i * 3 + row), 2), slab(top + 9, 11, 4, cream)];
      }),
    ),
  ],
  'clothes-rack': ({ width = 380 }) => [
    mirrored(line(`M0 -290 H${width / 2} V-4 m-26 0 h52`, gray, 8)),
    across(width - 120, 85, (i) => [
      line('M-5 -294 q10 -8 8 6 L0 -272 L-28 -254 H28 L0 -272', brown, 3),
      shape(
        'M-12 -260 Q0 -246 12 -260 L32 -252 L44 -214 L30 -208 L27 -220 V-130 H-27 V-220 L-30 -208 L-44 -214 L-32 -252Z',
        assorted(i),
      ),
    ]),
  ],
  rug: ({ color = red, width = 520 }) => [
    oval(0, -40, width / 2, 40, color),
    oval(0, -40, width / 2 - 22, 31, cream),
    oval(0, -40, width / 2 - 34, 27, color),
  ],
} satisfies Props;
