import { clearInterval, setInterval } from 'node:timers';

import type { WebSocket } from 'ws';

import type { PhoneMessage, PluginMessage } from '@link/messages';

import type { HostScene } from '../scene/hostScene';
import { parseTakeId, type PhoneMessageOfType } from './phoneMessages';
import { PreviewStream } from './previewStream';
import { TakeRecorder } from './takeRecorder';

const PLAYBACK_INTERVAL_MS = 8;
const SCENE_REPORT_INTERVAL_MS = 100;

/** One authenticated socket: applies the phone's messages to the scene and reports changes. */
export class Session {
  private readonly preview: PreviewStream;
  private readonly recorder: TakeRecorder;
  private readonly lastTextByType = new Map<PluginMessage['t'], string>();
  private timers: NodeJS.Timeout[] = [];
  /** Set from `released` until the phone's `release`, so poses in flight do not retake the camera. */
  private pendingReleaseReason: string | null = null;

  constructor(
    private readonly socket: WebSocket,
    private readonly scene: HostScene,
  ) {
    this.preview = new PreviewStream(scene, (jpeg) => socket.send(jpeg));
    this.recorder = new TakeRecorder(scene, (result) => {
      this.sendMessage(result);
      this.reportScene();
    });
  }

  start(): void {
    this.reportScene();
    this.reportPlayback();
    this.timers = [
      setInterval(() => this.reportScene(), SCENE_REPORT_INTERVAL_MS),
      setInterval(() => this.reportPlayback(), PLAYBACK_INTERVAL_MS),
    ];
  }

  stop(): void {
    this.timers.forEach((timer) => clearInterval(timer));
    this.preview.setJpegLimit(0);
    this.recorder.failOpenTake('The connection closed.');
    this.scene.getSelectedCamera()?.suspendHold();
  }

  handleMessage(message: PhoneMessage): void {
    switch (message.t) {
      case 'ping':
        this.sendMessage({ t: 'pong', n: message.n });
        break;
      case 'want':
        this.preview.setJpegLimit(message.upTo);
        break;
      case 'select':
        this.handleSelect(message.camera);
        break;
      case 'release':
        this.handleRelease();
        break;
      case 'pose':
        this.handlePose(message);
        break;
      case 'lens':
        this.scene.getDrivableCamera()?.setLens(message);
        break;
      case 'play':
      case 'pause':
      case 'scrub':
        this.handlePlaybackCommand(message);
        break;
      case 'take.begin':
        this.handleTakeBegin(message);
        break;
      case 'take.keys':
        this.recorder.appendKeys(message);
        break;
      case 'take.end':
        this.recorder.endTake(message);
        break;
      default:
        break;
    }
    this.reportPlayback();
  }

  handleMalformedText(text: string): void {
    const takeId = parseTakeId(text);
    if (takeId !== null) {
      this.recorder.failTake(takeId, 'Some of the take was unreadable.');
    }
  }

  /** Call after the scene's cameras were replaced; `heldCameraId` is the one held before that. */
  handleCamerasChange(heldCameraId: string | null): void {
    const problem = heldCameraId === null ? null : this.scene.getCameraProblem(heldCameraId);
    if (problem !== null) {
      this.reclaimCamera(problem);
    }
    this.reportScene();
  }

  reclaimCamera(reason: string): void {
    this.releaseCamera(reason);
    this.pendingReleaseReason = reason;
    this.sendMessage({ t: 'released', reason });
  }

  private handleSelect(cameraId: string): void {
    this.handleRelease();
    this.scene.selectCamera(cameraId);
    // `select` is answered even if the scene did not change.
    this.lastTextByType.delete('scene');
    this.reportScene();
  }

  private handleRelease(): void {
    this.releaseCamera('The phone released the camera.');
    this.pendingReleaseReason = null;
  }

  private handlePose({ q, p, focal }: PhoneMessageOfType<'pose'>): void {
    if (this.pendingReleaseReason === null) {
      this.scene.getDrivableCamera()?.applyPose({ orientation: q, position: p }, focal);
    }
  }

  private handlePlaybackCommand(message: PhoneMessage): void {
    if (this.recorder.isRecording()) {
      return;
    }
    if (message.t === 'scrub') {
      this.scene.timeline.scrubTo(message.frame);
    } else {
      this.scene.timeline.setMode(message.t === 'play' ? 'looping' : 'paused');
    }
  }

  private handleTakeBegin(message: PhoneMessageOfType<'take.begin'>): void {
    if (this.pendingReleaseReason === null) {
      this.recorder.beginTake(message);
    } else {
      this.recorder.failTake(message.take, this.pendingReleaseReason);
    }
  }

  private releaseCamera(reason: string): void {
    this.recorder.failOpenTake(reason);
    this.scene.getSelectedCamera()?.releaseHold();
  }

  private reportScene(): void {
    this.sendIfChanged(this.scene.describeScene());
  }

  private reportPlayback(): void {
    const { frame, playing } = this.scene.timeline.getState();
    this.sendIfChanged({ t: 'frame', frame, playing });
    void this.preview.sendJpegIfDue();
  }

  private sendIfChanged(message: PluginMessage): void {
    const text = JSON.stringify(message);
    if (text !== this.lastTextByType.get(message.t)) {
      this.lastTextByType.set(message.t, text);
      this.socket.send(text);
    }
  }

  private sendMessage(message: PluginMessage): void {
    this.socket.send(JSON.stringify(message));
  }
}
