import { atom } from 'jotai';

import type { TakeResult } from '@shell/document/takes';

export type StopCause = 'released' | 'outOfCredit' | 'keyLimit' | 'sensorSilent';

export type TakeFailure =
  { cause: 'linkLost' | 'disconnected' | 'timeout' } | { cause: 'refused'; reason: string };

export type TakeOutcome =
  | {
      status: 'committed';
      result: TakeResult;
      stopCause: StopCause;
      isUnlimited: boolean;
      /** The scene's last frame, if the take runs past it. */
      exceededEndFrame: number | null;
    }
  | { status: 'failed'; failure: TakeFailure }
  | { status: 'tooShort' | 'noMotion' };

/** How the latest press of record ended. Not part of a session, since it may outlive one. */
export const takeOutcomeAtom = atom<TakeOutcome | null>(null);
