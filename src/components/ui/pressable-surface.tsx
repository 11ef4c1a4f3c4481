import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_RADIUS_FACTOR = 0.6;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.38;

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The corner radius at rest, which a press tightens. Omit it to set the corners through `style`. */
  radius?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. Its role defaults to `button`. */
export function PressableSurface({ radius, style, disabled, ...props }: PressableSurfaceProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => {
    const progress = pressProgress.get();
    const pressedStyle = {
      opacity: disabled ? DISABLED_OPACITY : Math.min(1, 1 - (1 - PRESSED_OPACITY) * progress),
      transform: [{ scale: 1 - (1 - PRESSED_SCALE) * progress }],
    };
    if (radius === undefined) return pressedStyle;
    return { ...pressedStyle, borderRadius: radius * (1 - (1 - PRESSED_RADIUS_FACTOR) * progress) };
  });
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, SPRINGS.control))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRINGS.control))}
      style={[style, animatedStyle]}
    />
  );
}
