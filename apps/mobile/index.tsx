import { createDeviceServices } from '@device/deviceServices';
import { registerApp } from '@shell/boot/registerApp';

registerApp(createDeviceServices());
