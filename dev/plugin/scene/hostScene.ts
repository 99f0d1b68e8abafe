import { MAX_CAMERAS } from '@link/limits';
import type { Scene, TakeKey } from '@link/messages';

import { getInitialCameraState } from './cameraPresets';
import { HostCamera } from './hostCamera';
import { Timeline } from './timeline';

/** A camera's name, optionally with the sentence that says why it cannot be driven. */
export type CameraOption = string | { name: string; problem?: string | null };

export interface StandInTake {
  id: string;
  cameraId: string;
  startFrame: number;
  fps: number;
  /** As the phone sent them: relative to the anchor. */
  keys: TakeKey[];
}

/** The state that a 3D application would own. It outlives every socket. */
export class HostScene {
  readonly timeline: Timeline;
  readonly takes: StandInTake[] = [];
  private cameras = new Map<string, HostCamera>();
  private selectedCamera: HostCamera | undefined;
  private createdCameraCount = 0;

  constructor(
    fps: number,
    readonly aspect: number,
    readonly previewHeightPx: number,
  ) {
    this.timeline = new Timeline(fps);
  }

  /** A camera whose name is already in the scene keeps its id, keys and lens. */
  setCameras(options: CameraOption[]): void {
    const previousCameras = [...this.cameras.values()];
    this.cameras = new Map();
    for (const option of options) {
      const { name, problem = null } = typeof option === 'string' ? { name: option } : option;
      const camera =
        previousCameras.find(
          (previous) => previous.name === name && !this.cameras.has(previous.id),
        ) ?? this.createCamera(name);
      camera.problem = problem;
      this.cameras.set(camera.id, camera);
    }
    if (!this.selectedCamera || !this.cameras.has(this.selectedCamera.id)) {
      [this.selectedCamera] = this.cameras.values();
    }
  }

  getCamera(cameraId: string): HostCamera {
    const camera = this.cameras.get(cameraId);
    if (!camera) {
      throw new Error(`No camera has cameraId "${cameraId}"`);
    }
    return camera;
  }

  /** Returns null if the camera can be driven. */
  getCameraProblem(cameraId: string): string | null {
    const camera = this.cameras.get(cameraId);
    return camera ? camera.problem : 'That camera was removed from the scene.';
  }

  getSelectedCamera(): HostCamera | undefined {
    return this.selectedCamera;
  }

  getDrivableCamera(): HostCamera | undefined {
    return this.selectedCamera?.problem === null ? this.selectedCamera : undefined;
  }

  /** An unknown `cameraId` leaves the selection unchanged. */
  selectCamera(cameraId: string): void {
    const camera = this.cameras.get(cameraId);
    if (camera && camera !== this.selectedCamera) {
      this.selectedCamera?.releaseHold();
      this.selectedCamera = camera;
    }
  }

  /** Returns the take's name. */
  commitTake(take: StandInTake): string {
    this.getCamera(take.cameraId).writeKeys(take.startFrame, take.keys);
    this.takes.push(take);
    return `Take ${this.takes.length}`;
  }

  describeScene(): Scene {
    const { fps, start, end } = this.timeline.getState();
    const listedCameras = [...this.cameras.values()].slice(0, MAX_CAMERAS);
    if (this.selectedCamera && !listedCameras.includes(this.selectedCamera)) {
      listedCameras[MAX_CAMERAS - 1] = this.selectedCamera;
    }
    return {
      t: 'scene',
      cameras: listedCameras.map((camera) => camera.describeCamera()),
      selected: this.selectedCamera?.id ?? null,
      fps,
      start,
      end,
      aspect: this.aspect,
    };
  }

  private createCamera(name: string): HostCamera {
    const initialState = getInitialCameraState(this.createdCameraCount);
    this.createdCameraCount += 1;
    return new HostCamera(`camera-${this.createdCameraCount}`, name, initialState, this.timeline);
  }
}
