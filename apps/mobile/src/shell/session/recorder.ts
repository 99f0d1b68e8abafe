import { atom } from 'jotai';

import type { Link } from '@link/link';
import { MAX_TAKE_KEYS, truncateName } from '@link/limits';
import type { PluginMessage, Scene, SceneCamera } from '@link/messages';
import { TakeUpload } from '@link/takeUpload';
import type { Unsubscribe } from '@link/transport';
import type { KeySamplerOptions, LensValues } from '@motion/keySampler';
import type { TimedPose } from '@motion/pose';
import { beginTake, commitTake, failTake, removeTake } from '@shell/document/takes';
import { roundToMillisecond } from '@shell/document/wallet';
import { updateDocumentAtom, walletAtom } from '@shell/state/document';

import type { SessionContext } from './context';
import type { Entitlement } from './entitlement';
import { type StopCause, type TakeFailure, type TakeOutcome, takeOutcomeAtom } from './takeOutcome';
import type { FrameRange } from './timeline';

const CONFIRMATION_TIMEOUT_MS = 30_000;
const SENSOR_CHECK_INTERVAL_MS = 1000;
const MIN_TAKE_FRAMES = 2;

export type RecorderPhase = 'idle' | 'recording' | 'confirming';

export interface TakeRequest {
  link: Link;
  scene: Scene;
  camera: SceneCamera;
  startFrame: number;
  sampling: Pick<KeySamplerOptions, 'startTimeSec' | 'initialPose' | 'initialLens'>;
}

interface ActiveTake {
  id: string;
  request: TakeRequest;
  upload: TakeUpload;
  isUnlimited: boolean;
  limitCause: StopCause;
  /** Null while recording. */
  stopCause: StopCause | null;
}

/** Runs one take at a time, from the press to the plugin's confirmation. */
export class Recorder {
  readonly phaseAtom = atom<RecorderPhase>('idle');
  /** In steps of 0.1 s while recording, so that a pose does not cause a render. */
  readonly elapsedSecAtom = atom(0);
  readonly lastTakeAtom = atom<(FrameRange & { cameraId: string }) | null>(null);
  /** Falls during a take, while the stored balance changes only when the take commits. */
  readonly balanceSecAtom = atom((get) =>
    Math.max(0, roundToMillisecond(get(walletAtom).secondsRemaining - get(this.elapsedSecAtom))),
  );

