import path from 'node:path';

import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@shell/services';

import { FakeClock, flushPromises } from '../../../../../test/support/fakeClock';
import { FakeDevice } from '../../../../../test/support/fakeDevice';
import { FakePlugin } from '../../../../../test/support/fakePlugin';
import { fromDegrees, MotionScript } from '../../../../../test/support/motionScript';
import { ServicesProvider } from './ServicesProvider';

// The router's testing library mocks Reanimated, and that mock's shared values have no get().
jest.dontMock('react-native-reanimated');
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));

const ROUTES_DIRECTORY = path.join(__dirname, '../../app');

async function renderApp(initialUrl: string, overrides: Partial<Services> = {}) {
  const device = new FakeDevice();
  const plugin = new FakePlugin();
  const services = device.createServices(new FakeClock(), plugin.openSocket, overrides);
  const onCommit = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Profiler id="app" onRender={onCommit}>
      <ServicesProvider services={services}>{children}</ServicesProvider>
    </Profiler>
  );
  renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
  await act(flushPromises);
  return { device, plugin, onCommit };
}

async function renderPairedApp() {
  const app = await renderApp('/');
  await act(async () => router.navigate('/pair?ip=127.0.0.1&port=47800'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Pairing code'), '0427'));
  const motion = new MotionScript();
  const turnPhone = (panDeg: number, durationSec: number) =>
    act(async () => app.device.feedSamples(motion.turnTo(fromDegrees(panDeg), durationSec)));
  await turnPhone(0, 1);
  return { ...app, turnPhone };
}

function activateByScreenReader(label: string) {
  return act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );
}

test('a screen reader records a take, which ends in the toast', async () => {
  const { turnPhone } = await renderPairedApp();
  await activateByScreenReader('Record');
  await turnPhone(20, 2);
  await activateByScreenReader('Stop recording');
  expect(screen.getByText('Take saved · 2.0 s')).toBeOnTheScreen();
}, 240_000);

test('poses cause no render', async () => {
  const { turnPhone, plugin, onCommit } = await renderPairedApp();
  onCommit.mockClear();
  plugin.received = [];
  await turnPhone(90, 2);
  expect(plugin.getReceived('pose')).toHaveLength(120);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a preview frame renders only the preview', async () => {
  const { plugin } = await renderPairedApp();
  const readControlProps = () =>
    ['Record', 'Recenter', 'Frame', /^Credit/].map((label) => screen.getByLabelText(label).props);
  const propsBefore = readControlProps();
  const uri = 'data:image/jpeg;base64,AAAA';
  await act(async () =>
    plugin.listener!.onBinary({
      byteLength: 3,
      readJpegDataUri: async () => uri,
      dispose: jest.fn(),
    }),
  );
  expect(screen.getByLabelText('Live preview').props.source).toEqual([{ uri }]);
  // A render creates new props objects.
  expect(readControlProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
});

test('the screen stays awake only on Camera', async () => {
  const { device } = await renderPairedApp();
  expect(device.isAwake).toBe(true);
  await act(async () => router.navigate('/account'));
  expect(device.isAwake).toBe(false);
});

test('the rotation is locked only during a take', async () => {
  const { device } = await renderPairedApp();
  await activateByScreenReader('Record');
  expect(device.isRotationLocked).toBe(true);
  await activateByScreenReader('Stop recording');
  expect(device.isRotationLocked).toBe(false);
});

test('backgrounding the app commits the take', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  const { turnPhone } = await renderPairedApp();
  await activateByScreenReader('Record');
  await turnPhone(20, 1);
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(screen.getByText('Take saved · 1.0 s')).toBeOnTheScreen();
});

test('without providers, Account says that ads and purchases are unavailable', async () => {
  await renderApp('/account', { rewardedAds: null, billing: null });
  expect(screen.getByText('Ads are unavailable in this version.')).toBeOnTheScreen();
  expect(screen.getByText('Purchases are unavailable in this version.')).toBeOnTheScreen();
});

test('a screen that throws shows the error screen', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const isReady = () => {
    throw new Error('The ad provider crashed.');
  };
  await renderApp('/', { rewardedAds: { isReady, show: jest.fn() } });
  await act(async () => router.navigate('/account'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  logError.mockRestore();
});
