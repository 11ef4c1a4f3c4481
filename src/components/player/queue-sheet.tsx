import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCurrentIndex } from '@/playback/queue';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { WorkRow } from '../library/work-row';
import { DragHandle, DragList } from '../ui/drag-list';
import { ReorderRows } from '../ui/reorder-rows';
import { Sheet } from '../ui/sheet';
import { usePlayback } from './use-playback';

/** A queue can be the whole library, so the list starts a few entries before the current one. */
const MAX_PLAYED_ENTRY_COUNT = 3;

function QueueList(): ReactElement {
  const { t } = useTranslation();
  const { playback, library } = useRuntime();
  const queue = usePlayback((state) => state.queue);
  const [firstIndex] = useState(() => Math.max(0, getCurrentIndex(queue) - MAX_PLAYED_ENTRY_COUNT));
  const [menuEntryId, setMenuEntryId] = useState<number | null>(null);
  const entries = queue.entries.slice(firstIndex);
  const menuIndex = entries.findIndex((entry) => entry.id === menuEntryId);
  const moveEntry = (from: number, to: number): void =>
    playback.moveEntry(firstIndex + from, firstIndex + to);
  const closeMenu = (): void => setMenuEntryId(null);

  return (
    <>
      <DragList
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        onReorder={({ from, to }) => moveEntry(from, to)}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <WorkRow
            workId={item.workId}
            trailing={<DragHandle />}
            onPress={() => playback.skipToEntry(item.id)}
            onOpenMenu={() => setMenuEntryId(item.id)}
          />
        )}
      />
      {menuIndex >= 0 && (
        <Sheet isOpen title={library.getWork(entries[menuIndex].workId)?.title} onClose={closeMenu}>
          <ReorderRows
            index={menuIndex}
            itemCount={entries.length}
            removeLabel={t('player.removeFromQueue')}
            onMove={(toIndex) => {
              closeMenu();
              moveEntry(menuIndex, toIndex);
            }}
            onRemove={() => playback.removeEntry(entries[menuIndex].id)}
          />
        </Sheet>
      )}
    </>
  );
}

export function QueueSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('player.queue')} hasOwnList onClose={onClose}>
      <QueueList />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
