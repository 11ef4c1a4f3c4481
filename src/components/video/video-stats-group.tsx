import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Group, ValueTile } from '@/components/ui/group';
import { useFormatters } from '@/i18n/use-formatters';
import { useRuntime } from '@/runtime/runtime-context';
import { DarkScheme } from '@/theme/theme-provider';
import { RADII } from '@/theme/tokens';

import { PictureStatus } from './picture-status';
import { PictureSurface } from './picture-surface';
import { useFormatBitrate } from './use-format-bitrate';
import { useTransferStats } from './use-transfer-stats';
import { useVideoActuals } from './use-video-actuals';

/** Shows the picture too, because the stream's figures exist only while a view shows it. */
function FileGroup({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isFocused = useIsFocused();
  const variantId = useStore(useRuntime().video.store, (state) => state.variant?.id);
  const { rows, error } = useVideoActuals(workId);
  const actual = rows.find((row) => row.variantId === variantId);
  const fractionDigits = Number.isInteger(actual?.frameRate) ? 0 : 2;

  return (
    <Group
      title={t('video.stats.fileTitle')}
      footer={!actual && error ? t('video.stats.probeFailed') : undefined}
    >
      <View style={styles.picture}>
        <DarkScheme>
          <PictureSurface isVisible={isFocused} />
          <PictureStatus />
        </DarkScheme>
      </View>
      {actual && (
        <>
          {/* The isolate keeps width before height in right-to-left text. */}
          <ValueTile
            label={t('video.stats.resolution')}
            value={`\u2066${actual.width} × ${actual.height}\u2069`}
          />
          <ValueTile
            label={t('video.stats.frameRate')}
            value={t('video.stats.framesPerSecond', {
              value: formatNumber(actual.frameRate, { fractionDigits }),
            })}
          />
          <ValueTile label={t('video.stats.codec')} value={actual.codec} />
        </>
      )}
    </Group>
  );
}

function StreamGroup(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatByteCount } = useFormatters();
  const formatBitrate = useFormatBitrate();
  const stats = useTransferStats();
  const stallCount = useStore(useRuntime().video.store, ({ picture }) =>
    'stallCount' in picture ? picture.stallCount : null,
  );
  const formatSeconds = (durationMs: number): string =>
    t('video.stats.seconds', { value: formatNumber(durationMs / 1000, { fractionDigits: 1 }) });

  const figures = [
    { key: 'buffered', value: stats?.bufferedMs, format: formatSeconds },
    { key: 'stalls', value: stallCount, format: formatNumber },
    { key: 'observedBitrate', value: stats?.observedKbps, format: formatBitrate },
    { key: 'declaredBitrate', value: stats?.declaredKbps, format: formatBitrate },
    { key: 'transferred', value: stats?.byteCount, format: formatByteCount },
  ] as const;

  return (
    <Group title={t('video.stats.systemTitle')}>
      {figures.map(({ key, value, format }) => (
        <ValueTile
          key={key}
          label={t(`video.stats.${key}`)}
          value={typeof value === 'number' ? format(value) : t('video.stats.notReported')}
        />
      ))}
    </Group>
  );
}

/** Info's groups on the picture of the current work. Renders nothing for a work without picture. */
export function VideoStatsGroup(): ReactElement | null {
  const { playback } = useRuntime();
  const workId = useStore(playback.store, ({ work }) => (work?.kind === 'objectVideo' ? work.id : null));
  if (workId === null) return null;
  return (
    <>
      <FileGroup workId={workId} />
      <StreamGroup />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9, maxHeight: 240, borderRadius: RADII.xs, overflow: 'hidden' },
});
