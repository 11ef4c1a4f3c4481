import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LeftToRightView } from '@/components/ui/layout-direction';
import { PressableSurface } from '@/components/ui/pressable-surface';
import { Text } from '@/components/ui/text';
import type { AudioSource } from '@/formats/audio-program';
import { getSourceColor, ROOM_COLORS } from '@/monitor/palette';
import type { SourceReading } from '@/monitor/source-reading';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { SoloMuteButtons } from './solo-mute-buttons';
import { useReadingFormats } from './use-reading-formats';

interface SourceRowProps {
  source: AudioSource;
  index: number;
  reading: SourceReading;
  /** From 0 to 1, by source index. */
  levels: SharedValue<number[]>;
}

export function SourceRow({ source, index, reading, levels }: SourceRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { monitor } = useRuntime();
  const { formatAzimuth, formatElevation, formatDistance, formatLevel } = useReadingFormats();
  const isSelected = useStore(monitor.store, (state) => state.selectedIndex === index);
  const isSilenced = useStore(monitor.store, (state) => state.silencedIndices.has(index));
  const meterStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: levels.get()[index] ?? 0 }] }));
  const color = isSilenced ? ROOM_COLORS.muted : getSourceColor(source, index);
  const position =
    source.kind === 'lfe'
      ? t('monitor.noDirection')
      : [
          formatAzimuth(reading.azimuthDegrees),
          formatElevation(reading.elevationDegrees),
          formatDistance(reading.distanceMeters),
        ].join(' · ');

  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.surfaceContainerHigh }]}>
      <PressableSurface
        onPress={() => monitor.selectSource(isSelected ? null : index)}
        style={styles.summary}
      >
        <View
          style={[
            styles.swatch,
            source.kind !== 'object' && styles.speakerSwatch,
            { backgroundColor: color },
          ]}
        />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text
              variant="subtitle"
              color={isSilenced ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={1}
              style={styles.name}
            >
              {source.name}
            </Text>
            <Text variant="meta" color="onSurfaceVariant" isTabular>
              {formatLevel(reading.levelDb)}
            </Text>
          </View>
          <LeftToRightView style={[styles.track, { backgroundColor: colors.surfaceContainerHighest }]}>
            {/* The room's pale colours are too faint on a light track. */}
            <Animated.View
              style={[
                styles.meter,
                { backgroundColor: isDark || isSilenced ? color : colors.primary },
                meterStyle,
              ]}
            />
          </LeftToRightView>
          <Text variant="meta" color="onSurfaceVariant" isTabular>
            {position}
          </Text>
        </View>
      </PressableSurface>
      <SoloMuteButtons index={index} name={source.name} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
    borderRadius: RADII.artwork,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  swatch: { width: 14, height: 14, borderRadius: RADII.full },
  speakerSwatch: { borderRadius: RADII.xs },
  texts: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.sm },
  name: { flexShrink: 1 },
  track: { height: 4, borderRadius: 2, overflow: 'hidden' },
  meter: { flex: 1, transformOrigin: 'left' },
});
