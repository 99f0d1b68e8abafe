import { Camera } from 'expo-camera';

export async function requestCameraPermission(): Promise<boolean> {
  // On Android a request can pause the activity even when it shows no prompt.
  const current = await Camera.getCameraPermissionsAsync();
  if (current.granted || !current.canAskAgain) {
    return current.granted;
  }
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
