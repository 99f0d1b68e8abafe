import {
  type AppDocument,
  type Computer,
  createDocument,
  type Take,
  type Wallet,
} from '@shell/document/schema';

const TIMESTAMP = '2027-01-05T14:30:00.000Z';

export type DocumentOverrides = Partial<Omit<AppDocument, 'wallet'>> & { wallet?: Partial<Wallet> };

export function buildDocument(overrides: DocumentOverrides = {}): AppDocument {
  const document = createDocument('test-phone');
  return { ...document, ...overrides, wallet: { ...document.wallet, ...overrides.wallet } };
}

export function buildComputer(index: number, overrides: Partial<Computer> = {}): Computer {
  return {
    id: `computer-${index}`,
    machineId: `id:machine-${index}`,
    name: `Workstation ${index}`,
    customName: null,
    hostApp: 'blender',
    os: 'windows',
    ip: '127.0.0.1',
    port: 47800,
    tokenSlot: index,
    lastSeen: TIMESTAMP,
    pluginVersion: '2.1',
    ...overrides,
  };
}

export function buildTake(index: number, overrides: Partial<Take> = {}): Take {
  return {
    id: `take-${index}`,
    computerId: 'computer-0',
    cameraId: 'camera-1',
    cameraName: 'Wide',
    startFrame: 1,
    frames: 49,
    durationSec: 2,
    creditsUsedSec: 2,
    createdAt: TIMESTAMP,
    status: 'committed',
    nameInHost: `Take ${index}`,
    ...overrides,
  };
}

export function buildSeats(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    computerId: `computer-${index + 1}`,
    name: `Workstation ${index + 1}`,
    fingerprint: `fingerprint-${index + 1}`,
    registeredAt: TIMESTAMP,
  }));
}
