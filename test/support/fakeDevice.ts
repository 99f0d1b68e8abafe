import { createHash, randomUUID } from 'node:crypto';

import type { Clock, OpenSocket } from '@link/transport';
import type { ImuSample, ScreenRotationDeg, TrackerSample } from '@motion/types';
import type { KeyValueStore, NetworkState, Services } from '@shell/services';

export class MemoryStore implements KeyValueStore {
  isFailing = false;

  constructor(readonly items = new Map<string, string>()) {}

  async getItem(key: string) {
    this.throwIfFailing();
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.throwIfFailing();
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.throwIfFailing();
    this.items.delete(key);
  }

  private throwIfFailing() {
    if (this.isFailing) {
      throw new Error('The store is set to fail.');
    }
  }
}

export class FakeEmitter<Value> {
  readonly listeners = new Set<(value: Value) => void>();

  readonly isAvailable = async () => true;

  readonly subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value) {
    this.listeners.forEach((listener) => listener(value));
  }
}

/** A phone's services, in memory. */
export class FakeDevice {
  readonly sensors = new FakeEmitter<ImuSample>();
  readonly tracker = new FakeEmitter<TrackerSample | null>();
  readonly rotation = new FakeEmitter<ScreenRotationDeg>();
  readonly network = new FakeEmitter<NetworkState>();
  isAwake = false;
  isRotationLocked = false;

  constructor(
    readonly storage = new MemoryStore(),
    readonly secureStore = new MemoryStore(),
  ) {}

  feedSamples(samples: ImuSample[]) {
    samples.forEach((sample) => this.sensors.emit(sample));
  }

  createServices(
    clock: Clock,
    openSocket: OpenSocket,
    overrides: Partial<Services> = {},
  ): Services {
    const holdFlag = (flag: 'isAwake' | 'isRotationLocked') => {
      this[flag] = true;
      return () => void (this[flag] = false);
    };
    return {
      phoneName: 'Test phone',
      clock,
      openSocket,
      identifiers: {
        createUuid: randomUUID,
        computeSha256Hex: async (text) => createHash('sha256').update(text).digest('hex'),
      },
      storage: this.storage,
      secureStore: this.secureStore,
      network: { subscribe: this.network.subscribe, getIpAddress: async () => '127.0.0.1' },
      openDatagramSocket: async () => ({ send: async () => undefined, close: () => undefined }),
      motionSensors: this.sensors,
      positionTracker: this.tracker,
      requestCameraPermission: async () => true,
      openSystemSettings: () => undefined,
      display: {
        subscribeToRotation: this.rotation.subscribe,
        lockRotation: () => holdFlag('isRotationLocked'),
        keepAwake: () => holdFlag('isAwake'),
      },
      rewardedAds: { isReady: () => true, show: async () => ({ rewarded: true }) },
      billing: null,
      ...overrides,
    };
  }
}
