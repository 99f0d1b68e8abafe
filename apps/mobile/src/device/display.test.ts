import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  lockPlatformAsync,
  Orientation,
  unlockAsync,
} from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { mockEventSource } from '../../../../test/native/mockEventSource';
import { POLL_INTERVAL_MS } from './androidRotation';
import { createDisplay } from './display';

jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation');

function createDisplayOn(platform, orientation = Orientation.PORTRAIT_UP) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getOrientationAsync).mockResolvedValue(orientation);
  return createDisplay();
}

function subscribeOn(platform, orientation) {
  const changeEvents = mockEventSource(jest.mocked(addOrientationChangeListener));
  const deviceMotion = mockEventSource(jest.spyOn(DeviceMotion, 'addListener'));
  const rotations = [];
  const unsubscribe = createDisplayOn(platform, orientation).subscribeToRotation((rotationDeg) =>
    rotations.push(rotationDeg),
  );
  return { changeEvents, deviceMotion, rotations, unsubscribe };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('rotation on iOS', () => {
  test.each([
    ['down', Orientation.PORTRAIT_UP, 0],
    ['right', Orientation.LANDSCAPE_RIGHT, 90],
    ['up', Orientation.PORTRAIT_DOWN, 180],
    ['left', Orientation.LANDSCAPE_LEFT, 270],
  ])('is counter-clockwise with the bottom edge %s', async (_, orientation, expectedDeg) => {
    const { rotations } = subscribeOn('ios', orientation);

    await flushPromises();

    expect(rotations).toEqual([expectedDeg]);
  });

  test('a change event supersedes a pending initial read', async () => {
    const { changeEvents, rotations } = subscribeOn('ios', Orientation.PORTRAIT_UP);

    changeEvents.emit({ orientationInfo: { orientation: Orientation.LANDSCAPE_LEFT } });
    await flushPromises();

    expect(rotations).toEqual([270]);
  });

  test.each([
    [390, 844, 0],
    [844, 390, 90],
  ])('an unknown orientation on a %i×%i screen is %i°', async (width, height, expectedDeg) => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height, scale: 3, fontScale: 1 });
    const { rotations } = subscribeOn('ios', Orientation.UNKNOWN);

    await flushPromises();

    expect(rotations).toEqual([expectedDeg]);
  });
});

describe('rotation on Android', () => {
  test.each([
    ['phone', Orientation.PORTRAIT_UP, 0, 0],
    ['phone', Orientation.LANDSCAPE_RIGHT, 90, 90],
    ['phone', Orientation.PORTRAIT_DOWN, 180, 180],
    ['phone', Orientation.LANDSCAPE_LEFT, -90, 270],
    ['landscape tablet', Orientation.LANDSCAPE_RIGHT, 0, 0],
    ['landscape tablet', Orientation.PORTRAIT_UP, -90, 270],
  ])(
    'a %s in orientation %i with display rotation %i is %i°',
    async (_, orientation, displayRotation, expectedDeg) => {
      const { deviceMotion, rotations } = subscribeOn('android', orientation);

      await flushPromises();
      deviceMotion.emit({ orientation: displayRotation });

      expect(rotations).toEqual([expectedDeg]);
    },
  );

  test('detects a direct flip between landscapes, which raises no event', async () => {
    const { deviceMotion, rotations } = subscribeOn('android', Orientation.LANDSCAPE_RIGHT);
    await flushPromises();
    deviceMotion.emit({ orientation: 90 });

    jest.mocked(getOrientationAsync).mockResolvedValue(Orientation.LANDSCAPE_LEFT);
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    deviceMotion.emit({ orientation: -90 });

    expect(rotations).toEqual([90, 270]);
  });

  test('leaves DeviceMotion off while the orientation is unchanged', async () => {
    const { deviceMotion } = subscribeOn('android', Orientation.PORTRAIT_UP);
    await flushPromises();
    deviceMotion.emit({ orientation: 0 });

    await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);

    expect(deviceMotion.listeners.size).toBe(0);
  });

  test('polls again after a failed read', async () => {
    jest.mocked(getOrientationAsync).mockRejectedValueOnce(new Error('MissingActivity'));
    const { deviceMotion, rotations } = subscribeOn('android', Orientation.LANDSCAPE_RIGHT);

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    deviceMotion.emit({ orientation: 90 });

    expect(rotations).toEqual([90]);
  });
});

test.each(['ios', 'android'])('reports no rotation after unsubscribing on %s', async (platform) => {
  const { changeEvents, deviceMotion, rotations, unsubscribe } = subscribeOn(
    platform,
    Orientation.PORTRAIT_UP,
  );

  unsubscribe();
  await jest.runAllTimersAsync();
  changeEvents.emit({ orientationInfo: { orientation: Orientation.LANDSCAPE_RIGHT } });
  deviceMotion.emit({ orientation: 90 });

  expect(rotations).toEqual([]);
});

describe('lockRotation', () => {
  test.each([
    ['ios', { screenOrientationArrayIOS: [Orientation.LANDSCAPE_LEFT] }],
    ['android', { screenOrientationConstantAndroid: 14 }],
  ])('locks the current orientation on %s', async (platform, expectedLock) => {
    createDisplayOn(platform, Orientation.LANDSCAPE_LEFT).lockRotation();

    await flushPromises();

    expect(lockPlatformAsync).toHaveBeenCalledWith(expectedLock);
  });

  test('an immediate release runs after the lock', async () => {
    const calls = [];
    jest.mocked(lockPlatformAsync).mockImplementationOnce(async () => void calls.push('lock'));
    jest.mocked(unlockAsync).mockImplementationOnce(async () => void calls.push('unlock'));

    const release = createDisplayOn('ios').lockRotation();
    release();
    await flushPromises();

    expect(calls).toEqual(['lock', 'unlock']);
  });

  test('a refused lock does not block the next one', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.mocked(lockPlatformAsync).mockRejectedValueOnce(new Error('UnsupportedOrientationLock'));
    const display = createDisplayOn('ios');

    const release = display.lockRotation();
    release();
    display.lockRotation();
    await flushPromises();

    expect(lockPlatformAsync).toHaveBeenCalledTimes(2);
  });
});

test('keepAwake lasts until its last owner releases it', async () => {
  const display = createDisplayOn('ios');
  const releaseFirst = display.keepAwake();
  const releaseSecond = display.keepAwake();

  releaseFirst();
  releaseFirst();
  await flushPromises();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  await flushPromises();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
