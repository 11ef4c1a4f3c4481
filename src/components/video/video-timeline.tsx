import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaybackScrubber } from '@/components/player/playback-scrubber';
import { VolumeControl } from '@/components/player/volume-control';
import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';
import { useAnimationFrames } from '@/components/ui/use-animation-frames';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { MEDIA_COLORS, SPACING } from '@/theme/tokens';

function TimeLabel({ durationMs }: { durationMs: number }): ReactElement {
  const { formatDuration } = useFormatters();
  const { playback } = useRuntime();
  const [position, setPosition] = useState(() => formatDuration(playback.getPositionMs()));
  useAnimationFrames(() => setPosition(formatDuration(playback.getPositionMs())));
  return (
    <Text variant="subtitle" isTabular maxFontSizeMultiplier={1.4} style={styles.time}>
      {`${position} / ${formatDuration(durationMs)}`}
    </Text>
  );
}

/** The energy curve, the time and the volume. */
export function VideoTimeline({ work }: { work: Work }): ReactElement {
  return (
    <View>
      <PlaybackScrubber work={work} tone="overVideo" hasTimeLabels={false} />
      <LeftToRightView style={styles.row}>
        <TimeLabel durationMs={work.durationMs} />
        <VolumeControl isOverMedia style={styles.volume} />
      </LeftToRightView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.lg },
  time: { color: MEDIA_COLORS.content },
  volume: { width: 168, flexShrink: 1 },
});
