import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { useDirection } from '../ui/layout-direction';
import { PressableSurface } from '../ui/pressable-surface';
import { Text } from '../ui/text';
import { useDestinations } from './destinations';

const RAIL_WIDTH = 80;

export function NavigationRail(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingStart = useDirection() === 'rtl' ? insets.right : insets.left;
  const frame = {
    width: RAIL_WIDTH + paddingStart,
    paddingStart,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.rail, frame, { backgroundColor: colors.surfaceContainerLow }]}>
      {useDestinations().map(({ name, label, icon, isSelected, onPress }) => (
        <PressableSurface
          key={name}
          role="tab"
          aria-label={label}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.indicator, isSelected && { backgroundColor: colors.secondaryContainer }]}>
            <Icon name={icon} color={isSelected ? colors.onSecondaryContainer : colors.onSurfaceVariant} />
          </View>
          <Text
            variant="meta"
            color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1}
          >
            {label}
          </Text>
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { justifyContent: 'center', gap: SPACING.lg },
  tab: { alignItems: 'center', gap: SPACING.xs },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
