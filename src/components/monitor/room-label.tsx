import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import type { LabelKey, LabelPlacement } from '@/monitor/label-layout';
import { ROOM_COLORS } from '@/monitor/palette';
import { RADII, SPRINGS } from '@/theme/tokens';

import type { LabelRegistry } from './label-registry';

interface RoomLabelProps {
  labelKey: LabelKey;
  text: string;
  /** A source's label has its dot's colour, which tells whose it is in a cluster. */
  color?: string;
  registry: LabelRegistry;
}

/** A native text above the canvas, so that the system shapes every script and supplies its font. */
export function RoomLabel({
  labelKey,
  text,
  color = ROOM_COLORS.landmark,
  registry,
}: RoomLabelProps): ReactElement {
  const position = useSharedValue({ x: 0, y: 0 });
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  useEffect(() => () => registry.setHandle(labelKey, null), [labelKey, registry]);

  function registerSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Reading a shared value blocks the JS thread, so the handle remembers what it last set.
    let shown: LabelPlacement | null = null;
    registry.setHandle(labelKey, {
      width: layout.width,
      height: layout.height,
      move(placement) {
        // It hides at once, because another label may take its place in the same frame.
        if (!placement) opacity.set(0);
        else if (!shown) opacity.set(withSpring(1, SPRINGS.fade));
        if (placement && (placement.x !== shown?.x || placement.y !== shown.y)) {
          position.set({ x: placement.x, y: placement.y });
        }
        shown = placement;
      },
    });
  }

  const isSource = typeof labelKey === 'number';
  return (
    <Animated.View
      testID={`room-label-${labelKey}`}
      onLayout={registerSize}
      style={[styles.label, isSource && styles.sourceLabel, animatedStyle]}
    >
      <Text
        variant="meta"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[isSource ? styles.sourceText : styles.landmarkText, { color }]}
      >
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 0, start: 0, maxWidth: 124, paddingHorizontal: 4 },
  sourceLabel: { borderRadius: RADII.xs, backgroundColor: ROOM_COLORS.labelBackground },
  sourceText: { fontSize: 11, fontWeight: '600' },
  landmarkText: { fontSize: 10, fontWeight: '600' },
});
