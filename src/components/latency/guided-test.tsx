import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Group, Tile } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import type { LatencyTest } from '@/latency/latency';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

const STEPS = ['quiet', 'hold', 'listen'] as const;

export function TestSteps(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <Group title={t('latency.testTitle')} footer={t('latency.privacy')}>
      {STEPS.map((step, index) => (
        <Tile key={step} accessible style={styles.step}>
          <View style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
            <Text variant="label" color="onSecondaryContainer" maxFontSizeMultiplier={1.3}>
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text style={styles.stepText}>{t(`latency.steps.${step}`)}</Text>
        </Tile>
      ))}
    </Group>
  );
}

/** The next action for the state of the test. */
export function TestActions({ test }: { test: LatencyTest }): ReactElement {
  const { t } = useTranslation();
  const { latency, notices, services } = useRuntime();
  if (test.status === 'running') {
    return <Button label={t('common.cancel')} variant="tonal" size="large" onPress={latency.resetTest} />;
  }

  const isBlocked = test.status === 'denied' && !test.canAskAgain;
  const repeatLabel = t(test.status === 'done' ? 'latency.measureAgain' : 'common.retry');
  return (
    <View style={styles.actions}>
      {isBlocked && (
        <Button
          label={t('common.openSettings')}
          icon="settings"
          size="large"
          onPress={() => services.device.openSystemSettings().catch(notices.showError)}
        />
      )}
      <Button
        label={test.status === 'idle' ? t('latency.start') : repeatLabel}
        icon="microphone"
        variant={isBlocked || test.status === 'done' ? 'tonal' : 'filled'}
        size="large"
        onPress={latency.runTest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  badge: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  stepText: { flex: 1 },
  actions: { gap: SPACING.sm },
});
