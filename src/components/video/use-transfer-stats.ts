import { useEffect, useState } from 'react';

import { useRuntime } from '@/runtime/runtime-context';
import type { VideoTransferStats } from '@/services/video-player';

const POLL_INTERVAL_MS = 1000;

/** Returns the system player's latest figures, or null while no player is open. */
export function useTransferStats(): VideoTransferStats | null {
  const { video } = useRuntime();
  const [stats, setStats] = useState<VideoTransferStats | null>(null);

  useEffect(() => {
    // A request rejects if a size switch releases its player meanwhile, which leaves nothing to report.
    const pollStats = (): void => void video.getTransferStats().then(setStats, () => setStats(null));
    pollStats();
    const timer = setInterval(pollStats, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [video]);

  return stats;
}
