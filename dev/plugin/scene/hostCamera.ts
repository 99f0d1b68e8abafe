import { truncateName } from '@link/limits';
import type { Lens, SceneCamera, TakeKey } from '@link/messages';
import type { Pose } from '@motion/pose';
import type { Quat, Vec3 } from '@motion/types';

import { Anchor } from './anchor';
import { KeyTrack } from './keyTrack';
import type { Timeline } from './timeline';

const LENS_CHANNELS = [
  { field: 'focalMm', keyIndex: 7 },
  { field: 'aperture', keyIndex: 8 },
  { field: 'focusM', keyIndex: 9 },
] as const;

export interface CameraState extends Pose {
  lens: Lens;
}

/** A scene camera. It follows its keys unless the phone holds it. */
export class HostCamera {
  problem: string | null = null;
  private readonly orientationTrack = new KeyTrack<Quat>();
  private readonly positionTrack = new KeyTrack<Vec3>();
  private readonly lensChannels = LENS_CHANNELS.map((channel) => ({
    ...channel,
    track: new KeyTrack<number>(),
  }));
  private lens: Lens;
  /** As in a 3D application, a lens edit overrides the lens keys on the frame where it was made. */
  private lensEditFrame: number | null = null;
  private anchor: Anchor | null = null;
  private hold: { transform: Pose; poseFocalMm: number } | null = null;

  constructor(
    readonly id: string,
    readonly name: string,
    private readonly initialState: CameraState,
    private readonly timeline: Timeline,
  ) {
    this.lens = initialState.lens;
  }

  getState(): CameraState {
    const frame = this.timeline.getFrame();
    const held = this.hold?.transform;
    const heldPosition = this.anchor?.drivesPosition ? held?.position : undefined;
    return {
      orientation:
        held?.orientation ?? this.orientationTrack.getValue(frame) ?? this.initialState.orientation,
      position: heldPosition ?? this.positionTrack.getValue(frame) ?? this.initialState.position,
      lens: this.getLens(frame),
    };
  }

  getKeyedFrames(): readonly number[] {
    return this.orientationTrack.getFrames();
  }

  describeCamera(): SceneCamera {
    return {
      id: this.id,
      name: truncateName(this.name),
      ...this.getState().lens,
      hasDof: true,
      animated: this.orientationTrack.hasKeys(),
      problem: this.problem,
    };
  }

  setLens({ focalMm, dofOn, aperture, focusM }: Lens): void {
    this.lens = { focalMm, dofOn, aperture, focusM };
    this.lensEditFrame = this.timeline.getFrame();
  }

  isAnchored(): boolean {
    return this.anchor !== null;
  }

  ensureAnchor(): Anchor {
    this.anchor ??= new Anchor(this.getState());
    return this.anchor;
  }

  applyPose(pose: Pose, poseFocalMm: number): void {
    const { lens } = this.getState();
    // The first pose of a hold only sets the baseline for `poseFocalMm`.
    const hasZoomed = this.hold !== null && this.hold.poseFocalMm !== poseFocalMm;
    this.lens = hasZoomed ? { ...lens, focalMm: poseFocalMm } : lens;
    this.hold = { transform: this.ensureAnchor().resolvePose(pose), poseFocalMm };
  }

  /** Keeps the anchor, so that a reconnecting phone gets its framing back. */
  suspendHold(): void {
    this.hold = null;
  }

  releaseHold(): void {
    this.hold = null;
    this.anchor = null;
  }

  writeKeys(startFrame: number, keys: TakeKey[]): void {
    const anchor = this.ensureAnchor();
    const transforms = keys.map(([qx, qy, qz, qw, px, py, pz]) =>
      anchor.resolvePose({ orientation: [qx, qy, qz, qw], position: [px, py, pz] }),
    );
    const orientations = transforms.map(({ orientation }) => orientation);
    this.orientationTrack.writeKeys(startFrame, orientations);
    if (anchor.drivesPosition) {
      const positions = transforms.map(({ position }) => position);
      this.positionTrack.writeKeys(startFrame, positions);
    }
    for (const { keyIndex, track } of this.lensChannels) {
      const values = keys.map((key) => key[keyIndex]);
      if (track.hasKeys() || new Set(values).size > 1) {
        track.writeKeys(startFrame, values);
      }
    }
    this.lensEditFrame = null;
  }

  private getLens(frame: number): Lens {
    const lens = { ...this.lens };
    if (!this.hold && frame !== this.lensEditFrame) {
      for (const { field, track } of this.lensChannels) {
        lens[field] = track.getValue(frame) ?? lens[field];
      }
    }
    return lens;
  }
}
