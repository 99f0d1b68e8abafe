import { atom } from 'jotai';

import { getDisplayName } from '@shell/document/computers';
import type { AppDocument, Computer } from '@shell/document/schema';
import { getSeatStatus, isRecordingUnlimited, registerSeat } from '@shell/document/seats';
import { MIN_START_CREDIT_SEC } from '@shell/document/wallet';
import { documentAtom, walletAtom } from '@shell/state/document';

/** What pays for recording on the connected computer: a Pro seat or credits. */
export class Entitlement {
  readonly seatStatusAtom = atom((get) => getSeatStatus(get(documentAtom), this.fingerprint));
  readonly isUnlimitedAtom = atom((get) => isRecordingUnlimited(get(this.seatStatusAtom)));
  readonly hasSufficientCreditAtom = atom(
    (get) => get(this.isUnlimitedAtom) || get(walletAtom).secondsRemaining >= MIN_START_CREDIT_SEC,
  );
  /** Set when a Pro user with no free seat chooses credits, for the rest of the session. */
  readonly hasChosenCreditsAtom = atom(false);
  readonly needsSeatChoiceAtom = atom(
    (get) => get(this.seatStatusAtom) === 'full' && !get(this.hasChosenCreditsAtom),
  );

  constructor(
    private readonly computer: Computer,
    private readonly fingerprint: string,
  ) {}

  registerSeatIfAvailable(document: AppDocument, now: Date): AppDocument {
    return registerSeat(document, {
      computerId: this.computer.id,
      name: getDisplayName(this.computer),
      fingerprint: this.fingerprint,
      registeredAt: now.toISOString(),
    });
  }
}
