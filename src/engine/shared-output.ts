/** An audio output that several features use, and that costs battery while it runs. */
export interface Output {
  /** Does nothing if the output runs, and restarts one that the system has stopped. */
  resume(): Promise<void>;
  suspend(): Promise<void>;
}

export interface OutputHold {
  /** Resolves once the output runs. If it rejects, the hold is already released. */
  started: Promise<void>;
  release(): void;
}

/** Returns a function that keeps `output` running until every hold is released. */
export function shareOutput(output: Output): () => OutputHold {
  const holds = new Set<OutputHold>();
  /** The library runs each call on a thread pool, so calls that overlap could take effect in either order. */
  let lastTransition: Promise<unknown> = Promise.resolve();

  function updateOutput(): Promise<void> {
    const transition = lastTransition.then(() => (holds.size > 0 ? output.resume() : output.suspend()));
    lastTransition = Promise.allSettled([transition]);
    return transition;
  }

  return () => {
    const hold: OutputHold = {
      started: updateOutput().catch((error: unknown) => {
        hold.release();
        throw error;
      }),
      release() {
        // Suspending fails only for a closed output, which is silent already.
        if (holds.delete(hold) && holds.size === 0) void updateOutput();
      },
    };
    holds.add(hold);
    return hold;
  };
}
