import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Work } from '@/library/work';
import { useTheme } from '@/theme/theme-provider';

import { useWorkTint } from '../library/use-work-tint';
import { useGoBack } from '../ui/screen';
import { useSwipeDown } from '../ui/use-swipe-down';
import { NothingPlayingScreen } from './nothing-playing-screen';
import { PLAYER_TABS, PlayerHeader, type PlayerTab } from './player-header';
import { PlayerLayout } from './player-layout';
import { PlayerVisual } from './player-visual';
import { usePlayback } from './use-playback';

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
  const showTab = (name: PlayerTab): void => router.setParams({ tab: name });

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <Animated.View style={[styles.fill, swipeStyle]}>
        <LinearGradient colors={[tint, colors.surface]} locations={[0, 0.6]} style={styles.tint} />
        <PlayerLayout
          work={work}
          isInfoShown={tab === 'info'}
          header={<PlayerHeader work={work} tab={tab} onTabChange={showTab} swipeGesture={headerGesture} />}
          visual={<PlayerVisual work={work} tab={tab} swipeGesture={artworkGesture} />}
          onLeaveInfo={() => showTab('artwork')}
        />
      </Animated.View>
    </View>
  );
}

export function PlayerScreen(): ReactElement {
  const work = usePlayback((state) => state.work);
  return work ? <NowPlaying work={work} /> : <NothingPlayingScreen title="" icon="music" />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  tint: { position: 'absolute', inset: 0 },
});
