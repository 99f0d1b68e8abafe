import type { DiscoveredPlugin } from '@link/discovery';
import { getHelloPluginKey, isPluginSupported } from '@link/identity';
import type { Hello, HostApp, Os } from '@link/messages';
import type { Address } from '@link/transport';
import { getComputerPluginKey, getDisplayName } from '@shell/document/computers';
import type { Computer } from '@shell/document/schema';

const HOST_APP_NAMES: Record<HostApp, string> = {
  aftereffects: 'After Effects',
  blender: 'Blender',
  c4d: 'Cinema 4D',
  houdini: 'Houdini',
};
const OS_NAMES: Record<Os, string> = { mac: 'Mac', windows: 'Windows', linux: 'Linux' };

export interface ComputerEntry {
  pluginKey: string;
  name: string;
  platform: string;
  address: Address;
  /** Null until paired. */
  computerId: string | null;
  isOnline: boolean;
  /** The discovered hello, if its plugin is too old. */
  outdatedHello: Hello | null;
}

export function formatPlatform(hostApp: HostApp, os: Os): string {
  return `${HOST_APP_NAMES[hostApp]} · ${OS_NAMES[os]}`;
}

export function formatAddress({ ip, port }: Address): string {
  return `${ip}:${port}`;
}

function createOnlineEntry({ hello, ip }: DiscoveredPlugin, computer?: Computer): ComputerEntry {
  return {
    pluginKey: getHelloPluginKey(hello),
    name: computer?.customName ?? (hello.name.trim() || ip),
    platform: formatPlatform(hello.host, hello.os),
    address: { ip, port: hello.port },
    computerId: computer?.id ?? null,
    isOnline: true,
    outdatedHello: isPluginSupported(hello.ver) ? null : hello,
  };
}

function createOfflineEntry(computer: Computer): ComputerEntry {
  return {
    pluginKey: getComputerPluginKey(computer),
    name: getDisplayName(computer),
    platform: formatPlatform(computer.hostApp, computer.os),
    address: { ip: computer.ip, port: computer.port },
    computerId: computer.id,
    isOnline: false,
    outdatedHello: null,
  };
}

/** Paired computers, then new ones in order of discovery, so that no row moves under a finger. */
export function listComputers(computers: Computer[], plugins: DiscoveredPlugin[]): ComputerEntry[] {
  const unpairedPlugins = new Map(
    plugins.map((plugin) => [getHelloPluginKey(plugin.hello), plugin]),
  );
  const pairedEntries: ComputerEntry[] = [];
  for (const computer of computers) {
    const pluginKey = getComputerPluginKey(computer);
    const plugin = unpairedPlugins.get(pluginKey);
    unpairedPlugins.delete(pluginKey);
    pairedEntries.push(plugin ? createOnlineEntry(plugin, computer) : createOfflineEntry(computer));
  }
  return [
    ...pairedEntries,
    ...[...unpairedPlugins.values()].map((plugin) => createOnlineEntry(plugin)),
  ];
}
