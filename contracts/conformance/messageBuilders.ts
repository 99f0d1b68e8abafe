import { fromPanTiltRoll, toRadians, ZERO_VECTOR } from '@motion/quaternion';

export const TAKE_ID = 'take-1';

export function buildPan(degrees: number) {
  return fromPanTiltRoll(toRadians(degrees), 0, 0);
}

export function buildPose(q: number[], p: number[] = ZERO_VECTOR, focal = 35) {
  const mode = p.some((offset) => offset !== 0) ? 'rot+pos' : 'rot';
  return { t: 'pose', ts: 1, q, p, mode, focal, rec: false };
}

export function buildKey(q: number[], p: number[] = ZERO_VECTOR, focalMm = 35) {
  return [...q, ...p, focalMm, 2.8, 10];
}

/** Key `index` pans `index` × 10° left. */
export function buildPanKeys(keyCount: number) {
  return Array.from({ length: keyCount }, (_, index) => buildKey(buildPan(index * 10)));
}

export function buildTakeBegin(camera: string, start: number, take = TAKE_ID) {
  return { t: 'take.begin', take, camera, start, fps: 24 };
}

export function buildTakeKeys(index: number, keys: number[][], take = TAKE_ID) {
  return { t: 'take.keys', take, index, keys };
}

export function buildTakeEnd(frames: number, take = TAKE_ID) {
  return { t: 'take.end', take, frames };
}

export function buildTake(camera: string, start: number, keys: number[][], take = TAKE_ID) {
  return [
    buildTakeBegin(camera, start, take),
    buildTakeKeys(0, keys, take),
    buildTakeEnd(keys.length, take),
  ];
}

/** Pads with two-byte characters, so a limit that counts characters instead of bytes is caught. */
export function padMessage(message: object, byteCount: number) {
  const paddingBytes = byteCount - Buffer.byteLength(JSON.stringify({ ...message, padding: '' }));
  const padding = 'é'.repeat(Math.floor(paddingBytes / 2)) + 'e'.repeat(paddingBytes % 2);
  return { ...message, padding };
}
