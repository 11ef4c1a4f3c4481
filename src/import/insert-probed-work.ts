import { prepareProgramInsert } from '@/db/audio-programs-repository';
import type { Database } from '@/db/database';
import { insertPackedMeasurement } from '@/db/measurements-repository';
import { insertVideoVariants } from '@/db/video-variants-repository';
import type { ProbedPackage } from '@/formats/package/read-package';
import type { ProbedMedia } from '@/formats/probed-media';
import { createTimeSlicer } from '@/formats/time-slicer';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';

/** Adds the work with its program and, for a package, its variants and measurement, in one transaction. */
export async function insertProbedWork(
  { database, library }: { database: Database; library: Pick<Library, 'addWork'> },
  work: Work,
  media: ProbedMedia | ProbedPackage,
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const insertProgram = await prepareProgramInsert(database, work.id, media);
  // The transaction cannot yield, so a large one gets a time slice of its own.
  await yieldIfDue();
  library.addWork(work, () => {
    insertProgram();
    if (!('videoVariants' in media)) return;
    insertVideoVariants(database, work.id, media.videoVariants);
    if (media.measurement) insertPackedMeasurement(database, work.id, media.measurement);
  });
  await yieldIfDue();
}
