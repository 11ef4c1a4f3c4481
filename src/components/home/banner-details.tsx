import { useIsFocused, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsCurrentWork, useWorkProgress } from '@/components/library/use-work';
import { joinFacts, useWorkLabels } from '@/components/library/use-work-labels';
import { Button } from '@/components/ui/button';
import { LeftToRightView, useDirection } from '@/components/ui/layout-direction';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnimationFrames } from '@/components/ui/use-animation-frames';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

/** The library stores a position only now and then, so a playing work's is read from the player. */
function usePositionMs(workId: string, isPlaying: boolean): number {
  const { playback } = useRuntime();
  const isFocused = useIsFocused();
  const { resumePositionMs } = useWorkProgress(workId);
  const [playedSeconds, setPlayedSeconds] = useState(0);
  useAnimationFrames(
    () => setPlayedSeconds(Math.floor(playback.getPositionMs() / 1000)),
    isPlaying && isFocused,
  );
  return isPlaying ? 1000 * playedSeconds : resumePositionMs;
}

export function BannerDetails({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getArtistLabel, getFormatLabel } = useWorkLabels();
  const { playback } = useRuntime();
  const router = useRouter();
  const isLeftToRight = useDirection() === 'ltr';
  const isCurrent = useIsCurrentWork(work.id);
  const isPlaying = useStore(playback.store, (state) => state.isPlaying) && isCurrent;
  const positionMs = usePositionMs(work.id, isPlaying);
  const isStarted = positionMs > 0;

  function getStatusLabel(): string {
    if (isPlaying) return t('home.nowPlaying');
    if (isStarted) return t('home.continue');
    return t(work.lastPlayedAt === null ? 'library.rows.recentlyAdded' : 'library.rows.recentlyPlayed');
  }

  function playAndOpen(path: '/player' | '/monitor'): void {
    if (isCurrent) playback.play();
    else playback.playWorks([work.id], 0);
    router.navigate(path);
  }

  const time = formatDuration(Math.max(0, work.durationMs - positionMs));
  return (
    <View style={styles.details}>
      <Text variant="meta" numberOfLines={2} style={[styles.overline, isLeftToRight && styles.tracked]}>
        {joinFacts(getStatusLabel(), getFormatLabel(work))}
      </Text>
      <Text variant="headline" numberOfLines={2}>
        {work.title}
      </Text>
      <Text variant="meta" color="onSurfaceVariant" isTabular numberOfLines={2}>
        {joinFacts(getArtistLabel(work), isStarted ? t('home.timeLeft', { time }) : time)}
      </Text>
      {(isStarted || isPlaying) && (
        <LeftToRightView style={styles.progress}>
          <ProgressBar label={t('home.progress')} progress={positionMs / work.durationMs} />
        </LeftToRightView>
      )}
      <View style={styles.actions}>
        <Button
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'library.pause' : isStarted ? 'home.continue' : 'library.play')}
          onPress={() => (isPlaying ? playback.pause() : playAndOpen('/player'))}
        />
        {work.kind !== 'plain' && (
          <Button
            variant="tonal"
            icon="monitor"
            label={t('home.monitor')}
            onPress={() => playAndOpen('/monitor')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { maxWidth: 400, gap: SPACING.xs },
  overline: { textTransform: 'uppercase', fontWeight: '600' },
  // Letter spacing would break the joins of Arabic script.
  tracked: { letterSpacing: 1 },
  progress: { marginTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
