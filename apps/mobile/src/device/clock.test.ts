import BackgroundTimer from 'react-native-background-timer';

import { createClock } from './clock';

jest.mock('react-native-background-timer', () => ({ setTimeout: jest.fn() }));

const startNativeTimer = jest.mocked(BackgroundTimer.setTimeout);

beforeEach(() => {
  jest.useFakeTimers();
  startNativeTimer.mockReset();
  startNativeTimer.mockImplementation((callback, delayMs) => Number(setTimeout(callback, delayMs)));
});

afterEach(() => {
  jest.useRealTimers();
});

test('calls back once, at the deadline', () => {
  const clock = createClock();
  const startMs = clock.getMonotonicMs();
  const elapsedMs = [];

  clock.setTimeout(() => elapsedMs.push(clock.getMonotonicMs() - startMs), 2000);
  jest.runAllTimers();

  expect(elapsedMs).toEqual([2000]);
});

test('does not call back after cancellation', () => {
  const callback = jest.fn();

  const cancel = createClock().setTimeout(callback, 100);
  cancel();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

test('a short timeout does not wait for an earlier, longer one', () => {
  const clock = createClock();
  const callback = jest.fn();

  clock.setTimeout(jest.fn(), 30_000);
  clock.setTimeout(callback, 500);
  jest.advanceTimersByTime(500);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timeout that is restarted on every frame shares one native timer', () => {
  const clock = createClock();

  for (let frameIndex = 0; frameIndex < 24; frameIndex += 1) {
    const cancel = clock.setTimeout(jest.fn(), 1000);
    jest.advanceTimersByTime(40);
    cancel();
  }

  expect(startNativeTimer).toHaveBeenCalledTimes(1);
});

test('a restarted timeout fires at its new deadline', () => {
  const clock = createClock();
  const startMs = clock.getMonotonicMs();
  const elapsedMs = [];

  const cancel = clock.setTimeout(jest.fn(), 1000);
  jest.advanceTimersByTime(400);
  cancel();
  clock.setTimeout(() => elapsedMs.push(clock.getMonotonicMs() - startMs), 1000);
  jest.runAllTimers();

  expect(elapsedMs).toEqual([1400]);
});

test('overdue timeouts run in deadline order after a suspension', () => {
  const clock = createClock();
  const calls = [];
  startNativeTimer.mockImplementation((callback) => Number(setTimeout(callback, 60_000)));

  clock.setTimeout(() => calls.push('second'), 200);
  clock.setTimeout(() => calls.push('first'), 100);
  jest.runAllTimers();

  expect(calls).toEqual(['first', 'second']);
});

test('a timeout still fires when its native timer is early', () => {
  const callback = jest.fn();
  startNativeTimer.mockImplementationOnce((onTimeout) => Number(setTimeout(onTimeout, 99)));

  createClock().setTimeout(callback, 100);
  jest.advanceTimersByTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a callback can cancel a timeout with the same deadline', () => {
  const clock = createClock();
  const callback = jest.fn();

  clock.setTimeout(() => cancel(), 100);
  const cancel = clock.setTimeout(callback, 100);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

test('a callback that throws does not stop later timeouts', () => {
  const clock = createClock();
  const callback = jest.fn();

  clock.setTimeout(() => {
    throw new Error('callback failed');
  }, 100);
  clock.setTimeout(callback, 200);

  expect(() => jest.advanceTimersByTime(100)).toThrow('callback failed');
  jest.runAllTimers();
  expect(callback).toHaveBeenCalledTimes(1);
});
