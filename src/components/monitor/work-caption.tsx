import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LeftToRightView } from '@/components/ui/layout-direction';
import { Text } from '@/components/ui/text';
import { useAnimationFrames } from '@/components/ui/use-animation-frames';
import { useFormatters } from '@/i18n/use-formatters';
import { useRuntime } from '@/runtime/runtime-context';

function ElapsedTime({ durationMs }: { durationMs: number }): ReactElement {
  const { playback } = useRuntime();
  const { formatDuration } = useFormatters();
  const [seconds, setSeconds] = useState(0);
  useAnimationFrames(() => setSeconds(Math.floor(playback.getPositionMs() / 1000)));
  return (
    <LeftToRightView>
      <Text variant="meta" color="onSurfaceVariant" isTabular maxFontSizeMultiplier={1.3}>
        {`${formatDuration(seconds * 1000)} / ${formatDuration(durationMs)}`}
      </Text>
    </LeftToRightView>
  );
}

/** The current work's title and time. */
export function WorkCaption({ isLarge }: { isLarge?: boolean }): ReactElement {
  const title = useStore(useRuntime().playback.store, (state) => state.work?.title);
  const durationMs = useStore(useRuntime().playback.store, (state) => state.work?.durationMs);
  return (
    <View style={styles.caption}>
      <Text
        role="heading"
        variant={isLarge ? 'headline' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {durationMs !== undefined && <ElapsedTime durationMs={durationMs} />}
    </View>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1, alignItems: 'flex-start' } });
