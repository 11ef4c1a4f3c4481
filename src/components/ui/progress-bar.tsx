import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { MEDIA_COLORS, RADII } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  isOverMedia?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, isOverMedia, style }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: isOverMedia ? MEDIA_COLORS.track : colors.secondaryContainer },
        style,
      ]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.full },
});
