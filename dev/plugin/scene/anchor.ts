import { getHeading } from '@motion/heading';
import type { Pose } from '@motion/pose';
import { invert, multiply, rotateVector } from '@motion/quaternion';
import type { Quat } from '@motion/types';

import { addScaled } from '../render/vector';

/** A camera's world transform at the moment the phone took hold of it. */
export class Anchor {
  /** False while every offset has been zero; the camera's position then follows its own keys. */
  drivesPosition = false;
  private readonly heading: Quat;

  constructor(private readonly origin: Pose) {
    this.heading = getHeading(origin.orientation);
  }

  /** Converts a pose relative to the phone's origin into a world transform. */
  resolvePose({ orientation, position }: Pose): Pose {
    this.drivesPosition ||= position.some((offset) => offset !== 0);
    const norm = Math.hypot(...orientation);
    const rotation = orientation.map((component) => component / norm) as Quat;
    return {
      orientation: multiply(this.heading, rotation, invert(this.heading), this.origin.orientation),
      position: addScaled(this.origin.position, rotateVector(this.heading, position), 1),
    };
  }
}
