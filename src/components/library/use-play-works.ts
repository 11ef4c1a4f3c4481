import { useRouter } from 'expo-router';

import { useRuntime } from '@/runtime/runtime-context';

interface PlayWorks {
  playFrom(workIds: readonly string[], startIndex: number): void;
  playShuffled(workIds: readonly string[]): void;
}

/** Both actions replace the queue and open Now Playing. */
export function usePlayWorks(): PlayWorks {
  const { playback } = useRuntime();
  const router = useRouter();
  return {
    playFrom(workIds, startIndex) {
      playback.playWorks(workIds, startIndex);
      router.navigate('/player');
    },
    playShuffled(workIds) {
      playback.playWorks(workIds, Math.floor(Math.random() * workIds.length), { shuffle: true });
      router.navigate('/player');
    },
  };
}
