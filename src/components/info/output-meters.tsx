import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Tile } from '@/components/ui/group';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { useFormatters } from '@/i18n/use-formatters';
import { convertToMeterFraction, METER_FLOOR_DB } from '@/loudness/meter-ballistics';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { useMeters, type Meters } from './use-meters';
import { usePolledNumber } from './use-polled-number';

const CHANNEL_DIRECTIONS = ['left', 'right'] as const;
const HOLD_MARK_WIDTH = 2;
const INITIAL_WIDTH = 14;
const READOUT_WIDTH = 36;

function OutputMeter({ meters, channelIndex }: { meters: Meters; channelIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const { fontScale } = useWindowLayout();
  const [width, onLayout] = useMeasuredWidth();
  const { states, getStates } = meters;
  const heldPeakDb = usePolledNumber(() => {
    const holdDb = getStates()[channelIndex]?.holdDb ?? METER_FLOOR_DB;
    return holdDb > METER_FLOOR_DB ? holdDb : null;
  });

  const levelStyle = useAnimatedStyle(() => {
    const fraction = convertToMeterFraction(states.get()[channelIndex]?.levelDb ?? METER_FLOOR_DB);
    return { opacity: width > 0 ? 1 : 0, transform: [{ translateX: width * (fraction - 1) }] };
  });
  const holdStyle = useAnimatedStyle(() => {
    const fraction = convertToMeterFraction(states.get()[channelIndex]?.holdDb ?? METER_FLOOR_DB);
    return { transform: [{ translateX: width * fraction - HOLD_MARK_WIDTH }] };
  });

  return (
    <View accessible testID={`output-meter-${CHANNEL_DIRECTIONS[channelIndex]}`} style={styles.meter}>
      <Text variant="meta" color="onSurfaceVariant" style={{ minWidth: INITIAL_WIDTH * fontScale }}>
        {t(`energy.initials.${CHANNEL_DIRECTIONS[channelIndex]}`)}
      </Text>
      <View onLayout={onLayout} style={[styles.track, { backgroundColor: colors.surfaceContainerHighest }]}>
        <Animated.View style={[styles.level, { backgroundColor: colors.primary }, levelStyle]} />
        <Animated.View style={[styles.holdMark, { backgroundColor: colors.warning }, holdStyle]} />
      </View>
      <Text
        variant="meta"
        color="onSurfaceVariant"
        isTabular
        style={[styles.readout, { minWidth: READOUT_WIDTH * fontScale }]}
      >
        {formatNumber(heldPeakDb, { fractionDigits: 1, isSigned: true })}
      </Text>
    </View>
  );
}

/** The sample peak of each output channel from -60 to 0 dBFS, with its held maximum as a mark and a figure. */
export function OutputMeters(): ReactElement {
  const { spatialRenderer } = useRuntime().services;
  const meters = useMeters(() => spatialRenderer.getSnapshot().outputPeaks);
  return (
    <Tile>
      <LeftToRightView style={styles.meters}>
        {CHANNEL_DIRECTIONS.map((direction, channelIndex) => (
          <OutputMeter key={direction} meters={meters} channelIndex={channelIndex} />
        ))}
      </LeftToRightView>
    </Tile>
  );
}

const styles = StyleSheet.create({
  meters: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, height: 10, borderRadius: RADII.full, overflow: 'hidden' },
  level: { flex: 1, borderRadius: RADII.full },
  holdMark: { position: 'absolute', top: 0, bottom: 0, width: HOLD_MARK_WIDTH },
  readout: { textAlign: 'right' },
});
