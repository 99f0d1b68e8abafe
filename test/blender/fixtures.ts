import type { Quat } from '@motion/types';

import { launchBlender, type RunningBlender } from '../../scripts/blender/launch';
import { test as base } from '../browser/support/fixtures';

export { expect } from '../browser/support/fixtures';

export const test = base.extend<{ blender: RunningBlender; sentKeys: Quat[] }>({
  sentKeys: async ({ page }, provide) => {
    const keys: Quat[] = [];
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => {
        const message = JSON.parse(String(payload));
        keys.push(...(message.keys ?? []).map((key: number[]) => key.slice(0, 4)));
      }),
    );
    await provide(keys);
  },
  // Paired with the app, with smoothing at 0.
  blender: async ({ app, servers }, provide) => {
    const blender = servers.track(await launchBlender());
    await blender.evaluatePython('from desktop.tests import readback');
    const relay = await servers.startRelay({ discoveryPort: blender.discoveryPort! });
    await app.open({ relayPort: relay.port, sensors: 'scripted' });
    await app.getComputerRow('Blender · ').click();
    await app.enterCode(blender.code);
    await app.expectConnected();
    await app.setSmoothing(0);
    await provide(blender);
  },
});
