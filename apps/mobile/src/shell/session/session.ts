import { atom } from 'jotai';

import type { Channel } from '@link/channel';
import { Link } from '@link/link';
import { type PluginMessage, roundForWire, type Scene } from '@link/messages';
import { PreviewFeed } from '@link/previewFeed';
import type { TimedPose } from '@motion/pose';
import { PoseStream } from '@motion/poseStream';
import { getSettings } from '@shell/document/computers';
import type { Computer } from '@shell/document/schema';
import { documentAtom } from '@shell/state/document';
import { servicesAtom, type StateAccess } from '@shell/state/store';

import { CameraControl } from './cameraControl';
import type { SessionContext } from './context';
import { Controls } from './controls';
import { Entitlement } from './entitlement';
import { Recorder } from './recorder';
import { takeOutcomeAtom } from './takeOutcome';
import { Timeline } from './timeline';
import { Tracking } from './tracking';

/**
 * One connection to a computer, across reconnects. It routes messages and poses between its
 * parts. React reads the parts' atoms and never sees a pose.
 */
export class Session {
  readonly id: string;
  readonly tracking: Tracking;
  readonly controls: Controls;
  readonly camera: CameraControl;
  readonly timeline: Timeline;
  readonly entitlement: Entitlement;
  readonly recorder: Recorder;
  readonly preview: PreviewFeed;

  readonly isReconnectingAtom = atom(false);
  readonly roundTripMsAtom = atom<number | null>(null);
  readonly isStalledAtom = atom(false);

  /** Whether a take could start, payment aside. */
  readonly isReadyToRecordAtom = atom(
    (get) =>
      get(this.camera.isDrivableAtom) &&
      get(this.tracking.statusAtom) !== 'unsupported' &&
      get(this.recorder.phaseAtom) === 'idle',
  );
  /** Recenter, Live, scrubbing and switching cameras are unavailable while this is true. */
  readonly isBusyAtom = atom(
    (get) => get(this.isReconnectingAtom) || get(this.recorder.phaseAtom) !== 'idle',
  );
  readonly reviewableTakeAtom = atom((get) => {
    const take = get(this.recorder.lastTakeAtom);
    return take?.cameraId === get(this.camera.selectedCameraAtom)?.id ? take : null;
  });

  private readonly context: SessionContext;
  private readonly poseStream: PoseStream;
  private link: Link | null = null;
  private isViewfinderVisible = false;

  constructor(
    { get, set }: StateAccess,
    readonly computer: Computer,
    fingerprint: string,
  ) {
    const services = get(servicesAtom);
    const context = { get, set, services, computerId: computer.id, getLink: () => this.link };
    this.id = services.identifiers.createUuid();
    this.context = context;
    this.poseStream = new PoseStream(getSettings(get(documentAtom), computer.id), (pose) =>
      this.handlePose(pose),
    );
    this.tracking = new Tracking(context, this.poseStream);
    this.controls = new Controls(context, this.poseStream);
    this.camera = new CameraControl(context, this.poseStream, this.controls);
    this.timeline = new Timeline(context, this.camera.sceneAtom);
    this.entitlement = new Entitlement(computer, fingerprint);
    this.recorder = new Recorder(context, this.entitlement);
    this.preview = new PreviewFeed(services.clock, (upTo) => this.link?.send({ t: 'want', upTo }));
    void this.tracking.start();
  }

  /** Starts or resumes the session on an authenticated channel. */
  attachChannel(channel: Channel, onLost: () => void): void {
    const { set, services } = this.context;
    this.link = new Link(channel, services.clock, {
      onMessage: (message) => this.handleMessage(message),
      onJpeg: (jpeg) => this.preview.addJpeg(jpeg),
      onQuality: ({ roundTripMs, isStalled }) => {
        set(this.roundTripMsAtom, roundTripMs);
        set(this.isStalledAtom, isStalled);
      },
      onLost: () => {
        this.link = null;
        this.recorder.fail({ cause: 'linkLost' });
        this.camera.handleLinkLost();
        this.timeline.handleLinkLost();
        set(this.roundTripMsAtom, null);
        set(this.isStalledAtom, false);
        set(this.isReconnectingAtom, true);
        onLost();
      },
    });
    this.preview.reset();
    set(this.isReconnectingAtom, false);
  }

  close(): void {
    this.recorder.fail({ cause: 'disconnected' });
    this.tracking.stop();
    this.link?.close();
    this.link = null;
    this.preview.reset();
  }

  handleNetworkChange(): void {
    this.link?.handleNetworkChange();
  }

  /** While hidden, poses and the preview pause. The sensors go on, which keeps the framing. */
  setViewfinderVisible(isVisible: boolean): void {
    this.isViewfinderVisible = isVisible;
    this.preview.setActive(isVisible);
    if (!isVisible) {
      this.stopTake();
    }
  }

  startTake(): void {
    const { get, set } = this.context;
    const scene = get(this.camera.sceneAtom);
    const camera = get(this.camera.selectedCameraAtom);
    const canStart =
      get(this.isReadyToRecordAtom) &&
      get(this.entitlement.hasSufficientCreditAtom) &&
      !get(this.entitlement.needsSeatChoiceAtom);
    if (!this.link || !scene || !camera || !canStart) {
      return;
    }
    if (!get(this.camera.isLiveAtom)) {
      this.camera.recenter();
    }
    const initialPose = this.poseStream.getLatestPose();
    if (!initialPose) {
      return set(takeOutcomeAtom, { status: 'noMotion' });
    }
    this.timeline.cancelReview();
    this.recorder.start({
      link: this.link,
      scene,
      camera,
      startFrame: get(this.timeline.frameAtom),
      sampling: {
        startTimeSec: this.poseStream.getTimeSec(),
        initialPose,
        initialLens: this.controls.getLensValues(),
      },
    });
  }

  stopTake(): void {
    this.recorder.stop('released');
  }

  reviewLastTake(): void {
    const take = this.context.get(this.reviewableTakeAtom);
    if (take) {
      this.camera.release();
      this.timeline.playRange(take);
    }
  }

  private handlePose(pose: TimedPose): void {
    const { get } = this.context;
    if (
      this.isViewfinderVisible &&
      get(this.camera.isLiveAtom) &&
      get(this.camera.isDrivableAtom)
    ) {
      this.link?.sendState({
        t: 'pose',
        ts: pose.timeSec,
        q: roundForWire(pose.orientation),
        p: roundForWire(pose.position),
        mode: this.tracking.getMode(),
        focal: this.controls.getPoseFocalMm(),
        rec: this.recorder.isRecording(),
      });
    }
    this.recorder.addPose(pose, this.controls.getLensValues());
  }

  private handleMessage(message: PluginMessage): void {
    switch (message.t) {
      case 'scene':
        return this.handleScene(message);
      case 'frame':
        return this.timeline.handleFrame(message.frame, message.playing);
      case 'take.done':
      case 'take.failed':
        return this.recorder.handleTakeResponse(message);
      case 'released':
        if (this.recorder.isRecording()) {
          this.recorder.fail({ cause: 'refused', reason: message.reason });
        }
        return this.camera.release(message.reason);
      default:
        return;
    }
  }

  private handleScene(scene: Scene): void {
    this.camera.handleScene(scene);
    const camera = this.context.get(this.camera.selectedCameraAtom);
    // During a take, a changing lens value is keyed as the user's own pull.
    if (camera && !this.recorder.isRecording()) {
      this.controls.followHostLens(camera);
    }
  }
}
