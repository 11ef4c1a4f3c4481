import { Canvas, Group, Points, rect, vec, type SkPoint } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { computeBarHeights } from '@/loudness/energy-bars';
import type { Measurement } from '@/loudness/measurement';
import { useTheme } from '@/theme/theme-provider';

/** The first direction of a lane is drawn above its axis and the second below. */
const LANES = [
  ['left', 'right'],
  ['front', 'back'],
  ['up', 'down'],
] as const;

const LANE_HEIGHT = 24;
export const LANES_HEIGHT = LANES.length * LANE_HEIGHT;
export const INITIALS_WIDTH = 16;

const BAR_PITCH = 3;
const BAR_WIDTH = 1.75;
const MAX_BAR_HEIGHT = LANE_HEIGHT / 2 - BAR_WIDTH;
/** A line of no length is not drawn, and silence should leave a dotted axis. */
const MIN_BAR_HEIGHT = 0.05;
const UNPLAYED_OPACITY = 0.4;
const VERTICAL_LANE_COLORS = { light: '#6750A4', dark: '#CFBCFF' } as const;

function listBarEnds(energy: Measurement['energy'] | undefined, laneIndex: number, width: number): SkPoint[] {
  const barCount = Math.floor(width / BAR_PITCH);
  const [upper, lower] = LANES[laneIndex].map((direction) =>
    computeBarHeights(energy?.[direction] ?? [], barCount),
  );
  const axisY = (laneIndex + 0.5) * LANE_HEIGHT;
  return upper.flatMap((upperHeight, barIndex) => {
    const x = ((barIndex + 0.5) * width) / barCount;
    return [
      vec(x, axisY - MIN_BAR_HEIGHT - upperHeight * MAX_BAR_HEIGHT),
      vec(x, axisY + MIN_BAR_HEIGHT + lower[barIndex] * MAX_BAR_HEIGHT),
    ];
  });
}

interface EnergyLanesProps {
  /** Without it, each lane is a dotted line. */
  energy: Measurement['energy'] | undefined;
  width: number;
  playheadX: DerivedValue<number>;
}

export function EnergyLanes({ energy, width, playheadX }: EnergyLanesProps): ReactElement {
  const { colors, isDark } = useTheme();
  const playedArea = useDerivedValue(() => rect(0, 0, playheadX.get(), LANES_HEIGHT));
  const laneColors = [colors.primary, colors.warning, VERTICAL_LANE_COLORS[isDark ? 'dark' : 'light']];
  const bars = laneColors.map((color, laneIndex) => (
    <Points
      key={laneIndex}
      mode="lines"
      points={listBarEnds(energy, laneIndex, width)}
      color={color}
      strokeWidth={BAR_WIDTH}
      strokeCap="round"
    />
  ));
  return (
    <Canvas style={{ width, height: LANES_HEIGHT, pointerEvents: 'none' }}>
      <Group opacity={UNPLAYED_OPACITY}>{bars}</Group>
      <Group clip={playedArea}>{bars}</Group>
    </Canvas>
  );
}

export function LaneInitials(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.initials}>
      {LANES.flat().map((direction) => (
        <Text
          key={direction}
          variant="label"
          color="onSurfaceVariant"
          allowFontScaling={false}
          style={styles.initial}
        >
          {t(`energy.initials.${direction}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { width: INITIALS_WIDTH },
  initial: { fontSize: 9, lineHeight: LANE_HEIGHT / 2 },
});
