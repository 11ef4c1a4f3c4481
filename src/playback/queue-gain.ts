import type { StoreApi } from 'zustand';

import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { computeGainPlan, type GainPlan, type GainTrack } from '@/loudness/gain-plan';
import type { Measurements } from '@/loudness/measurements';
import type { Settings } from '@/settings/settings';

import type { Queue } from './queue';

/** Bounds the database reads when a queue holds thousands of works under one album name. */
const MAX_ALBUM_NEIGHBOUR_COUNT = 30;

export interface GainDependencies {
  library: Pick<Library, 'getWork'>;
  measurements: Pick<Measurements, 'getMeasurement'>;
  settings: { store: StoreApi<Settings> };
  output: { store: Pick<StoreApi<{ isHeadphones: boolean }>, 'getState'> };
}

export function isUnprocessed(work: Work, settings: Settings): boolean {
  return work.kind === 'plain' && !settings.virtualSpeakers;
}

function listAlbumNeighbours(
  library: GainDependencies['library'],
  queue: Queue,
  entryId: number | null,
  album: string,
): Work[] {
  const entryIndex = queue.entries.findIndex((entry) => entry.id === entryId);
  const neighbours: Work[] = [];
  for (const step of [-1, 1]) {
    for (let distance = 1; distance <= MAX_ALBUM_NEIGHBOUR_COUNT; distance++) {
      const entry = queue.entries[entryIndex + step * distance];
      const work = entry && library.getWork(entry.workId);
      if (work?.album !== album) break;
      neighbours.push(work);
    }
  }
  return neighbours;
}

/** Plans the gain of a queue entry, with the headroom trim that it shares with the album tracks beside it. */
export function planEntryGain(
  { library, measurements, settings, output }: GainDependencies,
  queue: Queue,
  entryId: number | null,
  work: Work,
): GainPlan {
  const toGainTrack = (track: Work): GainTrack => ({
    measurement: measurements.getMeasurement(track.id),
    isUnprocessed: isUnprocessed(track, settings.store.getState()),
  });
  return computeGainPlan({
    ...toGainTrack(work),
    albumTracks: work.album ? listAlbumNeighbours(library, queue, entryId, work.album).map(toGainTrack) : [],
    settings: settings.store.getState(),
    outputMode: output.store.getState().isHeadphones ? 'binaural' : 'stereo',
  });
}
