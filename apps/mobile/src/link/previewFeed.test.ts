import { FakeClock, flushPromises } from '../../../../test/support/fakeClock';
import { MAX_JPEG_BYTES } from './limits';
import { PreviewFeed } from './previewFeed';

function startFeed() {
  const clock = new FakeClock();
  const requests: number[] = [];
  const shownUris: string[] = [];
  const feed = new PreviewFeed(clock, (upTo) => requests.push(upTo));
  feed.subscribe((uri) => shownUris.push(uri));
  feed.setActive(true);

  async function addJpeg(uri: string, byteLength = 100) {
    const jpeg = { byteLength, readJpegDataUri: async () => uri, dispose: jest.fn() };
    feed.addJpeg(jpeg);
    await flushPromises();
    return jpeg;
  }
  return { feed, clock, requests, shownUris, addJpeg };
}

test('each displayed frame extends the window by one', async () => {
  const { feed, requests, addJpeg } = startFeed();
  await addJpeg('first');
  feed.acknowledgeFrame();
  expect(requests).toEqual([2, 3]);
});

test('while one frame decodes, only the newest other one waits', async () => {
  const { feed, shownUris, addJpeg } = startFeed();
  await addJpeg('first');
  const skippedJpeg = await addJpeg('second');
  await addJpeg('third');
  feed.acknowledgeFrame();
  await flushPromises();
  expect(shownUris).toEqual(['first', 'third']);
  expect(skippedJpeg.dispose).toHaveBeenCalledTimes(1);
});

test('an identical frame is acknowledged without a display event', async () => {
  const { feed, requests, addJpeg } = startFeed();
  await addJpeg('same');
  feed.acknowledgeFrame();
  await addJpeg('same');
  expect(requests.at(-1)).toBe(4);
});

test('a frame that is never displayed is released after a timeout', async () => {
  const { clock, requests, addJpeg } = startFeed();
  await addJpeg('first');
  await clock.advance(1000);
  expect(requests.at(-1)).toBe(3);
});

test('an oversized frame is dropped and counted', async () => {
  const { requests, shownUris, addJpeg } = startFeed();
  await addJpeg('large', MAX_JPEG_BYTES + 1);
  expect({ requests, shownUris }).toEqual({ requests: [2, 3], shownUris: [] });
});

test('an inactive feed requests nothing until it resumes', async () => {
  const { feed, requests, addJpeg } = startFeed();
  feed.setActive(false);
  await addJpeg('first');
  feed.acknowledgeFrame();
  expect(requests).toEqual([2]);
  feed.setActive(true);
  expect(requests).toEqual([2, 3]);
});

test('a new socket starts counting from zero', async () => {
  const { feed, requests, addJpeg } = startFeed();
  await addJpeg('first');
  feed.acknowledgeFrame();
  feed.reset();
  expect(requests.at(-1)).toBe(2);
});
