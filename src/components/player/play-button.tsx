import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useRuntime } from '@/runtime/runtime-context';
import { SPRINGS } from '@/theme/tokens';

import { useControlColors, type ControlVariant } from '../ui/control-colors';
import { Icon } from '../ui/icon';
import { PressableSurface } from '../ui/pressable-surface';
import { usePlayback } from './use-playback';

const SIZE = 72;
const PLAYING_RADIUS = 24;

/** A circle while paused and a squircle while playing. */
export function PlayButton({ variant }: { variant: ControlVariant }): ReactElement {
  const { t } = useTranslation();
  const { playback, services } = useRuntime();
  const { background, content } = useControlColors(variant);
  const isPlaying = usePlayback((state) => state.isPlaying);
  const isWaiting = usePlayback((state) => state.isPlaying && state.isBuffering);
  const shapeStyle = useAnimatedStyle(() => ({
    borderRadius: withSpring(isPlaying ? PLAYING_RADIUS : SIZE / 2, SPRINGS.control),
  }));
  return (
    <PressableSurface
      aria-label={t(isPlaying ? 'player.pause' : 'player.play')}
      aria-busy={isWaiting}
      onPress={() => {
        services.device.playSelectionHaptic();
        playback.togglePlay();
      }}
    >
      <Animated.View style={[styles.shape, { backgroundColor: background }, shapeStyle]}>
        {isWaiting ? (
          <ActivityIndicator size="large" color={content} />
        ) : (
          <Icon name={isPlaying ? 'pause' : 'play'} size={38} color={content} />
        )}
      </Animated.View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  shape: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
