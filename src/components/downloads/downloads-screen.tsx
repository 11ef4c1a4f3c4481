import { useRouter } from 'expo-router';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibraryQuery } from '@/components/library/use-library-query';
import { joinFacts } from '@/components/library/use-work-labels';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { LinkRow, Row } from '@/components/ui/row';
import { Screen, ScrollScreen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { selectStreamedWorks } from '@/db/storage-repository';
import { useFormatters } from '@/i18n/use-formatters';
import type { DownloadState } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { useDownloadRows } from './use-download-rows';
import { isDownloadEvent, useStorageUsage } from './use-storage-usage';
import { WorkSectionList } from './work-section-list';

function DownloadsHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { network } = useRuntime().services;
  const router = useRouter();
  const { workIds, byteCount } = useStorageUsage().downloads;
  const isOffline = useSyncExternalStore(network.subscribe, network.getType) === 'none';
  return (
    <Group>
      {isOffline && (
        <Row icon="offline" title={t('downloads.offline')} subtitle={t('downloads.offlineHint')} />
      )}
      <LinkRow
        icon="storage"
        title={t('storage.title')}
        subtitle={
          workIds.length === 0
            ? t('downloads.emptyTitle')
            : joinFacts(
                t('library.workCount', { count: workIds.length }),
                byteCount > 0 && formatByteCount(byteCount),
              )
        }
        onPress={() => router.navigate('/storage')}
      />
    </Group>
  );
}

export function DownloadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const router = useRouter();
  const { createSection, sheets } = useDownloadRows();
  const works = useLibraryQuery(
    useCallback(() => selectStreamedWorks(database), [database]),
    isDownloadEvent,
  );
  const listIds = (state: DownloadState): string[] =>
    works.filter(({ downloadState }) => downloadState === state).map(({ id }) => id);
  const openAddress = (): void => router.navigate('/open-address');

  if (works.length === 0) {
    return (
      <ScrollScreen isTabRoot title={t('tabs.downloads')}>
        <StateMessage icon="download" title={t('downloads.emptyTitle')} message={t('downloads.emptyMessage')}>
          <Button icon="address" label={t('address.title')} onPress={openAddress} />
        </StateMessage>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      isTabRoot
      title={t('tabs.downloads')}
      actions={
        <IconButton icon="address" variant="surface" label={t('address.title')} onPress={openAddress} />
      }
    >
      <WorkSectionList
        header={<DownloadsHeader />}
        sections={[
          createSection(t('downloads.unfinished'), listIds('downloading')),
          createSection(t('downloads.failed'), listIds('failed')),
          createSection(t('downloads.finished'), listIds('done')),
          createSection(t('downloads.available'), listIds('none')),
        ]}
      />
      {sheets}
    </Screen>
  );
}
