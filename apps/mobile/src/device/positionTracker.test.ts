import { EventEmitter } from 'node:events';

import { requireOptionalNativeModule } from 'expo';

import { createPositionTracker } from './positionTracker';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const SAMPLE = { orientation: [0, 0, 0, 1], position: [0.1, 1.4, -0.3] };

function linkNativeModule() {
  const events = new EventEmitter();
  jest.mocked(requireOptionalNativeModule).mockReturnValue({
    isAvailableAsync: async () => true,
    addListener(eventName, listener) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
  });
  return events;
}

test('is null when the native module is not linked', () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(createPositionTracker()).toBeNull();
});

test('takes its availability from the native module', async () => {
  linkNativeModule();

  expect(await createPositionTracker()!.isAvailable()).toBe(true);
});

test('reports poses, and null when tracking is lost', () => {
  const events = linkNativeModule();
  const listener = jest.fn();
  createPositionTracker()!.subscribe(listener);

  events.emit('onPose', SAMPLE);
  events.emit('onTrackingLost', {});

  expect(listener.mock.calls).toEqual([[SAMPLE], [null]]);
});

test('unsubscribing removes the listeners that keep the AR session running', () => {
  const events = linkNativeModule();

  const unsubscribe = createPositionTracker()!.subscribe(jest.fn());
  unsubscribe();

  expect(events.eventNames()).toEqual([]);
});
