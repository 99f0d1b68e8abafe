import type { Address } from '@link/transport';
import { formatCount } from '@shared/format';
import type { BannerContent } from '@shared/ui/Banner';
import type { ConnectFailure } from '@shell/connection/connect';
import { MAX_COMPUTERS } from '@shell/document/computers';

import { formatAddress } from './computerList';

export function describeConnectFailure(failure: ConnectFailure, address: Address): BannerContent {
  const addressText = formatAddress(address);
  switch (failure.status) {
    case 'unreachable':
      return {
        icon: 'cloud-offline',
        title: "Can't reach computer",
        detail: `No answer from ${addressText}. Check that the plugin is started and that both are on the same Wi-Fi or hotspot.`,
      };
    case 'outdated':
      return {
        icon: 'arrow-up-circle',
        title: 'Update plugin',
        detail: `This computer has version ${failure.hello.ver}. Dollyhand needs 2.0 or later.`,
      };
    case 'busy':
      return {
        icon: 'phone-portrait',
        title: 'This computer is busy',
        detail:
          'Another phone is connected. Disconnect it, or stop and start the plugin, then try again.',
      };
    case 'unpaired':
    case 'tokenRejected':
      return {
        icon: 'key',
        title: 'This computer forgot you',
        detail: `Check that the plugin panel shows ${addressText}, then pair again with its code.`,
      };
    case 'invalidProof':
      return {
        icon: 'shield',
        title: "Can't verify this computer",
        detail: `It isn't the one you paired with. Pair again only if your plugin panel shows ${addressText}.`,
      };
    case 'wrongCode':
      return failure.attemptsLeft > 0
        ? {
            icon: 'alert-circle',
            title: `Wrong code. ${formatCount(failure.attemptsLeft, 'attempt')} remaining.`,
          }
        : {
            icon: 'lock-closed',
            title: 'Too many wrong codes',
            detail: 'Get a new code: press New code in the plugin panel.',
          };
    case 'tooManyComputers':
      return {
        icon: 'alert-circle',
        title: `You have ${MAX_COMPUTERS} paired computers`,
        detail: 'Forget one that you no longer use, then pair again.',
      };
  }
}
