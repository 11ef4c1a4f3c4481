import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MediaSession, MediaSessionEvent, NowPlayingInfo } from '@/services/media-session';
import { createEmitter } from '@/services/subscription';

export interface FakeMediaSession extends MediaSession {
  store: StoreApi<{ info: NowPlayingInfo | null; focusRequestCount: number }>;
  emit(event: MediaSessionEvent): void;
}

export function createFakeMediaSession(): FakeMediaSession {
  const store: FakeMediaSession['store'] = createStore(() => ({
    info: null as NowPlayingInfo | null,
    focusRequestCount: 0,
  }));
  return {
    ...createEmitter<MediaSessionEvent>(),
    store,
    requestFocus: () =>
      store.setState(({ focusRequestCount }) => ({ focusRequestCount: focusRequestCount + 1 })),
    setNowPlaying: async (info) => store.setState({ info }),
  };
}
