import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { useControlColors, type ControlVariant } from './control-colors';
import { Icon } from './icon';
import type { IconName } from './icons';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { Text } from './text';

interface ChipProps extends Omit<PressableSurfaceProps, 'children' | 'radius'> {
  label: string;
  icon?: IconName;
  /** Only colours the chip. Pass `role` and `aria-checked` too if it is a toggle. */
  isSelected?: boolean;
  /** Shows the icon alone. Screen readers still get the label. */
  isLabelHidden?: boolean;
  variant?: ControlVariant;
}

/** A compact button with a full-size touch target. Its label shrinks when the row is too narrow. */
export function Chip({
  label,
  icon,
  isSelected,
  isLabelHidden,
  variant = 'surface',
  style,
  ...props
}: ChipProps): ReactElement {
  const { background, content } = useControlColors(isSelected ? 'tonal' : variant);
  return (
    <PressableSurface aria-label={label} {...props} style={[styles.target, style]}>
      <View style={[styles.chip, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={18} color={content} />}
        {!isLabelHidden && (
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.label, { color: content }]}
          >
            {label}
          </Text>
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
