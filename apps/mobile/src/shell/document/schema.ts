import * as v from 'valibot';

import { hostAppSchema, osSchema, portSchema } from '@link/messages';

const DOCUMENT_VERSION = 1;
const INITIAL_CREDIT_SEC = 30;

const nonNegativeSchema = v.pipe(v.number(), v.minValue(0));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A paired computer. Its token is in the secure store, in `tokenSlot`. */
const computerSchema = v.object({
  id: v.string(),
  machineId: v.string(),
  name: v.string(),
  customName: v.nullable(v.string()),
  hostApp: hostAppSchema,
  os: osSchema,
  ip: v.string(),
  port: portSchema,
  tokenSlot: nonNegativeSchema,
  lastSeen: timestampSchema,
  pluginVersion: v.string(),
});

const controlSettingsSchema = v.object({
  smoothing: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
  posScale: v.pipe(v.number(), v.minValue(0.1), v.maxValue(10)),
  lockX: v.boolean(),
  lockY: v.boolean(),
  lockZ: v.boolean(),
  levelHorizon: v.boolean(),
  dofOn: v.boolean(),
  aperture: v.number(),
  focusM: v.number(),
  focalMm: v.number(),
});

const takeSchema = v.object({
  id: v.string(),
  computerId: v.string(),
  cameraId: v.string(),
  cameraName: v.string(),
  startFrame: v.number(),
  frames: nonNegativeSchema,
  durationSec: nonNegativeSchema,
  creditsUsedSec: nonNegativeSchema,
  createdAt: timestampSchema,
  status: v.picklist(['recording', 'committed', 'failed']),
  /** What the host application calls its kept copy. */
  nameInHost: v.nullable(v.string()),
});

const walletSchema = v.object({
  secondsRemaining: nonNegativeSchema,
  adsWatchedToday: nonNegativeSchema,
  /** The local date, yyyy-MM-dd, that `adsWatchedToday` counts. */
  adDay: v.nullable(v.string()),
  proActive: v.boolean(),
});

const proSeatSchema = v.object({
  computerId: v.string(),
  /** Kept here because a seat outlives a forgotten computer. */
  name: v.string(),
  fingerprint: v.string(),
  registeredAt: timestampSchema,
});

const documentSchema = v.object({
  version: v.literal(DOCUMENT_VERSION),
  phoneId: v.string(),
  computers: v.array(computerSchema),
  /** Keyed by computer id. */
  settings: v.record(v.string(), controlSettingsSchema),
  /** Newest first. */
  takes: v.array(takeSchema),
  wallet: walletSchema,
  seats: v.array(proSeatSchema),
});

export type Computer = v.InferOutput<typeof computerSchema>;
export type ControlSettings = v.InferOutput<typeof controlSettingsSchema>;
export type Take = v.InferOutput<typeof takeSchema>;
export type Wallet = v.InferOutput<typeof walletSchema>;
export type ProSeat = v.InferOutput<typeof proSeatSchema>;
export type AppDocument = v.InferOutput<typeof documentSchema>;

export function createDocument(phoneId: string): AppDocument {
  return {
    version: DOCUMENT_VERSION,
    phoneId,
    computers: [],
    settings: {},
    takes: [],
    wallet: {
      secondsRemaining: INITIAL_CREDIT_SEC,
      adsWatchedToday: 0,
      adDay: null,
      proActive: false,
    },
    seats: [],
  };
}

const newerDocumentSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(DOCUMENT_VERSION)),
});

export function parseDocument(text: string): AppDocument | 'newerVersion' | 'invalid' {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text).output;
  const result = v.safeParse(documentSchema, json);
  if (result.success) {
    return result.output;
  }
  return v.is(newerDocumentSchema, json) ? 'newerVersion' : 'invalid';
}
