import { performance } from 'node:perf_hooks';

import { Timeline } from './timeline';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['paused', 230],
  ['looping', 14],
  ['recording', 254],
] as const)('one second after frame 230, a %s timeline is on frame %d', (mode, expectedFrame) => {
  const getTimeMs = jest.spyOn(performance, 'now').mockReturnValue(5000);
  const timeline = new Timeline(24);
  timeline.setMode(mode, 230);
  getTimeMs.mockReturnValue(6000);
  expect(timeline.getFrame()).toBe(expectedFrame);
});
