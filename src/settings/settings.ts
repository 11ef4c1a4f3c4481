import { z } from 'zod';

import { LANGUAGES, type Language } from '@/i18n/languages';
import { DEFAULT_TARGET_LUFS, MAX_TARGET_LUFS, MIN_TARGET_LUFS } from '@/loudness/gain-plan';

export const VIDEO_CAPS = ['auto', 2160, 1080, 720, 480] as const;
export const COLOR_MODES = ['system', 'light', 'dark'] as const;

export type VideoCap = (typeof VIDEO_CAPS)[number];
export type ColorMode = (typeof COLOR_MODES)[number];

export interface Settings {
  targetOn: boolean;
  targetLufs: number;
  capWifi: VideoCap;
  capMobile: VideoCap;
  /** An index into `THEMES`. */
  theme: number;
  colorMode: ColorMode;
  language: Language;
  headTracking: boolean;
  slowRecentre: boolean;
  /** Plays mono and stereo works from virtual speakers instead of unprocessed. */
  virtualSpeakers: boolean;
  /** The position of the volume slider, from 0 to 1. */
  volume: number;
  latencyMsByOutput: Record<string, number>;
  /** The user's corrections to whether an output counts as headphones. */
  headphonesByOutput: Record<string, boolean>;
  spatialiseHintSeen: boolean;
}

/** Replaces each missing or invalid field with its default, and keeps the others. */
export function parseSettings(stored: unknown, startLanguage: Language): Settings {
  const schema = z.object({
    targetOn: z.boolean().catch(true),
    targetLufs: z.number().min(MIN_TARGET_LUFS).max(MAX_TARGET_LUFS).catch(DEFAULT_TARGET_LUFS),
    capWifi: z.literal(VIDEO_CAPS).catch('auto'),
    capMobile: z.literal(VIDEO_CAPS).catch(720),
    theme: z.int().min(0).max(9).catch(0),
    colorMode: z.enum(COLOR_MODES).catch('system'),
    language: z.enum(LANGUAGES).catch(startLanguage),
    headTracking: z.boolean().catch(false),
    slowRecentre: z.boolean().catch(false),
    virtualSpeakers: z.boolean().catch(false),
    volume: z.number().min(0).max(1).catch(1),
    latencyMsByOutput: z.record(z.string(), z.number().min(0)).catch({}),
    headphonesByOutput: z.record(z.string(), z.boolean()).catch({}),
    spatialiseHintSeen: z.boolean().catch(false),
  });
  return schema.safeParse(stored).data ?? schema.parse({});
}
