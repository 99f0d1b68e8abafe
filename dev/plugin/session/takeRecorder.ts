import { MAX_TAKE_KEYS } from '@link/limits';
import type { PluginMessage } from '@link/messages';

import type { HostScene, StandInTake } from '../scene/hostScene';
import type { PhoneMessageOfType } from './phoneMessages';

// The phone rounds numbers to 6 decimals.
const FPS_TOLERANCE = 1e-5;
const MISSING_KEYS_REASON = 'Some of the take was lost on the way.';
const FRAME_RATE_REASON = 'The scene now has a different frame rate.';

/** Buffers a take's keys, and writes them to the scene only when all have arrived. */
export class TakeRecorder {
  private openTake: StandInTake | null = null;
  private answeredTakeId: string | null = null;

  constructor(
    private readonly scene: HostScene,
    private readonly sendResult: (result: PluginMessage) => void,
  ) {}

  isRecording(): boolean {
    return this.openTake !== null;
  }

  beginTake({ take, camera, start, fps }: PhoneMessageOfType<'take.begin'>): void {
    this.failOpenTake('A newer take replaced this one.');
    this.answeredTakeId = null;
    const problem = this.scene.getCameraProblem(camera);
    if (problem !== null) {
      this.failTake(take, problem);
    } else if (!this.isSceneFrameRate(fps)) {
      this.failTake(take, FRAME_RATE_REASON);
    } else {
      this.openTake = { id: take, cameraId: camera, startFrame: start, fps, keys: [] };
      this.scene.selectCamera(camera);
      this.scene.timeline.setMode('recording', start);
      this.scene.getCamera(camera).ensureAnchor();
    }
  }

  appendKeys({ take, index, keys }: PhoneMessageOfType<'take.keys'>): void {
    if (this.openTake?.id !== take) {
      return;
    }
    if (index !== this.openTake.keys.length) {
      this.failTake(take, MISSING_KEYS_REASON);
    } else if (index + keys.length > MAX_TAKE_KEYS) {
      this.failTake(take, 'The take is too long.');
    } else {
      this.openTake.keys = this.openTake.keys.concat(keys);
    }
  }

  endTake({ take, frames }: PhoneMessageOfType<'take.end'>): void {
    if (frames === 0) {
      this.failTake(take, 'The take was abandoned.');
    } else if (this.openTake?.id !== take || this.openTake.keys.length !== frames) {
      this.failTake(take, MISSING_KEYS_REASON);
    } else if (!this.isSceneFrameRate(this.openTake.fps)) {
      this.failTake(take, FRAME_RATE_REASON);
    } else {
      const name = this.scene.commitTake(this.openTake);
      this.closeTake(take, { t: 'take.done', take, frames, name });
    }
  }

  failTake(takeId: string, reason: string): void {
    if (takeId !== this.answeredTakeId) {
      this.closeTake(takeId, { t: 'take.failed', take: takeId, reason });
    }
  }

  failOpenTake(reason: string): void {
    if (this.openTake) {
      this.failTake(this.openTake.id, reason);
    }
  }

  private isSceneFrameRate(fps: number): boolean {
    return Math.abs(fps - this.scene.timeline.getState().fps) <= FPS_TOLERANCE;
  }

  private closeTake(takeId: string, result: PluginMessage): void {
    if (this.openTake?.id === takeId) {
      this.scene.timeline.setMode('paused', this.openTake.startFrame);
      this.openTake = null;
    }
    this.answeredTakeId = takeId;
    this.sendResult(result);
  }
}
