import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { useControlColors, type ControlVariant } from './control-colors';
import { Icon } from './icon';
import type { IconName } from './icons';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { Text } from './text';

const HEIGHTS = { small: MIN_TOUCH_SIZE, medium: 48, large: 56 } as const;

interface ButtonProps extends Omit<PressableSurfaceProps, 'children' | 'radius'> {
  label: string;
  icon?: IconName;
  variant?: ControlVariant;
  size?: keyof typeof HEIGHTS;
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  size = 'medium',
  isBusy,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const { background, content } = useControlColors(variant);
  const paddingHorizontal = size === 'small' || variant === 'text' ? SPACING.lg : SPACING.xl;
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      onPress={isBusy ? undefined : onPress}
      radius={HEIGHTS[size] / 2}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], paddingHorizontal, backgroundColor: background },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={content} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text variant="subtitle" isCentered style={[styles.label, { color: content }]}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
