import { useEffect, useState } from 'react';

import { startFlashAndClick } from '@/latency/flash-and-click';
import { useRuntime } from '@/runtime/runtime-context';

interface FlashAndClick {
  isRunning: boolean;
  isFlashOn: boolean;
  toggle(): void;
}

export function useFlashAndClick(): FlashAndClick {
  const { latency, output, notices, services } = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  useEffect(() => services.device.subscribeToForeground(() => setIsRunning(false)), [services]);
  useEffect(() => {
    if (!isRunning) return;
    return startFlashAndClick({
      playClick: latency.playClick,
      getLatencyMs: () => output.store.getState().latencyMs,
      onFlash: setIsFlashOn,
      onError(error) {
        setIsRunning(false);
        notices.showError(error);
      },
    });
  }, [isRunning, latency, output, notices]);

  return { isRunning, isFlashOn, toggle: () => setIsRunning(!isRunning) };
}
