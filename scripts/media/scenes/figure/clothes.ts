import { palette, shade } from '../palette';
import { disc, line, rect, ring, shape, type Svg } from '../svg';

const { black, blue, green, orange, red, silver, tan, white, yellow } = palette;

/** `head` is drawn about the center of the head, and `trunk` about the hip. */
export interface Garment {
  head?: Svg;
  trunk?: Svg;
}

const crown = (color: string): Svg => shape('M-30 -14 Q-30 -45 0 -45 Q28 -45 29 -14Z', color);

export const garments = {
  'hard-hat': {
    head: [
      crown(yellow),
      line('M-33 -15 H39', shade(yellow), 6),
      line('M0 -44 V-28', shade(yellow), 6),
    ],
  },
  cap: { head: [crown(blue), line('M10 -16 H48', shade(blue), 6)] },
  'sun-hat': { head: [crown(tan), line('M-27 -22 H26', red, 5), line('M-48 -15 H48', tan, 7)] },
  'chef-hat': {
    head: [
      rect(-26, -48, 52, 32, white),
      [-20, 0, 20].map((x) => disc(x, -56, 18, white)),
      line('M-25 -17 H25', silver, 3),
    ],
  },
  glasses: { head: [ring(18, -1, 8.5, black, 2.5), line('M9 -3 L-7 -4', black, 2.5)] },
  tie: {
    trunk: [
      shape('M8 -114 L22 -106 L28 -62 L16 -84Z', white),
      shape('M17 -108 L24 -105 L31 -56 L25 -46 L20 -57Z', red),
    ],
  },
  apron: {
    trunk: [
      shape('M10 -88 H28 L36 70 H-6 L-4 -26 Q10 -40 10 -88Z', white),
      line('M14 -86 L2 -112 M-25 -24 H10', white, 5),
    ],
  },
  vest: {
    trunk: [
      shape('M-27 0 L-28 -84 Q-26 -112 -8 -114 L14 -110 Q30 -92 28 -60 V0Z', orange),
      rect(-27, -44, 55, 9, white),
      rect(-27, -24, 55, 9, white),
    ],
  },
  backpack: {
    trunk: [
      rect(-64, -104, 44, 84, green, 16),
      rect(-72, -66, 20, 40, shade(green), 7),
      line('M-28 -100 Q22 -128 14 -60', shade(green), 7),
    ],
  },
} satisfies Record<string, Garment>;
