export type Vec3 = [x: number, y: number, z: number];
export type Quat = [x: number, y: number, z: number, w: number];

/**
 * One gyroscope reading with the latest accelerometer reading, in device axes: held in portrait,
 * +X points right, +Y to the top edge and +Z out of the screen.
 */
export interface ImuSample {
  /** On the sensor's clock. */
  timeSec: number;
  /** Right-handed angular velocity in rad/s. */
  gyro: Vec3;
  /** Specific force in m/s²: about +9.81 along up at rest. */
  accel: Vec3;
}

/** The device's pose in an AR session's world: right-handed, Y up, metres, arbitrary heading. */
export interface TrackerSample {
  /** Rotates device axes (see ImuSample) into the AR world. */
  orientation: Quat;
  position: Vec3;
}

/** How far the device is turned counter-clockwise from portrait while the picture is upright. */
export type ScreenRotationDeg = 0 | 90 | 180 | 270;
