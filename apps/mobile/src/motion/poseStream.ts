import { type MotionSettings, PoseConstraints } from './constraints';
import { OrientationFilter } from './fusion/orientationFilter';
import { getHeading } from './heading';
import { createOrigin, type Origin, toRelativePose } from './origin';
import { type Pose, smoothPose, TIME_TOLERANCE_SEC, type TimedPose } from './pose';
import { PositionIntegrator } from './positionIntegrator';
import { fromPanTiltRoll, IDENTITY, multiply, slerp, toRadians, ZERO_VECTOR } from './quaternion';
import type { ImuSample, Quat, ScreenRotationDeg, TrackerSample } from './types';

const POSE_RATE_HZ = 60;
/** A longer gap between samples is not interpolated. */
export const MAX_SAMPLE_GAP_SEC = 0.5;

export const Z_UP_TO_Y_UP = fromPanTiltRoll(0, -Math.PI / 2, 0);

interface FusedSample {
  timeSec: number;
  /** Device to world, Z up. */
  orientation: Quat;
}

/**
 * Turns sensor samples into poses on a 1/60 s grid of the sensor's clock: fusion, recentering,
 * locks, scale, smoothing. A pose is emitted as soon as a sample passes its grid point.
 */
export class PoseStream {
  private readonly filter = new OrientationFilter();
  private readonly positionIntegrator = new PositionIntegrator();
  private readonly constraints = new PoseConstraints();
  private pictureToDevice: Quat = IDENTITY;
  private origin: Origin | null = null;
  private latestSample: FusedSample | null = null;
  private latestPose: TimedPose | null = null;
  private nextGridIndex = 0;

  constructor(
    private settings: MotionSettings,
    private readonly onPose: (pose: TimedPose) => void,
  ) {}

  getLatestPose(): TimedPose | null {
    return this.latestPose;
  }

  /** The present on the sensor's clock; 0 before the first sample. */
  getTimeSec(): number {
    return this.latestSample?.timeSec ?? 0;
  }

  setSettings(settings: MotionSettings): void {
    this.settings = settings;
  }

  setScreenRotation(rotationDeg: ScreenRotationDeg): void {
    this.pictureToDevice = fromPanTiltRoll(0, 0, -toRadians(rotationDeg));
  }

  /** Makes the next pose set a level origin, as the first one does. */
  resetOrigin(): void {
    this.origin = null;
    this.latestPose = null;
  }

  /** Makes the phone's present pose stand for the artist's framing, and resets the smoothing. */
  recenter(): void {
    if (!this.latestSample) {
      return;
    }
    const { orientation, timeSec } = this.latestSample;
    this.origin = createOrigin(this.getPicturePose(orientation, timeSec));
    this.latestPose = { timeSec, orientation: IDENTITY, position: ZERO_VECTOR };
  }

  addTrackerSample(sample: TrackerSample | null): void {
    if (this.latestSample) {
      const { orientation, timeSec } = this.latestSample;
      this.positionIntegrator.addSample(sample, multiply(Z_UP_TO_Y_UP, orientation), timeSec);
    }
  }

  addImuSample(sample: ImuSample): void {
    const { timeSec } = sample;
    const previous = this.latestSample;
    // A large step backwards is a restarted clock, not a late sample.
    const isContinuous = previous && Math.abs(timeSec - previous.timeSec) <= MAX_SAMPLE_GAP_SEC;
    if (!Number.isFinite(timeSec) || (isContinuous && timeSec <= previous.timeSec)) {
      return;
    }
    const orientation = this.filter.update(sample);
    this.latestSample = { timeSec, orientation };

    const lastGridIndex = Math.floor((timeSec + TIME_TOLERANCE_SEC) * POSE_RATE_HZ);
    if (!isContinuous) {
      this.nextGridIndex = lastGridIndex + 1;
      return;
    }
    while (this.nextGridIndex <= lastGridIndex) {
      const gridTimeSec = this.nextGridIndex / POSE_RATE_HZ;
      const fraction = (gridTimeSec - previous.timeSec) / (timeSec - previous.timeSec);
      this.nextGridIndex += 1;
      this.emitPose(slerp(previous.orientation, orientation, fraction), gridTimeSec);
    }
  }

  private emitPose(deviceOrientation: Quat, timeSec: number): void {
    const picturePose = this.getPicturePose(deviceOrientation, timeSec);
    // The first origin is level, so a phone lifted from the lap arrives at the artist's framing.
    this.origin ??= createOrigin({
      orientation: getHeading(picturePose.orientation),
      position: picturePose.position,
    });
    const input = this.constraints.apply(toRelativePose(this.origin, picturePose), this.settings);
    const output = smoothPose(this.latestPose ?? input, input, this.settings.smoothing);
    this.latestPose = { timeSec, orientation: output.orientation, position: output.position };
    this.onPose(this.latestPose);
  }

  private getPicturePose(deviceOrientation: Quat, timeSec: number): Pose {
    return {
      orientation: multiply(Z_UP_TO_Y_UP, deviceOrientation, this.pictureToDevice),
      position: this.positionIntegrator.getPosition(timeSec),
    };
  }
}
