import { getMachineId, getPluginKey } from '@link/identity';
import { truncateName } from '@link/limits';
import type { Hello } from '@link/messages';
import type { Address } from '@link/transport';

import type { AppDocument, Computer, ControlSettings } from './schema';

export const MAX_COMPUTERS = 100;
export const TOKEN_SLOTS = Array.from({ length: MAX_COMPUTERS }, (_, slot) => slot);

const DEFAULT_SETTINGS: ControlSettings = {
  smoothing: 50,
  posScale: 1,
  lockX: false,
  lockY: false,
  lockZ: false,
  levelHorizon: false,
  dofOn: false,
  aperture: 2.8,
  focusM: 5,
  focalMm: 35,
};

export function getDisplayName(computer: Computer): string {
  return computer.customName ?? computer.name;
}

export function getComputerPluginKey(computer: Computer): string {
  return getPluginKey(computer.machineId, computer.hostApp);
}

export function findComputer(document: AppDocument, pluginKey: string): Computer | undefined {
  return document.computers.find((computer) => getComputerPluginKey(computer) === pluginKey);
}

export function findFreeTokenSlot(document: AppDocument): number | undefined {
  const usedSlots = new Set(document.computers.map((computer) => computer.tokenSlot));
  return TOKEN_SLOTS.find((slot) => !usedSlots.has(slot));
}

/** The fields that each authenticated connection refreshes. */
export function describeComputer(
  hello: Hello,
  address: Address,
  now: Date,
): Omit<Computer, 'id' | 'customName' | 'tokenSlot'> {
  return {
    machineId: getMachineId(hello),
    name: hello.name.trim() || address.ip,
    hostApp: hello.host,
    os: hello.os,
    pluginVersion: hello.ver,
    ip: address.ip,
    port: address.port,
    lastSeen: now.toISOString(),
  };
}

/** Inserts or replaces `computer`, keeping the list in order of most recent use. */
export function upsertComputer(document: AppDocument, computer: Computer): AppDocument {
  const others = document.computers.filter(({ id }) => id !== computer.id);
  return { ...document, computers: [computer, ...others] };
}

/** A blank `name` restores the name that the computer reports. */
export function renameComputer(
  document: AppDocument,
  computerId: string,
  name: string,
): AppDocument {
  const customName = truncateName(name.trim()) || null;
  const computers = document.computers.map((computer) =>
    computer.id === computerId ? { ...computer, customName } : computer,
  );
  return { ...document, computers };
}

export function removeComputer(document: AppDocument, computerId: string): AppDocument {
  const settings = { ...document.settings };
  delete settings[computerId];
  return {
    ...document,
    settings,
    computers: document.computers.filter(({ id }) => id !== computerId),
    takes: document.takes.filter((take) => take.computerId !== computerId),
  };
}

export function getSettings(document: AppDocument, computerId: string): ControlSettings {
  return document.settings[computerId] ?? DEFAULT_SETTINGS;
}

export function changeSettings(
  document: AppDocument,
  computerId: string,
  changes: Partial<ControlSettings>,
): AppDocument {
  const updated = { ...getSettings(document, computerId), ...changes };
  return { ...document, settings: { ...document.settings, [computerId]: updated } };
}
