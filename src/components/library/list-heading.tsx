import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

export function ListHeading({ text }: { text: string }): ReactElement {
  return (
    <Text role="heading" variant="label" color="primary" numberOfLines={2} style={styles.heading}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm } });
