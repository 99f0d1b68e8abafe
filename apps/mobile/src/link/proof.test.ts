import { createHmac } from 'node:crypto';

import { computeProof } from './proof';

test.each(['phone', 'host'] as const)('the %s proof is the HMAC-SHA256 of both nonces', (role) => {
  const expected = createHmac('sha256', 'token-text').update(`${role}:P:N`).digest('hex');

  expect(computeProof(role, 'token-text', 'P', 'N')).toBe(expected);
});
