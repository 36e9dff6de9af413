import { HEIGHT, WIDTH } from './geometry';
import { palette, shade } from './palette';
import { disc, faded, line, moved, rect, shape, slab, times, type Svg } from './svg';

const { cream, glass, mint, mist, silver, slate, water, white, wood, yellow } = palette;
const FLOOR = 460;
const GRASS = '#9acb78';
const PAVING = '#d5d2ca';
const ASPHALT = '#8b9099';

/** Fills the picture from `top` down. */
const from = (top: number, fill: string): Svg => rect(0, top, WIDTH, HEIGHT - top, fill);

const seams = (top: number, color: string): Svg =>
  times(11, (i) =>
    line(`M${i * 80} ${top + 1} L${i * 130 - 250} ${HEIGHT}`, shade(color, 0.06), 2),
  );

const paved = (top: number, color: string): Svg => [from(top, color), seams(top, color)];

const room = (wall: string, floor: string, decor: Svg = []): Svg => [
  from(0, wall),
  decor,
  from(FLOOR - 14, shade(wall, 0.12)),
  paved(FLOOR, floor),
];

const uprights = (top: number, gap: number, color: string, width: number): Svg =>
  times(WIDTH / gap + 1, (i) => rect(i * gap - width / 2, top, width, FLOOR - top, color));

const cloud = [slab(0, 120, 28, white, 14), disc(-16, 2, 24, white), disc(18, 6, 18, white)];
const sky = [from(0, '#d7ecfa'), moved(150, 118, cloud), moved(620, 104, cloud)];

const hills = (horizon: number): Svg =>
  moved(0, horizon, [
    shape('M0 0 V-50 Q140 -120 330 -40 Q560 -130 800 -45 V0Z', '#c0ddc6'),
    shape('M0 0 V-20 Q260 -70 470 -18 Q660 -55 800 -25 V0Z', '#a9d1a2'),
  ]);

const skyline = (horizon: number): Svg =>
  times(10, (i) => {
    const height = 90 + ((i * 53) % 110);
    return rect(i * 82, horizon - height, 74, height, '#c3d8e8');
  });

const ripples = (top: number): Svg => [
  from(top, water),
  faded(
    0.4,
    times(22, (i) =>
      line(`M${(i * 173) % 780} ${top + 16 + i * 13} q12 7 24 0 q12 7 24 0`, white, 2.5),
    ),
  ),
];

export const backdrops = {
  office: room(mist, '#aab4c0'),
  room: room(cream, '#cfae86'),
  lobby: room(mint, '#cfc6b4'),
  cafe: room('#f6dfc6', '#a98363', [
    from(330, '#e3c19c'),
    uprights(330, 50, '#d6b088', 3),
    rect(0, 324, WIDTH, 9, wood),
  ]),
  tiled: room('#e2f0f0', '#b9c1c4', [
    uprights(200, 40, '#cde0e1', 2),
    times(7, (i) => rect(0, 200 + i * 40, WIDTH, 2, '#cde0e1')),
  ]),
  warehouse: room('#d9dde0', '#b0b0ab', [
    uprights(0, 40, '#ccd1d6', 6),
    rect(0, 30, WIDTH, 18, '#a5adb7'),
  ]),
  terminal: room(mist, PAVING, [
    from(60, glass),
    from(340, '#aeb6bd'),
    uprights(60, 200, white, 8),
    from(400, mist),
  ]),
  street: [sky, skyline(400), from(400, PAVING), from(455, silver), from(465, ASPHALT)],
  plaza: [sky, skyline(430), paved(430, PAVING)],
  yard: [sky, hills(420), from(420, '#aeb1b6')],
  lawn: [sky, hills(400), from(400, GRASS)],
  park: [sky, hills(400), from(400, GRASS), paved(490, '#e3d6bb')],
  water: [sky, hills(290), ripples(290)],
  waterfront: [sky, hills(290), ripples(290), paved(480, PAVING)],
  river: [
    sky,
    hills(300),
    ripples(300),
    shape('M0 300 H350 Q190 400 90 600 H0Z M800 300 H450 Q610 400 710 600 H800Z', GRASS),
  ],
  platform: [
    sky,
    skyline(400),
    from(400, '#a39c92'),
    times(27, (i) => rect(i * 30, 444, 18, 10, palette.brown)),
    rect(0, 438, WIDTH, 7, slate),
    paved(470, PAVING),
    rect(0, 478, WIDTH, 10, yellow),
  ],
} satisfies Record<string, Svg>;
