import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Shows that `role` holds the token without sending it. */
export function computeProof(
  role: 'phone' | 'host',
  token: string,
  pluginNonce: string,
  phoneNonce: string,
): string {
  const message = `${role}:${pluginNonce}:${phoneNonce}`;
  return bytesToHex(hmac(sha256, utf8ToBytes(token), utf8ToBytes(message)));
}
