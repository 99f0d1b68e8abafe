import type { Quat, Vec3 } from '@motion/types';

export interface CameraSnapshot {
  id: string;
  name: string;
  /** In the protocol's axes, on the current frame. */
  orientation: Quat;
  position: Vec3;
  focalMm: number;
  keyedFrames: readonly number[];
}

export interface CameraSetup {
  name: string;
  problem?: string;
}

/** When requested, 0 means any free port. */
export interface Ports {
  port: number;
  discoveryPort: number;
}

/**
 * A plugin on 127.0.0.1 that knows no phone. Its scene has two cameras without keys and is paused
 * on frame 1 of 240, at 24 fps.
 */
export interface PluginUnderTest extends Ports {
  getState(): Promise<{ code: string; cameras: CameraSnapshot[] }>;
  issueNewCode(): Promise<string>;
  /** Resolves after the plugin has acted on every timeout that the new time has passed. */
  advanceClock(seconds: number): Promise<void>;
  /** Replaces the scene's cameras. One whose name is already in the scene keeps its id and keys. */
  setCameras(cameras: CameraSetup[]): Promise<void>;
  setFrameRate(fps: number): Promise<void>;
  /** Takes the held camera back, as the host does on undo. */
  releaseCamera(reason: string): Promise<void>;
  /** May be called more than once. */
  stop(): Promise<void>;
}

export type StartPlugin = (ports: Ports) => Promise<PluginUnderTest>;
