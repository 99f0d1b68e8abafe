import { setTimeout as delay } from 'node:timers/promises';

import { startStandInPlugin, TIMEOUT_CHECK_INTERVAL_MS } from '../dev/plugin/standInPlugin';
import { defineConformanceTests } from './conformance/suite';

defineConformanceTests(async (ports) => {
  let nowMs = 0;
  const plugin = await startStandInPlugin({ ...ports, clock: { getMonotonicMs: () => nowMs } });

  function getCameraSnapshot({ id, name }: { id: string; name: string }) {
    const { orientation, position, lens } = plugin.getCameraState(id);
    return {
      id,
      name,
      orientation,
      position,
      focalMm: lens.focalMm,
      keyedFrames: plugin.getKeyedFrames(id),
    };
  }

  return {
    port: plugin.port,
    discoveryPort: plugin.discoveryPort,
    getState: async () => ({
      code: plugin.getCode(),
      cameras: plugin.getScene().cameras.map(getCameraSnapshot),
    }),
    issueNewCode: async () => plugin.issueNewCode(),
    advanceClock: async (seconds) => {
      nowMs += seconds * 1000;
      // Timers of equal duration fire in order, so the plugin's check runs before this resolves.
      await delay(TIMEOUT_CHECK_INTERVAL_MS);
    },
    setCameras: async (cameras) => plugin.setCameras(cameras),
    setFrameRate: async (fps) => plugin.setFrameRate(fps),
    releaseCamera: async (reason) => plugin.releaseCamera(reason),
    stop: plugin.stop,
  };
});
