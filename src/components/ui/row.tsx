import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import type { IconName } from './icons';
import { PressableSurface, type PressableSurfaceProps } from './pressable-surface';
import { SwitchIndicator } from './switch-indicator';
import { Text } from './text';

interface RowProps extends Omit<PressableSurfaceProps, 'children' | 'radius'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** A `tile` belongs in a Group and a `menu` row in a Sheet. */
  variant?: 'tile' | 'menu';
  isDestructive?: boolean;
}

/** A line of a list, which can be pressed if it has `onPress`. */
export function Row({
  title,
  subtitle,
  icon,
  trailing,
  variant = 'tile',
  isDestructive,
  style,
  ...props
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const rowStyle = [
    styles.row,
    styles[variant],
    variant === 'tile' && { backgroundColor: colors.surfaceContainer },
    style,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? colors.error : colors.onSurfaceVariant} />}
      <View style={styles.texts}>
        <Text variant="title" color={isDestructive ? 'error' : 'onSurface'} style={styles.title}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <PressableSurface {...props} style={rowStyle}>
      {content}
    </PressableSurface>
  );
}

/** A row that opens another screen or a sheet. */
export function LinkRow(props: Omit<RowProps, 'trailing'>): ReactElement {
  return <Row {...props} trailing={<Icon name="chevronForward" size={20} />} />;
}

interface SwitchRowProps extends Omit<RowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const { device } = useRuntime().services;
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => {
        device.playSelectionHaptic();
        onChange(!isOn);
      }}
    />
  );
}

/** One of several exclusive choices in a sheet. */
export function ChoiceRow({
  isSelected,
  ...props
}: Omit<RowProps, 'trailing'> & { isSelected: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      variant="menu"
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color={colors.primary} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tile: { minHeight: 60, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADII.xs },
  menu: { minHeight: 52, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
});
