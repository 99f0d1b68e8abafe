import { performance } from 'node:perf_hooks';

import { clamp } from '@shared/math';

const START_FRAME = 1;
const END_FRAME = 240;
const FRAME_COUNT = END_FRAME - START_FRAME + 1;

/** `recording` plays past the last frame instead of looping. */
export type PlaybackMode = 'paused' | 'looping' | 'recording';

export interface TimelineState {
  frame: number;
  playing: boolean;
  start: number;
  end: number;
  fps: number;
}

export class Timeline {
  private mode: PlaybackMode = 'paused';
  private originFrame = START_FRAME;
  private originTimeMs = 0;

  constructor(private fps: number) {}

  getFrame(): number {
    if (this.mode === 'paused') {
      return this.originFrame;
    }
    const elapsedSec = (performance.now() - this.originTimeMs) / 1000;
    const frame = this.originFrame + Math.floor(elapsedSec * this.fps);
    return this.mode === 'looping' ? START_FRAME + ((frame - START_FRAME) % FRAME_COUNT) : frame;
  }

  getState(): TimelineState {
    const playing = this.mode !== 'paused';
    return { frame: this.getFrame(), playing, start: START_FRAME, end: END_FRAME, fps: this.fps };
  }

  setMode(mode: PlaybackMode, frame: number = this.getFrame()): void {
    this.mode = mode;
    this.originFrame = frame;
    this.originTimeMs = performance.now();
  }

  setFrameRate(fps: number): void {
    this.setMode(this.mode);
    this.fps = fps;
  }

  scrubTo(frame: number): void {
    this.setMode(this.mode, clamp(Math.round(frame), START_FRAME, END_FRAME));
  }
}
