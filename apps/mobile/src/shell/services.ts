import type { Clock, OpenDatagramSocket, OpenSocket, Unsubscribe } from '@link/transport';
import type { ImuSample, ScreenRotationDeg, TrackerSample } from '@motion/types';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Identifiers {
  /** Random and unguessable, so it also serves as a nonce. */
  createUuid(): string;
  computeSha256Hex(text: string): Promise<string>;
}

export interface NetworkState {
  /** The default route: `lan` is Wi-Fi or Ethernet; `other` is cellular, a VPN or unknown. */
  route: 'lan' | 'other' | 'none';
  hasInternet: boolean;
}

export interface NetworkMonitor {
  /** Reports the current state as soon as it is known, then each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
  /** The phone's own IPv4 address, or null if it has none. */
  getIpAddress(): Promise<string | null>;
}

export interface MotionSensors {
  /** False on a phone without a gyroscope. */
  isAvailable(): Promise<boolean>;
  /** Runs the sensors until unsubscribed. Timestamps may repeat, go backwards or leave gaps. */
  subscribe(listener: (sample: ImuSample) => void): Unsubscribe;
}

export interface PositionTracker {
  /** True if the phone supports AR motion tracking. */
  isAvailable(): Promise<boolean>;
  /** Runs tracking until unsubscribed. `sample` is null while tracking is lost. */
  subscribe(listener: (sample: TrackerSample | null) => void): Unsubscribe;
}

export interface Display {
  /** Reports the current rotation as soon as it is known, then each change. */
  subscribeToRotation(listener: (rotationDeg: ScreenRotationDeg) => void): Unsubscribe;
  /** Holds the current rotation until the returned function is called. */
  lockRotation(): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

export interface RewardedAds {
  isReady(): boolean;
  show(): Promise<{ rewarded: boolean }>;
}

export interface Billing {
  /** Resolves with the proof of purchase. Rejects if the user cancels or the store refuses. */
  purchaseProAdFree(): Promise<string>;
  /** Resolves with the proof of an earlier purchase, or null if there is none. */
  restore(): Promise<string | null>;
  /** Rejects if the store refuses to answer. */
  isPro(): Promise<boolean>;
}

/** Everything the app needs from its platform. Each entry builds one and passes it in. */
export interface Services {
  /** Shown in the plugin's panel. */
  phoneName: string;
  clock: Clock;
  identifiers: Identifiers;
  storage: KeyValueStore;
  secureStore: KeyValueStore;
  network: NetworkMonitor;
  openSocket: OpenSocket;
  openDatagramSocket: OpenDatagramSocket;
  motionSensors: MotionSensors;
  positionTracker: PositionTracker | null;
  /** Prompts if the system still allows it. Resolves true if granted. */
  requestCameraPermission: () => Promise<boolean>;
  openSystemSettings: () => void;
  display: Display;
  rewardedAds: RewardedAds | null;
  billing: Billing | null;
}
