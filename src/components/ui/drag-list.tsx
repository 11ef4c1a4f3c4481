import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  useReorderableDrag,
  type ReorderableListProps,
} from 'react-native-reorderable-list';

import { useRuntime } from '@/runtime/runtime-context';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { Icon } from './icon';

/** A list whose rows are reordered by their DragHandle. */
export function DragList<Item>(props: ReorderableListProps<Item>): ReactElement {
  // A vertical-only drag leaves the swipe from the screen's edge to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-24, 24]));
  return <ReorderableList panGesture={panGesture} {...props} />;
}

/** Hidden from screen readers, which reorder through the row's menu. */
export function DragHandle(): ReactElement {
  const { device } = useRuntime().services;
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      focusable={false}
      testID="drag-handle"
      style={styles.handle}
      onPressIn={() => {
        device.playSelectionHaptic();
        startDrag();
      }}
    >
      <Icon name="dragHandle" size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', justifyContent: 'center', alignItems: 'flex-start' },
});
