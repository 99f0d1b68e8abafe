import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createDeviceServices } from '@device/deviceServices';
import { registerApp } from '@shell/boot/registerApp';
import type { Services } from '@shell/services';

import { createLocalBilling } from '../test/localBilling';
import { createBrowserServices } from './app/browser/browserServices';
import { createDevFrame } from './app/DevFrame';
import { LocalAds } from './app/localAds';
import { noPositionTracker } from './app/noPositionTracker';

// The default on a phone. Without it, a browser keeps hidden tabs in the focus order.
enableScreens();

const deviceServices = createDeviceServices();
const platformServices: Services =
  Platform.OS === 'web' ? { ...deviceServices, ...createBrowserServices() } : deviceServices;
const localAds = new LocalAds(platformServices.network);

registerApp(
  {
    ...platformServices,
    positionTracker: platformServices.positionTracker ?? noPositionTracker,
    rewardedAds: localAds,
    billing: createLocalBilling(platformServices.storage),
    ...globalThis.dollyhandTest?.services,
  },
  createDevFrame(localAds),
);
