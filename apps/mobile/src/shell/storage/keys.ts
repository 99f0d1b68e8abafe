export const DOCUMENT_KEY = 'dollyhand.document';

/** Unreadable documents are kept under consecutive indexes from 0. */
export function getBackupKey(index: number): string {
  return `${DOCUMENT_KEY}.backup.${index}`;
}

// Secure-store keys cannot be listed and can outlive a reinstall, so all of them are fixed.
export const PRO_TOKEN_KEY = 'dollyhand.pro-token';

export function getPairingTokenKey(tokenSlot: number): string {
  return `dollyhand.pairing-token.${tokenSlot}`;
}
