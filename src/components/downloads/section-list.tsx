import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomClearance, useColumnPadding } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

export interface WorkSection {
  title: string;
  workIds: readonly string[];
  renderWork(workId: string): ReactElement;
}

interface SectionListProps {
  /** A section without works is hidden. */
  sections: readonly WorkSection[];
  header: ReactElement;
  /** Shown below the header when every section is empty. */
  emptyState?: ReactElement;
}

export function SectionList({ sections, header, emptyState }: SectionListProps): ReactElement {
  const columnPadding = useColumnPadding();
  const paddingBottom = useBottomClearance();
  const items = sections.flatMap((section) =>
    section.workIds.map((workId, index) => ({ section, workId, index })),
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ workId }) => workId}
      getItemType={({ section }) => section.title}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={<View style={[columnPadding, styles.header]}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { section, workId, index } }) => (
        <View style={columnPadding}>
          {index === 0 && (
            <Text role="heading" variant="label" color="primary" style={styles.title}>
              {section.title}
            </Text>
          )}
          {section.renderWork(workId)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  title: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
