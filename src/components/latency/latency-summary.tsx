import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OutputChip } from '@/components/output/output-chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { ClickIndicator } from './click-indicator';
import { useFormatLatency } from './use-format-latency';

/** The current output with its latency, or with the progress of a running test. */
export function LatencySummary(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { latency, output, settings } = useRuntime();
  const formatLatency = useFormatLatency();
  const { route, latencyMs } = useStore(output.store);
  const test = useStore(latency.store, (state) => state.test);
  const isStored = useStore(settings.store, (state) => route.id in state.latencyMsByOutput);
  const restingCaption = t(isStored ? 'latency.stored' : 'latency.notMeasured');
  const finishedCaption = test.status === 'done' ? t('latency.done') : restingCaption;

  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      <OutputChip />
      {test.status === 'running' ? (
        <ClickIndicator clickResults={test.clickResults} />
      ) : (
        <Text variant="display" isTabular isCentered maxFontSizeMultiplier={1.2} style={styles.figure}>
          {formatLatency(latencyMs)}
        </Text>
      )}
      <View aria-live="polite" style={styles.caption}>
        {test.status === 'done' && <Icon name="pass" size={18} color={colors.primary} />}
        <Text
          variant="label"
          color={test.status === 'done' ? 'primary' : 'onSurfaceVariant'}
          style={styles.captionText}
        >
          {test.status === 'running' ? t('latency.listening') : finishedCaption}
        </Text>
      </View>
      {!isStored && test.status === 'idle' && (
        <Text variant="meta" color="onSurfaceVariant" isCentered>
          {t('latency.intro')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.sheet },
  figure: { fontSize: 52, lineHeight: 64 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.xs },
  captionText: { flexShrink: 1 },
});
