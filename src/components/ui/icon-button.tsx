import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { useControlColors, type ControlVariant } from './control-colors';
import { Icon } from './icon';
import type { IconName } from './icons';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';

interface IconButtonProps extends Omit<PressableSurfaceProps, 'children' | 'radius'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ControlVariant;
  size?: number;
  iconSize?: number;
  /** Overrides the variant's icon colour. */
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  iconSize = 22,
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { background, content } = useControlColors(variant);
  return (
    <PressableSurface
      aria-label={label}
      {...props}
      radius={size / 2}
      style={[styles.button, { width: size, height: size, backgroundColor: background }, style]}
    >
      <Icon name={icon} size={iconSize} color={color ?? content} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
