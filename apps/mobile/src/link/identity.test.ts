import { buildHello } from '../../../../test/support/fakePlugin';
import { getHelloPluginKey, isPluginSupported } from './identity';

test.each(['2.0', '2', '2.10', '10.0', '2.1.3-beta'])(
  'plugin version %s is supported',
  (version) => {
    expect(isPluginSupported(version)).toBe(true);
  },
);

test.each(['1.9', '1.20', '0.3', '', 'beta'])('plugin version "%s" is not supported', (version) => {
  expect(isPluginSupported(version)).toBe(false);
});

test('a renamed computer keeps its key', () => {
  expect(getHelloPluginKey(buildHello({ name: 'Renamed' }))).toBe(getHelloPluginKey(buildHello()));
});

test('two host applications on one computer have different keys', () => {
  expect(getHelloPluginKey(buildHello({ host: 'c4d' }))).not.toBe(getHelloPluginKey(buildHello()));
});

test('a hello without an id is known by its name', () => {
  const keys = ['A', 'A', 'B'].map((name) =>
    getHelloPluginKey(buildHello({ id: undefined, name })),
  );
  expect(new Set(keys).size).toBe(2);
});
