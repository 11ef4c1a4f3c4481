import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { LatencyTest } from '@/latency/latency';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { useFormatLatency } from './use-format-latency';

/** Explains a test that gave no result. Renders nothing in the other states. */
export function TestProblem({ test }: { test: LatencyTest }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const latency = useFormatLatency()(useStore(useRuntime().output.store, (state) => state.latencyMs));
  if (test.status !== 'denied' && test.status !== 'failed' && test.status !== 'error') return null;

  const isDenied = test.status === 'denied';
  const failure = test.status === 'failed' ? test.failure : 'microphone';
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.surfaceContainerHigh }]}>
      <Icon name={isDenied ? 'microphoneOff' : 'warning'} color={colors.error} />
      <View style={styles.texts}>
        <Text variant="title" color="error">
          {t(isDenied ? 'latency.denied.title' : 'latency.failed.title')}
        </Text>
        <Text>{isDenied ? t('latency.denied.message', { latency }) : t(`latency.failed.${failure}`)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.card },
  texts: { flex: 1, gap: 2 },
});
