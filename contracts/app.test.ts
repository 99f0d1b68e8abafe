import { parsePluginMessage } from '@link/messages';
import { computeProof } from '@link/proof';
import { createOrigin, toRelativePose } from '@motion/origin';
import type { Pose } from '@motion/pose';

import { expectTransform } from './conformance/assertions';
import pluginMessages from './fixtures/pluginMessages.json';
import poses from './fixtures/poses.json';
import proofs from './fixtures/proofs.json';

function parseObject(message: object) {
  return parsePluginMessage(JSON.stringify(message));
}

describe('parsePluginMessage', () => {
  const scene = pluginMessages.valid.find(({ message }) => message.t === 'scene')!.message;
  const camera = scene.cameras![0];

  it.each(pluginMessages.valid)('accepts $name and ignores an unknown field', ({ message }) => {
    expect(parseObject({ ...message, addedLater: true })).toEqual(message);
  });

  it.each(pluginMessages.malformed)('drops $name', ({ text }) => {
    expect(parsePluginMessage(text)).toBeNull();
  });

  it('cuts the camera list at 1,000', () => {
    const message = parseObject({ ...scene, cameras: Array(1001).fill(camera) });
    expect(message).toHaveProperty('cameras.length', 1000);
  });

  it('cuts a name at 128 characters', () => {
    const message = parseObject({ ...scene, cameras: [{ ...camera, name: '🎥'.repeat(129) }] });
    expect(message).toHaveProperty('cameras.0.name', '🎥'.repeat(128));
  });
});

describe('computeProof', () => {
  it.each(proofs.vectors)('matches the vector with $name', (vector) => {
    const { token, pluginNonce, phoneNonce } = vector;
    expect(computeProof('phone', token, pluginNonce, phoneNonce)).toBe(vector.phoneProof);
    expect(computeProof('host', token, pluginNonce, phoneNonce)).toBe(vector.hostProof);
  });
});

describe('toRelativePose', () => {
  it.each(poses.phone)('matches the vector for $name', ({ origin, current, q, p }) => {
    const pose = toRelativePose(createOrigin(origin as Pose), current as Pose);
    expectTransform(pose, { orientation: q, position: p });
  });
});
