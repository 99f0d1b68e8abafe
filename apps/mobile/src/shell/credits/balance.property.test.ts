import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import fc from 'fast-check';

import { type AppDocument, parseDocument } from '@shell/document/schema';

import { FakeClock, flushPromises } from '../../../../../test/support/fakeClock';
import { FakeDevice, MemoryStore } from '../../../../../test/support/fakeDevice';
import { startPairedApp } from '../../../../../test/support/headlessApp';
import { MotionScript } from '../../../../../test/support/motionScript';
import { watchAdAtom } from './ads';

/** Keeps every document ever written, since the app could be killed after any of them. */
class AuditedStore extends MemoryStore {
  readonly writtenTexts: string[] = [];

  override async setItem(key: string, value: string) {
    this.writtenTexts.push(value);
    return super.setItem(key, value);
  }
}

/** Low, so that the run stays quick. The pose stream interpolates to 60 Hz. */
const SENSOR_RATE_HZ = 7;

const toMs = (seconds: number) => Math.round(seconds * 1000);

/** The real app, and a count of rewards and complete takes kept outside it. */
class Simulation {
  private app!: Awaited<ReturnType<typeof startPairedApp>>;
  private motion!: MotionScript;
  private storage = new AuditedStore();
  private date = new Date(2027, 0, 8, 12);
  private rewardCount = 0;
  private rewardCountToday = 0;
  private readonly keyCounts = new Map<string, number>();
  private readonly endedTakeIds = new Set<string>();

  async restart() {
    const clock = new FakeClock();
    clock.setDate(this.date);
    this.storage = new AuditedStore(new Map(this.storage.items));
    this.app = await startPairedApp({ clock, device: new FakeDevice(this.storage) });
    this.motion = new MotionScript(undefined, SENSOR_RATE_HZ);
  }

  record(durationSec: number) {
    this.app.session.startTake();
    this.app.device.feedSamples(this.motion.holdStill(durationSec));
  }

  release() {
    this.app.session.stopTake();
  }

  async drop() {
    this.app.plugin.dropConnection();
    await this.app.clock.advance(2000);
  }

  async loseConfirmation() {
    this.app.plugin.unansweredTypes = ['take.end'];
    this.release();
    this.app.plugin.unansweredTypes = [];
  }

  async waitForTimeout() {
    await this.app.clock.advance(30_000);
  }

  async watchAd() {
    if (this.rewardCountToday < 10) {
      this.rewardCountToday += 1;
      this.rewardCount += 1;
    }
    await this.app.store.set(watchAdAtom);
  }

  async watchSixAds() {
    for (let count = 0; count < 6; count += 1) {
      await this.watchAd();
      await this.expectInvariants();
    }
  }

  passMidnight() {
    this.rewardCountToday = 0;
    this.date = startOfDay(addDays(this.date, 1));
    this.app.clock.setDate(this.date);
  }

  async expectInvariants() {
    await flushPromises();
    for (const message of this.app.plugin.received.splice(0)) {
      if (message.t === 'take.keys') {
        this.keyCounts.set(
          message.take,
          (this.keyCounts.get(message.take) ?? 0) + message.keys.length,
        );
      } else if (message.t === 'take.end' && message.frames > 0) {
        this.endedTakeIds.add(message.take);
      }
    }
    const writtenDocuments = this.storage.writtenTexts
      .splice(0)
      .map((text) => parseDocument(text) as AppDocument);
    [...writtenDocuments, this.app.getDocument()].forEach((document) =>
      this.expectConsistent(document),
    );
    expect(this.app.store.get(this.app.session.recorder.balanceSecAtom)).toBeGreaterThanOrEqual(0);
    return this.app.getDocument();
  }

  private expectConsistent({ takes, wallet }: AppDocument) {
    const committedTakes = takes.filter((take) => take.status === 'committed');
    const chargedMs = committedTakes.reduce((sum, take) => sum + toMs(take.creditsUsedSec), 0);
    expect(wallet.secondsRemaining).toBeGreaterThanOrEqual(0);
    expect(toMs(wallet.secondsRemaining)).toBe(30_000 + 15_000 * this.rewardCount - chargedMs);
    // A committed take was sent whole, and its charge is its length to within one frame.
    const inconsistentTakes = committedTakes.filter(
      ({ id, frames, creditsUsedSec }) =>
        !this.endedTakeIds.has(id) ||
        this.keyCounts.get(id) !== frames ||
        Math.abs(creditsUsedSec * 24 - (frames - 1)) > 1,
    );
    expect(inconsistentTakes).toEqual([]);
  }
}

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.integer({ min: 0, max: 1500 }).map((durationMs) => durationMs / 1000),
  },
  { weight: 1, arbitrary: fc.constant(29.5) },
  { weight: 5, arbitrary: fc.constant('release' as const) },
  {
    weight: 10,
    arbitrary: fc.constantFrom(
      ...(['drop', 'loseConfirmation', 'watchAd', 'passMidnight', 'restart'] as const),
    ),
  },
  { weight: 2, arbitrary: fc.constantFrom(...(['waitForTimeout', 'watchSixAds'] as const)) },
);

test('the balance always equals 30 s plus rewards minus the charges of committed takes', async () => {
  const reachedStates = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }), async (steps) => {
      const simulation = new Simulation();
      await simulation.restart();
      await simulation.expectInvariants();
      for (const step of steps) {
        await (typeof step === 'number' ? simulation.record(step) : simulation[step]());
        const { takes, wallet } = await simulation.expectInvariants();
        reachedStates.add(wallet.secondsRemaining === 0 ? 'empty' : (takes[0]?.status ?? 'new'));
      }
    }),
    { seed: 20270108, numRuns: 1000 },
  );
  expect(reachedStates).toEqual(new Set(['new', 'recording', 'committed', 'failed', 'empty']));
}, 300_000);
