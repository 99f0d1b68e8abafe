import { getHeading } from './heading';
import type { Pose } from './pose';
import { invert, multiply, rotateVector } from './quaternion';
import type { Quat, Vec3 } from './types';

/** The phone pose (R₀, x₀) that stands for the artist's framing, with H₀ = heading(R₀). */
export interface Origin {
  /** H₀⁻¹ */
  inverseHeading: Quat;
  /** R₀⁻¹ · H₀ */
  inverseTiltAndRoll: Quat;
  position: Vec3;
}

export function createOrigin({ orientation, position }: Pose): Origin {
  const heading = getHeading(orientation);
  return {
    inverseHeading: invert(heading),
    inverseTiltAndRoll: multiply(invert(orientation), heading),
    position,
  };
}

/** q = H₀⁻¹ · R · R₀⁻¹ · H₀ and p = H₀⁻¹ · (x − x₀), so a pan is always about the vertical. */
export function toRelativePose(origin: Origin, { orientation, position }: Pose): Pose {
  return {
    orientation: multiply(origin.inverseHeading, orientation, origin.inverseTiltAndRoll),
    position: rotateVector(origin.inverseHeading, [
      position[0] - origin.position[0],
      position[1] - origin.position[1],
      position[2] - origin.position[2],
    ]),
  };
}
