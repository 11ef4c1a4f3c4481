import { createStore, type StoreApi } from 'zustand';

import type { DisplaySize, ExternalDisplay } from '@/services/external-display';

export interface FakeExternalDisplay extends ExternalDisplay {
  store: StoreApi<{ display: DisplaySize | null }>;
  setConnected(isConnected: boolean): void;
}

/** The default `Surface` renders its children where it is mounted. */
export function createFakeExternalDisplay(
  Surface: ExternalDisplay['Surface'] = ({ children }) => children,
): FakeExternalDisplay {
  const store = createStore<{ display: DisplaySize | null }>(() => ({ display: null }));
  return {
    store,
    Surface,
    setConnected: (isConnected) =>
      store.setState({ display: isConnected ? { widthPixels: 1920, heightPixels: 1080 } : null }),
    getDisplay: () => store.getState().display,
    subscribe: (listener) => store.subscribe(({ display }) => listener(display)),
  };
}
