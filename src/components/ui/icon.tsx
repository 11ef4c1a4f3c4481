import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';

import { ICONS, type IconDefinition, type IconName } from './icons';
import { useDirection } from './layout-direction';

// expo-symbols ships outlined Material Symbols only. Material Icons has the solid shapes at the same code points.
const FILLED_WEIGHT = {
  ios: 'regular',
  android: { name: 'material', font: MaterialIcons.font.material as number },
} as const;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value. Defaults to the theme's `onSurfaceVariant`. */
  color?: string;
}

export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isRightToLeft = useDirection() === 'rtl';
  const { ios, android, isFilled, isDirectional }: IconDefinition = ICONS[name];
  return (
    <View aria-hidden style={[styles.frame, isDirectional && isRightToLeft && styles.mirrored]}>
      <SymbolView
        // SymbolView loads its font once, on mount.
        key={isFilled ? 'filled' : 'outlined'}
        name={{ ios, android, web: android }}
        weight={isFilled ? FILLED_WEIGHT : undefined}
        tintColor={color ?? colors.onSurfaceVariant}
        // Android draws the symbol as text, which the system font scale would enlarge beyond its box.
        size={size / fontScale}
        style={[styles.symbol, { width: size, height: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  symbol: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
