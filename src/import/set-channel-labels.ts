import { selectProgramDetails, updateChannelLabels } from '@/db/audio-programs-repository';
import type { Database } from '@/db/database';
import { AppError } from '@/errors/app-error';
import { getLayoutName } from '@/formats/channels/layouts';
import type { ChannelLabel } from '@/formats/speakers';
import type { Library } from '@/library/library';

export function setChannelLabels(
  { database, library }: { database: Database; library: Library },
  workId: string,
  labels: readonly ChannelLabel[],
): void {
  const details = selectProgramDetails(database, workId);
  const kind = library.getWork(workId)?.kind;
  const isChannelBased = kind === 'multichannel' || kind === 'plain';
  if (
    !details ||
    !isChannelBased ||
    labels.length !== details.channelLabels.length ||
    new Set(labels).size !== labels.length
  ) {
    throw new AppError('unexpected', `labels ${labels.join()} do not fit the channels of work ${workId}`);
  }
  // Saving an assumed layout unchanged confirms it.
  const isFileLayout =
    details.detectedLayout.origin === 'file' && labels.join() === details.detectedLayout.labels.join();
  database.transaction(() => {
    updateChannelLabels(database, workId, [...labels], !isFileLayout);
    library.updateWork(workId, { channelLayout: getLayoutName(labels) });
  });
  if (labels.join() !== details.channelLabels.join()) library.notifyAudioChanged(workId);
}
