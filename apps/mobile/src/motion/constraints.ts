import type { Pose } from './pose';
import { fromPanTiltRoll, toPanTiltRoll } from './quaternion';
import type { Quat } from './types';

export interface MotionSettings {
  /** 0 to 100. */
  smoothing: number;
  posScale: number;
  /** Tilt and sideways travel. */
  lockX: boolean;
  /** Pan and height. */
  lockY: boolean;
  /** Roll and forward travel. */
  lockZ: boolean;
  /** Roll alone. */
  levelHorizon: boolean;
}

/** Applies the axis locks and the position scale to successive relative poses. */
export class PoseConstraints {
  private previousPanRad = 0;

  apply({ orientation, position }: Pose, settings: MotionSettings): Pose {
    return {
      orientation: this.lockRotation(orientation, settings),
      position: [
        settings.lockX ? 0 : position[0] * settings.posScale,
        settings.lockY ? 0 : position[1] * settings.posScale,
        settings.lockZ ? 0 : position[2] * settings.posScale,
      ],
    };
  }

  private lockRotation(orientation: Quat, settings: MotionSettings): Quat {
    const isRollLocked = settings.lockZ || settings.levelHorizon;
    if (!settings.lockX && !settings.lockY && !isRollLocked) {
      return orientation;
    }
    let [panRad, tiltRad, rollRad] = toPanTiltRoll(orientation);
    // Past the vertical, pan and roll both jump by π, and locking either would flip the picture.
    const isPastVertical = Math.cos(rollRad) < 0 && Math.cos(panRad - this.previousPanRad) < 0;
    if (isPastVertical) {
      panRad += Math.PI;
      tiltRad = Math.PI - tiltRad;
      rollRad += Math.PI;
    }
    this.previousPanRad = panRad;
    return fromPanTiltRoll(
      settings.lockY ? 0 : panRad,
      settings.lockX ? 0 : tiltRad,
      isRollLocked ? 0 : rollRad,
    );
  }
}
