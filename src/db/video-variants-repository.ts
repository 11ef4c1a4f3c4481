import { asc, eq } from 'drizzle-orm';

import type { VideoVariant } from '@/streaming/video-variant';

import type { Database } from './database';
import { videoVariants } from './tables/video-variants';

export function insertVideoVariants(
  database: Database,
  workId: string,
  variants: readonly Omit<VideoVariant, 'workId'>[],
): void {
  if (variants.length === 0) return;
  database
    .insert(videoVariants)
    .values(variants.map((variant) => ({ ...variant, workId })))
    .run();
}

/** Returns the variants by ascending height, then bitrate. */
export function listVideoVariants(database: Database, workId: string): VideoVariant[] {
  return database
    .select()
    .from(videoVariants)
    .where(eq(videoVariants.workId, workId))
    .orderBy(asc(videoVariants.declaredHeight), asc(videoVariants.declaredBitrateKbps))
    .all();
}
