import { atom } from 'jotai';

import type { Scene, SceneCamera } from '@link/messages';
import type { PoseStream } from '@motion/poseStream';

import type { SessionContext } from './context';
import type { Controls } from './controls';

function findCamera(scene: Scene | null, cameraId: string | null): SceneCamera | undefined {
  return scene?.cameras.find((camera) => camera.id === cameraId);
}

function chooseDefaultCamera(scene: Scene): SceneCamera | undefined {
  return (
    findCamera(scene, scene.selected) ??
    scene.cameras.find((camera) => camera.problem === null) ??
    scene.cameras[0]
  );
}

/** Which scene camera is selected, and whether the phone or the host has it. */
export class CameraControl {
  readonly sceneAtom = atom<Scene | null>(null);
  readonly isLiveAtom = atom(true);
  /** Why the host took the camera back, until Live is on again. */
  readonly releaseReasonAtom = atom<string | null>(null);

  private readonly selectedIdAtom = atom<string | null>(null);
  /** False from a `select` or a lost link until the plugin's `scene` names the same camera. */
  private readonly isConfirmedAtom = atom(false);

  readonly hasNoCamerasAtom = atom((get) => get(this.sceneAtom)?.cameras.length === 0);
  readonly selectedCameraAtom = atom((get) =>
    findCamera(get(this.sceneAtom), get(this.selectedIdAtom)),
  );
  readonly isDrivableAtom = atom(
    (get) => get(this.isConfirmedAtom) && get(this.selectedCameraAtom)?.problem === null,
  );

  private isFirstSceneAfterReconnect = false;

  constructor(
    private readonly context: SessionContext,
    private readonly poseStream: PoseStream,
    private readonly controls: Controls,
  ) {}

  switchCamera(cameraId: string): void {
    if (cameraId !== this.context.get(this.selectedIdAtom)) {
      this.sendSelect(cameraId);
      this.poseStream.recenter();
    }
  }

  /** Also turns Live on. */
  recenter(): void {
    this.poseStream.recenter();
    this.context.set(this.releaseReasonAtom, null);
    this.context.set(this.isLiveAtom, true);
  }

  /** Turns Live off. `reason` is the host's, if it took the camera back. */
  release(reason: string | null = null): void {
    this.context.set(this.isLiveAtom, false);
    this.context.set(this.releaseReasonAtom, reason);
    this.context.getLink()?.sendCommand({ t: 'release' });
  }

  handleLinkLost(): void {
    this.isFirstSceneAfterReconnect = true;
    this.context.set(this.isConfirmedAtom, false);
  }

  handleScene(scene: Scene): void {
    const { get, set } = this.context;
    const isReconnect = this.isFirstSceneAfterReconnect;
    const wasConfirmed = get(this.isConfirmedAtom);
    this.isFirstSceneAfterReconnect = false;
    set(this.sceneAtom, scene);

    const camera = get(this.selectedCameraAtom);
    if (!camera || (wasConfirmed && scene.selected !== camera.id)) {
      this.selectDefaultCamera(scene);
    } else if (scene.selected === camera.id && !wasConfirmed) {
      // A reconnect sends no `select`, so the plugin keeps its anchor and the framing returns.
      this.controls.resetLens(camera);
      set(this.isConfirmedAtom, true);
    } else if (isReconnect) {
      this.sendSelect(camera.id);
    }
    if (isReconnect && !get(this.isLiveAtom)) {
      // The last `release` may have been lost with the old socket.
      this.release(get(this.releaseReasonAtom));
    }
  }

  private selectDefaultCamera(scene: Scene): void {
    // The session's first camera keeps the level origin; any later one is a camera switch.
    if (this.context.get(this.selectedIdAtom) !== null) {
      this.poseStream.recenter();
    }
    const camera = chooseDefaultCamera(scene);
    if (camera) {
      this.sendSelect(camera.id);
    } else {
      this.context.set(this.isConfirmedAtom, false);
      this.context.set(this.selectedIdAtom, null);
    }
  }

  private sendSelect(cameraId: string): void {
    this.context.set(this.isConfirmedAtom, false);
    this.context.set(this.selectedIdAtom, cameraId);
    this.context.getLink()?.sendCommand({ t: 'select', camera: cameraId });
  }
}
