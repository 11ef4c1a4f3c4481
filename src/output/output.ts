import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { AudioRoute, OutputRoute, OutputType } from '@/services/audio-route';
import type { SpatialRenderer } from '@/services/spatial-renderer';
import type { Unsubscribe } from '@/services/subscription';

export interface OutputState {
  route: OutputRoute;
  /** Headphones get the binaural render, and every other output the stereo render. */
  isHeadphones: boolean;
  /** The stored latency of this output, or 0. */
  latencyMs: number;
}

export interface Output {
  store: StoreApi<OutputState>;
  /** Stores the user's choice for the current output. */
  setIsHeadphones(isHeadphones: boolean): void;
  showPicker(): Promise<boolean>;
  subscribeToUnplug(listener: () => void): Unsubscribe;
}

interface OutputSettings {
  latencyMsByOutput: Record<string, number>;
  headphonesByOutput: Record<string, boolean>;
}

interface OutputDependencies {
  services: {
    audioRoute: AudioRoute;
    spatialRenderer: Pick<SpatialRenderer, 'setOutputMode' | 'setOutputLatencyMs'>;
  };
  settings: {
    store: Pick<StoreApi<OutputSettings>, 'getState' | 'subscribe'>;
    update(changes: Partial<OutputSettings>): void;
  };
}

/** Neither platform tells Bluetooth or USB headphones from loudspeakers reliably. */
const HEADPHONE_TYPES: readonly OutputType[] = ['wired', 'bluetooth', 'usb'];

function resolveOutputState(route: OutputRoute, settings: OutputSettings): OutputState {
  return {
    route,
    isHeadphones: settings.headphonesByOutput[route.id] ?? HEADPHONE_TYPES.includes(route.type),
    latencyMs: settings.latencyMsByOutput[route.id] ?? 0,
  };
}

export function createOutput({ services, settings }: OutputDependencies): Output {
  const { audioRoute, spatialRenderer } = services;
  const store = createStore(() => resolveOutputState(audioRoute.getRoute(), settings.store.getState()));

  function configureRenderer({ isHeadphones, latencyMs }: OutputState): void {
    spatialRenderer.setOutputMode(isHeadphones ? 'binaural' : 'stereo');
    spatialRenderer.setOutputLatencyMs(latencyMs);
  }

  function updateState(route: OutputRoute): void {
    const state = resolveOutputState(route, settings.store.getState());
    if (!shallow(state, store.getState())) store.setState(state);
  }

  configureRenderer(store.getState());
  store.subscribe(configureRenderer);
  settings.store.subscribe(() => updateState(store.getState().route));
  audioRoute.subscribeToRoute((route) => {
    if (!shallow(route, store.getState().route)) updateState(route);
  });

  return {
    store,
    setIsHeadphones(isHeadphones) {
      const { headphonesByOutput } = settings.store.getState();
      settings.update({
        headphonesByOutput: { ...headphonesByOutput, [store.getState().route.id]: isHeadphones },
      });
    },
    showPicker: () => audioRoute.showPicker(),
    subscribeToUnplug: (listener) => audioRoute.subscribeToUnplug(listener),
  };
}
