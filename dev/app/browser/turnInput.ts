import { toRadians } from '@motion/quaternion';
import { clamp } from '@shared/math';

import { isViewfinderShowing } from './spaceToRecord';

const DRAG_RAD_PER_PIXEL = toRadians(0.12);
const KEY_RAD_PER_SEC = toRadians(30);
const MAX_TILT_RAD = toRadians(89);

/** The pan and tilt that dragging and the arrow keys ask for. It listens until `signal` aborts. */
export class TurnInput {
  panRad = 0;
  tiltRad = 0;

  private readonly heldKeys = new Set<string>();
  private dragPointer: PointerEvent | null = null;

  constructor(signal: AbortSignal) {
    const options = { signal, capture: true };
    window.addEventListener('pointerdown', (event) => this.startDrag(event), options);
    window.addEventListener('pointermove', (event) => this.continueDrag(event), options);
    window.addEventListener('pointerup', () => (this.dragPointer = null), options);
    window.addEventListener('pointercancel', () => (this.dragPointer = null), options);
    window.addEventListener(
      'selectstart',
      (event) => this.dragPointer && event.preventDefault(),
      options,
    );
    // In the bubble phase, so that a focused slider gets its arrow keys first.
    window.addEventListener('keydown', (event) => this.holdKey(event), { signal });
    window.addEventListener('keyup', (event) => this.heldKeys.delete(event.key), options);
    window.addEventListener('blur', () => this.heldKeys.clear(), { signal });
  }

  applyHeldKeys(durationSec: number): void {
    const getAxis = (positiveKey: string, negativeKey: string): number =>
      Number(this.heldKeys.has(positiveKey)) - Number(this.heldKeys.has(negativeKey));
    const stepRad = KEY_RAD_PER_SEC * durationSec;
    this.turnBy(
      getAxis('ArrowLeft', 'ArrowRight') * stepRad,
      getAxis('ArrowUp', 'ArrowDown') * stepRad,
    );
  }

  private startDrag(event: PointerEvent): void {
    const isOnSlider = (event.target as Element).closest('[role="slider"], [role="region"]');
    if (isViewfinderShowing() && !isOnSlider) {
      this.dragPointer = event;
    }
  }

  private continueDrag(event: PointerEvent): void {
    if (event.pointerId === this.dragPointer?.pointerId) {
      this.turnBy(
        (this.dragPointer.clientX - event.clientX) * DRAG_RAD_PER_PIXEL,
        (this.dragPointer.clientY - event.clientY) * DRAG_RAD_PER_PIXEL,
      );
      this.dragPointer = event;
    }
  }

  private holdKey(event: KeyboardEvent): void {
    if (event.key.startsWith('Arrow') && !event.defaultPrevented && isViewfinderShowing()) {
      event.preventDefault();
      this.heldKeys.add(event.key);
    }
  }

  private turnBy(panRad: number, tiltRad: number): void {
    this.panRad += panRad;
    this.tiltRad = clamp(this.tiltRad + tiltRad, -MAX_TILT_RAD, MAX_TILT_RAD);
  }
}
