import type { IncomingMessage } from 'node:http';

import { hasServerAddressOrigin } from './addresses';

it.each([
  ['http://192.168.1.5:47800', true],
  ['http://192.168.1.5:8080', false],
  ['http://192.168.1.6:47800', false],
])('hasServerAddressOrigin for %s on 192.168.1.5:47800 is %s', (origin, expected) => {
  const request = {
    headers: { origin },
    socket: { localAddress: '192.168.1.5', localPort: 47800 },
  };
  expect(hasServerAddressOrigin(request as IncomingMessage)).toBe(expected);
});
