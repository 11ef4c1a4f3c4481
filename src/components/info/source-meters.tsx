import { Canvas, Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Group, Tile } from '@/components/ui/group';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import type { AudioSource } from '@/formats/audio-program';
import { convertToMeterFraction } from '@/loudness/meter-ballistics';
import { useRuntime } from '@/runtime/runtime-context';
import { SOURCE_STRIDE } from '@/services/spatial-renderer';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { useMeters } from './use-meters';

/** Every track of an ADM master. A package may have any number of objects. */
const MAX_METER_COUNT = 128;
const MIN_COLUMN_WIDTH = 24;
const BAR_WIDTH = 10;
const HOLD_MARK_HEIGHT = 2;
const LABEL_HEIGHT = 24;

interface MeterGrid {
  /** The lower end of each bar. */
  origins: { x: number; y: number }[];
  barHeight: number;
  columnWidth: number;
  height: number;
}

function computeGrid(meterCount: number, width: number): MeterGrid {
  const rowCount = Math.ceil(meterCount / Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));
  const columnCount = Math.ceil(meterCount / rowCount);
  const columnWidth = width / columnCount;
  const barHeight = rowCount > 2 ? 28 : 56;
  const origins = Array.from({ length: meterCount }, (_, index) => ({
    x: ((index % columnCount) + 0.5) * columnWidth,
    y: Math.floor(index / columnCount) * (barHeight + LABEL_HEIGHT) + barHeight,
  }));
  return { origins, barHeight, columnWidth, height: rowCount * (barHeight + LABEL_HEIGHT) };
}

function MeterBars({ grid, width }: { grid: MeterGrid; width: number }): ReactElement {
  const { colors } = useTheme();
  const { spatialRenderer } = useRuntime().services;
  const { origins, barHeight, height } = grid;
  const { states } = useMeters(() => {
    const { sources } = spatialRenderer.getSnapshot();
    return origins.map((_, index) => sources[(index + 1) * SOURCE_STRIDE - 1] ?? 0);
  });

  const trackEnds = origins.flatMap(({ x, y }) => [
    { x, y },
    { x, y: y - barHeight },
  ]);
  const levelEnds = useDerivedValue(() =>
    origins.flatMap(({ x, y }, index) => {
      const state = states.get()[index];
      return [
        { x, y },
        { x, y: y - (state ? barHeight * convertToMeterFraction(state.levelDb) : 0) },
      ];
    }),
  );
  const holdEnds = useDerivedValue(() =>
    origins.flatMap(({ x, y }, index) => {
      const state = states.get()[index];
      const top = y - (state ? barHeight * convertToMeterFraction(state.holdDb) : 0);
      return [
        { x, y: Math.min(y, top + HOLD_MARK_HEIGHT) },
        { x, y: top },
      ];
    }),
  );

  return (
    <Canvas style={{ width, height, pointerEvents: 'none' }}>
      <Points
        mode="lines"
        points={trackEnds}
        strokeWidth={BAR_WIDTH}
        color={colors.surfaceContainerHighest}
      />
      <Points mode="lines" points={levelEnds} strokeWidth={BAR_WIDTH} color={colors.primary} />
      <Points mode="lines" points={holdEnds} strokeWidth={BAR_WIDTH} color={colors.warning} />
    </Canvas>
  );
}

/** The level of each channel and object before rendering. Channels show their label, and objects their number. */
export function SourceMeters({ sources }: { sources: readonly AudioSource[] }): ReactElement {
  const { t } = useTranslation();
  const [width, onLayout] = useMeasuredWidth();
  const shownSources = sources.slice(0, MAX_METER_COUNT);
  const grid = computeGrid(shownSources.length, width);
  const footer =
    sources.length > MAX_METER_COUNT ? t('info.sourceLimit', { last: MAX_METER_COUNT }) : undefined;

  return (
    <Group title={t('info.sourceLevels')} footer={footer}>
      <Tile accessible role="img" aria-label={t('info.sourceLevels')} style={styles.tile}>
        <LeftToRightView onLayout={onLayout}>
          {width > 0 && <MeterBars grid={grid} width={width} />}
          {width > 0 &&
            shownSources.map(({ kind, name }, index) => {
              const { x, y } = grid.origins[index];
              return (
                <Text
                  key={index}
                  variant="meta"
                  color="onSurfaceVariant"
                  isCentered
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={[styles.label, { top: y, left: x - grid.columnWidth / 2, width: grid.columnWidth }]}
                >
                  {kind === 'object' ? index + 1 : name}
                </Text>
              );
            })}
        </LeftToRightView>
      </Tile>
    </Group>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
  label: { position: 'absolute', marginTop: 2, fontSize: 10 },
});
