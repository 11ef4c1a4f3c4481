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

export function useLiveRoom(): { view: RoomView; sources: readonly AudioSource[] } {
  const sources = useSources();
  const view = useMemo(() => createRoomView(getSkiaGraphics(), sources), [sources]);
  return { view, sources };
}
