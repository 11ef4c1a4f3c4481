import { useCallback } from 'react';
import { useStore } from 'zustand';

import { isAffectedBy, isProgressOnly, PROGRESS_FIELDS } from '@/library/library-events';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { useLibraryQuery } from './use-library-query';

export type WorkProgress = Pick<Work, (typeof PROGRESS_FIELDS)[number]>;

/** Does not follow the progress fields, which change too often: read those with `useWorkProgress`. */
export function useWork(workId: string | null): Work | null {
  const { library } = useRuntime();
  return useLibraryQuery(
    useCallback(() => (workId === null ? null : library.getWork(workId)), [library, workId]),
    useCallback((event) => event.workId === workId && !isProgressOnly(event), [workId]),
  );
}

export function useWorkProgress(workId: string): WorkProgress {
  const { library } = useRuntime();
  return useLibraryQuery(
    useCallback(() => {
      const work = library.getWork(workId);
      return { resumePositionMs: work?.resumePositionMs ?? 0, downloadProgress: work?.downloadProgress ?? 0 };
    }, [library, workId]),
    useCallback((event) => event.workId === workId && isAffectedBy(event, PROGRESS_FIELDS), [workId]),
  );
}

export function useIsCurrentWork(workId: string): boolean {
  return useStore(useRuntime().playback.store, (state) => state.work?.id === workId);
}
