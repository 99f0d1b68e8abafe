import type { AppDocument, Take } from './schema';
import { chargeWallet } from './wallet';

export const MAX_STORED_TAKES = 1000;

export type TakeStart = Pick<
  Take,
  'id' | 'computerId' | 'cameraId' | 'cameraName' | 'startFrame' | 'createdAt'
>;
export type TakeResult = Pick<Take, 'frames' | 'durationSec' | 'creditsUsedSec' | 'nameInHost'>;

export function beginTake(document: AppDocument, start: TakeStart): AppDocument {
  const take: Take = {
    ...start,
    status: 'recording',
    frames: 0,
    durationSec: 0,
    creditsUsedSec: 0,
    nameInHost: null,
  };
  return { ...document, takes: [take, ...document.takes] };
}

/** The only change that charges the wallet. It applies once, to a take that is `recording`. */
export function commitTake(document: AppDocument, takeId: string, result: TakeResult): AppDocument {
  const updated = finishTake(document, takeId, { ...result, status: 'committed' });
  if (updated === document) {
    return document;
  }
  return { ...updated, wallet: chargeWallet(document.wallet, result.creditsUsedSec) };
}

export function failTake(document: AppDocument, takeId: string, durationSec: number): AppDocument {
  return finishTake(document, takeId, { status: 'failed', durationSec });
}

/** A take still `recording` at start-up belongs to an app that was killed. */
export function failInterruptedTakes(document: AppDocument): AppDocument {
  return document.takes
    .filter((take) => take.status === 'recording')
    .reduce((updated, take) => failTake(updated, take.id, 0), document);
}

export function removeTake(document: AppDocument, takeId: string): AppDocument {
  return { ...document, takes: document.takes.filter((take) => take.id !== takeId) };
}

function finishTake(document: AppDocument, takeId: string, changes: Partial<Take>): AppDocument {
  if (document.takes.find((take) => take.id === takeId)?.status !== 'recording') {
    return document;
  }
  // Trimmed here, not in beginTake, so that a press too short for a take evicts nothing.
  const takes = document.takes
    .slice(0, MAX_STORED_TAKES)
    .map((take) => (take.id === takeId ? { ...take, ...changes } : take));
  return { ...document, takes };
}
