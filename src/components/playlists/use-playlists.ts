import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useLiveQuery } from '@/components/library/use-library-query';
import { joinFacts } from '@/components/library/use-work-labels';
import { useFormatters } from '@/i18n/use-formatters';
import type { PlaylistEntry, PlaylistSummary } from '@/playlists/playlist';
import { useRuntime } from '@/runtime/runtime-context';

const isAlwaysAffected = (): boolean => true;

export function usePlaylists(): PlaylistSummary[] {
  const { playlists } = useRuntime();
  return useLiveQuery(playlists, playlists.listPlaylists, isAlwaysAffected);
}

export function usePlaylist(playlistId: string | null): PlaylistSummary | null {
  const { playlists } = useRuntime();
  const read = useCallback(
    () => (playlistId === null ? null : playlists.getPlaylist(playlistId)),
    [playlists, playlistId],
  );
  return useLiveQuery(playlists, read, isAlwaysAffected);
}

export function usePlaylistEntries(playlistId: string, limit?: number): PlaylistEntry[] {
  const { playlists } = useRuntime();
  const read = useCallback(() => playlists.listEntries(playlistId, limit), [playlists, playlistId, limit]);
  return useLiveQuery(playlists, read, isAlwaysAffected);
}

/** Returns a function that gives a playlist's line, such as "12 works · 48:05 · Unavailable: 2". */
export function useDescribePlaylist(): (playlist: PlaylistSummary) => string {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  return ({ itemCount, availableCount, durationMs }) =>
    joinFacts(
      t('library.workCount', { count: itemCount }),
      availableCount > 0 && formatDuration(durationMs),
      availableCount < itemCount &&
        t('playlists.unavailableCount', { number: formatNumber(itemCount - availableCount) }),
    );
}
