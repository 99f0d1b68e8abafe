import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { Services } from '@shell/services';

import { requestCameraPermission } from './cameraPermission';
import { createClock } from './clock';
import { openDatagramSocket } from './datagramSocket';
import { createDisplay } from './display';
import { identifiers } from './identifiers';
import { motionSensors } from './motionSensors';
import { network } from './network';
import { createPositionTracker } from './positionTracker';
import { secureStore } from './secureStore';
import { storage } from './storage';
import { openSocket } from './webSocket';

/** Starts nothing: no sensor, socket or timer runs until a service's method is called. */
export function createDeviceServices(): Services {
  return {
    phoneName: Constants.deviceName ?? 'Phone',
    clock: createClock(),
    identifiers,
    storage,
    secureStore,
    network,
    openSocket,
    openDatagramSocket,
    motionSensors,
    positionTracker: createPositionTracker(),
    requestCameraPermission,
    openSystemSettings: () => void Linking.openSettings(),
    display: createDisplay(),
    rewardedAds: null,
    billing: null,
  };
}
