import type { AppDocument, ProSeat } from './schema';

export const MAX_PRO_SEATS = 3;

/** `available`: a seat is free and the next take registers it. `full`: others hold all three. */
export type SeatStatus = 'notPro' | 'registered' | 'available' | 'full';

export function getSeatStatus({ wallet, seats }: AppDocument, fingerprint: string): SeatStatus {
  if (!wallet.proActive) {
    return 'notPro';
  }
  if (seats.some((seat) => seat.fingerprint === fingerprint)) {
    return 'registered';
  }
  return seats.length < MAX_PRO_SEATS ? 'available' : 'full';
}

export function isRecordingUnlimited(seatStatus: SeatStatus): boolean {
  return seatStatus === 'registered' || seatStatus === 'available';
}

/** Returns `document` unchanged unless the seat is `available`. */
export function registerSeat(document: AppDocument, seat: ProSeat): AppDocument {
  if (getSeatStatus(document, seat.fingerprint) !== 'available') {
    return document;
  }
  return { ...document, seats: [...document.seats, seat] };
}

export function removeSeat(document: AppDocument, fingerprint: string): AppDocument {
  return { ...document, seats: document.seats.filter((seat) => seat.fingerprint !== fingerprint) };
}
