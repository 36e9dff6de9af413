import { palette, shade } from '../palette';
import { line, mirrored, oval, rect, shadow, shape, slab, times } from '../svg';
import type { Prop, Props } from './prop';
import { wheel } from './wheel';

const { black, blue, brown, glass, gray, navy, orange, red, silver, slate, white, yellow } =
  palette;

const boat: Prop = ({ color = red }) => [
  oval(0, 0, 190, 10, glass),
  shape('M-180 -66 H200 Q170 -10 130 0 H-156Z', color),
  line('M-180 -66 H200', white, 9),
  line('M-164 -32 H168', shade(color), 3),
];

export const vehicles = {
  boat,
  sailboat: ({ color }) => [
    line('M0 -66 V-420', brown, 8),
    shape('M-10 -410 V-96 H-160Z M10 -380 L160 -96 H10Z', white),
    boat({ color }),
  ],
  car: ({ color = blue }) => [
    shadow(500),
    shape(
      'M-240 -40 V-112 Q-238 -134 -190 -138 L-140 -204 Q-132 -212 -110 -212 H50 Q70 -212 82 -200 L140 -138 Q240 -130 244 -90 V-40Z',
      color,
    ),
    shape('M-162 -140 L-122 -196 H-40 V-140Z M-28 -140 V-196 H60 L114 -140Z', glass),
    line('M-34 -132 V-52 M-18 -118 h22 M-130 -118 h22', shade(color, 0.25), 4),
    rect(218, -108, 25, 18, yellow, 6),
    rect(-242, -112, 14, 24, orange, 4),
    mirrored(wheel(146, 45)),
  ],
  truck: ({ color = blue }) => [
    shadow(480),
    rect(-230, -350, 320, 260, white, 8),
    rect(-230, -334, 260, 234, slate),
    shape('M94 -260 H180 L232 -170 V-90 H94Z', color),
    shape('M114 -242 H170 L208 -174 H114Z', glass),
    rect(216, -136, 16, 22, yellow, 4),
    slab(-100, 476, 32, black, 4),
    mirrored(wheel(140, 46)),
  ],
  bus: ({ color = yellow }) => [
    shadow(660),
    slab(-340, 660, 300, color, 30),
    slab(-140, 660, 22, shade(color)),
    times(3, (i) => rect(-306 + i * 124, -300, 110, 120, glass, 10)),
    rect(250, -300, 80, 140, glass, 10),
    rect(84, -316, 146, 272, black, 4),
    [84, 212].map((x) => rect(x, -316, 18, 272, glass)),
    rect(102, -52, 110, 10, silver),
    wheel(-220, 48),
    wheel(282, 44),
  ],
  train: ({ color = red }) => [
    [-330, -270, 150, 210].map((x) => wheel(x, 22)),
    shape('M-400 -250 H200 Q310 -246 370 -90 Q378 -30 330 -30 H-400Z', white),
    shape('M-400 -104 H364 L372 -76 H-400Z', color),
    shape('M226 -214 H276 Q314 -184 338 -140 H226Z', navy),
    [-380, -290, -90, 0].map((x) => rect(x, -206, 74, 66, navy, 10)),
    [-194, 104].map((x) => [
      rect(x, -220, 82, 184, silver, 5),
      rect(x + 10, -204, 62, 64, navy, 5),
      rect(x + 39, -220, 4, 184, gray),
    ]),
  ],
  airplane: ({ color = blue }) => [
    shadow(560),
    [-50, 230].map((x) => [rect(x - 4, -90, 8, 70, slate), wheel(x, 19)]),
    shape('M-330 -190 L-360 -330 H-310 L-210 -190Z', color),
    shape('M-340 -200 H240 Q310 -196 350 -130 Q350 -86 250 -84 H-170 Q-290 -110 -340 -200Z', white),
    times(11, (i) => rect(-200 + i * 32, -172, 16, 22, navy, 7)),
    shape('M268 -176 H304 L326 -152 H268Z', navy),
    rect(176, -186, 40, 78, slate, 8),
    shape('M70 -122 H-50 L-170 -60 H-120Z', silver),
    rect(-40, -96, 86, 42, color, 18),
  ],
  forklift: ({ color = yellow, height = 12 }) => [
    shadow(300),
    line('M-92 -130 V-330 H50 L100 -130', black, 10),
    rect(-70, -210, 18, 80, slate, 8),
    line('M70 -130 L48 -196 M28 -204 L66 -188', black, 8),
    shape('M-150 -36 V-130 Q-150 -156 -120 -156 H-76 V-128 H0 L14 -70 H66 V-134 H116 V-36Z', color),
    rect(-66, -140, 70, 14, slate, 6),
    rect(116, -360, 16, 336, slate),
    line(`M138 ${-height - 90} v94 H290`, black, 9),
    wheel(-96, 34),
    wheel(74, 38),
  ],
} satisfies Props;
