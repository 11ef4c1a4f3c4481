import { desc, eq } from 'drizzle-orm';

import type { VideoActual } from '@/services/video-probe';

import type { Database } from './database';
import { videoActuals } from './tables/video-actuals';

export type VideoActualRow = typeof videoActuals.$inferSelect;

/** Returns the probed variants of a work, the tallest first. */
export function listVideoActuals(database: Database, workId: string): VideoActualRow[] {
  return database
    .select()
    .from(videoActuals)
    .where(eq(videoActuals.workId, workId))
    .orderBy(desc(videoActuals.height))
    .all();
}

export function saveVideoActual(
  database: Database,
  workId: string,
  variantId: string,
  actual: VideoActual,
): void {
  database
    .insert(videoActuals)
    .values({ workId, variantId, ...actual })
    .onConflictDoUpdate({ target: [videoActuals.workId, videoActuals.variantId], set: actual })
    .run();
}
