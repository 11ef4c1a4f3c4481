import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaRow } from '@/components/library/media-row';
import { useRunAction } from '@/components/library/use-run-action';
import { Sheet } from '@/components/ui/sheet';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { IconArtwork } from './icon-artwork';
import { PlaylistCover } from './playlist-cover';
import { PlaylistNameSheet } from './playlist-name-sheet';
import { useDescribePlaylist, usePlaylists } from './use-playlists';

export function AddToPlaylistSheet({ work, onClose }: { work: Work; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { playlists, notices } = useRuntime();
  const runAction = useRunAction();
  const describePlaylist = useDescribePlaylist();
  const summaries = usePlaylists();
  const [isCreating, setIsCreating] = useState(summaries.length === 0);
  const containingIds = playlists.listPlaylistIdsWithWork(work);

  function addToPlaylist(playlistId: string): void {
    onClose();
    runAction(() => {
      playlists.addWork(playlistId, work);
      notices.show({ text: t('playlists.added', { name: playlists.getPlaylist(playlistId)?.name }) });
    });
  }

  if (isCreating) return <PlaylistNameSheet onSaved={addToPlaylist} onClose={onClose} />;
  return (
    <Sheet isOpen title={t('library.menu.addToPlaylist')} onClose={onClose}>
      <MediaRow
        artwork={<IconArtwork icon="add" variant="filled" />}
        title={t('playlists.create')}
        details={[]}
        onPress={() => setIsCreating(true)}
      />
      {summaries.map((playlist) => (
        <MediaRow
          key={playlist.id}
          artwork={<PlaylistCover playlistId={playlist.id} />}
          title={playlist.name}
          details={[
            describePlaylist(playlist),
            containingIds.includes(playlist.id) ? t('playlists.alreadyAdded') : '',
          ]}
          onPress={() => addToPlaylist(playlist.id)}
        />
      ))}
    </Sheet>
  );
}
