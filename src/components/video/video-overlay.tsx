import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWorkLabels } from '@/components/library/use-work-labels';
import { ProblemBanner } from '@/components/player/problem-banner';
import { MediaTransportControls } from '@/components/player/transport-controls';
import type { ControlVariant } from '@/components/ui/control-colors';
import { IconButton } from '@/components/ui/icon-button';
import { useGoBack } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Work } from '@/library/work';
import { MEDIA_COLORS, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { VideoTimeline } from './video-timeline';

const FADE_DURATION_MS = 180;
/** Keeps white text at a contrast of 4.5 over a white picture. */
const SCRIM_COLORS = [
  'rgba(0, 0, 0, 0.75)',
  'rgba(0, 0, 0, 0.08)',
  'rgba(0, 0, 0, 0.08)',
  'rgba(0, 0, 0, 0.8)',
] as const;
const SCRIM_LOCATIONS = [0.08, 0.36, 0.52, 0.9] as const;

interface VideoOverlayProps {
  work: Work;
  /** Buttons that sit beside the title in a wide window, and above the curve in a narrow one. */
  tools: ReactNode;
  /** Why there is no picture, if there is none. */
  message: ReactNode;
  variant: ControlVariant;
  /** Called for a tap between the controls. */
  onDismiss(): void;
}

export function VideoOverlay({ work, tools, message, variant, onDismiss }: VideoOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { getArtistLabel } = useWorkLabels();
  const { isWide, isLandscape, gutter } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: Math.max(insets.bottom, SPACING.xs),
    paddingHorizontal: gutter + Math.max(insets.left, insets.right),
  };
  const toolRow = <View style={[styles.tools, !isWide && styles.narrowTools]}>{tools}</View>;

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[styles.overlay, padding]}
    >
      <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={StyleSheet.absoluteFill} />
      <Pressable
        role="button"
        aria-label={t('video.hideControls')}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <View style={[styles.center, isLandscape && styles.centerRow]}>
        {message}
        <MediaTransportControls />
      </View>
      <View style={styles.header}>
        <IconButton icon="back" label={t('common.back')} variant={variant} onPress={goBack} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {work.title}
          </Text>
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.artist}>
            {getArtistLabel(work)}
          </Text>
        </View>
        {isWide && toolRow}
      </View>
      <View style={styles.footer}>
        <ProblemBanner work={work} />
        {!isWide && toolRow}
        <VideoTimeline work={work} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  // The footer is taller than the header, so the middle of the free area lies above that of the screen.
  centerRow: { flexDirection: 'row', gap: SPACING.xl, paddingBottom: 64 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, pointerEvents: 'box-none' },
  titles: { flex: 1, pointerEvents: 'none' },
  title: { color: MEDIA_COLORS.content },
  artist: { color: MEDIA_COLORS.secondaryContent },
  tools: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  narrowTools: { justifyContent: 'flex-end', marginBottom: SPACING.lg },
  footer: { pointerEvents: 'box-none' },
});
