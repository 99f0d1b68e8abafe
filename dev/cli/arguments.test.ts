import { parseDevArguments } from './arguments';

it.each([
  [[], { startsApp: true, startsPlugin: true, isLan: false }],
  [['--only', 'app'], { startsApp: true, startsPlugin: false, isLan: false }],
  [['--only', 'plugin', '--lan'], { startsApp: false, startsPlugin: true, isLan: true }],
])('parses %j', (args, expected) => {
  expect(parseDevArguments(args)).toEqual(expected);
});

it.each([
  [['--only', 'relay'], '--only must be "app" or "plugin", got "relay"'],
  [['--wifi'], "Unknown option '--wifi'"],
])('rejects %j', (args, message) => {
  expect(() => parseDevArguments(args)).toThrow(message);
});
