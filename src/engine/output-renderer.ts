import { toAppError } from '@/errors/app-error';
import type { RendererEvent, SpatialRenderer } from '@/services/spatial-renderer';
import { createEmitter } from '@/services/subscription';

import type { OutputHold } from './shared-output';

export interface OutputDependencies {
  holdOutput(): OutputHold;
  /** `listener` runs some time after a pause. JS timers cannot do that in the Android background. */
  setIdleListener(listener: () => void): void;
}

/** Runs the audio output while `renderer` plays, and reports an output that cannot start. */
export function attachOutput(renderer: SpatialRenderer, dependencies: OutputDependencies): SpatialRenderer {
  const { emit, subscribe } = createEmitter<RendererEvent>();
  let hold: OutputHold | undefined;
  let isPlaying = false;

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
        emit({ type: 'outputError', itemId: renderer.getClock().itemId, error: toAppError(error) });
      });
    },
    pause() {
      isPlaying = false;
      renderer.pause();
    },
    subscribe,
  };
}
