import { useStore } from 'zustand';

import type { PlaybackState } from '@/playback/playback-types';
import { useRuntime } from '@/runtime/runtime-context';

export function usePlayback<Selected>(select: (state: PlaybackState) => Selected): Selected {
  return useStore(useRuntime().playback.store, select);
}
