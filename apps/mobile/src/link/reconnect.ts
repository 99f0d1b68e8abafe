import type { Handshake, HandshakeFailure, HandshakeOptions, HandshakeSuccess } from './handshake';
import type { Clock, Unsubscribe } from './transport';

const RETRY_INTERVAL_MS = 2000;
const MAX_ATTEMPT_COUNT = 14;

export interface ReconnectOptions {
  clock: Clock;
  startHandshake: (onResult: HandshakeOptions['onResult']) => Handshake;
  onResult: (result: HandshakeSuccess | HandshakeFailure) => void;
}

/**
 * Retries every 2 s for 30 s, and stops early on a failure that a retry cannot fix. It counts
 * attempts, not time, so that a period in which the app was suspended does not use them up.
 */
export function startReconnecting({
  clock,
  startHandshake,
  onResult,
}: ReconnectOptions): Unsubscribe {
  let handshake: Handshake | null = null;
  let lastFailure: HandshakeFailure = { status: 'unreachable' };
  let attemptCount = 0;
  let cancelTimer = clock.setTimeout(runAttempt, RETRY_INTERVAL_MS);

  function cancel(): void {
    cancelTimer();
    handshake?.cancel();
  }

  function handleResult(result: HandshakeSuccess | HandshakeFailure): void {
    if (result.status === 'unreachable' || result.status === 'busy') {
      lastFailure = result;
      return;
    }
    cancel();
    onResult(result);
  }

  function runAttempt(): void {
    if (attemptCount === MAX_ATTEMPT_COUNT) {
      cancel();
      return onResult(lastFailure);
    }
    attemptCount += 1;
    cancelTimer = clock.setTimeout(runAttempt, RETRY_INTERVAL_MS);
    // A second socket from this phone would replace one that a slow host is about to accept.
    if (!handshake?.isAuthenticating()) {
      handshake?.cancel();
      handshake = startHandshake(handleResult);
    }
  }

  return cancel;
}
