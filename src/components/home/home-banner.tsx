import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useWorkIds } from '@/components/library/use-library-query';
import { useWork } from '@/components/library/use-work';
import { useWorkTint } from '@/components/library/use-work-tint';
import { WorkArtwork } from '@/components/library/work-artwork';
import { useDirection } from '@/components/ui/layout-direction';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';
import { applyOpacity } from '@/theme/color-schemes';
import { DarkScheme, useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { BannerDetails } from './banner-details';
import { useHeaderHeight } from './home-header';
import { usePageGutter } from './use-page-gutter';

const HEIGHT = { windowFraction: 0.42, minimum: 280, maximum: 380 };
/** How far above the text the artwork starts to fade into the page. */
const FADE_HEIGHT = 88;
const HEADER_SCRIM_OPACITY = 0.3;
/** Generated art is dark enough for text, but a work's own cover can be white. */
const COVER_OPACITY = 0.4;

/** The loaded work, or else the last one played, or else the newest. */
function useBannerWork(): Work | null {
  const currentId = useStore(useRuntime().playback.store, (state) => state.work?.id);
  const [lastPlayedId] = useWorkIds({ row: 'recentlyPlayed', limit: 1 });
  const [newestId] = useWorkIds({ row: 'recentlyAdded', limit: 1 });
  return useWork(currentId ?? lastPlayedId ?? newestId ?? null);
}

/** In a wide window the artwork keeps to the end side, where it is not enlarged as much nor behind the text. */
function BannerArtwork({ work }: { work: Work }): ReactElement {
  const { isWide } = useWindowLayout();
  const startX = useDirection() === 'rtl' ? 1 : 0;
  const tint = useWorkTint(work);
  return (
    <View style={[styles.artworkFrame, { backgroundColor: tint }]}>
      <WorkArtwork
        work={work}
        size="large"
        style={[
          isWide ? styles.endArtwork : styles.fullArtwork,
          work.artworkPath !== null && { opacity: COVER_OPACITY },
        ]}
      />
      {isWide && (
        <LinearGradient
          colors={[tint, applyOpacity(tint, 0.8), applyOpacity(tint, 0.25), applyOpacity(tint, 0)]}
          locations={[0.36, 0.42, 0.54, 0.64]}
          start={{ x: startX, y: 0 }}
          end={{ x: 1 - startX, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function BannerContent({ work }: { work: Work }): ReactElement {
  const { colors } = useTheme();
  const { isWide } = useWindowLayout();
  const headerHeight = useHeaderHeight();
  const gutter = usePageGutter();
  const getScrimColor = (opacity: number): string => applyOpacity(colors.surface, opacity);
  const textOpacity = isWide ? 0.45 : 0.6;

  return (
    <>
      <BannerArtwork work={work} />
      <LinearGradient
        colors={[
          getScrimColor(HEADER_SCRIM_OPACITY),
          getScrimColor(0.85 * HEADER_SCRIM_OPACITY),
          getScrimColor(0),
        ]}
        locations={[0, 0.6, 1]}
        style={[styles.headerScrim, { height: headerHeight + SPACING.xxl }]}
      />
      <View style={[styles.details, gutter, { marginTop: headerHeight + SPACING.xl }]}>
        <LinearGradient
          colors={[
            getScrimColor(0),
            getScrimColor(0.12 * textOpacity),
            getScrimColor(0.5 * textOpacity),
            getScrimColor(textOpacity),
          ]}
          style={styles.fadeAbove}
        />
        <LinearGradient
          colors={[getScrimColor(textOpacity), getScrimColor(0.5 + textOpacity / 2), getScrimColor(1)]}
          locations={[0, 0.4, 0.94]}
          style={StyleSheet.absoluteFill}
        />
        <BannerDetails work={work} />
      </View>
    </>
  );
}

/** It fades into a dark page. On a light page it ends in round corners, since a fade to white turns it grey. */
export function HomeBanner(): ReactElement | null {
  const { isDark } = useTheme();
  const { height } = useWindowLayout();
  const { top } = useSafeAreaInsets();
  const work = useBannerWork();
  if (!work) return null;

  const minHeight = top + Math.min(HEIGHT.maximum, Math.max(HEIGHT.minimum, HEIGHT.windowFraction * height));
  return (
    <View style={[styles.banner, !isDark && styles.rounded, { minHeight }]}>
      <DarkScheme>
        <BannerContent work={work} />
      </DarkScheme>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', overflow: 'hidden' },
  rounded: { borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  // It ends short of the edge, where rounding to pixels would let a line of it show below the fade.
  artworkFrame: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: SPACING.xs,
    alignItems: 'flex-end',
  },
  fullArtwork: { flex: 1, width: '100%' },
  endArtwork: { flex: 1, width: '64%' },
  headerScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  details: { paddingBottom: SPACING.lg },
  fadeAbove: { position: 'absolute', top: -FADE_HEIGHT, height: FADE_HEIGHT, left: 0, right: 0 },
});
