import type { StoreApi } from 'zustand';

import type { Library } from '@/library/library';
import { isProgressOnly } from '@/library/library-events';
import type { Measurements } from '@/loudness/measurements';
import type { Output } from '@/output/output';
import type { SpatialRenderer } from '@/services/spatial-renderer';
import type { Settings } from '@/settings/settings';

import { isStreamOutdated } from './playback-types';
import type { QueuePlayer } from './queue-player';

/** Keeps the queue and the current work in step with the library. */
export function followLibrary(player: QueuePlayer, library: Library): void {
  const { store } = player;

  function handleAudioChange(workId: string): void {
    const state = store.getState();
    player.transport.prepareNext(null);
    if (workId === state.work?.id && !isStreamOutdated(state)) player.reload();
  }

  // A reload is audible, so a stream changes to its download only once it stops or meets an obstacle.
  store.subscribe((state) => {
    const isPlayingWell = state.isPlaying && !state.isBuffering && !state.inputStatus?.obstacle;
    if (isStreamOutdated(state) && !isPlayingWell) player.reload();
  });

  library.subscribe((event) => {
    const { work, queue } = store.getState();
    if (event.type === 'updated' && event.workId === work?.id && !isProgressOnly(event)) {
      store.setState({ work: library.getWork(event.workId) });
    }
    if (event.type === 'audioChanged') handleAudioChange(event.workId);
    if (event.type === 'deleted' && queue.entries.some((entry) => entry.workId === event.workId)) {
      player.removeEntries((entry) => entry.workId === event.workId);
    }
  });
}

/** A square law makes equal slider steps sound about equally large. */
function convertVolumeToGain(volume: number): number {
  return volume * volume;
}

interface LevelDependencies {
  services: { spatialRenderer: Pick<SpatialRenderer, 'setVolume'> };
  settings: { store: StoreApi<Settings> };
  measurements: Pick<Measurements, 'subscribe'>;
  output: Pick<Output, 'store'>;
}

/** Applies everything that decides how loud the current work is, and whether it is rendered. */
export function followSettings(
  player: QueuePlayer,
  { services, settings, measurements, output }: LevelDependencies,
): void {
  const { transport } = player;
  services.spatialRenderer.setVolume(convertVolumeToGain(settings.store.getState().volume));
  measurements.subscribe(transport.updateGains);
  output.store.subscribe(transport.updateGains);
  settings.store.subscribe((state, previous) => {
    if (state.volume !== previous.volume)
      services.spatialRenderer.setVolume(convertVolumeToGain(state.volume));
    if (state.targetOn !== previous.targetOn || state.targetLufs !== previous.targetLufs)
      transport.updateGains();
    if (state.virtualSpeakers !== previous.virtualSpeakers) {
      transport.prepareNext(null);
      if (player.store.getState().work?.kind === 'plain') player.reload();
    }
  });
}
