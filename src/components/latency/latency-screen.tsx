import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ScrollScreen } from '@/components/ui/screen';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { TestActions, TestSteps } from './guided-test';
import { LatencySummary } from './latency-summary';
import { ManualAdjustment } from './manual-adjustment';
import { TestProblem } from './test-problem';

export function LatencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { latency } = useRuntime();
  const test = useStore(latency.store, (state) => state.test);
  const { isWide } = useWindowLayout();
  const steps = (test.status === 'idle' || test.status === 'running') && <TestSteps />;

  useEffect(() => latency.resetTest, [latency]);

  return (
    <ScrollScreen title={t('latency.title')}>
      <View style={[styles.sections, isWide && styles.row]}>
        <View style={[styles.sections, isWide && styles.column]}>
          <LatencySummary />
          <TestProblem test={test} />
          {!isWide && steps}
          <TestActions test={test} />
        </View>
        <View style={[styles.sections, isWide && styles.column]}>
          {isWide && steps}
          {/* Unmounted during the test, so that its clicks cannot disturb the measurement. */}
          {test.status !== 'running' && <ManualAdjustment />}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
