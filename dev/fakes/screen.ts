import { createStore, type StoreApi } from 'zustand';

import type { Screen } from '@/services/screen';

export interface FakeScreen extends Screen {
  store: StoreApi<{ isKeptAwake: boolean; isLandscapeLocked: boolean }>;
}

export function createFakeScreen(): FakeScreen {
  const store = createStore(() => ({ isKeptAwake: false, isLandscapeLocked: false }));
  const keepAwakeTags = new Set<string>();
  return {
    store,
    async setKeepAwake(tag, isKeptAwake) {
      if (isKeptAwake) keepAwakeTags.add(tag);
      else keepAwakeTags.delete(tag);
      store.setState({ isKeptAwake: keepAwakeTags.size > 0 });
    },
    setLandscapeLocked: async (isLandscapeLocked) => store.setState({ isLandscapeLocked }),
    isScreenReaderEnabled: async () => false,
  };
}
