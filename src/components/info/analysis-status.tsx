import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Group, Tile } from '@/components/ui/group';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { describeError } from '@/i18n/describe-error';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { useAnalysisProgress, useMeasurementState } from './use-measurement';

function ProgressTile({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const progress = useAnalysisProgress(workId) ?? 0;
  return (
    <Tile style={styles.tile}>
      <View style={styles.heading}>
        <Text variant="subtitle" style={styles.title}>
          {t('loudness.measuring')}
        </Text>
        <Text color="onSurfaceVariant" isTabular>
          {formatPercent(progress)}
        </Text>
      </View>
      <ProgressBar progress={progress} label={t('loudness.measuring')} />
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
        <Row icon="download" title={t('loudness.needsDownload')} />
      ) : (
        <ProgressTile workId={work.id} />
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
