import { fromPanTiltRoll, IDENTITY, slerp } from '@motion/quaternion';
import type { MotionSensors } from '@shell/services';

import { createIdealSample } from '../idealImu';
import { TurnInput } from './turnInput';

const STEP_MS = 8;
/** A hand has inertia, and pointer events come less often than samples. */
const FOLLOW_FRACTION = 0.25;
/** A hidden tab runs no timers; its backlog is skipped, as a phone's sensors would stop. */
const MAX_BACKLOG_MS = 5000;

/** Raw gyroscope and accelerometer samples of a phone turned by dragging or the arrow keys. */
export const simulatedSensors: MotionSensors = {
  isAvailable: () => Promise.resolve(true),
  subscribe(listener) {
    const controller = new AbortController();
    const input = new TurnInput(controller.signal);
    let orientation = IDENTITY;
    let sampleTimeMs = performance.now();

    const timer = setInterval(() => {
      const nowMs = performance.now();
      sampleTimeMs = Math.max(sampleTimeMs, nowMs - MAX_BACKLOG_MS);
      while (sampleTimeMs + STEP_MS <= nowMs) {
        sampleTimeMs += STEP_MS;
        input.applyHeldKeys(STEP_MS / 1000);
        const previous = orientation;
        orientation = slerp(
          previous,
          fromPanTiltRoll(input.panRad, input.tiltRad, 0),
          FOLLOW_FRACTION,
        );
        listener(createIdealSample(previous, orientation, sampleTimeMs / 1000, STEP_MS / 1000));
      }
    }, STEP_MS);

    return () => {
      clearInterval(timer);
      controller.abort();
    };
  },
};
