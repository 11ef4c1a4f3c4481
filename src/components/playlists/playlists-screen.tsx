import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { MediaRow } from '@/components/library/media-row';
import { MenuButton } from '@/components/library/menu-button';
import { useRunAction } from '@/components/library/use-run-action';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, useBottomClearance, useColumnPadding } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { PlaylistCover } from './playlist-cover';
import { PlaylistMenu } from './playlist-menu';
import { PlaylistNameSheet } from './playlist-name-sheet';
import { useDescribePlaylist, usePlaylists } from './use-playlists';

export function PlaylistsScreen(): ReactElement {
  const { t } = useTranslation();
  const { importer } = useRuntime();
  const router = useRouter();
  const runAction = useRunAction();
  const describePlaylist = useDescribePlaylist();
  const columnPadding = useColumnPadding();
  const paddingBottom = useBottomClearance();
  const summaries = usePlaylists();
  const [isCreating, setIsCreating] = useState(false);
  const [menuPlaylistId, setMenuPlaylistId] = useState<string | null>(null);
  const menuPlaylist = summaries.find(({ id }) => id === menuPlaylistId);

  const openPlaylist = (playlistId: string): void => router.navigate(`/playlist/${playlistId}`);
  const importAction = {
    icon: 'importFile',
    label: t('playlists.import'),
    onPress: () => runAction(importer.pickFiles),
  } as const;
  const createAction = {
    icon: 'add',
    label: t('playlists.create'),
    onPress: () => setIsCreating(true),
  } as const;
  const headerActions = (
    <>
      <IconButton {...importAction} variant="surface" />
      <IconButton {...createAction} variant="filled" />
    </>
  );

  return (
    <Screen isTabRoot title={t('tabs.playlists')} actions={summaries.length > 0 && headerActions}>
      <FlatList
        data={summaries}
        contentContainerStyle={[styles.list, columnPadding, { paddingBottom }]}
        ListEmptyComponent={
          <StateMessage icon="playlist" title={t('playlists.noneTitle')} message={t('playlists.noneMessage')}>
            <Button {...createAction} />
            <Button {...importAction} variant="tonal" />
          </StateMessage>
        }
        renderItem={({ item: playlist }) => (
          <MediaRow
            artwork={<PlaylistCover playlistId={playlist.id} />}
            title={playlist.name}
            details={[describePlaylist(playlist)]}
            trailing={<MenuButton title={playlist.name} onPress={() => setMenuPlaylistId(playlist.id)} />}
            onPress={() => openPlaylist(playlist.id)}
            onLongPress={() => setMenuPlaylistId(playlist.id)}
          />
        )}
      />
      {isCreating && <PlaylistNameSheet onSaved={openPlaylist} onClose={() => setIsCreating(false)} />}
      {menuPlaylist && <PlaylistMenu playlist={menuPlaylist} onClose={() => setMenuPlaylistId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: SPACING.xs },
});
