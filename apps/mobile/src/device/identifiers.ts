import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Identifiers } from '@shell/services';

export const identifiers: Identifiers = {
  createUuid: randomUUID,
  computeSha256Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
