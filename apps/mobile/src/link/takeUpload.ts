import { KeySampler, type KeySamplerOptions, type LensValues } from '@motion/keySampler';
import { TIME_TOLERANCE_SEC, type TimedPose } from '@motion/pose';
import { MAX_SAMPLE_GAP_SEC } from '@motion/poseStream';

import { type PhoneMessage, roundForWire, type TakeKey } from './messages';

const BATCHES_PER_SEC = 4;
/** About 100 KiB, well within the size limit at any frame rate. */
const MAX_BATCH_KEYS = 1000;

/** Makes one take's keys from poses and sends them in batches. */
export class TakeUpload {
  private readonly sampler: KeySampler;
  private readonly unsentKeys: TakeKey[] = [];
  private sentKeyCount = 0;
  private elapsedSec = 0;

  constructor(
    private readonly takeId: string,
    private readonly options: KeySamplerOptions,
    private readonly send: (message: PhoneMessage) => void,
  ) {
    this.sampler = new KeySampler(options);
  }

  /** On the sensor's clock, up to the last pose and at most `maxDurationSec`. */
  getElapsedSec(): number {
    return this.elapsedSec;
  }

  /** The caller ends the take unless this returns `added`. */
  addPose(pose: TimedPose, lens: LensValues): 'added' | 'limitReached' | 'sensorGap' {
    const { startTimeSec, maxDurationSec, fps } = this.options;
    const elapsedSec = pose.timeSec - startTimeSec;
    if (Math.abs(elapsedSec - this.elapsedSec) > MAX_SAMPLE_GAP_SEC) {
      return 'sensorGap';
    }
    this.unsentKeys.push(...this.sampler.addPose(pose, lens));
    if (this.unsentKeys.length >= fps / BATCHES_PER_SEC) {
      this.sendKeys();
    }
    const isAtLimit = elapsedSec + TIME_TOLERANCE_SEC >= maxDurationSec;
    this.elapsedSec = isAtLimit ? maxDurationSec : elapsedSec;
    return isAtLimit ? 'limitReached' : 'added';
  }

  finish(): void {
    this.sendKeys();
    this.send({ t: 'take.end', take: this.takeId, frames: this.sentKeyCount });
  }

  abandon(): void {
    this.send({ t: 'take.end', take: this.takeId, frames: 0 });
  }

  private sendKeys(): void {
    while (this.unsentKeys.length > 0) {
      const keys = this.unsentKeys.splice(0, MAX_BATCH_KEYS).map(roundForWire);
      this.send({ t: 'take.keys', take: this.takeId, index: this.sentKeyCount, keys });
      this.sentKeyCount += keys.length;
    }
  }
}
