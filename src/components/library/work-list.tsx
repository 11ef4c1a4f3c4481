import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBottomClearance, useColumnPadding } from '@/components/ui/screen';

import { ListHeading } from './list-heading';
import { usePlayWorks } from './use-play-works';
import { WorkMenu } from './work-menu';
import { WorkRow } from './work-row';

/** A work's id, or the heading of the works that follow it. */
export type WorkListItem = string | { heading: string };

export function getListedWorkIds(items: readonly WorkListItem[]): string[] {
  return items.filter((item) => typeof item === 'string');
}

interface WorkListProps {
  items: readonly WorkListItem[];
  isVideoLayout?: boolean;
  header?: ReactElement;
}

/** A tap plays the list from that work. */
export function WorkList({ items, isVideoLayout, header }: WorkListProps): ReactElement {
  const { playFrom } = usePlayWorks();
  const columnPadding = useColumnPadding();
  const paddingBottom = useBottomClearance();
  const [menuWorkId, setMenuWorkId] = useState<string | null>(null);

  function playWork(workId: string): void {
    const workIds = getListedWorkIds(items);
    playFrom(workIds, workIds.indexOf(workId));
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : `heading-${item.heading}`)}
        getItemType={(item) => typeof item}
        // Otherwise a new order or search would scroll to wherever the first visible work has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={<View style={columnPadding}>{header}</View>}
        renderItem={({ item }) => (
          <View style={columnPadding}>
            {typeof item === 'string' ? (
              <WorkRow
                workId={item}
                isVideoLayout={isVideoLayout}
                onPress={() => playWork(item)}
                onOpenMenu={() => setMenuWorkId(item)}
              />
            ) : (
              <ListHeading text={item.heading} />
            )}
          </View>
        )}
      />
      <WorkMenu workId={menuWorkId} onClose={() => setMenuWorkId(null)} />
    </>
  );
}
