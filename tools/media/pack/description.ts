import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { LAYOUT_NAMES } from '@/formats/channels/layouts';
import { metadataSchema } from '@/formats/package/manifest';

const filePathSchema = z.string().min(1);
const startMsSchema = z.number().nonnegative().default(0);

const keyframeSchema = z.strictObject({
  timeMs: z.number().nonnegative(),
  azimuthDegrees: z.number(),
  elevationDegrees: z.number().min(-90).max(90).default(0),
  distanceMeters: z.number().nonnegative().default(1),
  gain: z.number().nonnegative().default(1),
  curve: z.enum(['linear', 'orbit', 'hold']).default('linear'),
});

const objectSchema = z.strictObject({
  name: z.string().min(1),
  file: filePathSchema,
  /** Counts from 1. Needed unless the file is mono. */
  channel: z.int().positive().optional(),
  startMs: startMsSchema,
  keyframes: z
    .array(keyframeSchema)
    .min(1)
    .refine(
      (keyframes) =>
        keyframes.every(({ timeMs }, index) => index === 0 || timeMs >= keyframes[index - 1].timeMs),
      'timeMs must not decrease',
    ),
  /** Reserved by the format. */
  reactive: z.unknown().optional(),
});

const bedSchema = z.strictObject({
  file: filePathSchema,
  /** Overrides the file's own layout, with the channels in Dolby order. */
  layout: z.enum(LAYOUT_NAMES).optional(),
  startMs: startMsSchema,
});

const videoSchema = z.strictObject({
  file: filePathSchema,
  minBandwidthKbps: z.number().nonnegative().optional(),
});

/** Unknown keys are refused, because a misspelt key would silently become its default. */
const descriptionSchema = z
  .strictObject({
    ...metadataSchema.shape,
    artwork: filePathSchema.optional(),
    hasDistanceAttenuation: z.boolean().optional(),
    /** An ADM master or a multichannel file whose sources are taken over as they are. */
    master: filePathSchema.optional(),
    beds: z.array(bedSchema).default([]),
    objects: z.array(objectSchema).default([]),
    video: z.array(videoSchema).default([]),
  })
  .refine(
    ({ master, beds, objects }) => master || beds.length + objects.length > 0,
    'needs master, beds or objects',
  );

export type Description = z.infer<typeof descriptionSchema>;

export function parseDescription(value: unknown): Description {
  const result = descriptionSchema.safeParse(value);
  if (!result.success) throw new Error(`the description is invalid\n${z.prettifyError(result.error)}`);
  return result.data;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error('the description is not UTF-8 text; save it with that encoding', { cause: error });
  }
}

export async function readDescription(filePath: string): Promise<Description> {
  return parseDescription(JSON.parse(decodeUtf8(await readFile(filePath))));
}
