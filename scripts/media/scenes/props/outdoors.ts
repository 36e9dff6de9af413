import { palette, shade } from '../palette';
import {
  across,
  disc,
  faded,
  line,
  mirrored,
  oval,
  shadow,
  shape,
  slab,
  times,
  type Svg,
} from '../svg';
import type { Prop, Props } from './prop';

const { blue, brown, cream, glass, green, navy, red, silver, slate, tan, white, wood, yellow } =
  palette;

const awning: Prop = ({ color = red, width = 420 }) =>
  across(width - 40, 39, (i) =>
    shape('M-21 -56 H21 V-14 Q21 2 0 2 Q-21 2 -21 -14Z', i % 2 ? white : color),
  );

const pane = (top: number): Svg => [slab(top, 50, 62, white, 2), slab(top + 5, 40, 52, glass)];

export const outdoors = {
  awning,
  tree: ({ color = green }) => [
    shadow(130),
    shape('M-16 0 L-9 -190 H9 L16 0Z', brown),
    mirrored(disc(52, -200, 56, shade(color, 0.1))),
    disc(0, -256, 68, color),
    disc(-14, -196, 52, color),
  ],
  bush: ({ color = green }) => [
    slab(-48, 130, 48, shade(color, 0.1), 24),
    disc(-16, -44, 34, color),
    disc(24, -38, 26, color),
  ],
  fence: ({ color = white, width = 800 }) => [
    [-110, -46].map((top) => slab(top, width, 12, shade(color))),
    across(width, 40, () => shape('M-14 0 V-134 L0 -152 L14 -134 V0Z', color)),
  ],
  railing: ({ color = slate, width = 800 }) => [
    across(width, 80, () => slab(-130, 7, 130, color)),
    [-134, -88, -44].map((top) => slab(top, width, 6, color)),
  ],
  lamppost: () => [
    slab(-330, 9, 330, slate),
    slab(-40, 22, 40, slate, 4),
    shape('M-22 -372 H22 L13 -330 H-13Z', yellow),
    shape('M-30 -370 L0 -394 L30 -370Z', slate),
  ],
  building: ({ color = tan, width = 260, height = 330 }) => [
    slab(-height, width, height, color),
    slab(-height, width + 14, 14, shade(color)),
    times(Math.floor((height - 150) / 84), (row) =>
      across(width - 90, 80, () => pane(30 - height + row * 84)),
    ),
    slab(-112, width - 50, 92, glass),
    slab(-112, 62, 112, slate),
    slab(-102, 44, 64, glass),
    slab(-126, width - 30, 16, shade(color, 0.3), 3),
  ],
  house: ({ color = cream, width = 400 }) => [
    slab(-340, width, 340, color),
    times(11, (i) => slab(-30 - i * 30, width, 2, shade(color, 0.08))),
    shape(`M${-width / 2 - 20} -338 l90 -100 H${width / 2 - 70} l90 100Z`, shade(red)),
    across(width - 130, 130, () => [pane(-290), pane(-140)]),
    slab(-156, 80, 156, navy, 3),
    disc(26, -76, 5, yellow),
  ],
  pier: ({ width = 420 }) => [
    across(width - 50, 120, () => [oval(0, 0, 24, 6, glass), slab(-90, 20, 90, brown)]),
    slab(-110, width, 32, wood),
    across(width - 30, 30, () => slab(-110, 2, 32, brown)),
  ],
  bridge: ({ color = silver }) => [
    mirrored([
      times(9, (i) => line(`M${i * 44} ${-180 + i * i * 0.8} v-44`, slate, 5)),
      line('M0 -226 Q180 -226 360 -172', slate, 7),
      shape('M-1 -184 Q190 -184 380 -124 V0 H250 Q210 -136 -1 -136Z', color),
      line('M0 -136 Q210 -136 250 -4', shade(color, 0.25), 12),
    ]),
  ],
  parasol: ({ color = red }) => [
    slab(-330, 7, 330, slate),
    shape('M0 -370 L160 -296 V-280 H-160 V-296Z', color),
    shape('M0 -370 L56 -296 V-280 H-56 V-296Z', white),
  ],
  crosswalk: ({ width = 800 }) =>
    across(width, 100, () => shape('M-14 -100 H38 L16 0 H-44Z', white)),
  soil: () => [
    oval(-110, -6, 74, 17, shade(brown, 0.45)),
    shape('M-50 0 Q-10 -84 30 -80 Q70 -76 120 0Z', brown),
    times(7, (i) => disc(-10 + i * 14, -14 - ((i * 17) % 40), 4, wood)),
  ],
  'tall-grass': ({ width = 300 }) =>
    across(width, 17, (i) => line(`M0 0 l-8 -24 M0 0 v${-30 - (i % 3) * 5} M0 0 l9 -26`, green, 4)),
  rain: () => [
    faded(0.18, slab(-600, 800, 600, slate)),
    faded(
      0.6,
      times(90, (i) =>
        line(`M${((i * 137) % 800) - 400} ${((i * i * 31) % 570) - 600} l-6 20`, blue, 2),
      ),
    ),
  ],
} satisfies Props;
