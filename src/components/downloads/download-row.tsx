import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWork, useWorkProgress } from '@/components/library/use-work';
import { joinFacts, useWorkLabels } from '@/components/library/use-work-labels';
import { WorkRow } from '@/components/library/work-row';
import { Button } from '@/components/ui/button';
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

interface DownloadButtonProps {
  work: Work;
  /** From 0 to 1. */
  progress: number;
  onRemove(): void;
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
function FailureNote({ work: { id, title } }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const error = useStore(downloads.store, (state) => state.errorsByWorkId[id]);
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="meta" color="error" style={styles.failureText}>
        {!error || error.code === 'offline' ? t('downloads.interrupted') : describeError(t, error)}
      </Text>
      <Button
        label={t('common.retry')}
        aria-label={t('downloads.retry', { title })}
        icon="retry"
        variant="tonal"
        size="small"
        onPress={() => downloads.start(id)}
      />
    </View>
  );
}

/** Starts, cancels or removes the download, whichever its state allows. */
function DownloadButton({ work, progress, onRemove }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const { id, title, downloadState } = work;
  if (downloadState === 'none') {
    const label = t('downloads.start', { title });
    return <IconButton icon="download" variant="tonal" label={label} onPress={() => downloads.start(id)} />;
  }
  if (downloadState === 'done') {
    return <IconButton icon="remove" label={t('downloads.remove', { title })} onPress={onRemove} />;
  }
  return (
    <>
      {downloadState === 'downloading' && <ProgressRing progress={progress} />}
      <IconButton
        icon="close"
        iconSize={18}
        label={t('downloads.cancel', { title })}
        onPress={() => downloads.clear(id)}
      />
    </>
  );
}

function LoadedRow({ work, onRemove, ...props }: DownloadRowProps & { work: Work }): ReactElement {
  const { downloadProgress } = useWorkProgress(work.id);
  const detail = useDetail(work, downloadProgress);
  return (
    <>
      <WorkRow
        {...props}
        detail={detail}
        trailing={
          <View style={styles.button}>
            <DownloadButton work={work} progress={downloadProgress} onRemove={() => onRemove(work)} />
          </View>
        }
      />
      {work.downloadState === 'failed' && <FailureNote work={work} />}
    </>
  );
}

/** A streamed work, with the state of its download and the button for the next step. */
export function DownloadRow(props: DownloadRowProps): ReactElement | null {
  const work = useWork(props.workId);
  return work && <LoadedRow {...props} work={work} />;
}

const styles = StyleSheet.create({
  button: { marginEnd: SPACING.sm },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  failureText: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
