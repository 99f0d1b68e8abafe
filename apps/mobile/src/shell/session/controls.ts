import { atom } from 'jotai';

import type { Lens } from '@link/messages';
import type { MotionSettings } from '@motion/constraints';
import type { LensValues } from '@motion/keySampler';
import type { PoseStream } from '@motion/poseStream';
import { changeSettings, getSettings } from '@shell/document/computers';
import type { ControlSettings } from '@shell/document/schema';
import { documentAtom, EDIT_WRITE_DELAY_MS, updateDocumentAtom } from '@shell/state/document';

import { ChangeTracker } from './changeTracker';
import type { SessionContext } from './context';

function pickLens({ focalMm, dofOn, aperture, focusM }: Lens): Lens {
  return { focalMm, dofOn, aperture, focusM };
}

/** The lens and motion settings of the connected computer. */
export class Controls {
  readonly settingsAtom = atom((get) => getSettings(get(documentAtom), this.context.computerId));

  private lens: Lens;
  /**
   * A plugin applies `pose.focal` when it changes, so this follows the user alone. Echoing the
   * host's value back would override a keyed zoom.
   */
  private poseFocalMm: number;
  private readonly lensChanges: ChangeTracker;

  constructor(
    private readonly context: SessionContext,
    private readonly poseStream: PoseStream,
  ) {
    this.lens = pickLens(getSettings(context.get(documentAtom), context.computerId));
    this.poseFocalMm = this.lens.focalMm;
    this.lensChanges = new ChangeTracker(context);
  }

  getPoseFocalMm(): number {
    return this.poseFocalMm;
  }

  getLensValues(): LensValues {
    return [this.lens.focalMm, this.lens.aperture, this.lens.focusM];
  }

  changeMotionSettings(changes: Partial<MotionSettings>): void {
    this.storeSettings(changes);
    this.poseStream.setSettings(this.context.get(this.settingsAtom));
  }

  changeLens(changes: Partial<Lens>): void {
    const link = this.context.getLink();
    if (!link) {
      return;
    }
    this.lens = { ...this.lens, ...changes };
    this.poseFocalMm = changes.focalMm ?? this.poseFocalMm;
    this.storeSettings(changes);
    link.sendState({ t: 'lens', ...this.lens });
    this.lensChanges.trackChange();
  }

  /** Takes the lens of a newly selected or reconnected camera, so that connecting changes none. */
  resetLens(hostLens: Lens): void {
    this.lensChanges.clearPendingChanges();
    this.poseFocalMm = hostLens.focalMm;
    this.followHostLens(hostLens);
  }

  /** Ignored while the user's own changes are in flight: `hostLens` may echo an older one. */
  followHostLens(hostLens: Lens): void {
    const lens = pickLens(hostLens);
    if (
      !this.lensChanges.hasPendingChanges() &&
      JSON.stringify(lens) !== JSON.stringify(this.lens)
    ) {
      this.lens = lens;
      this.storeSettings(lens);
    }
  }

  private storeSettings(changes: Partial<ControlSettings>): void {
    const { set, computerId } = this.context;
    set(
      updateDocumentAtom,
      (document) => changeSettings(document, computerId, changes),
      EDIT_WRITE_DELAY_MS,
    );
  }
}
