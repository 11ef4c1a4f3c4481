import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { truncateName } from '@/components/library/truncate-name';
import { useRunAction } from '@/components/library/use-run-action';
import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Group, ValueTile } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import type { ConflictChoice } from '@/playlists/playlist-files';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { usePlaylist } from './use-playlists';

export function ConflictSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { playlists } = useRuntime();
  const runAction = useRunAction();
  const conflict = useStore(playlists.store, (state) => state.conflicts.at(0));
  const existing = usePlaylist(conflict?.existingId ?? null);
  if (!conflict || !existing) return null;

  const { items, fileHash } = conflict.incoming;
  const resolveConflict = (choice: ConflictChoice): void =>
    runAction(() => playlists.resolveConflict(choice));
  return (
    <Sheet
      isOpen
      title={t('playlists.conflict.title', { name: truncateName(existing.name) })}
      message={t('playlists.conflict.message')}
      onClose={() => resolveConflict('cancel')}
    >
      <View style={styles.comparison}>
        <Group footer={fileHash === existing.fileHash ? t('playlists.conflict.sameFile') : undefined}>
          <ValueTile
            label={t('playlists.conflict.existing')}
            value={t('library.workCount', { count: existing.itemCount })}
          />
          <ValueTile
            label={t('playlists.conflict.incoming')}
            value={t('library.workCount', { count: items.length })}
          />
        </Group>
      </View>
      <SheetActions>
        <Button
          icon="copy"
          label={t('playlists.conflict.keepBoth')}
          onPress={() => resolveConflict('keepBoth')}
        />
        <Button
          icon="replace"
          variant="tonal"
          label={t('playlists.conflict.replace')}
          onPress={() => resolveConflict('replace')}
        />
        <Button variant="surface" label={t('common.cancel')} onPress={() => resolveConflict('cancel')} />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comparison: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
