import { z } from 'zod';

import { measurementSchema } from '@/loudness/measurement';

const MAX_TEXT_LENGTH = 1024;
const MAX_SEGMENT_SECONDS = 10;
const MAX_VARIANT_COUNT = 32;

const textSchema = z.string().max(MAX_TEXT_LENGTH);
const countSchema = z.int().nonnegative();
const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** `offset` counts from the end of the header. */
const payloadSchema = z.object({ offset: countSchema, length: z.int().positive(), sha256: sha256Schema });

export const metadataSchema = z.object({
  title: textSchema.nullable().default(null),
  artist: textSchema.nullable().default(null),
  album: textSchema.nullable().default(null),
  trackNumber: countSchema.nullable().default(null),
  genre: textSchema.nullable().default(null),
  year: countSchema.max(9999).nullable().default(null),
  credits: z.array(z.object({ role: textSchema, name: textSchema })).default([]),
});

const audioSchema = payloadSchema
  .extend({
    codec: z.string().max(32),
    sampleRate: z.int().positive(),
    bitDepth: z.literal([16, 24]),
    frameCount: z.int().positive(),
    segmentFrameCount: z.int().positive(),
    trackCount: z.int().positive(),
    /** The most tracks that any segment holds. */
    maxStreamCount: countSchema,
    hasDistanceAttenuation: z.boolean().default(true),
  })
  .refine((audio) => audio.segmentFrameCount <= audio.sampleRate * MAX_SEGMENT_SECONDS, {
    path: ['segmentFrameCount'],
    error: `exceeds ${MAX_SEGMENT_SECONDS} s`,
  });

const sourceSchema = z.object({
  id: textSchema.min(1),
  name: textSchema,
  kind: z.enum(['speaker', 'lfe', 'object']),
  trackIndex: countSchema,
  keyframeCount: z.int().positive(),
});

/** A path without a scheme or a host, so that it stays on the origin of the package. */
const relativeUriSchema = textSchema.regex(/^(?!\/\/)(?![^/?#]*:)[^\s\\]+$/);

const variantSchema = z.object({
  /** Becomes part of a file name. */
  id: z.string().regex(/^[a-z0-9_-]{1,64}$/),
  height: z.int().positive(),
  bitrateKbps: z.number().positive(),
  minBandwidthKbps: z.number().nonnegative().optional(),
  length: z.int().positive(),
  sha256: sha256Schema,
  /** Set for an embedded variant. */
  offset: countSchema.optional(),
  /** Set for a linked variant. */
  uri: relativeUriSchema.optional(),
});

function hasUniqueIds(entries: readonly { id: string }[]): boolean {
  return new Set(entries.map(({ id }) => id)).size === entries.length;
}

/** Unknown keys are dropped, and with them the reserved `reactive` key. */
export const manifestSchema = z
  .object({
    /** Names the work. It stays the same when variants are linked, embedded or left out. */
    contentHash: sha256Schema.optional(),
    metadata: metadataSchema.prefault({}),
    audio: audioSchema,
    sources: z.array(sourceSchema).min(1).refine(hasUniqueIds, 'ids must be unique'),
    artwork: payloadSchema.optional(),
    video: z
      .array(
        variantSchema.refine(
          ({ offset, uri }) => (offset === undefined) !== (uri === undefined),
          'needs exactly one of offset and uri',
        ),
      )
      .max(MAX_VARIANT_COUNT)
      .refine(hasUniqueIds, 'ids must be unique')
      .default([]),
    /** The device can measure for itself, so figures in another shape do not make a package unreadable. */
    measurement: measurementSchema.optional().catch(undefined),
  })
  .refine(
    ({ audio, sources }) =>
      audio.trackCount <= sources.length && sources.every(({ trackIndex }) => trackIndex < audio.trackCount),
    { path: ['audio', 'trackCount'], error: 'must exceed every trackIndex and not the number of sources' },
  );

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestVariant = Manifest['video'][number];
export type Payload = z.infer<typeof payloadSchema>;
