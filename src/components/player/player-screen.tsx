import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Work } from '@/library/work';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { InfoPanel } from '../info/info-panel';
import { useWorkTint } from '../library/use-work-tint';
import { Dock } from '../navigation/dock-layout';
import { Button } from '../ui/button';
import { ScrollScreen, useColumnPadding, useGoBack } from '../ui/screen';
import { StateMessage } from '../ui/state-message';
import { useSwipeDown } from '../ui/use-swipe-down';
import { MINI_PLAYER_HEIGHT } from './mini-player';
import { PlayerControls } from './player-controls';
import { PLAYER_TABS, PlayerHeader, type PlayerTab } from './player-header';
import { PlayerVisual } from './player-visual';
import { usePlayback } from './use-playback';

const MAX_CONTROLS_WIDTH = 440;

interface LayoutProps {
  work: Work;
  tab: PlayerTab;
  header: ReactElement;
  visual: ReactElement;
  onShowArtwork(): void;
}

function PortraitLayout({ work, tab, header, visual, onShowArtwork }: LayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const columnPadding = useColumnPadding();
  const isInfoShown = tab === 'info';
  const paddingBottom = bottom + SPACING.sm;
  return (
    <>
      <View style={[styles.fill, columnPadding, { paddingTop: top }]}>
        {header}
        {isInfoShown ? (
          <InfoPanel work={work} bottomInset={paddingBottom + MINI_PLAYER_HEIGHT + SPACING.lg} />
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.stack, { paddingBottom }]}>
            {visual}
            <View style={styles.portraitControls}>
              <PlayerControls work={work} />
            </View>
          </ScrollView>
        )}
      </View>
      {isInfoShown && <Dock hasNavigationBar={false} onOpenPlayer={onShowArtwork} />}
    </>
  );
}

function LandscapeLayout({ work, tab, header, visual }: LayoutProps): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const paddingHorizontal = Math.max(left, right, useWindowLayout().gutter);
  const paddingBottom = Math.max(bottom, SPACING.lg);
  return (
    <View style={[styles.columns, { paddingTop: top, paddingHorizontal }]}>
      <View style={[styles.fill, tab !== 'info' && { paddingBottom }]}>
        {header}
        {tab === 'info' ? <InfoPanel work={work} bottomInset={paddingBottom} /> : visual}
      </View>
      <View style={styles.landscapeControls}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.centered, { paddingBottom: bottom }]}
        >
          <PlayerControls work={work} />
        </ScrollView>
      </View>
    </View>
  );
}

function NowPlaying({ work }: { work: Work }): ReactElement {
  const { colors } = useTheme();
  const router = useRouter();
  const goBack = useGoBack();
  const requestedTab = useLocalSearchParams().tab;
  const tab = PLAYER_TABS.find((name) => name === requestedTab) ?? 'artwork';
  const tint = useWorkTint(work);
  const { gesture: headerGesture, offset: headerOffset } = useSwipeDown(goBack);
  const { gesture: artworkGesture, offset: artworkOffset } = useSwipeDown(goBack);
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: headerOffset.get() + artworkOffset.get() }],
  }));
  const Layout = useWindowLayout().isLandscape ? LandscapeLayout : PortraitLayout;
  const showTab = (name: PlayerTab): void => router.setParams({ tab: name });

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <Animated.View style={[styles.fill, swipeStyle]}>
        <LinearGradient colors={[tint, colors.surface]} locations={[0, 0.6]} style={styles.tint} />
        <Layout
          work={work}
          tab={tab}
          header={<PlayerHeader work={work} tab={tab} onTabChange={showTab} swipeGesture={headerGesture} />}
          visual={<PlayerVisual work={work} tab={tab} swipeGesture={artworkGesture} />}
          onShowArtwork={() => showTab('artwork')}
        />
      </Animated.View>
    </View>
  );
}

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const work = usePlayback((state) => state.work);
  if (work) return <NowPlaying work={work} />;
  return (
    <ScrollScreen title="">
      <StateMessage icon="music" title={t('player.emptyTitle')} message={t('player.emptyMessage')}>
        <Button label={t('player.goHome')} onPress={() => router.dismissTo('/')} />
      </StateMessage>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  tint: { position: 'absolute', inset: 0 },
  stack: { flexGrow: 1, gap: SPACING.md },
  portraitControls: { paddingHorizontal: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  landscapeControls: { flex: 1, maxWidth: MAX_CONTROLS_WIDTH },
  centered: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
});
