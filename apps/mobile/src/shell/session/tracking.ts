import { atom } from 'jotai';

import type { TrackingMode } from '@link/messages';
import type { Unsubscribe } from '@link/transport';
import type { PoseStream } from '@motion/poseStream';
import type { ScreenRotationDeg, TrackerSample } from '@motion/types';

import type { SessionContext } from './context';

export type TrackingStatus = 'rotation' | 'rotationAndPosition' | 'positionLost' | 'unsupported';

/** Runs the sensors for the length of a session and feeds them to the pose stream. */
export class Tracking {
  readonly statusAtom = atom<TrackingStatus>('rotation');

  private readonly subscriptions: Unsubscribe[] = [];
  private hasPosition = false;
  private isRotationKnown = false;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly poseStream: PoseStream,
  ) {}

  getMode(): TrackingMode {
    return this.hasPosition ? 'rot+pos' : 'rot';
  }

  async start(): Promise<void> {
    const { motionSensors, positionTracker, display } = this.context.services;
    if (!(await motionSensors.isAvailable().catch(() => false))) {
      return this.context.set(this.statusAtom, 'unsupported');
    }
    if (this.isStopped) {
      return;
    }
    this.subscriptions.push(
      display.subscribeToRotation((rotationDeg) => this.handleRotation(rotationDeg)),
      motionSensors.subscribe((sample) => this.poseStream.addImuSample(sample)),
    );
    const canTrackPosition = await this.requestPositionTracking().catch(() => false);
    if (positionTracker && canTrackPosition && !this.isStopped) {
      this.subscriptions.push(positionTracker.subscribe((sample) => this.addTrackerSample(sample)));
    }
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  private async requestPositionTracking(): Promise<boolean> {
    const { positionTracker, requestCameraPermission } = this.context.services;
    return (await positionTracker?.isAvailable()) ? requestCameraPermission() : false;
  }

  private handleRotation(rotationDeg: ScreenRotationDeg): void {
    this.poseStream.setScreenRotation(rotationDeg);
    // The first report can follow the first pose, and a flat phone's heading depends on it.
    if (!this.isRotationKnown) {
      this.isRotationKnown = true;
      this.poseStream.resetOrigin();
    }
  }

  private addTrackerSample(sample: TrackerSample | null): void {
    this.poseStream.addTrackerSample(sample);
    const hasPosition = sample !== null;
    if (hasPosition !== this.hasPosition) {
      this.hasPosition = hasPosition;
      this.context.set(this.statusAtom, hasPosition ? 'rotationAndPosition' : 'positionLost');
    }
  }
}
