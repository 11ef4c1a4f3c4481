import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListHeading } from '@/components/library/list-heading';
import { useBottomClearance, useColumnPadding } from '@/components/ui/screen';
import { SPACING } from '@/theme/tokens';

export interface WorkSection {
  title: string;
  workIds: readonly string[];
  renderWork(workId: string): ReactElement;
}

interface WorkSectionListProps {
  /** A section without works is hidden. */
  sections: readonly WorkSection[];
  header: ReactElement;
  /** Shown below the header when every section is empty. */
  emptyState?: ReactElement;
}

export function WorkSectionList({ sections, header, emptyState }: WorkSectionListProps): ReactElement {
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
          {index === 0 && <ListHeading text={section.title} />}
          {section.renderWork(workId)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
