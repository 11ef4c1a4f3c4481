import { createStore, type StoreApi } from 'zustand';

import type { AudioRoute, OutputRoute } from '@/services/audio-route';
import { createEmitter } from '@/services/subscription';

export const FAKE_ROUTES = {
  bluetooth: { id: 'bluetooth:studio', name: 'Studio Buds', type: 'bluetooth' },
  wired: { id: 'wired', name: '', type: 'wired' },
  speaker: { id: 'speaker', name: '', type: 'speaker' },
  airplay: { id: 'airplay:living-room', name: 'Living Room', type: 'airplay' },
} as const satisfies Record<string, OutputRoute>;

export interface FakeAudioRoute extends AudioRoute {
  store: StoreApi<{ route: OutputRoute; isPickerOpen: boolean }>;
  /** Changes the output as a choice in the system's picker does. */
  setRoute(route: OutputRoute): void;
  /** Disconnects the output, which leaves the speaker. */
  unplug(): void;
}

export function createFakeAudioRoute(initialRoute: OutputRoute = FAKE_ROUTES.bluetooth): FakeAudioRoute {
  const store = createStore(() => ({ route: initialRoute, isPickerOpen: false }));
  const unplugs = createEmitter();
  const setRoute = (route: OutputRoute): void => store.setState({ route, isPickerOpen: false });

  return {
    store,
    setRoute,
    unplug() {
      unplugs.emit();
      setRoute(FAKE_ROUTES.speaker);
    },
    getInputLatencyMs: () => null,
    getRoute: () => store.getState().route,
    async showPicker() {
      store.setState({ isPickerOpen: true });
      return true;
    },
    subscribeToRoute: (listener) => store.subscribe(({ route }) => listener(route)),
    subscribeToUnplug: unplugs.subscribe,
  };
}
