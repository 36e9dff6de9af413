import type { Point } from './geometry';
import { group, type Svg } from './svg';

export interface Placement {
  at: Point;
  scale: number;
  flip: boolean;
  rotate?: number;
}

const scaleX = ({ scale, flip }: Placement): number => (flip ? -scale : scale);

export function place(placement: Placement, svg: Svg): Svg {
  const { at, scale, rotate = 0 } = placement;
  return group(`translate(${at}) rotate(${rotate}) scale(${scaleX(placement)} ${scale})`, svg);
}

/** A point of the scene in the coordinates of an upright placed drawing. */
export function toLocal(placement: Placement, [x, y]: Point): Point {
  const { at, scale } = placement;
  return [(x - at[0]) / scaleX(placement), (y - at[1]) / scale];
}
