import { createStore, type StoreApi } from 'zustand';

import type { Screen } from '@/services/screen';

export interface FakeScreen extends Screen {
  store: StoreApi<{ isKeptAwake: boolean; isLandscapeLocked: boolean }>;
}

export function createFakeScreen(): FakeScreen {
  const store = createStore(() => ({ isKeptAwake: false, isLandscapeLocked: false }));
  return {
    store,
    setKeepAwake: async (isKeptAwake) => store.setState({ isKeptAwake }),
    setLandscapeLocked: async (isLandscapeLocked) => store.setState({ isLandscapeLocked }),
    isScreenReaderEnabled: async () => false,
  };
}
