import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoSearchResults } from '@/components/library/no-search-results';
import { SearchField } from '@/components/library/search-field';
import { useWorkIds } from '@/components/library/use-library-query';
import { useRunAction } from '@/components/library/use-run-action';
import { WorkRow } from '@/components/library/work-row';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { usePlaylistEntries } from './use-playlists';

interface AddWorksSheetProps {
  playlistId: string;
  onClose(): void;
}

function WorkPicker({ playlistId, onClose }: AddWorksSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { library, playlists } = useRuntime();
  const runAction = useRunAction();
  const [searchText, setSearchText] = useState('');
  const workIds = useWorkIds({ row: 'recentlyAdded', searchText: useDeferredValue(searchText) });
  const itemIdsByWorkId = new Map(
    usePlaylistEntries(playlistId).map(({ workId, itemId }) => [workId, itemId]),
  );

  function toggleWork(workId: string): void {
    const itemId = itemIdsByWorkId.get(workId);
    const work = library.getWork(workId);
    if (itemId !== undefined) playlists.removeItem(playlistId, itemId);
    else if (work) playlists.addWork(playlistId, work);
  }

  return (
    <View style={styles.picker}>
      <SearchField value={searchText} onChange={setSearchText} />
      <FlashList
        data={workIds}
        keyExtractor={(workId) => workId}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoSearchResults query={searchText} onClear={() => setSearchText('')} />}
        renderItem={({ item: workId }) => {
          const isIncluded = itemIdsByWorkId.has(workId);
          return (
            <WorkRow
              workId={workId}
              role="checkbox"
              aria-checked={isIncluded}
              indicator={isIncluded ? <Icon name="pass" color={colors.primary} /> : <Icon name="add" />}
              onPress={() => runAction(() => toggleWork(workId))}
            />
          );
        }}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </View>
  );
}

export function AddWorksSheet(props: AddWorksSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen hasOwnList title={t('playlists.addWorks')} onClose={props.onClose}>
      <WorkPicker {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
