import { type Href, router } from 'expo-router';

import type { Address } from '@link/transport';

export const PATHS = {
  connect: '/',
  camera: '/camera',
  account: '/account',
  takes: '/takes',
  help: '/help',
  manualConnection: '/manual',
  seatChoice: '/seats',
} as const;

export function getPairingPath(name: string, { ip, port }: Address): Href {
  return { pathname: '/pair', params: { name, ip, port } };
}

export function getComputerPath(computerId: string): Href {
  return { pathname: '/computers/[computerId]', params: { computerId } };
}

/** A screen opened by a link has nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(PATHS.connect);
  }
}

/** Also closes whatever lies over the tabs. */
export function navigateToTab(path: typeof PATHS.connect | typeof PATHS.camera): void {
  if (router.canDismiss()) {
    router.dismissTo(path);
  } else {
    router.navigate(path);
  }
}
