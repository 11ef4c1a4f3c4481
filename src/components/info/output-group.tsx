import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Group, ValueTile } from '@/components/ui/group';
import { LinkRow } from '@/components/ui/row';
import { useFormatters } from '@/i18n/use-formatters';
import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';

import { OutputMeters } from './output-meters';
import { usePolledNumber } from './use-polled-number';

export function OutputGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount, formatNumber } = useFormatters();
  const { services, output, playback } = useRuntime();
  const router = useRouter();
  const { spatialRenderer } = services;
  const { route, isHeadphones } = useStore(output.store);
  const latencyMs: number | undefined = useSetting('latencyMsByOutput')[route.id];
  const isUnprocessed = useStore(playback.store, (state) => state.gainPlan?.isUnprocessed);
  const receivedByteCount = useStore(playback.store, (state) => state.inputStatus?.receivedByteCount ?? null);
  const channelCount = usePolledNumber(() => spatialRenderer.getSnapshot().outputPeaks.length);
  const readByteCount = usePolledNumber(() => spatialRenderer.getStats().byteCount);
  const underrunCount = usePolledNumber(() => spatialRenderer.getStats().underrunCount);
  const renderedMode = isHeadphones ? 'binaural' : 'stereo';

  return (
    <Group title={t('info.output')}>
      <OutputMeters />
      <ValueTile
        label={t('info.channels')}
        value={t(`info.${isUnprocessed ? 'unprocessed' : renderedMode}Channels`, {
          channelCount: formatNumber(channelCount),
        })}
      />
      <ValueTile
        label={t(receivedByteCount === null ? 'info.audioRead' : 'info.audioReceived')}
        value={formatByteCount(receivedByteCount ?? readByteCount)}
      />
      <ValueTile label={t('info.dropouts')} value={formatNumber(underrunCount)} />
      {latencyMs === undefined ? (
        <LinkRow
          title={t('info.latency')}
          subtitle={t('info.latencyUnmeasured')}
          onPress={() => router.push('/latency')}
        />
      ) : (
        <ValueTile
          label={t('info.latency')}
          value={t('units.milliseconds', { value: formatNumber(latencyMs) })}
        />
      )}
    </Group>
  );
}
