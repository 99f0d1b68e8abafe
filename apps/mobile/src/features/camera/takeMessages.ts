import { MAX_TAKE_KEYS } from '@link/limits';
import { formatDuration } from '@shared/format';
import type { BannerContent } from '@shared/ui/Banner';
import type { StopCause, TakeFailure, TakeOutcome } from '@shell/session/takeOutcome';

const STOP_NOTES: Record<StopCause, string | null> = {
  released: null,
  // The viewfinder's own notice says that the credit ran out.
  outOfCredit: null,
  keyLimit: `It reached the limit of ${MAX_TAKE_KEYS.toLocaleString('en')} frames.`,
  sensorSilent: 'It ended early because the motion sensor stopped.',
};

function describeFailure(failure: TakeFailure): string {
  switch (failure.cause) {
    case 'linkLost':
      return 'The connection was lost.';
    case 'disconnected':
      return 'You disconnected before it was saved.';
    case 'timeout':
      return "The computer didn't confirm it.";
    case 'refused':
      return failure.reason;
  }
}

export function describeTakeOutcome(outcome: TakeOutcome): BannerContent {
  switch (outcome.status) {
    case 'tooShort':
      return { icon: 'finger-print', title: 'Hold to record' };
    case 'noMotion':
      return {
        icon: 'warning',
        title: 'No motion data',
        detail: "The motion sensor isn't reporting. Try again in a moment.",
      };
    case 'failed':
      return {
        icon: 'close-circle',
        title: 'Take failed · No credit used',
        detail: describeFailure(outcome.failure),
      };
    case 'committed': {
      const { result, isUnlimited, stopCause, exceededEndFrame } = outcome;
      const notes = [
        isUnlimited
          ? 'No credit used with Pro.'
          : `${formatDuration(result.creditsUsedSec)} of credit used.`,
        STOP_NOTES[stopCause],
        exceededEndFrame !== null && `It runs past the scene's last frame, ${exceededEndFrame}.`,
      ];
      return {
        icon: 'checkmark-circle',
        title: `Take saved · ${formatDuration(result.durationSec)}`,
        detail: notes.filter(Boolean).join(' '),
      };
    }
  }
}
