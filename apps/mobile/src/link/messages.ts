import * as v from 'valibot';

import type { TakeKey } from '@motion/keySampler';
import type { Quat, Vec3 } from '@motion/types';

import { MAX_CAMERAS, truncateName } from './limits';

const finiteSchema = v.pipe(v.number(), v.finite());
const positiveSchema = v.pipe(finiteSchema, v.gtValue(0));
const integerSchema = v.pipe(v.number(), v.safeInteger());
const countSchema = v.pipe(integerSchema, v.minValue(0));
const nameSchema = v.pipe(v.string(), v.transform(truncateName));

export const hostAppSchema = v.picklist(['aftereffects', 'blender', 'c4d', 'houdini']);
export const osSchema = v.picklist(['mac', 'windows', 'linux']);
export const portSchema = v.pipe(integerSchema, v.minValue(1), v.maxValue(65535));

const helloSchema = v.object({
  t: v.literal('hello'),
  name: nameSchema,
  host: hostAppSchema,
  os: osSchema,
  port: portSchema,
  ver: nameSchema,
  id: v.optional(nameSchema),
  /** Present on the WebSocket, absent in a discovery reply. */
  nonce: v.optional(v.string()),
});

const cameraSchema = v.object({
  id: v.string(),
  name: nameSchema,
  focalMm: positiveSchema,
  hasDof: v.boolean(),
  dofOn: v.boolean(),
  aperture: finiteSchema,
  focusM: finiteSchema,
  animated: v.boolean(),
  problem: v.nullish(v.string(), null),
});

const sceneSchema = v.object({
  t: v.literal('scene'),
  cameras: v.pipe(
    v.array(cameraSchema),
    v.transform((cameras) => cameras.slice(0, MAX_CAMERAS)),
  ),
  selected: v.nullable(v.string()),
  fps: positiveSchema,
  start: integerSchema,
  end: integerSchema,
  aspect: positiveSchema,
});

const pluginMessageSchema = v.variant('t', [
  v.object({ t: v.literal('frame'), frame: integerSchema, playing: v.boolean() }),
  v.object({ t: v.literal('pong'), n: finiteSchema }),
  v.object({ t: v.literal('ping'), n: finiteSchema }),
  helloSchema,
  v.object({ t: v.literal('paired'), token: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/i)) }),
  v.object({ t: v.literal('welcome'), proof: v.string() }),
  v.object({
    t: v.literal('denied'),
    reason: v.picklist(['code', 'token', 'busy']),
    left: v.optional(countSchema),
  }),
  sceneSchema,
  v.object({ t: v.literal('released'), reason: v.string() }),
  v.object({
    t: v.literal('take.done'),
    take: v.string(),
    frames: countSchema,
    name: v.nullish(nameSchema, null),
  }),
  v.object({ t: v.literal('take.failed'), take: v.string(), reason: v.string() }),
]);

const pluginTextSchema = v.pipe(v.string(), v.parseJson(), pluginMessageSchema);

export type HostApp = v.InferOutput<typeof hostAppSchema>;
export type Os = v.InferOutput<typeof osSchema>;
export type Hello = v.InferOutput<typeof helloSchema>;
export type SceneCamera = v.InferOutput<typeof cameraSchema>;
export type Scene = v.InferOutput<typeof sceneSchema>;
export type PluginMessage = v.InferOutput<typeof pluginMessageSchema>;

export type Lens = Pick<SceneCamera, 'focalMm' | 'dofOn' | 'aperture' | 'focusM'>;
export type TrackingMode = 'rot' | 'rot+pos';
export type { TakeKey };

export type PhoneMessage =
  | { t: 'pair'; code: string; phone: string; name: string }
  | { t: 'auth'; phone: string; nonce: string; proof: string }
  | { t: 'want'; upTo: number }
  | { t: 'select'; camera: string }
  | { t: 'pose'; ts: number; q: Quat; p: Vec3; mode: TrackingMode; focal: number; rec: boolean }
  | ({ t: 'lens' } & Lens)
  | { t: 'release' | 'play' | 'pause' }
  | { t: 'scrub'; frame: number }
  | { t: 'ping' | 'pong'; n: number }
  | { t: 'take.begin'; take: string; camera: string; start: number; fps: number }
  | { t: 'take.keys'; take: string; index: number; keys: TakeKey[] }
  | { t: 'take.end'; take: string; frames: number };

/** Returns null for malformed JSON, an unknown type or an invalid field. */
export function parsePluginMessage(text: string): PluginMessage | null {
  const result = v.safeParse(pluginTextSchema, text);
  return result.success ? result.output : null;
}

/** Six decimals resolve 0.0001° and 1 µm, and halve the size of a message. */
export function roundForWire<Values extends number[]>(values: Values): Values {
  return values.map((value) => Math.round(value * 1e6) / 1e6) as Values;
}
