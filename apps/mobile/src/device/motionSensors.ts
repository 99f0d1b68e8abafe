import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { glMatrix } from 'gl-matrix';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@link/transport';
import type { ImuSample, Vec3 } from '@motion/types';
import type { MotionSensors } from '@shell/services';

type SampleListener = (sample: ImuSample) => void;

const STANDARD_GRAVITY_M_PER_SEC2 = 9.80665;

/** Core Motion's highest rate, 100 Hz. */
const IOS_INTERVAL_MS = 10;

// Android drops each sample that follows the last by this many milliseconds or fewer, so these
// limit the gyroscope to 200 Hz and the accelerometer to about 100 Hz.
const ANDROID_GYROSCOPE_INTERVAL_MS = 4;
const ANDROID_ACCELEROMETER_INTERVAL_MS = 8;

/** On iOS, Gyroscope is the raw feed; DeviceMotion has the bias removed. */
function subscribeOnIos(listener: SampleListener): Unsubscribe {
  DeviceMotion.setUpdateInterval(IOS_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(
    ({ rotationRate, accelerationIncludingGravity: { x, y, z } }) => {
      if (rotationRate === null) {
        return;
      }
      // On iOS, gamma, beta and alpha are the rates about X, Y and Z in degrees per second.
      const { gamma, beta, alpha, timestamp } = rotationRate;
      listener({
        timeSec: timestamp,
        gyro: [glMatrix.toRadian(gamma), glMatrix.toRadian(beta), glMatrix.toRadian(alpha)],
        // Core Motion's acceleration is the negative of specific force.
        accel: [-x, -y, -z],
      });
    },
  );
  return () => subscription.remove();
}

/** On Android, Gyroscope is calibrated; DeviceMotion only repeats it once per display frame. */
function subscribeOnAndroid(listener: SampleListener): Unsubscribe {
  let latestAccel: Vec3 | null = null;

  Accelerometer.setUpdateInterval(ANDROID_ACCELEROMETER_INTERVAL_MS);
  const accelerometerSubscription = Accelerometer.addListener(({ x, y, z }) => {
    latestAccel = [
      x * STANDARD_GRAVITY_M_PER_SEC2,
      y * STANDARD_GRAVITY_M_PER_SEC2,
      z * STANDARD_GRAVITY_M_PER_SEC2,
    ];
  });

  Gyroscope.setUpdateInterval(ANDROID_GYROSCOPE_INTERVAL_MS);
  const gyroscopeSubscription = Gyroscope.addListener(({ x, y, z, timestamp }) => {
    if (latestAccel !== null) {
      listener({ timeSec: timestamp, gyro: [x, y, z], accel: latestAccel });
    }
  });

  return () => {
    accelerometerSubscription.remove();
    gyroscopeSubscription.remove();
  };
}

export const motionSensors: MotionSensors = {
  isAvailable: () => Gyroscope.isAvailableAsync(),
  subscribe: (listener) =>
    Platform.OS === 'ios' ? subscribeOnIos(listener) : subscribeOnAndroid(listener),
};
