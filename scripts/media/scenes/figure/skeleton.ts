import { add, distance, joint, turn, type Point } from '../geometry';
import { toLocal, type Placement } from '../placement';
import { poses, type Pose } from './poses';

const ARM_BONE = 64;
const LEG_BONE = 83;
const SHOULDER: Point = [0, -96];
/** How far past its length an arm can be drawn before it looks wrong. */
const STRETCH = 1.1;

export type Limb = readonly [root: Point, joint: Point, tip: Point];

interface Stance extends Placement {
  pose: keyof typeof poses;
  lean?: number;
  hand?: Point;
  farHand?: Point;
}

export function skeleton(stance: Stance) {
  const pose: Pose = poses[stance.pose];
  const { hip, ankles, heel = 0 } = pose;
  const lean = stance.lean ?? pose.lean;
  const shoulder = add(hip, turn(SHOULDER, lean));
  const leg = (ankle: Point): Limb => [hip, joint(hip, ankle, LEG_BONE, 1), ankle];
  const arm = (target: Point | undefined, swing: number): Limb => {
    const rest =
      stance.pose === 'sit'
        ? add(hip, [60 + swing / 2, -20])
        : add(shoulder, turn([0, 124], -swing));
    const hand = target ? toLocal(stance, target) : rest;
    return [shoulder, joint(shoulder, hand, ARM_BONE, -1), hand];
  };
  return {
    hip,
    lean,
    heel,
    nearLeg: leg(ankles[0]),
    farLeg: leg(ankles[1]),
    nearArm: arm(stance.hand, 4),
    farArm: arm(stance.farHand, 16),
  };
}

export function handsReach(stance: Stance): boolean {
  const { nearArm, farArm } = skeleton(stance);
  return [nearArm, farArm].every(
    ([shoulder, , hand]) => distance(shoulder, hand) <= 2 * ARM_BONE * STRETCH,
  );
}
