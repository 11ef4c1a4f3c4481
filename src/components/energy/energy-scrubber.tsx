import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAnalysisProgress, useMeasurement } from '@/components/info/use-measurement';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { ADJUST_ACTIONS } from '@/components/ui/slider';
import { Text } from '@/components/ui/text';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { DarkScheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { EnergyLanes, INITIALS_WIDTH, LaneInitials, LANES_HEIGHT } from './energy-lanes';
import { Playhead } from './playhead';
import { useScrubbing, type ScrubHandlers } from './use-scrubbing';

const MAX_ADJUSTMENT_MS = 10_000;

interface EnergyScrubberProps extends ScrubHandlers {
  work: Pick<Work, 'id' | 'durationMs'>;
  tone?: 'surface' | 'overVideo';
  hasTimeLabels?: boolean;
}

function AnalysisCaption({ workId }: { workId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const progress = useAnalysisProgress(workId);
  if (progress === null) return null;
  return (
    <Text variant="meta" color="onSurfaceVariant" isTabular numberOfLines={1} style={styles.caption}>
      {t('loudness.measuringProgress', { percent: formatPercent(progress) })}
    </Text>
  );
}

function Scrubber({
  work,
  hasTimeLabels = true,
  ...handlers
}: Omit<EnergyScrubberProps, 'tone'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const measurement = useMeasurement(work.id);
  const [width, onLayout] = useMeasuredWidth();
  const { gesture, playheadX, shownPositionMs, isDragging, jumpTo } = useScrubbing(
    handlers,
    work.durationMs,
    width,
  );
  const position = formatDuration(shownPositionMs);
  const adjustmentMs = Math.min(MAX_ADJUSTMENT_MS, work.durationMs / 10);

  return (
    <LeftToRightView style={styles.scrubber}>
      <View style={styles.row}>
        <LaneInitials />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="slider"
            aria-label={t('energy.position')}
            aria-valuetext={t('energy.positionValue', {
              position,
              duration: formatDuration(work.durationMs),
            })}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              jumpTo(
                handlers.getPositionMs() + (nativeEvent.actionName === 'increment' ? 1 : -1) * adjustmentMs,
              )
            }
            onLayout={onLayout}
            style={styles.track}
          >
            {width > 0 && <EnergyLanes energy={measurement?.energy} width={width} playheadX={playheadX} />}
            <Playhead x={playheadX} trackWidth={width} bubbleText={isDragging ? position : null} />
          </View>
        </GestureDetector>
      </View>
      {hasTimeLabels && (
        <View aria-hidden style={styles.labels}>
          <Text variant="meta" color="onSurfaceVariant" isTabular>
            {position}
          </Text>
          {!measurement && <AnalysisCaption workId={work.id} />}
          <Text variant="meta" color="onSurfaceVariant" isTabular>
            {formatDuration(shownPositionMs - work.durationMs)}
          </Text>
        </View>
      )}
    </LeftToRightView>
  );
}

/** The energy curve of a work, which is also its seek bar. */
export function EnergyScrubber({ tone = 'surface', ...props }: EnergyScrubberProps): ReactElement {
  const scrubber = <Scrubber {...props} />;
  return tone === 'overVideo' ? <DarkScheme>{scrubber}</DarkScheme> : scrubber;
}

const styles = StyleSheet.create({
  scrubber: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  track: { flex: 1, height: LANES_HEIGHT },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingStart: INITIALS_WIDTH,
  },
  caption: { flexShrink: 1 },
});
