import { Camera } from 'expo-camera';

import { requestCameraPermission } from './cameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const camera = jest.mocked(Camera);

afterEach(() => {
  jest.clearAllMocks();
});

test.each([true, false])("resolves with the user's answer to the prompt: %s", async (granted) => {
  camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await requestCameraPermission()).toBe(granted);
});

test.each([
  { granted: true, canAskAgain: true },
  { granted: false, canAskAgain: false },
])('does not prompt when the permission is %o', async (permission) => {
  camera.getCameraPermissionsAsync.mockResolvedValue(permission);

  expect(await requestCameraPermission()).toBe(permission.granted);
  expect(camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
