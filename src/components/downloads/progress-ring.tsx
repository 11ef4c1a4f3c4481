import { Canvas, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

const CENTRE = MIN_TOUCH_SIZE / 2;
const RADIUS = 16;
/** Starts at the top and runs clockwise. */
const CIRCLE_PATH = `M ${CENTRE} ${CENTRE - RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a ${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;
const STROKE = { path: CIRCLE_PATH, style: 'stroke', strokeWidth: 3, strokeCap: 'round' } as const;

/** Drawn behind an icon button. The row's text states the same figure. `progress` is from 0 to 1. */
export function ProgressRing({ progress }: { progress: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Canvas style={styles.canvas}>
        <Path {...STROKE} color={colors.secondaryContainer} />
        <Path {...STROKE} color={colors.primary} end={Math.max(0.01, progress)} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', pointerEvents: 'none' },
  canvas: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
