import { LinearGradient } from 'expo-linear-gradient';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Work } from '@/library/work';
import { useTheme } from '@/theme/theme-provider';

import { useWorkTint } from '../library/use-work-tint';
import { Button } from '../ui/button';
import { ScrollScreen, useGoBack } from '../ui/screen';
import { StateMessage } from '../ui/state-message';
import { useSwipeDown } from '../ui/use-swipe-down';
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
});
