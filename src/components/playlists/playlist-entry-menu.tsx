import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '@/components/library/use-run-action';
import { WorkMenu } from '@/components/library/work-menu';
import { ReorderRows } from '@/components/ui/reorder-rows';
import type { PlaylistEntry } from '@/playlists/playlist';
import { useRuntime } from '@/runtime/runtime-context';

import { UnavailableItemSheet } from './unavailable-item-sheet';

interface PlaylistEntryMenuProps {
  playlistId: string;
  entries: readonly PlaylistEntry[];
  /** Null closes the menu. */
  itemId: number | null;
  onClose(): void;
}

/** The context menu of an item. Its move rows are the alternative to dragging. */
export function PlaylistEntryMenu({
  playlistId,
  entries,
  itemId,
  onClose,
}: PlaylistEntryMenuProps): ReactElement {
  const { t } = useTranslation();
  const { playlists } = useRuntime();
  const runAction = useRunAction();
  const index = entries.findIndex((entry) => entry.itemId === itemId);
  const entry: PlaylistEntry | undefined = entries[index];
  const unavailableItem = entry?.workId === null ? playlists.getItem(entry.itemId) : null;

  function selectAction(action: () => void): void {
    onClose();
    runAction(action);
  }

  const rows = entry && (
    <ReorderRows
      index={index}
      itemCount={entries.length}
      removeLabel={t('playlists.removeItem')}
      onMove={(toIndex) => selectAction(() => playlists.moveItem(playlistId, index, toIndex))}
      onRemove={() => selectAction(() => playlists.removeItem(playlistId, entry.itemId))}
    />
  );

  return (
    <>
      <WorkMenu workId={entry?.workId ?? null} onClose={onClose}>
        {rows}
      </WorkMenu>
      {unavailableItem && (
        <UnavailableItemSheet item={unavailableItem} onClose={onClose}>
          {rows}
        </UnavailableItemSheet>
      )}
    </>
  );
}
