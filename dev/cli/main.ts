import path from 'node:path';

import { DEFAULT_PORT, DISCOVERY_PORT } from '@link/limits';

import { FIXED_PAIRING_CODE } from '../plugin/fixedCode';
import { LOOPBACK_IP } from '../plugin/network/addresses';
import { startStandInPlugin, type StandInPlugin } from '../plugin/standInPlugin';
import { startDatagramRelay } from '../relay/datagramRelay';
import { RELAY_PORT } from '../relay/relayProtocol';
import { parseDevArguments } from './arguments';
import { EXPO_PORT, spawnExpo, waitUntilExpoIsReady } from './expoServer';
import { PairingFile } from './pairingFile';
import { assertPortIsFree } from './ports';
import { exitOnStopRequest, linkToChildProcess } from './processLifetime';

const PAIRING_FILE_PATH = path.resolve(__dirname, '../../.cache/stand-in-pairings.json');

function startPlugin(bindAddress: string): Promise<StandInPlugin> {
  const pairingFile = new PairingFile(PAIRING_FILE_PATH);
  return startStandInPlugin({
    bindAddress,
    port: DEFAULT_PORT,
    discoveryPort: DISCOVERY_PORT,
    id: pairingFile.computerId,
    tokenStore: pairingFile,
    code: FIXED_PAIRING_CODE,
    isCodeFixed: true,
    previewHeightPx: 720,
  });
}

async function startApp(isLan: boolean): Promise<void> {
  await assertPortIsFree(EXPO_PORT, 'the app');
  await assertPortIsFree(RELAY_PORT, 'the datagram relay');
  await startDatagramRelay({ port: RELAY_PORT, discoveryPort: DISCOVERY_PORT });
  linkToChildProcess(spawnExpo(isLan));
  await waitUntilExpoIsReady();
  console.log(`\nApp: http://localhost:${EXPO_PORT}`);
}

function printPluginStatus(plugin: StandInPlugin, bindAddress: string): void {
  console.log(`Stand-in plugin: ${bindAddress}:${plugin.port}`);
  if (!plugin.isDiscoverable()) {
    console.warn(
      `UDP port ${DISCOVERY_PORT} is in use, probably by another plugin. Until it is free, ` +
        `reach the stand-in plugin with Manual connection on port ${plugin.port}.`,
    );
  }
  console.log(`Pairing code: ${plugin.getCode()}`);
}

async function main(): Promise<void> {
  const { startsApp, startsPlugin, isLan } = parseDevArguments(process.argv.slice(2));
  const bindAddress = isLan ? '0.0.0.0' : LOOPBACK_IP;
  exitOnStopRequest();
  const plugin = startsPlugin ? await startPlugin(bindAddress) : null;
  if (startsApp) {
    await startApp(isLan);
  }
  if (plugin) {
    printPluginStatus(plugin, bindAddress);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
