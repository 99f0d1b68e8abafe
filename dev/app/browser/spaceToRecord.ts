import { PATHS } from '@shell/navigation/paths';

const RECORD_BUTTON_SELECTOR = '[aria-label="Record"], [aria-label="Stop recording"]';

export function isViewfinderShowing(): boolean {
  return location.pathname === PATHS.camera && !document.querySelector('[aria-modal="true"]');
}

/** Sends Space to the record button, unless the user has reached another control with Tab. */
export function enableSpaceToRecord(): void {
  let isNavigatingByKeyboard = false;

  function forwardSpace(event: KeyboardEvent): void {
    isNavigatingByKeyboard ||= event.key === 'Tab';
    const button = document.querySelector(RECORD_BUTTON_SELECTOR);
    const isShortcut = event.key === ' ' && !isNavigatingByKeyboard && isViewfinderShowing();
    if (isShortcut && button && event.target !== button) {
      event.preventDefault();
      event.stopPropagation();
      button.dispatchEvent(new KeyboardEvent(event.type, event));
    }
  }

  window.addEventListener('pointerdown', () => (isNavigatingByKeyboard = false), true);
  window.addEventListener('keydown', forwardSpace, true);
  window.addEventListener('keyup', forwardSpace, true);
}
