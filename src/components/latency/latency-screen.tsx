import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/runtime/runtime-context';

import { TestActions, TestSteps } from './guided-test';
import { LatencySummary } from './latency-summary';
import { ManualAdjustment } from './manual-adjustment';
import { TestProblem } from './test-problem';

export function LatencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { latency } = useRuntime();
  const test = useStore(latency.store, (state) => state.test);
  const showsSteps = test.status === 'idle' || test.status === 'running';

  useEffect(() => latency.resetTest, [latency]);

  return (
    <ScrollScreen title={t('latency.title')}>
      <LatencySummary />
      <TestProblem test={test} />
      {showsSteps && <TestSteps />}
      <TestActions test={test} />
      {/* Unmounted during the test, so that its clicks cannot disturb the measurement. */}
      {test.status !== 'running' && <ManualAdjustment />}
      <Text variant="meta" color="onSurfaceVariant" isCentered>
        {t('latency.intro')}
      </Text>
    </ScrollScreen>
  );
}
