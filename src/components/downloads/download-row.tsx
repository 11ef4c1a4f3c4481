import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWork, useWorkProgress } from '@/components/library/use-work';
import { joinFacts, useWorkLabels } from '@/components/library/use-work-labels';
import { WorkRow } from '@/components/library/work-row';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { describeError } from '@/i18n/describe-error';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { ProgressRing } from './progress-ring';

interface DownloadRowProps {
  workId: string;
  onPress(): void;
  onOpenMenu(): void;
  /** Asks before a finished download is removed. */
  onRemove(work: Work): void;
}

function useDetail(work: Work, progress: number): string {
  const { t } = useTranslation();
  const { formatByteCount, formatDuration, formatPercent } = useFormatters();
  const { getFormatLabel } = useWorkLabels();
  const { downloads } = useRuntime();
  switch (work.downloadState) {
    case 'none':
    case 'failed':
      return joinFacts(getFormatLabel(work), formatDuration(work.durationMs));
    case 'downloading':
      return progress < 1
        ? t('downloads.progress', { percent: formatPercent(progress) })
        : t('downloads.verifying');
    case 'done':
      return joinFacts(getFormatLabel(work), formatByteCount(downloads.getByteCount(work.id)));
  }
}

/** Below the row, where a long sentence has the full width. */
function FailureNote({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  const error = useStore(useRuntime().downloads.store, (state) => state.errorsByWorkId[workId]);
  return (
    <Text role="alert" variant="meta" color="error" style={styles.failure}>
      {!error || error.code === 'offline' ? t('downloads.interrupted') : describeError(t, error)}
    </Text>
  );
}

function LoadedRow({
  work,
  onPress,
  onOpenMenu,
  onRemove,
}: Omit<DownloadRowProps, 'workId'> & { work: Work }): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const { id, title, downloadState } = work;
  const { downloadProgress } = useWorkProgress(id);
  const detail = useDetail(work, downloadProgress);
  const start = (): void => downloads.start(id);
  return (
    <WorkRow
      workId={id}
      detail={detail}
      onPress={onPress}
      onLongPress={onOpenMenu}
      trailing={
        <View style={styles.actions}>
          {downloadState === 'none' && (
            <IconButton
              icon="download"
              variant="tonal"
              label={t('downloads.start', { title })}
              onPress={start}
            />
          )}
          {downloadState === 'failed' && (
            <IconButton
              icon="retry"
              variant="tonal"
              label={t('downloads.retry', { title })}
              onPress={start}
            />
          )}
          {(downloadState === 'downloading' || downloadState === 'failed') && (
            <View>
              {downloadState === 'downloading' && <ProgressRing progress={downloadProgress} />}
              <IconButton
                icon="close"
                iconSize={18}
                label={t('downloads.cancel', { title })}
                onPress={() => downloads.clear(id)}
              />
            </View>
          )}
          {downloadState === 'done' && (
            <IconButton
              icon="remove"
              label={t('downloads.remove', { title })}
              onPress={() => onRemove(work)}
            />
          )}
        </View>
      }
    />
  );
}

/** A streamed work, with the state of its download and the buttons for the next step. */
export function DownloadRow({ workId, ...props }: DownloadRowProps): ReactElement | null {
  const work = useWork(workId);
  if (!work) return null;
  return (
    <>
      <LoadedRow work={work} {...props} />
      {work.downloadState === 'failed' && <FailureNote workId={workId} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingEnd: SPACING.sm },
  failure: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
