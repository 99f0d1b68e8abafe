import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import { mockEventSource } from '../../../../test/native/mockEventSource';
import { motionSensors } from './motionSensors';

const GRAVITY = 9.80665;

function subscribeOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const [accelerometer, deviceMotion, gyroscope] = [Accelerometer, DeviceMotion, Gyroscope].map(
    (sensor) => {
      jest.spyOn(sensor, 'setUpdateInterval').mockImplementation();
      return mockEventSource(jest.spyOn(sensor, 'addListener'));
    },
  );
  const samples = [];
  const unsubscribe = motionSensors.subscribe((sample) => samples.push(sample));
  return { accelerometer, deviceMotion, gyroscope, samples, unsubscribe };
}

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([true, false])('availability follows the gyroscope: %s', async (hasGyroscope) => {
  jest.spyOn(Gyroscope, 'isAvailableAsync').mockResolvedValue(hasGyroscope);

  expect(await motionSensors.isAvailable()).toBe(hasGyroscope);
});

describe('on iOS', () => {
  const FACE_UP = {
    rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp: 12.5 },
    accelerationIncludingGravity: { x: 0.1, y: -0.2, z: -GRAVITY },
  };

  test('converts gamma, beta and alpha in degrees to X, Y and Z in radians', () => {
    const { deviceMotion, samples } = subscribeOn('ios');

    deviceMotion.emit({
      ...FACE_UP,
      rotationRate: { alpha: 180, beta: -90, gamma: 45, timestamp: 12.5 },
    });

    expect(samples).toMatchObject([{ timeSec: 12.5, gyro: [Math.PI / 4, -Math.PI / 2, Math.PI] }]);
  });

  test('negates acceleration, so a phone lying face up reads +g along Z', () => {
    const { deviceMotion, samples } = subscribeOn('ios');

    deviceMotion.emit(FACE_UP);

    expect(samples[0].accel).toEqual([-0.1, 0.2, GRAVITY]);
  });

  test('skips a reading with no rotation rate', () => {
    const { deviceMotion, samples } = subscribeOn('ios');

    deviceMotion.emit({ ...FACE_UP, rotationRate: null });

    expect(samples).toEqual([]);
  });

  test('requests 100 Hz', () => {
    subscribeOn('ios');

    expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(10);
  });

  test('stops the sensor when unsubscribed', () => {
    const { deviceMotion, unsubscribe } = subscribeOn('ios');

    unsubscribe();

    expect(deviceMotion.listeners.size).toBe(0);
  });
});

describe('on Android', () => {
  const ROTATION_RATE = { x: 0.1, y: -0.2, z: 0.3, timestamp: 12.5 };

  test("keeps the gyroscope's axes, radians and timestamp", () => {
    const { accelerometer, gyroscope, samples } = subscribeOn('android');

    accelerometer.emit({ x: 0, y: 0, z: 1, timestamp: 12.49 });
    gyroscope.emit(ROTATION_RATE);

    expect(samples).toMatchObject([{ timeSec: 12.5, gyro: [0.1, -0.2, 0.3] }]);
  });

  test('converts the latest acceleration from g and keeps its sign', () => {
    const { accelerometer, gyroscope, samples } = subscribeOn('android');

    accelerometer.emit({ x: 1, y: 0, z: 0 });
    accelerometer.emit({ x: 0.5, y: -0.25, z: 1 });
    gyroscope.emit(ROTATION_RATE);

    expect(samples[0].accel).toEqual([GRAVITY / 2, -GRAVITY / 4, GRAVITY]);
  });

  test('reports nothing before the first acceleration', () => {
    const { gyroscope, samples } = subscribeOn('android');

    gyroscope.emit(ROTATION_RATE);

    expect(samples).toEqual([]);
  });

  test('sets intervals that keep both sensors above 60 Hz', () => {
    subscribeOn('android');

    expect(jest.mocked(Gyroscope.setUpdateInterval).mock.calls[0][0]).toBeLessThanOrEqual(8);
    expect(jest.mocked(Accelerometer.setUpdateInterval).mock.calls[0][0]).toBeLessThanOrEqual(8);
  });

  test('stops both sensors when unsubscribed', () => {
    const { accelerometer, gyroscope, unsubscribe } = subscribeOn('android');

    unsubscribe();

    expect([accelerometer.listeners.size, gyroscope.listeners.size]).toEqual([0, 0]);
  });
});
