import { Canvas, Circle, Line, LinearGradient, Path, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tile } from '@/components/ui/group';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { useFormatters } from '@/i18n/use-formatters';
import type { Measurement } from '@/loudness/measurement';
import { computePlotScale } from '@/loudness/plot-scale';
import { applyOpacity } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

const GRID_STEP = 32;
/** Half a line of an axis label, which is centred on its grid line. */
const VERTICAL_PADDING = 8;
const AXIS_WIDTH = 32;
const MARKER_RADIUS = 4;
/** In a shorter work, a time rounded to seconds is too far from the middle of the axis. */
const MIN_MIDDLE_LABEL_DURATION_MS = 10_000;

interface ShortTermPlotProps {
  measurement: Measurement;
  durationMs: number;
}

/** Short-term loudness over time, with a mark on the time axis at the highest peak. */
export function ShortTermPlot({
  measurement: { shortTermLufs, highestPeak },
  durationMs,
}: ShortTermPlotProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useFormatters();
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const { ticksLufs, depths } = computePlotScale(shortTermLufs);
  const plotHeight = (ticksLufs.length - 1) * GRID_STEP;
  const bottom = VERTICAL_PADDING + plotHeight;
  const curve = `M${depths.map((depth, index) => `${(index * width) / (depths.length - 1)} ${VERTICAL_PADDING + depth * plotHeight}`).join('L')}`;
  const peakX =
    highestPeak &&
    MARKER_RADIUS + ((width - 2 * MARKER_RADIUS) * highestPeak.timeMs) / Math.max(1, durationMs);

  return (
    <Tile accessible role="img" aria-label={t('delivery.shortTerm')}>
      <LeftToRightView style={styles.row}>
        <View style={styles.axis}>
          {ticksLufs.map((lufs) => (
            <Text key={lufs} variant="meta" color="onSurfaceVariant" isTabular allowFontScaling={false}>
              {formatNumber(lufs)}
            </Text>
          ))}
        </View>
        <View onLayout={onLayout} style={[styles.plot, { height: bottom + VERTICAL_PADDING }]}>
          {width > 0 && (
            <Canvas style={{ width, height: bottom + VERTICAL_PADDING, pointerEvents: 'none' }}>
              {ticksLufs.map((lufs, index) => {
                const y = VERTICAL_PADDING + index * GRID_STEP;
                return (
                  <Line
                    key={lufs}
                    p1={vec(0, y)}
                    p2={vec(width, y)}
                    color={colors.outlineVariant}
                    strokeWidth={0.5}
                  />
                );
              })}
              <Path path={`${curve}V${bottom}H0Z`}>
                <LinearGradient
                  start={vec(0, 0)}
                  end={vec(0, bottom)}
                  colors={[applyOpacity(colors.primary, 0.4), applyOpacity(colors.primary, 0.02)]}
                />
              </Path>
              <Path path={curve} style="stroke" strokeWidth={2} strokeJoin="round" color={colors.primary} />
              {peakX !== null && (
                <>
                  <Line
                    p1={vec(peakX, VERTICAL_PADDING)}
                    p2={vec(peakX, bottom)}
                    color={colors.warning}
                    strokeWidth={1}
                  />
                  <Circle cx={peakX} cy={VERTICAL_PADDING} r={MARKER_RADIUS} color={colors.warning} />
                </>
              )}
            </Canvas>
          )}
        </View>
      </LeftToRightView>
      <LeftToRightView style={styles.times}>
        {(durationMs < MIN_MIDDLE_LABEL_DURATION_MS ? [0, 1] : [0, 0.5, 1]).map((fraction) => (
          <Text key={fraction} variant="meta" color="onSurfaceVariant" isTabular>
            {formatDuration(fraction * durationMs)}
          </Text>
        ))}
      </LeftToRightView>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: SPACING.xs },
  axis: { width: AXIS_WIDTH, justifyContent: 'space-between' },
  plot: { flex: 1 },
  times: { flexDirection: 'row', justifyContent: 'space-between', paddingStart: AXIS_WIDTH },
});
