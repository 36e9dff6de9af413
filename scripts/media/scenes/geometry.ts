export type Point = readonly [x: number, y: number];

export const WIDTH = 800;
export const HEIGHT = 600;

export const add = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];

export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** Turns a point clockwise about the origin, as SVG does. */
export function turn([x, y]: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

/**
 * The elbow or knee between two bones of equal length. On a limb that hangs down, side 1 bends it
 * to the right and side -1 to the left.
 */
export function joint(root: Point, tip: Point, bone: number, side: 1 | -1): Point {
  const half = distance(root, tip) / 2;
  const bend = Math.sqrt(Math.max(0, bone ** 2 - half ** 2));
  const heading = (Math.atan2(tip[1] - root[1], tip[0] - root[0]) * 180) / Math.PI;
  return add(root, turn([half, -side * bend], heading));
}
