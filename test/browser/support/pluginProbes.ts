import type { PhoneMessage } from '@link/messages';
import { invert, multiply } from '@motion/quaternion';

import type { StandInPlugin } from '../../../dev/plugin/standInPlugin';
import { toDegrees } from '../../support/motionScript';

/** Returns an array that receives every later message of `type`. */
export function collectMessages<Type extends PhoneMessage['t']>(plugin: StandInPlugin, type: Type) {
  const messages: (PhoneMessage & { t: Type })[] = [];
  plugin.subscribeToMessages((message) => {
    if (message.t === type) {
      messages.push(message as PhoneMessage & { t: Type });
    }
  });
  return messages;
}

/** Returns a function that reads how far the camera has panned left since this call. */
export function watchPan(plugin: StandInPlugin, cameraId = 'camera-1') {
  const inverseInitial = invert(plugin.getCameraState(cameraId).orientation);
  return () => toDegrees(multiply(plugin.getCameraState(cameraId).orientation, inverseInitial)).pan;
}
