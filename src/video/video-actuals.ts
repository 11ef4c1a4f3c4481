import type { Database } from '@/db/database';
import { listVideoActuals, saveVideoActual, type VideoActualRow } from '@/db/video-actuals-repository';
import { toAppError, type AppError } from '@/errors/app-error';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { createEmitter, type Unsubscribe } from '@/services/subscription';
import type { VideoProbe } from '@/services/video-probe';
import type { Streams } from '@/streaming/streaming-types';
import type { VideoVariant } from '@/streaming/video-variant';

import { listPlayableVariants } from './variant-selection';

export interface WorkActuals {
  /** The probed variants, the tallest first. */
  rows: VideoActualRow[];
  /** Why the last probe of this work failed. It is tried again when the variant next plays. */
  error: AppError | null;
}

export interface VideoActuals {
  /** Returns the same object until a probe of the work ends. */
  getActuals(workId: string): WorkActuals;
  /** Does nothing for a variant that has been probed. Never rejects. */
  probeVariant(work: Work, variant: VideoVariant): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export interface VideoActualsDependencies {
  services: { videoProbe: VideoProbe };
  database: Database;
  library: Pick<Library, 'getWork' | 'subscribe'>;
  streams: Pick<Streams, 'listVariants' | 'locateVariant' | 'openVariantReader'>;
}

/** Stores what each variant's file really holds. A work's tallest variant is probed as soon as it is added. */
export function createVideoActuals(dependencies: VideoActualsDependencies): VideoActuals {
  const { services, database, library, streams } = dependencies;
  const { emit, subscribe } = createEmitter();
  const cache = new Map<string, WorkActuals>();

  function loadActuals(workId: string, error: AppError | null): WorkActuals {
    const actuals = { rows: listVideoActuals(database, workId), error };
    cache.set(workId, actuals);
    return actuals;
  }

  const getActuals = (workId: string): WorkActuals => cache.get(workId) ?? loadActuals(workId, null);

  async function saveProbeResult(work: Work, variant: VideoVariant): Promise<void> {
    const reader = streams.openVariantReader(work, variant);
    try {
      const actual = await services.videoProbe.probe(reader);
      if (library.getWork(work.id)) saveVideoActual(database, work.id, variant.id, actual);
    } finally {
      reader.close();
    }
  }

  async function probeVariant(work: Work, variant: VideoVariant): Promise<void> {
    if (getActuals(work.id).rows.some((row) => row.variantId === variant.id)) return;
    loadActuals(work.id, await saveProbeResult(work, variant).then(() => null, toAppError));
    emit();
  }

  library.subscribe((event) => {
    if (event.type === 'deleted') cache.delete(event.workId);
    if (event.type !== 'added' && event.type !== 'audioChanged') return;
    const work = library.getWork(event.workId);
    const tallestVariant = work && listPlayableVariants(streams, work).at(-1);
    if (tallestVariant) void probeVariant(work, tallestVariant);
  });

  return { getActuals, probeVariant, subscribe };
}
