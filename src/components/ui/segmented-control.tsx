import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE, RADII, SPACING, SPRINGS } from '@/theme/tokens';

import { useControlColors, type ControlVariant } from './control-colors';
import { PressableSurface } from './pressable-surface';
import { Text } from './text';

interface SegmentProps {
  label: string;
  color: string;
  isSelected: boolean;
  onPress(): void;
}

function Segment({ label, color, isSelected, onPress }: SegmentProps): ReactElement {
  const { colors } = useTheme();
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isSelected ? 1 : 0, SPRINGS.fade),
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.7, SPRINGS.indicator) }],
  }));
  return (
    <PressableSurface
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Animated.View style={[styles.indicator, { backgroundColor: colors.primary }, indicatorStyle]} />
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={{ color: isSelected ? colors.onPrimary : color }}
      >
        {label}
      </Text>
    </PressableSurface>
  );
}

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  variant?: ControlVariant;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  variant = 'surface',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { device } = useRuntime().services;
  const { background, content } = useControlColors(variant);
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: background }, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          color={content}
          isSelected={option.value === value}
          onPress={() => {
            device.playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.full },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md + 2,
  },
  indicator: { position: 'absolute', inset: SPACING.xs, borderRadius: RADII.full },
});
