import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { AudioSource } from '@/formats/audio-program';
import { getSkiaGraphics } from '@/monitor/draw/skia-graphics';
import { createRoomView, type RoomView } from '@/monitor/room-view';
import { useRuntime } from '@/runtime/runtime-context';

const NO_SOURCES: readonly AudioSource[] = [];

export function useSources(): readonly AudioSource[] {
  return useStore(useRuntime().playback.store, (state) => state.program?.sources ?? NO_SOURCES);
}

/** Returns a view of the current work's sources, with their names. */
export function useLiveRoom(): { view: RoomView; names: string[] } {
  const sources = useSources();
  return useMemo(
    () => ({ view: createRoomView(getSkiaGraphics(), sources), names: sources.map((source) => source.name) }),
    [sources],
  );
}
