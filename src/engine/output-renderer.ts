import { toAppError } from '@/errors/app-error';
import type { RendererEvent, SpatialRenderer } from '@/services/spatial-renderer';

import type { OutputHold } from './shared-output';

export interface OutputDependencies {
  holdOutput(): OutputHold;
  /** `listener` runs some time after a pause. JS timers cannot do that in the Android background. */
  setIdleListener(listener: () => void): void;
}

/** Runs the audio output while `renderer` plays, and reports an output that cannot start as an error. */
export function attachOutput(renderer: SpatialRenderer, dependencies: OutputDependencies): SpatialRenderer {
  const listeners = new Set<(event: RendererEvent) => void>();
  let hold: OutputHold | undefined;
  let isPlaying = false;

  function emit(event: RendererEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  renderer.subscribe(emit);
  dependencies.setIdleListener(() => {
    if (!isPlaying) hold?.release();
  });

  return {
    ...renderer,
    play() {
      isPlaying = true;
      renderer.play();
      // A new hold each time, because a phone call stops the output without releasing the old one.
      const previousHold = hold;
      hold = dependencies.holdOutput();
      previousHold?.release();
      hold.started.catch((error: unknown) => {
        emit({ type: 'error', itemId: renderer.getClock().itemId, error: toAppError(error) });
      });
    },
    pause() {
      isPlaying = false;
      renderer.pause();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
