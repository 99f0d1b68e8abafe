import { extractDigits, parseAddress } from './inputParsing';

test.each([
  '192.168.1.5',
  '  192.168.1.5\n',
  '192,168,1,5',
  '192. 168. 1. 5',
  '１９２．１６８．１．５',
  '192。168。1。5',
  '١٩٢٫١٦٨٫١٫٥',
  '\u200e192.168.1.5\u00a0',
  '192.168.001.005',
  '192.168.1.5:47800',
  '192.168.1.5 ： 47800',
  'ws://192.168.1.5:47800/',
])('%j is 192.168.1.5:47800', (ipText) => {
  expect(parseAddress(ipText, ' ４７８００ ')).toEqual({ ip: '192.168.1.5', port: 47800 });
});

test('a pasted port takes precedence over the port field', () => {
  expect(parseAddress('192.168.1.5:47802', '47800')).toMatchObject({ port: 47802 });
});

test('an empty port is the default', () => {
  expect(parseAddress('192.168.1.5', '')).toMatchObject({ port: 47800 });
});

test.each([
  '',
  '300.1.1.1',
  '1.2.3',
  '1.2.3.4.5',
  '1.2..4',
  '1.2.3.4 5',
  '0x7f.0.0.1',
  '-1.2.3.4',
  'studio.local',
  'fe80::1',
])('the IP address %j gets an error on its own field', (ipText) => {
  expect(parseAddress(ipText, '47800')).toEqual({
    errors: { ip: expect.stringMatching(/^IP address/) },
  });
});

test.each(['0', '65536', '-1', '4.5', '1e3', 'abc'])(
  'the port %j gets an error on its own field',
  (portText) => {
    expect(parseAddress('192.168.1.5', portText)).toEqual({
      errors: { port: expect.stringMatching(/^Port/) },
    });
  },
);

test.each(['0427', ' 0427\n', '04 27', '04-27', 'Pairing code: 0427', '０４２７', '٠٤٢٧'])(
  '%j is the code 0427',
  (text) => {
    expect(extractDigits(text)).toBe('0427');
  },
);
