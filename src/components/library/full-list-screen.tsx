import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScrollScreen, useGoBack } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { isAffectedBy } from '@/library/library-events';
import {
  getDefaultSort,
  getQueryFields,
  WORK_SORTS,
  type LibraryRow,
  type WorkSort,
} from '@/library/work-query';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { useLibraryQuery } from './use-library-query';
import { usePlayWorks } from './use-play-works';
import { getListedWorkIds, WorkList, type WorkListItem } from './work-list';

const SORT_LABEL_KEYS = {
  addedAt: 'library.rows.recentlyAdded',
  lastPlayedAt: 'library.rows.recentlyPlayed',
  title: 'library.sorts.title',
  album: 'library.sorts.album',
  playCount: 'library.sorts.playCount',
  durationMs: 'library.sorts.durationMs',
} as const;

function useListItems(row: LibraryRow, sort: WorkSort, isGrouped: boolean): WorkListItem[] {
  const { t } = useTranslation();
  const { library } = useRuntime();
  return useLibraryQuery(
    useCallback(() => {
      if (!isGrouped) return library.listWorkIds({ row, sort });
      return library
        .listArtistGroups({ row, sort })
        .flatMap(({ artist, workIds }) => [{ heading: artist || t('common.unknownArtist') }, ...workIds]);
    }, [library, row, sort, isGrouped, t]),
    useCallback((event) => isAffectedBy(event, getQueryFields({ row, sort })), [row, sort]),
  );
}

export function FullListScreen({ row }: { row: LibraryRow }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { playFrom, playShuffled } = usePlayWorks();
  const [sort, setSort] = useState<WorkSort>(getDefaultSort(row));
  const [isGrouped, setIsGrouped] = useState(false);
  const [isSortOpen, setIsSortOpen] = useState(false);
  const items = useListItems(row, sort, isGrouped);
  const title = t(`library.rows.${row}`);

  if (items.length === 0) {
    return (
      <ScrollScreen title={title}>
        <StateMessage icon="music" title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
          <Button variant="tonal" label={t('library.backToHome')} onPress={goBack} />
        </StateMessage>
      </ScrollScreen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon="shuffle"
        variant="surface"
        label={t('library.shuffle')}
        onPress={() => playShuffled(getListedWorkIds(items))}
      />
      <IconButton
        icon="play"
        variant="filled"
        label={t('library.play')}
        onPress={() => playFrom(getListedWorkIds(items), 0)}
      />
    </>
  );
  const sortLabel = t(SORT_LABEL_KEYS[sort]);
  const options = (
    <View style={styles.options}>
      <Chip
        icon="sort"
        label={sortLabel}
        aria-label={`${t('library.sortBy')}, ${sortLabel}`}
        onPress={() => setIsSortOpen(true)}
      />
      <Chip
        role="switch"
        aria-checked={isGrouped}
        isSelected={isGrouped}
        icon={isGrouped ? 'check' : 'artist'}
        label={t('library.groupByArtist')}
        onPress={() => setIsGrouped(!isGrouped)}
      />
    </View>
  );
  return (
    <Screen title={title} actions={actions}>
      <WorkList items={items} isVideoLayout={row === 'videos'} header={options} />
      <ChoiceSheet<WorkSort>
        isOpen={isSortOpen}
        title={t('library.sortBy')}
        options={WORK_SORTS.map((value) => ({ value, label: t(SORT_LABEL_KEYS[value]) }))}
        value={sort}
        onChange={setSort}
        onClose={() => setIsSortOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingBottom: SPACING.sm },
});
