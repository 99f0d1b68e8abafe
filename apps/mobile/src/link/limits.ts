export const DEFAULT_PORT = 47800;
export const DISCOVERY_PORT = 47801;
export const BROADCAST_IP = '255.255.255.255';

export const MAX_DATAGRAM_BYTES = 2 * 1024;
export const MAX_HANDSHAKE_TEXT_BYTES = 4 * 1024;
export const MAX_SESSION_TEXT_BYTES = 1024 * 1024;
export const MAX_JPEG_BYTES = 2 * 1024 * 1024;
export const MAX_TAKE_KEYS = 100_000;
export const MAX_CAMERAS = 1000;
export const MAX_NAME_LENGTH = 128;

/** Cuts by code point, so a surrogate pair is never split. */
export function truncateName(name: string): string {
  return name.length <= MAX_NAME_LENGTH ? name : [...name].slice(0, MAX_NAME_LENGTH).join('');
}

export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  // A UTF-16 code unit is at most 3 bytes of UTF-8, so short text needs no encoding.
  return text.length * 3 > maxBytes && new TextEncoder().encode(text).length > maxBytes;
}
