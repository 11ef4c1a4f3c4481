import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { AudioSource } from '@/formats/audio-program';
import { getSourceColor, ROOM_COLORS } from '@/monitor/palette';
import { readSource } from '@/monitor/source-reading';
import { useRuntime } from '@/runtime/runtime-context';
import { RADII, SPACING } from '@/theme/tokens';

import { SoloMuteButtons } from './solo-mute-buttons';
import { useReadingFormats } from './use-reading-formats';
import { useSourceValues } from './use-source-values';

const REFRESH_INTERVAL_MS = 200;

interface SourceCardProps {
  source: AudioSource;
  index: number;
  isVisible: boolean;
}

/** The tapped source's name, position and level. */
export function SourceCard({ source, index, isVisible }: SourceCardProps): ReactElement {
  const { t } = useTranslation();
  const { monitor } = useRuntime();
  const formats = useReadingFormats();
  const reading = readSource(useSourceValues(REFRESH_INTERVAL_MS, isVisible), index);
  const positionFigures =
    source.kind === 'lfe'
      ? [{ label: t('monitor.azimuth'), value: t('monitor.noDirection') }]
      : [
          { label: t('monitor.azimuth'), value: formats.formatAzimuth(reading.azimuthDegrees) },
          { label: t('monitor.elevation'), value: formats.formatElevation(reading.elevationDegrees) },
          { label: t('monitor.distance'), value: formats.formatDistance(reading.distanceMeters) },
        ];
  const figures = [
    ...positionFigures,
    { label: t('monitor.level'), value: formats.formatLevel(reading.levelDb) },
  ];

  return (
    <View testID="source-card" style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.swatch, { backgroundColor: getSourceColor(source, index) }]} />
        <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.fill}>
          {source.name}
        </Text>
        <SoloMuteButtons index={index} name={source.name} />
        <IconButton
          icon="close"
          iconSize={18}
          label={t('common.close')}
          onPress={() => monitor.selectSource(null)}
        />
      </View>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.fill}>
            <Text
              variant="meta"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.caption}
            >
              {label}
            </Text>
            <Text
              variant="meta"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.figure}
            >
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 400,
    paddingStart: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: ROOM_COLORS.card,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  swatch: { width: 10, height: 10, marginEnd: SPACING.sm, borderRadius: RADII.full },
  fill: { flex: 1 },
  figures: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
    paddingEnd: SPACING.xs,
    pointerEvents: 'none',
  },
  caption: { fontSize: 11 },
  figure: { fontWeight: '700' },
});
