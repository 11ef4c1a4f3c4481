import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSheet } from '@/components/playlists/conflict-sheet';
import { useRuntime } from '@/runtime/runtime-context';

import { ShareProgressSheet } from './share-progress-sheet';

/** Mounted at the root, because another app can hand over a playlist file while any screen is open. */
export function LibraryHost(): ReactElement {
  const { t } = useTranslation();
  const { playlists, notices } = useRuntime();
  const router = useRouter();

  useEffect(
    () =>
      playlists.subscribeToImports((playlistId) => {
        notices.show({ text: t('playlists.imported', { name: playlists.getPlaylist(playlistId)?.name }) });
        router.navigate(`/playlist/${playlistId}`);
      }),
    [notices, playlists, router, t],
  );

  return (
    <>
      <ConflictSheet />
      <ShareProgressSheet />
    </>
  );
}
