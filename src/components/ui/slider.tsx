import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTheme } from '@/theme/theme-provider';
import { MEDIA_COLORS, MIN_TOUCH_SIZE, RADII } from '@/theme/tokens';

import { LeftToRightView } from './layout-direction';

/** The screen reader actions of any control with the `slider` role. */
export const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the whole range in at most this many adjustments. */
const MAX_ADJUSTMENT_COUNT = 20;

interface SliderProps {
  label: string;
  /** The value with its unit, for screen readers. */
  valueText: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange(value: number): void;
  isOverMedia?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  step,
  onChange,
  isOverMedia,
  style,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const range = maximum - minimum;
  const fraction = (value - minimum) / range;
  const activeColor = isOverMedia ? MEDIA_COLORS.content : colors.primary;
  const inactiveColor = isOverMedia ? MEDIA_COLORS.track : colors.secondaryContainer;

  function changeValue(requestedValue: number): void {
    const steppedValue = Math.min(maximum, Math.max(minimum, Math.round(requestedValue / step) * step));
    if (steppedValue !== value) onChange(steppedValue);
  }

  const moveThumb = ({ x }: { x: number }): void => changeValue(minimum + (range * x) / width);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onStart(moveThumb).onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onStart(moveThumb),
  );
  const adjustment = Math.max(step, range / MAX_ADJUSTMENT_COUNT);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? adjustment : -adjustment))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={style}
      >
        <LeftToRightView style={styles.row}>
          <View style={[styles.track, { flex: fraction, backgroundColor: activeColor }]} />
          <View style={[styles.thumb, { backgroundColor: activeColor }]} />
          <View style={[styles.track, { flex: 1 - fraction, backgroundColor: inactiveColor }]} />
        </LeftToRightView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { height: 8, borderRadius: RADII.full },
  thumb: { width: 4, height: 24, borderRadius: RADII.full },
});
