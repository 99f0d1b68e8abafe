import { type Atom, atom } from 'jotai';

import type { Scene } from '@link/messages';
import { clamp } from '@shared/math';

import { ChangeTracker } from './changeTracker';
import type { SessionContext } from './context';

export interface FrameRange {
  startFrame: number;
  endFrame: number;
}

interface Review extends FrameRange {
  /** Null until the plugin has read the review's commands; earlier frames predate them. */
  latestFrame: number | null;
}

/** The host's playhead. */
export class Timeline {
  readonly frameAtom = atom(0);
  readonly isPlayingAtom = atom(false);

  private readonly scrubChanges: ChangeTracker;
  private review: Review | null = null;

  constructor(
    private readonly context: SessionContext,
    private readonly sceneAtom: Atom<Scene | null>,
  ) {
    this.scrubChanges = new ChangeTracker(context);
  }

  setPlaying(isPlaying: boolean): void {
    this.cancelReview();
    // The frame at which the host pauses is reported once, so it must not be ignored.
    this.scrubChanges.clearPendingChanges();
    this.context.getLink()?.sendCommand({ t: isPlaying ? 'play' : 'pause' });
  }

  scrubTo(requestedFrame: number): void {
    const link = this.context.getLink();
    if (!link) {
      return;
    }
    const frame = this.clampToScene(Math.round(requestedFrame));
    this.cancelReview();
    this.context.set(this.frameAtom, frame);
    link.sendState({ t: 'scrub', frame });
    this.scrubChanges.trackChange();
  }

  stepFrame(direction: 1 | -1): void {
    this.scrubTo(this.context.get(this.frameAtom) + direction);
  }

  /** Plays the part of `range` that lies in the scene once, then returns to its start. */
  playRange(range: FrameRange): void {
    const review: Review = {
      startFrame: this.clampToScene(range.startFrame),
      endFrame: this.clampToScene(range.endFrame),
      latestFrame: null,
    };
    this.scrubTo(review.startFrame);
    this.setPlaying(true);
    this.review = review;
    this.context.getLink()?.requestAcknowledgement(() => {
      review.latestFrame = review.startFrame;
    });
  }

  cancelReview(): void {
    this.review = null;
  }

  handleLinkLost(): void {
    this.cancelReview();
    this.scrubChanges.clearPendingChanges();
  }

  handleFrame(frame: number, isPlaying: boolean): void {
    // The echo of an earlier scrub would move the playhead back, and a take would start there.
    if (!this.scrubChanges.hasPendingChanges()) {
      this.context.set(this.frameAtom, frame);
    }
    this.context.set(this.isPlayingAtom, isPlaying);
    const { review } = this;
    if (!review || review.latestFrame === null) {
      return;
    }
    const hasLooped = frame < review.latestFrame;
    review.latestFrame = frame;
    if (frame >= review.endFrame || (hasLooped && isPlaying)) {
      this.setPlaying(false);
      this.scrubTo(review.startFrame);
    } else if (!isPlaying && frame !== review.startFrame) {
      // Someone paused at the computer.
      this.cancelReview();
    }
  }

  private clampToScene(frame: number): number {
    const scene = this.context.get(this.sceneAtom);
    return scene ? clamp(frame, scene.start, scene.end) : frame;
  }
}
