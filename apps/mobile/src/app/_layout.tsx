export { ErrorScreen as ErrorBoundary } from '@shell/boot/ErrorScreen';
export { StartupGate as default } from '@shell/boot/StartupGate';

export const unstable_settings = { anchor: '(tabs)' };
