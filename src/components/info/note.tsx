import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

/** Remarks on the figures above, one per line. */
export function Note({ icon, lines }: { icon: IconName; lines: readonly string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.note}>
      <Icon name={icon} size={16} color={colors.primary} />
      <View style={styles.lines}>
        {lines.map((line) => (
          <Text key={line} variant="meta" color="onSurfaceVariant">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  lines: { flex: 1, gap: 2 },
});
