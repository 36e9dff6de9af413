import { palette } from '../palette';
import { disc, type Svg } from '../svg';

const { black, gray, silver } = palette;

/** A wheel that rests on the ground at `x`. */
export const wheel = (x: number, radius: number): Svg => [
  disc(x, -radius, radius, black),
  disc(x, -radius, radius * 0.52, silver),
  disc(x, -radius, radius * 0.16, gray),
];
