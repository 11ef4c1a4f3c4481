import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING, SPRINGS } from '@/theme/tokens';

import { Icon } from '../ui/icon';
import { PressableSurface } from '../ui/pressable-surface';
import { Text } from '../ui/text';
import { useDestinations, type Destination } from './destinations';

export const NAVIGATION_BAR_HEIGHT = 60;
const TAB_SIZE = 48;
/** The widest label that fits a 360 dp window beside the other tabs. */
const MAX_LABEL_WIDTH = 104;

function Tab({ destination, hasLabel }: { destination: Destination; hasLabel: boolean }): ReactElement {
  const { label, icon, isSelected, onPress } = destination;
  const { colors } = useTheme();
  const [labelWidth, setLabelWidth] = useState(0);
  const selection = useDerivedValue(() => withSpring(isSelected ? 1 : 0, SPRINGS.indicator));
  const indicatorStyle = useAnimatedStyle(() => ({ opacity: selection.get() }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: selection.get(),
    width: Math.max(0, selection.get() * (labelWidth + SPACING.md)),
  }));
  return (
    <PressableSurface
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View
        style={[styles.indicator, { backgroundColor: colors.secondaryContainer }, indicatorStyle]}
      />
      <Icon name={icon} color={isSelected ? colors.onSecondaryContainer : colors.onSurfaceVariant} />
      {hasLabel && (
        <Animated.View style={[styles.labelClip, labelStyle]}>
          <View style={styles.labelSlot}>
            <Text
              variant="subtitle"
              color="onSecondaryContainer"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
            >
              {label}
            </Text>
          </View>
        </Animated.View>
      )}
    </PressableSurface>
  );
}

/** The floating pill of a compact window, with Settings as a round button beside it. */
export function NavigationBar(): ReactElement {
  const { colors, shadow } = useTheme();
  const destinations = useDestinations();
  const pillStyle = [styles.pill, { backgroundColor: colors.surfaceContainerHigh, boxShadow: shadow }];
  const renderTabs = (isSettings: boolean): ReactElement[] =>
    destinations
      .filter(({ name }) => (name === 'settings') === isSettings)
      .map((destination) => <Tab key={destination.name} destination={destination} hasLabel={!isSettings} />);
  return (
    <View role="tablist" style={styles.bar}>
      <View style={pillStyle}>{renderTabs(false)}</View>
      <View style={pillStyle}>{renderTabs(true)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  pill: { flexDirection: 'row', padding: (NAVIGATION_BAR_HEIGHT - TAB_SIZE) / 2, borderRadius: RADII.full },
  tab: { height: TAB_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  indicator: { position: 'absolute', inset: 0, borderRadius: RADII.full },
  labelClip: { overflow: 'hidden' },
  labelSlot: { width: MAX_LABEL_WIDTH, marginStart: SPACING.sm, alignItems: 'flex-start' },
});
