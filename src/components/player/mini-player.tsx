import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { useWorkLabels } from '../library/use-work-labels';
import { WorkArtwork } from '../library/work-artwork';
import { IconButton } from '../ui/icon-button';
import { LeftToRightView } from '../ui/layout-direction';
import { PressableSurface } from '../ui/pressable-surface';
import { Text } from '../ui/text';
import { SkipButton } from './transport-controls';
import { usePlayback } from './use-playback';
import { usePlaybackProblem } from './use-playback-problem';

export const MINI_PLAYER_HEIGHT = 64;
const PROGRESS_INTERVAL_MS = 500;

function PositionLine({ work }: { work: Work }): ReactElement {
  const { colors } = useTheme();
  const { playback } = useRuntime();
  const isPlaying = usePlayback((state) => state.isPlaying);
  const progress = useSharedValue(0);

  useEffect(() => {
    const updateProgress = (): void => progress.set(playback.getPositionMs() / work.durationMs);
    updateProgress();
    if (!isPlaying) return playback.subscribeToSeeks(updateProgress);
    const timer = setInterval(updateProgress, PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, playback, progress, work]);

  const lineStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));
  return (
    <LeftToRightView style={styles.lineTrack}>
      <Animated.View style={[styles.line, { backgroundColor: colors.primary }, lineStyle]} />
    </LeftToRightView>
  );
}

export function MiniPlayer({ onPress }: { onPress(): void }): ReactElement | null {
  const { t } = useTranslation();
  const { colors, shadow } = useTheme();
  const { playback } = useRuntime();
  const { getArtistLabel } = useWorkLabels();
  const work = usePlayback((state) => state.work);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const problem = usePlaybackProblem();
  if (!work) return null;

  return (
    <View
      testID="mini-player"
      style={[styles.card, { backgroundColor: colors.surfaceContainerHighest, boxShadow: shadow }]}
    >
      <PressableSurface
        aria-label={t('player.open', { title: work.title })}
        onPress={onPress}
        style={styles.summary}
      >
        <WorkArtwork work={work} style={styles.artwork} />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {work.title}
          </Text>
          <Text
            variant="meta"
            color={problem?.kind === 'error' ? 'error' : 'onSurfaceVariant'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {problem?.text ?? getArtistLabel(work)}
          </Text>
        </View>
      </PressableSurface>
      <LeftToRightView style={styles.controls}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          iconSize={28}
          onPress={playback.togglePlay}
        />
        <SkipButton direction="next" iconSize={28} />
      </LeftToRightView>
      <PositionLine work={work} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 560,
    height: MINI_PLAYER_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingEnd: SPACING.sm,
    borderRadius: RADII.card,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingStart: SPACING.sm },
  artwork: { width: 48, height: 48, borderRadius: 14 },
  texts: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  lineTrack: { position: 'absolute', left: RADII.card, right: RADII.card, bottom: 0, pointerEvents: 'none' },
  line: { height: 2, borderRadius: RADII.full },
});
