import type { Hello, HostApp } from './messages';

const MIN_PLUGIN_MAJOR_VERSION = 2;

/** Shared by all host applications on one computer. A hello without `id` is known by its name. */
export function getMachineId(hello: Hello): string {
  return hello.id ? `id:${hello.id}` : `name:${hello.name}`;
}

/** Identifies one host application on one computer, whatever its address. */
export function getPluginKey(machineId: string, hostApp: HostApp): string {
  return `${hostApp}/${machineId}`;
}

export function getHelloPluginKey(hello: Hello): string {
  return getPluginKey(getMachineId(hello), hello.host);
}

export function isPluginSupported(version: string): boolean {
  return Number.parseInt(version, 10) >= MIN_PLUGIN_MAJOR_VERSION;
}
