import { useCallback } from 'react';

import { useLibraryQuery } from '@/components/library/use-library-query';
import { isAffectedBy, type LibraryEvent } from '@/library/library-events';
import { useRuntime } from '@/runtime/runtime-context';
import { measureStorageUsage, type StorageUsage } from '@/streaming/storage-usage';

export function isDownloadEvent(event: LibraryEvent): boolean {
  return isAffectedBy(event, ['downloadState']);
}

export function useStorageUsage(): StorageUsage {
  const { database, downloads, services } = useRuntime();
  return useLibraryQuery(
    useCallback(
      () => measureStorageUsage(database, services.fileSystem, downloads),
      [database, services, downloads],
    ),
    isDownloadEvent,
  );
}
