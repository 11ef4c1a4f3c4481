import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

const LINE_WIDTH = 3;
const BUBBLE_WIDTH = 72;

interface PlayheadProps {
  x: DerivedValue<number>;
  trackWidth: number;
  /** The time to show above the finger, or null while nothing is dragged. */
  bubbleText: string | null;
}

export function Playhead({ x, trackWidth, bubbleText }: PlayheadProps): ReactElement {
  const { colors } = useTheme();
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() - LINE_WIDTH / 2 }] }));
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(x.get() - BUBBLE_WIDTH / 2, 0, trackWidth - BUBBLE_WIDTH) }],
  }));
  return (
    <>
      <Animated.View style={[styles.line, { backgroundColor: colors.onSurface }, lineStyle]} />
      {bubbleText !== null && (
        <Animated.View
          testID="scrub-bubble"
          style={[styles.bubble, { backgroundColor: colors.inverseSurface }, bubbleStyle]}
        >
          <Text variant="subtitle" color="inverseOnSurface" isTabular isCentered maxFontSizeMultiplier={1.2}>
            {bubbleText}
          </Text>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
  bubble: {
    position: 'absolute',
    bottom: '100%',
    width: BUBBLE_WIDTH,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
    pointerEvents: 'none',
  },
});
