import * as v from 'valibot';

import type { PhoneMessage } from '@link/messages';

const MIN_QUATERNION_NORM = 1e-6;

const finite = v.pipe(v.number(), v.finite());
const positive = v.pipe(finite, v.gtValue(0));
const nonNegative = v.pipe(finite, v.minValue(0));
const integer = v.pipe(v.number(), v.safeInteger());
const vectorItems = [finite, finite, finite] as const;
const quaternionItems = [...vectorItems, finite] as const;

function startsWithRotation(values: number[]): boolean {
  return Math.hypot(...values.slice(0, 4)) >= MIN_QUATERNION_NORM;
}

const quaternionSchema = v.pipe(
  v.strictTuple([...quaternionItems]),
  v.check((values) => startsWithRotation(values)),
);
const keySchema = v.pipe(
  v.strictTuple([...quaternionItems, ...vectorItems, positive, nonNegative, nonNegative]),
  v.check((values) => startsWithRotation(values)),
);

const phoneMessageSchema = v.variant('t', [
  v.object({
    t: v.literal('pose'),
    ts: finite,
    q: quaternionSchema,
    p: v.strictTuple([...vectorItems]),
    mode: v.picklist(['rot', 'rot+pos']),
    focal: positive,
    rec: v.boolean(),
  }),
  v.object({ t: v.literal('pair'), code: v.string(), phone: v.string(), name: v.string() }),
  v.object({ t: v.literal('auth'), phone: v.string(), nonce: v.string(), proof: v.string() }),
  v.object({ t: v.literal('want'), upTo: integer }),
  v.object({ t: v.literal('select'), camera: v.string() }),
  v.object({
    t: v.literal('lens'),
    focalMm: positive,
    dofOn: v.boolean(),
    aperture: nonNegative,
    focusM: nonNegative,
  }),
  v.object({ t: v.picklist(['release', 'play', 'pause']) }),
  v.object({ t: v.literal('scrub'), frame: finite }),
  v.object({ t: v.picklist(['ping', 'pong']), n: finite }),
  v.object({
    t: v.literal('take.begin'),
    take: v.string(),
    camera: v.string(),
    start: integer,
    fps: positive,
  }),
  v.object({
    t: v.literal('take.keys'),
    take: v.string(),
    index: integer,
    keys: v.array(keySchema),
  }),
  v.object({ t: v.literal('take.end'), take: v.string(), frames: integer }),
]);

const phoneTextSchema = v.pipe(v.string(), v.parseJson(), phoneMessageSchema);
const takeTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ t: v.picklist(['take.begin', 'take.keys', 'take.end']), take: v.string() }),
);

export type PhoneMessageOfType<Type> = Extract<PhoneMessage, { t: Type }>;

/** Returns null for malformed JSON, an unknown type or an invalid field. */
export function parsePhoneMessage(text: string): PhoneMessage | null {
  const result = v.safeParse(phoneTextSchema, text);
  return result.success ? result.output : null;
}

/** Returns the id of the take that a message belongs to, even if its other fields are invalid. */
export function parseTakeId(text: string): string | null {
  const result = v.safeParse(takeTextSchema, text);
  return result.success ? result.output.take : null;
}
