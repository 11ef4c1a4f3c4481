import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { Work } from '@/library/work';
import { RADII, SPACING, SPRINGS } from '@/theme/tokens';

import { WorkArtwork } from '../library/work-artwork';
import { MonitorPanel } from '../monitor/monitor-panel';
import { PicturePanel } from '../video/picture-panel';
import type { PlayerTab } from './player-header';
import { usePlayback } from './use-playback';

const PAUSED_ARTWORK_SCALE = 0.92;

/** The largest square that fits, which draws back a little while paused. */
function ArtworkPanel({ work, swipeGesture }: { work: Work; swipeGesture: PanGesture }): ReactElement {
  const [size, setSize] = useState(0);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isPlaying ? 1 : PAUSED_ARTWORK_SCALE, SPRINGS.fullScreen) }],
  }));
  return (
    <GestureDetector gesture={swipeGesture}>
      <View
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
        style={styles.artworkArea}
      >
        <Animated.View style={scaleStyle}>
          <WorkArtwork
            work={work}
            size="large"
            style={{ width: size, height: size, borderRadius: RADII.sheet }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface PlayerVisualProps {
  work: Work;
  tab: PlayerTab;
  swipeGesture: PanGesture;
}

export function PlayerVisual({ work, tab, swipeGesture }: PlayerVisualProps): ReactElement {
  const isFocused = useIsFocused();
  const cover =
    work.kind === 'objectVideo' ? <PicturePanel /> : <ArtworkPanel work={work} swipeGesture={swipeGesture} />;
  return (
    <View style={styles.visual}>{tab === 'monitor' ? <MonitorPanel isVisible={isFocused} /> : cover}</View>
  );
}

const styles = StyleSheet.create({
  visual: { flex: 1 },
  artworkArea: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
