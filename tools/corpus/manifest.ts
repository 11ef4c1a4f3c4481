import { z } from 'zod';

const expectedSchema = z.object({
  codec: z.string().optional(),
  sample_rate: z.number().optional(),
  channels: z.number().optional(),
  channel_order: z.array(z.string()).optional(),
  decoded_frame_count: z.number().optional(),
  title: z.string().nullish(),
  artist: z.string().nullish(),
  album: z.string().nullish(),
  picture_count: z.number().optional(),
  integrated_lufs: z.number().nullish(),
  bs1770_integrated_lufs: z.number().nullish(),
  true_peak_dbtp: z.number().nullish(),
  libebur128_true_peak_dbtp: z.number().nullish(),
  is_silent: z.boolean().optional(),
  adm: z
    .object({ object_count: z.number(), direct_speaker_track_count: z.number(), hoa_track_count: z.number() })
    .optional(),
});

const entrySchema = z.object({
  path: z.string(),
  expected: expectedSchema,
  ffmpeg_error: z.string().optional(),
  /** For files that the manifest's tool could not read. */
  header_expected: z
    .object({ sample_rate: z.number(), channels: z.number(), frame_count: z.number() })
    .optional(),
  upstream_expected: z
    .object({
      sampleRate: z.number(),
      channels: z.number(),
      samplesPerChannel: z.number(),
      sampleSize: z.number(),
      codec: z.string(),
      first_samples: z.array(z.array(z.number())),
    })
    .optional(),
});

export const manifestSchema = z.object({ files: z.array(entrySchema) });

export type ManifestEntry = z.infer<typeof entrySchema>;
