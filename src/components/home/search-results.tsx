import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ListHeading } from '@/components/library/list-heading';
import { NoSearchResults } from '@/components/library/no-search-results';
import { useWorkIds } from '@/components/library/use-library-query';
import { WorkList } from '@/components/library/work-list';
import { useBottomClearance } from '@/components/ui/screen';

export function SearchResults({
  searchText,
  onClear,
}: {
  searchText: string;
  onClear(): void;
}): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const query = useDeferredValue(searchText);
  const workIds = useWorkIds({ searchText: query });

  if (workIds.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
        <NoSearchResults query={query} onClear={onClear} />
      </ScrollView>
    );
  }
  return (
    <WorkList
      items={workIds}
      header={<ListHeading text={t('library.workCount', { count: workIds.length })} />}
    />
  );
}
