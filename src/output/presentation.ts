import { createStore, type StoreApi } from 'zustand';

import type { PlaybackState } from '@/playback/playback-types';
import type { DisplaySize, ExternalDisplay } from '@/services/external-display';

export type DisplayContent = 'monitor' | 'picture';

export interface PresentationState {
  display: DisplaySize | null;
  /** What the external display shows, or null without one. */
  content: DisplayContent | null;
  /** True while a display is connected and the work has a picture. */
  hasChoice: boolean;
}

export interface Presentation {
  store: StoreApi<PresentationState>;
  /** The choice lasts across works. A work without picture always shows the monitor. */
  chooseContent(content: DisplayContent): void;
}

interface PresentationDependencies {
  services: { externalDisplay: Pick<ExternalDisplay, 'getDisplay' | 'subscribe'> };
  playback: { store: Pick<StoreApi<Pick<PlaybackState, 'work'>>, 'getState' | 'subscribe'> };
}

export function createPresentation({ services, playback }: PresentationDependencies): Presentation {
  let chosenContent: DisplayContent = 'monitor';

  function resolveState(display: DisplaySize | null): PresentationState {
    const hasChoice = display !== null && playback.store.getState().work?.kind === 'objectVideo';
    return { display, hasChoice, content: display && (hasChoice ? chosenContent : 'monitor') };
  }

  const store = createStore(() => resolveState(services.externalDisplay.getDisplay()));
  const updateContent = (): void => store.setState(resolveState(store.getState().display));

  services.externalDisplay.subscribe((display) => store.setState(resolveState(display)));
  playback.store.subscribe((state, previousState) => {
    if (state.work !== previousState.work) updateContent();
  });

  return {
    store,
    chooseContent(content) {
      chosenContent = content;
      updateContent();
    },
  };
}
