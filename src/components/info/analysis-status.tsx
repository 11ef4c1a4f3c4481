import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWork, useWorkProgress } from '@/components/library/use-work';
import { Button } from '@/components/ui/button';
import { Group, Tile } from '@/components/ui/group';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { describeError } from '@/i18n/describe-error';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { useAnalysisProgress, useMeasurementState } from './use-measurement';

function ProgressTile({ label, progress }: { label: string; progress: number }): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <Tile style={styles.tile}>
      <View style={styles.heading}>
        <Text variant="subtitle" style={styles.title}>
          {label}
        </Text>
        <Text color="onSurfaceVariant" isTabular>
          {formatPercent(progress)}
        </Text>
      </View>
      <ProgressBar progress={progress} label={label} />
    </Tile>
  );
}

function AnalysisProgressTile({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  return <ProgressTile label={t('loudness.measuring')} progress={useAnalysisProgress(workId) ?? 0} />;
}

/** A stream is measured after its download, which this tile starts and follows. */
function DownloadTile({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const downloadState = useWork(workId)?.downloadState;
  const { downloadProgress } = useWorkProgress(workId);
  if (downloadState === 'downloading') {
    return <ProgressTile label={t('downloads.unfinished')} progress={downloadProgress} />;
  }
  const isFailed = downloadState === 'failed';
  return (
    <Tile style={styles.tile}>
      <Text variant="subtitle" color={isFailed ? 'error' : 'onSurface'}>
        {t(isFailed ? 'downloads.failed' : 'loudness.needsDownload')}
      </Text>
      <Button
        label={t(isFailed ? 'library.menu.retryDownload' : 'library.menu.download')}
        icon={isFailed ? 'retry' : 'download'}
        variant="tonal"
        size="small"
        onPress={() => downloads.start(workId)}
        style={styles.button}
      />
    </Tile>
  );
}

/** Says why a work has no figures yet, and renders nothing once it has. */
export function AnalysisStatus({ work }: { work: Work }): ReactElement | null {
  const { t } = useTranslation();
  const { measurements } = useRuntime();
  const state = useMeasurementState(work.id);
  if (state.status === 'done') return null;

  if (state.status === 'error') {
    return (
      <Group>
        <Tile role="alert" style={styles.tile}>
          <View>
            <Text variant="subtitle" color="error">
              {t('loudness.failed')}
            </Text>
            <Text color="onSurfaceVariant">{describeError(t, state.error)}</Text>
          </View>
          <Button
            label={t('common.retry')}
            icon="retry"
            variant="tonal"
            size="small"
            onPress={() => measurements.retry(work.id)}
            style={styles.button}
          />
        </Tile>
      </Group>
    );
  }
  return (
    <Group>
      {work.localPath === null ? (
        <DownloadTile workId={work.id} />
      ) : (
        <AnalysisProgressTile workId={work.id} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.md, paddingVertical: SPACING.lg },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
  button: { alignSelf: 'flex-start' },
});
