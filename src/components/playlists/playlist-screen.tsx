import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddWorkSheet } from '@/components/import/add-work-sheet';
import { useWorkIds } from '@/components/library/use-library-query';
import { usePlayWorks } from '@/components/library/use-play-works';
import { useRunAction } from '@/components/library/use-run-action';
import { Button } from '@/components/ui/button';
import { DragList } from '@/components/ui/drag-list';
import { IconButton } from '@/components/ui/icon-button';
import {
  Screen,
  ScrollScreen,
  useBottomClearance,
  useColumnPadding,
  useGoBack,
} from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { getAvailableWorkIds, type PlaylistSummary } from '@/playlists/playlist';
import { useRuntime } from '@/runtime/runtime-context';

import { AddWorksSheet } from './add-works-sheet';
import { PlaylistEntryMenu } from './playlist-entry-menu';
import { PlaylistEntryRow } from './playlist-entry-row';
import { PlaylistHero } from './playlist-hero';
import { PlaylistMenu } from './playlist-menu';
import { usePlaylist, usePlaylistEntries } from './use-playlists';

function EntryList({
  playlist,
  onAddWorks,
}: {
  playlist: PlaylistSummary;
  onAddWorks(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { playlists } = useRuntime();
  const { playFrom } = usePlayWorks();
  const runAction = useRunAction();
  const columnPadding = useColumnPadding();
  const paddingBottom = useBottomClearance();
  const entries = usePlaylistEntries(playlist.id);
  const [menuItemId, setMenuItemId] = useState<number | null>(null);

  function playItem(itemId: number): void {
    const availableEntries = entries.filter(({ workId }) => workId !== null);
    playFrom(
      getAvailableWorkIds(entries),
      availableEntries.findIndex((entry) => entry.itemId === itemId),
    );
  }

  return (
    <>
      <DragList
        data={entries}
        keyExtractor={({ itemId }) => String(itemId)}
        autoscrollThresholdOffset={{ end: paddingBottom }}
        onReorder={({ from, to }) => runAction(() => playlists.moveItem(playlist.id, from, to))}
        contentContainerStyle={[styles.list, columnPadding, { paddingBottom }]}
        ListHeaderComponent={
          entries.length > 0 ? <PlaylistHero playlist={playlist} entries={entries} /> : null
        }
        ListEmptyComponent={
          <StateMessage
            icon="playlist"
            title={t('playlists.emptyTitle')}
            message={t('playlists.emptyMessage')}
          >
            <Button icon="add" label={t('playlists.addWorks')} onPress={onAddWorks} />
          </StateMessage>
        }
        renderItem={({ item }) => <PlaylistEntryRow {...item} onPlay={playItem} onOpenMenu={setMenuItemId} />}
      />
      <PlaylistEntryMenu
        playlistId={playlist.id}
        entries={entries}
        itemId={menuItemId}
        onClose={() => setMenuItemId(null)}
      />
    </>
  );
}

export function PlaylistScreen({ playlistId }: { playlistId: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const playlist = usePlaylist(playlistId);
  const isLibraryEmpty = useWorkIds({ row: 'recentlyAdded', limit: 1 }).length === 0;
  const [openSheet, setOpenSheet] = useState<'menu' | 'addWorks' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!playlist) {
    return (
      <ScrollScreen title={t('tabs.playlists')}>
        <StateMessage icon="playlist" title={t('playlists.missingTitle')}>
          <Button variant="tonal" label={t('common.back')} onPress={goBack} />
        </StateMessage>
      </ScrollScreen>
    );
  }

  const actions = (
    <>
      {playlist.itemCount > 0 && (
        <IconButton
          icon="add"
          variant="surface"
          label={t('playlists.addWorks')}
          onPress={() => setOpenSheet('addWorks')}
        />
      )}
      <IconButton
        icon="more"
        variant="surface"
        label={t('library.actionsFor', { title: playlist.name })}
        onPress={() => setOpenSheet('menu')}
      />
    </>
  );
  return (
    <Screen title={playlist.name} actions={actions}>
      <EntryList playlist={playlist} onAddWorks={() => setOpenSheet('addWorks')} />
      {openSheet === 'menu' && <PlaylistMenu playlist={playlist} onDeleted={goBack} onClose={closeSheet} />}
      {openSheet === 'addWorks' && !isLibraryEmpty && (
        <AddWorksSheet playlistId={playlistId} onClose={closeSheet} />
      )}
      <AddWorkSheet isOpen={openSheet === 'addWorks' && isLibraryEmpty} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
