import {
  fromPanTiltRoll,
  getAngleBetween,
  IDENTITY,
  slerp,
  toPanTiltRoll,
  toRadians,
} from '@motion/quaternion';
import type { ImuSample, Quat } from '@motion/types';

import { createIdealSample } from '../../dev/app/idealImu';

export function fromDegrees(panDeg: number, tiltDeg = 0, rollDeg = 0) {
  return fromPanTiltRoll(toRadians(panDeg), toRadians(tiltDeg), toRadians(rollDeg));
}

export function toDegrees(orientation: Quat) {
  const [pan, tilt, roll] = toPanTiltRoll(orientation).map((radians) => radians / toRadians(1));
  return { pan: pan!, tilt: tilt!, roll: roll! };
}

export function getAngleDeg(first: Quat, second: Quat) {
  return getAngleBetween(first, second) / toRadians(1);
}

/** Generates the ideal sensor samples of consecutive moves. The identity is upright portrait. */
export class MotionScript {
  private sampleCount = 0;

  constructor(
    public orientation: Quat = IDENTITY,
    private readonly rateHz = 120,
  ) {}

  follow(durationSec: number, getOrientation: (elapsedSec: number) => Quat): ImuSample[] {
    return Array.from({ length: Math.round(durationSec * this.rateHz) }, (_, index) => {
      const previous = this.orientation;
      this.orientation = getOrientation((index + 1) / this.rateHz);
      this.sampleCount += 1;
      return createIdealSample(
        previous,
        this.orientation,
        this.sampleCount / this.rateHz,
        1 / this.rateHz,
      );
    });
  }

  turnTo(target: Quat, durationSec: number) {
    const start = this.orientation;
    return this.follow(durationSec, (elapsedSec) => slerp(start, target, elapsedSec / durationSec));
  }

  holdStill(durationSec: number) {
    return this.turnTo(this.orientation, durationSec);
  }
}
