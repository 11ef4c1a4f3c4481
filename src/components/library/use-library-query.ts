import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { createLiveQuery, type ChangeFeed } from '@/library/change-feed';
import { isAffectedBy, type LibraryEvent } from '@/library/library-events';
import { getQueryFields, type WorkQuery } from '@/library/work-query';
import { useRuntime } from '@/runtime/runtime-context';

/** Runs `read` again after each event for which `isAffected` holds, and when either function changes. */
export function useLiveQuery<Event, Result>(
  feed: ChangeFeed<Event>,
  read: () => Result,
  isAffected: (event: Event) => boolean,
): Result {
  const query = useMemo(() => createLiveQuery(feed, read, isAffected), [feed, read, isAffected]);
  return useSyncExternalStore(query.subscribe, query.getSnapshot);
}

export function useLibraryQuery<Result>(
  read: () => Result,
  isAffected: (event: LibraryEvent) => boolean,
): Result {
  return useLiveQuery(useRuntime().library, read, isAffected);
}

/** Returns ids only. Each row reads its own work, so a change to one work renders one row. */
export function useWorkIds({ row, searchText, sort, limit }: WorkQuery): string[] {
  const { library } = useRuntime();
  return useLibraryQuery(
    useCallback(
      () => library.listWorkIds({ row, searchText, sort, limit }),
      [library, row, searchText, sort, limit],
    ),
    useCallback((event) => isAffectedBy(event, getQueryFields({ row, sort })), [row, sort]),
  );
}