  private take: ActiveTake | null = null;
  private shownElapsedSec = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly entitlement: Entitlement,
  ) {}

  isRecording(): boolean {
    return this.take?.stopCause === null;
  }

  start(request: TakeRequest): void {
    const { get, set, services, computerId } = this.context;
    const { link, scene, camera, startFrame, sampling } = request;
    const id = services.identifiers.createUuid();
    const isUnlimited = get(this.entitlement.isUnlimitedAtom);
    const creditSec = isUnlimited ? Infinity : get(walletAtom).secondsRemaining;
    const keyLimitSec = (MAX_TAKE_KEYS - 1) / scene.fps;
    const upload = new TakeUpload(
      id,
      { ...sampling, fps: scene.fps, maxDurationSec: Math.min(creditSec, keyLimitSec) },
      (message) => link.send(message),
    );
    const limitCause = creditSec <= keyLimitSec ? 'outOfCredit' : 'keyLimit';
    this.take = { id, request, upload, isUnlimited, limitCause, stopCause: null };

    link.sendCommand({
      t: 'take.begin',
      take: id,
      camera: camera.id,
      start: startFrame,
      fps: scene.fps,
    });
    set(updateDocumentAtom, (document) =>
      beginTake(document, {
        id,
        computerId,
        cameraId: truncateName(camera.id),
        cameraName: camera.name,
        startFrame,
        createdAt: services.clock.getDate().toISOString(),
      }),
    );
    set(takeOutcomeAtom, null);
    set(this.phaseAtom, 'recording');
    this.scheduleSensorCheck(upload);
  }

  addPose(pose: TimedPose, lens: LensValues): void {
    if (!this.take || !this.isRecording()) {
      return;
    }
    const status = this.take.upload.addPose(pose, lens);
    if (status === 'added') {
      this.showElapsed(Math.floor(roundToMillisecond(this.take.upload.getElapsedSec()) * 10) / 10);
    } else {
      this.stop(status === 'sensorGap' ? 'sensorSilent' : this.take.limitCause);
    }
  }

  /** Ends the recording and asks the plugin to write it. */
  stop(cause: StopCause): void {
    const { take } = this;
    if (!take || !this.isRecording()) {
      return;
    }
    const elapsedSec = take.upload.getElapsedSec();
    if (elapsedSec < MIN_TAKE_FRAMES / take.request.scene.fps) {
      take.upload.abandon();
      this.context.set(updateDocumentAtom, (document) => removeTake(document, take.id));
      return this.finish({ status: cause === 'sensorSilent' ? 'noMotion' : 'tooShort' });
    }
    take.stopCause = cause;
    take.upload.finish();
    this.showElapsed(elapsedSec);
    this.context.set(this.phaseAtom, 'confirming');
    this.restartTimer(() => this.fail({ cause: 'timeout' }), CONFIRMATION_TIMEOUT_MS);
  }

  /** Fails the take in progress, if any, at no charge. */
  fail(failure: TakeFailure): void {
    const { take } = this;
    if (!take) {
      return;
    }
    if (this.isRecording()) {
      take.upload.abandon();
    }
    const durationSec = roundToMillisecond(take.upload.getElapsedSec());
    this.context.set(updateDocumentAtom, (document) => failTake(document, take.id, durationSec));
    this.finish({ status: 'failed', failure });
  }

  handleTakeResponse(message: Extract<PluginMessage, { t: 'take.done' | 'take.failed' }>): void {
    const { take } = this;
    if (take?.id !== message.take) {
      return;
    }
    if (message.t === 'take.failed') {
      this.fail({ cause: 'refused', reason: message.reason });
    } else if (take.stopCause !== null) {
      this.commit(take, take.stopCause, message.frames, message.name);
    }
  }

  private commit(
    take: ActiveTake,
    stopCause: StopCause,
    frames: number,
    nameInHost: string | null,
  ): void {
    const { set, services } = this.context;
    const { isUnlimited } = take;
    const { scene, camera, startFrame } = take.request;
    const durationSec = roundToMillisecond(take.upload.getElapsedSec());
    const result = {
      frames,
      durationSec,
      creditsUsedSec: isUnlimited ? 0 : durationSec,
      nameInHost,
    };
    const endFrame = startFrame + frames - 1;
    set(updateDocumentAtom, (document) =>
      this.entitlement.registerSeatIfAvailable(
        commitTake(document, take.id, result),
        services.clock.getDate(),
      ),
    );
    set(this.lastTakeAtom, { cameraId: camera.id, startFrame, endFrame });
    const exceededEndFrame = endFrame > scene.end ? scene.end : null;
    this.finish({ status: 'committed', result, stopCause, isUnlimited, exceededEndFrame });
  }

  private finish(outcome: TakeOutcome): void {
    this.cancelTimer?.();
    this.take = null;
    this.showElapsed(0);
    this.context.set(this.phaseAtom, 'idle');
    this.context.set(takeOutcomeAtom, outcome);
  }

  private scheduleSensorCheck(upload: TakeUpload): void {
    const previousElapsedSec = upload.getElapsedSec();
    this.restartTimer(() => {
      if (upload.getElapsedSec() === previousElapsedSec) {
        this.stop('sensorSilent');
      } else {
        this.scheduleSensorCheck(upload);
      }
    }, SENSOR_CHECK_INTERVAL_MS);
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.context.services.clock.setTimeout(callback, delayMs);
  }

  private showElapsed(elapsedSec: number): void {
    if (elapsedSec !== this.shownElapsedSec) {
      this.shownElapsedSec = elapsedSec;
      this.context.set(this.elapsedSecAtom, elapsedSec);
    }
  }
}
