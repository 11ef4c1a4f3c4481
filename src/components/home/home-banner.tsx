import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useWorkIds } from '@/components/library/use-library-query';
import { useWork } from '@/components/library/use-work';
import { WorkArtwork } from '@/components/library/work-artwork';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { applyOpacity } from '@/theme/color-schemes';
import { useTheme } from '@/theme/theme-provider';
import { MEDIA_COLORS, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { BannerDetails } from './banner-details';
import { useHeaderHeight } from './home-header';
import { usePageGutter } from './use-page-gutter';

const HEIGHT = { windowFraction: 0.42, minimum: 280, maximum: 380 };
/** How far above the text the artwork starts to fade into the page. */
const FADE_HEIGHT = 96;

/** The loaded work, or else the last one played, or else the newest. */
function useBannerWork(): Work | null {
  const currentId = useStore(useRuntime().playback.store, (state) => state.work?.id);
  const [lastPlayedId] = useWorkIds({ row: 'recentlyPlayed', limit: 1 });
  const [newestId] = useWorkIds({ row: 'recentlyAdded', limit: 1 });
  return useWork(currentId ?? lastPlayedId ?? newestId ?? null);
}

export function HomeBanner(): ReactElement | null {
  const { colors, isDark } = useTheme();
  const { height } = useWindowLayout();
  const { top } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const paddingHorizontal = usePageGutter();
  const work = useBannerWork();
  if (!work) return null;

  const minHeight = top + Math.min(HEIGHT.maximum, Math.max(HEIGHT.minimum, HEIGHT.windowFraction * height));
  const shade = (opacity: number): string => applyOpacity(MEDIA_COLORS.background, opacity);
  const fade = (opacity: number): string => applyOpacity(colors.surface, opacity);
  // Generated art is dark, but a cover can be white.
  const hasCover = work.artworkPath !== null;
  const shadeOpacity = hasCover ? 0.62 : 0.3;
  const fadeOpacity = isDark && !hasCover ? 0.5 : 0.8;

  return (
    <View style={[styles.banner, { minHeight, paddingTop: headerHeight + SPACING.xl }]}>
      <WorkArtwork work={work} size="large" style={styles.artwork} />
      <LinearGradient
        colors={[shade(shadeOpacity), shade(0.8 * shadeOpacity), shade(0)]}
        locations={[0, 0.6, 1]}
        style={[styles.shade, { height: headerHeight + FADE_HEIGHT / 2 }]}
      />
      <View style={[styles.details, { paddingHorizontal }]}>
        <LinearGradient
          colors={[fade(0), fade(0.12 * fadeOpacity), fade(0.5 * fadeOpacity), fade(fadeOpacity)]}
          style={styles.fadeAbove}
        />
        <LinearGradient
          colors={[fade(fadeOpacity), fade(0.5 + fadeOpacity / 2), fade(1), fade(1)]}
          style={StyleSheet.absoluteFill}
        />
        <BannerDetails work={work} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end' },
  // It ends short of the edge, where rounding to pixels would let a line of it show below the fade.
  artwork: { position: 'absolute', top: 0, left: 0, right: 0, bottom: SPACING.sm },
  shade: { position: 'absolute', top: 0, left: 0, right: 0 },
  details: { paddingBottom: SPACING.md },
  fadeAbove: { position: 'absolute', top: -FADE_HEIGHT, height: FADE_HEIGHT, left: 0, right: 0 },
});
