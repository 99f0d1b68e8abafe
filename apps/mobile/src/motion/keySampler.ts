import { interpolatePose, TIME_TOLERANCE_SEC, type TimedPose } from './pose';
import { lerpVector } from './quaternion';
import type { Quat, Vec3 } from './types';

export type LensValues = [focalMm: number, aperture: number, focusM: number];
export type TakeKey = [...q: Quat, ...p: Vec3, ...lens: LensValues];

export interface KeySamplerOptions {
  /** The press, on the sensor's clock. */
  startTimeSec: number;
  fps: number;
  maxDurationSec: number;
  /** The last pose at or before `startTimeSec`, and the lens at that time. */
  initialPose: TimedPose;
  initialLens: LensValues;
}

/** Resamples 60 Hz poses to the scene's frame rate: key i lies i / fps seconds after the press. */
export class KeySampler {
  private previousPose: TimedPose;
  private previousLens: LensValues;
  private nextKeyIndex = 0;

  constructor(private readonly options: KeySamplerOptions) {
    this.previousPose = options.initialPose;
    this.previousLens = options.initialLens;
  }

  /** Returns the keys that lie between the previous pose and `pose`. */
  addPose(pose: TimedPose, lens: LensValues): TakeKey[] {
    const { startTimeSec, fps, maxDurationSec } = this.options;
    const elapsedSec = Math.min(pose.timeSec - startTimeSec, maxDurationSec);
    const intervalSec = pose.timeSec - this.previousPose.timeSec;
    const keys: TakeKey[] = [];
    while (this.nextKeyIndex / fps <= elapsedSec + TIME_TOLERANCE_SEC) {
      const keyTimeSec = startTimeSec + this.nextKeyIndex / fps;
      const fraction = (keyTimeSec - this.previousPose.timeSec) / intervalSec;
      const { orientation, position } = interpolatePose(this.previousPose, pose, fraction);
      keys.push([...orientation, ...position, ...lerpVector(this.previousLens, lens, fraction)]);
      this.nextKeyIndex += 1;
    }
    this.previousPose = pose;
    this.previousLens = lens;
    return keys;
  }
}
