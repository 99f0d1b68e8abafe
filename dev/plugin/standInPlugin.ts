import { randomUUID } from 'node:crypto';
import { performance } from 'node:perf_hooks';
import { clearInterval, setInterval } from 'node:timers';

import { MAX_SESSION_TEXT_BYTES, truncateName } from '@link/limits';
import type { Hello, HostApp, Os, PhoneMessage, Scene } from '@link/messages';
import type { Unsubscribe } from '@link/transport';

import { startDiscoveryResponder } from './network/discoveryResponder';
import { hasLoopbackOrNoOrigin, hasServerAddressOrigin, LOOPBACK_IP } from './network/addresses';
import { listenOnFirstFreePort } from './network/webSocketListener';
import type { CameraState } from './scene/hostCamera';
import { HostScene, type CameraOption, type StandInTake } from './scene/hostScene';
import type { TimelineState } from './scene/timeline';
import {
  Authenticator,
  generateCode,
  type MonotonicClock,
  type TokenStore,
} from './session/authenticator';
import { ConnectionManager } from './session/connectionManager';

export const TIMEOUT_CHECK_INTERVAL_MS = 100;

export interface StandInPluginOptions {
  /** Default: 127.0.0.1. */
  bindAddress?: string;
  /** Default: 0, any free port. If the port is in use, the next free one is taken. */
  port?: number;
  /** Default: 0, any free port. If the port is in use, binding is retried every 2 s. */
  discoveryPort?: number;
  name?: string;
  hostApp?: HostApp;
  os?: Os;
  version?: string;
  /** Default: random. With null, `hello` has no id. */
  id?: string | null;
  /** Their ids are `camera-1`, `camera-2` and so on, in order of creation. */
  cameras?: CameraOption[];
  fps?: number;
  aspect?: number;
  /** Default: 540. Smaller pictures take less processor time. */
  previewHeightPx?: number;
  /** The first pairing code. Default: random. */
  code?: string;
  /** Keeps `code` after a pairing, and accepts it again 10 s after a lockout. */
  isCodeFixed?: boolean;
  /** Default: in memory. */
  tokenStore?: TokenStore;
  /** Drives the timeouts. Playback and the preview rate follow real time. */
  clock?: MonotonicClock;
}

export interface StandInPlugin {
  port: number;
  discoveryPort: number;
  /** False while another process has `discoveryPort`. */
  isDiscoverable(): boolean;
  getCode(): string;
  /** Ends a lockout and returns the new code. */
  issueNewCode(): string;
  getScene(): Scene;
  /** World transform and lens on the current frame. */
  getCameraState(cameraId: string): CameraState;
  getKeyedFrames(cameraId: string): readonly number[];
  /** Committed takes, oldest first. */
  getTakes(): StandInTake[];
  getTimeline(): TimelineState;
  /** `listener` is called after each well-formed phone message has been handled. */
  subscribeToMessages(listener: (message: PhoneMessage) => void): Unsubscribe;
  /** A camera whose name is already in the scene keeps its id, keys and lens. */
  setCameras(cameras: CameraOption[]): void;
  setFrameRate(fps: number): void;
  /** Takes the camera back, as an undo in the host does, and sends `released`. */
  releaseCamera(reason: string): void;
  /** Deletes every token. An open session stays open. */
  forgetPhones(): void;
  /** Destroys every socket without a close frame, and keeps listening. */
  dropConnections(): void;
  /** May be called more than once. */
  stop(): Promise<void>;
}

function buildHello(options: StandInPluginOptions): Omit<Hello, 'port'> {
  const { name = 'Practice set', hostApp = 'blender', os = 'mac' } = options;
  const { version = '2.1', id = randomUUID() } = options;
  return {
    t: 'hello',
    name: truncateName(name),
    host: hostApp,
    os,
    ver: version,
    id: id ?? undefined,
  };
}

export async function startStandInPlugin(
  options: StandInPluginOptions = {},
): Promise<StandInPlugin> {
  const {
    bindAddress = LOOPBACK_IP,
    port = 0,
    discoveryPort = 0,
    cameras = ['Wide', 'Close-up'],
    fps = 24,
    aspect = 16 / 9,
    previewHeightPx = 540,
    code = generateCode(),
    isCodeFixed = false,
    tokenStore = new Map<string, string>(),
    clock = { getMonotonicMs: () => performance.now() },
  } = options;

  const hello = buildHello(options);
  const scene = new HostScene(fps, aspect, previewHeightPx);
  scene.setCameras(cameras);
  const authenticator = new Authenticator({ code, isCodeFixed, tokenStore, clock });
  const messageListeners = new Set<(message: PhoneMessage) => void>();
  const connections = new ConnectionManager(scene, authenticator, clock, (message) =>
    messageListeners.forEach((listener) => listener(message)),
  );

  const server = await listenOnFirstFreePort({
    bindAddress,
    port,
    maxMessageBytes: MAX_SESSION_TEXT_BYTES,
    isRequestAllowed: (request) =>
      hasLoopbackOrNoOrigin(request) || hasServerAddressOrigin(request),
    onConnection: (socket): void =>
      connections.acceptSocket(socket, { ...hello, port: server.port }),
  });
  const discovery = await startDiscoveryResponder(bindAddress, discoveryPort, {
    ...hello,
    port: server.port,
  });
  const timer = setInterval(() => connections.closeExpiredSockets(), TIMEOUT_CHECK_INTERVAL_MS);
  let shutdown: Promise<unknown> | undefined;

  return {
    port: server.port,
    discoveryPort: discovery.port,
    isDiscoverable: discovery.isListening,
    getCode: () => authenticator.getCode(),
    issueNewCode: () => authenticator.issueNewCode(),
    getScene: () => scene.describeScene(),
    getCameraState: (cameraId) => scene.getCamera(cameraId).getState(),
    getKeyedFrames: (cameraId) => scene.getCamera(cameraId).getKeyedFrames(),
    getTakes: () => [...scene.takes],
    getTimeline: () => scene.timeline.getState(),
    subscribeToMessages: (listener) => {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    setCameras: (cameraOptions) => {
      const selected = scene.getSelectedCamera();
      scene.setCameras(cameraOptions);
      connections.getSession()?.handleCamerasChange(selected?.isAnchored() ? selected.id : null);
    },
    setFrameRate: (newFps) => scene.timeline.setFrameRate(newFps),
    releaseCamera: (reason) => {
      scene.getSelectedCamera()?.releaseHold();
      connections.getSession()?.reclaimCamera(reason);
    },
    forgetPhones: () => tokenStore.clear(),
    dropConnections: server.dropConnections,
    stop: async () => {
      clearInterval(timer);
      shutdown ??= Promise.all([server.stop(), discovery.stop()]);
      await shutdown;
    },
  };
}
