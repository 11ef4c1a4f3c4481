import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-provider';
import { RADII, SPRINGS } from '@/theme/tokens';

import { useDirection } from './layout-direction';

const THUMB_TRAVEL = 20;

/** The track and thumb of a switch. The row around it takes the press and carries the role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isOn ? travel : 0, SPRINGS.control) },
      { scale: withSpring(isOn ? 1 : 0.67, SPRINGS.control) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHighest, borderColor: colors.outline };
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.outline }, thumbStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: RADII.full },
  thumb: { width: 24, height: 24, borderRadius: RADII.full },
});
