import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '@/errors/app-error';
import { useRuntime } from '@/runtime/runtime-context';

export interface AddressOpener {
  isOpening: boolean;
  error: AppError | null;
  /** Adds the work, plays it and replaces this screen with Now Playing. */
  openAddress(address: string): void;
  /** Cancels the attempt that is under way and forgets the last error. */
  resetAttempt(): void;
}

export function useOpenAddress(): AddressOpener {
  const { streams, playback } = useRuntime();
  const router = useRouter();
  const [attempt, setAttempt] = useState<AbortController | null>(null);
  const [error, setError] = useState<AppError | null>(null);

  // Replacing an attempt or leaving the screen aborts it.
  useEffect(() => () => attempt?.abort(), [attempt]);

  function openAddress(address: string): void {
    const controller = new AbortController();
    setAttempt(controller);
    setError(null);
    streams.addAddress(address, controller.signal).then(
      (work) => {
        if (controller.signal.aborted) return;
        playback.playWorks([work.id], 0);
        router.replace('/player');
      },
      (thrown: unknown) => {
        if (controller.signal.aborted) return;
        setAttempt(null);
        setError(toAppError(thrown));
      },
    );
  }

  function resetAttempt(): void {
    setAttempt(null);
    setError(null);
  }

  return { isOpening: attempt !== null, error, openAddress, resetAttempt };
}
