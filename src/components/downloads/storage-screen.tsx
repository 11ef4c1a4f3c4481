import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteWorkSheet } from '@/components/library/delete-work-sheet';
import { useRunAction } from '@/components/library/use-run-action';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { ImportRow } from './import-row';
import { UsageSummary } from './usage-summary';
import { useDownloadRows } from './use-download-rows';
import { useStorageUsage } from './use-storage-usage';
import { WorkSectionList } from './work-section-list';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const { downloads, playback, streams } = useRuntime();
  const router = useRouter();
  const runAction = useRunAction();
  const usage = useStorageUsage();
  const { createSection, sheets } = useDownloadRows();
  const [cacheByteCount, setCacheByteCount] = useState(streams.getCacheByteCount);
  const [isRemovingAll, setIsRemovingAll] = useState(false);
  const [workToDelete, setWorkToDelete] = useState<Work | null>(null);

  function clearCache(): void {
    streams.clearCache(playback.store.getState().work?.id ?? null);
    setCacheByteCount(streams.getCacheByteCount());
  }

  const header = (
    <Group>
      <UsageSummary
        downloadsByteCount={usage.downloads.byteCount}
        importsByteCount={usage.imports.byteCount}
        cacheByteCount={cacheByteCount}
        freeByteCount={usage.freeByteCount}
      />
      {cacheByteCount > 0 && (
        <Row
          icon="stream"
          title={t('storage.clearCache')}
          subtitle={t('storage.clearCacheHint')}
          onPress={() => runAction(clearCache)}
        />
      )}
      {usage.downloads.workIds.length > 0 && (
        <Row
          icon="remove"
          isDestructive
          title={t('storage.removeAll')}
          onPress={() => setIsRemovingAll(true)}
        />
      )}
    </Group>
  );

  return (
    <Screen title={t('storage.title')}>
      <WorkSectionList
        header={header}
        emptyState={
          <StateMessage icon="storage" title={t('library.emptyTitle')} message={t('storage.emptyMessage')}>
            <Button variant="tonal" label={t('library.backToHome')} onPress={() => router.dismissTo('/')} />
          </StateMessage>
        }
        sections={[
          createSection(t('tabs.downloads'), usage.downloads.workIds),
          {
            title: t('storage.imports'),
            workIds: usage.imports.workIds,
            renderWork: (workId) => <ImportRow workId={workId} onDelete={setWorkToDelete} />,
          },
        ]}
      />
      {sheets}
      <ConfirmSheet
        isOpen={isRemovingAll}
        isDestructive
        title={t('storage.removeAll')}
        message={t('storage.removeAllHint')}
        confirmLabel={t('common.remove')}
        onConfirm={() => runAction(() => usage.downloads.workIds.forEach(downloads.clear))}
        onClose={() => setIsRemovingAll(false)}
      />
      {workToDelete && <DeleteWorkSheet work={workToDelete} onClose={() => setWorkToDelete(null)} />}
    </Screen>
  );
}
