import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

interface MediaHeaderProps {
  artwork: ReactNode;
  title: string;
  detail: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the work or playlist that a menu or a screen acts on. */
export function MediaHeader({ artwork, title, detail, style }: MediaHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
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
