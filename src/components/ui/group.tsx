import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';

import { Text } from './text';

interface GroupProps {
  title?: string;
  /** A note below the tiles. */
  footer?: string;
  children: ReactNode;
}

/** A segmented group: tiles 2 dp apart, with large outer and small inner corners. */
export function Group({ title, footer, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="primary" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={styles.tiles}>{children}</View>
      {footer !== undefined && (
        <Text variant="meta" color="onSurfaceVariant" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

/** A padded tile with free content. */
export function Tile({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...props} style={[styles.tile, { backgroundColor: colors.surfaceContainer }, style]} />;
}

/** A tile with a label and its value, which moves to its own line when both do not fit. */
export function ValueTile({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Tile accessible style={styles.valueTile}>
      <Text color="onSurfaceVariant" style={styles.shrinkable}>
        {label}
      </Text>
      <Text variant="subtitle" isTabular style={styles.shrinkable}>
        {value}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.md },
  tiles: { gap: 2, borderRadius: RADII.card, overflow: 'hidden' },
  tile: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADII.xs },
  valueTile: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  shrinkable: { flexShrink: 1 },
});
