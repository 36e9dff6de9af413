import type { Point } from '../geometry';

/** A figure faces right, with the ground beneath it at the origin. */
export interface Pose {
  hip: Point;
  /** Degrees that the trunk tips forward. */
  lean: number;
  ankles: readonly [near: Point, far: Point];
  /** Degrees that the near heel is raised. */
  heel?: number;
}

export const poses = {
  stand: {
    hip: [0, -177],
    lean: 0,
    ankles: [
      [-10, -12],
      [16, -12],
    ],
  },
  walk: {
    hip: [0, -171],
    lean: 4,
    ankles: [
      [-54, -22],
      [46, -12],
    ],
    heel: 24,
  },
  bend: {
    hip: [-14, -170],
    lean: 32,
    ankles: [
      [-34, -12],
      [26, -12],
    ],
  },
  sit: {
    hip: [0, -108],
    lean: 0,
    ankles: [
      [76, -12],
      [98, -12],
    ],
  },
  kneel: {
    hip: [0, -94],
    lean: 12,
    ankles: [
      [-62, -30],
      [78, -12],
    ],
    heel: 80,
  },
  climb: {
    hip: [0, -174],
    lean: 10,
    ankles: [
      [-8, -12],
      [58, -52],
    ],
  },
  cycle: {
    hip: [-42, -196],
    lean: 30,
    ankles: [
      [8, -92],
      [-38, -50],
    ],
  },
  row: {
    hip: [0, -40],
    lean: -12,
    ankles: [
      [146, -14],
      [152, -14],
    ],
  },
} satisfies Record<string, Pose>;
