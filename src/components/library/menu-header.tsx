import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

interface MenuHeaderProps {
  artwork: ReactNode;
  title: string;
  detail: string;
}

/** Shows what a context menu acts on. */
export function MenuHeader({ artwork, title, detail }: MenuHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {artwork}
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="meta" color="onSurfaceVariant" numberOfLines={3}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm, paddingTop: 0 },
  texts: { flex: 1, gap: 2 },
});
