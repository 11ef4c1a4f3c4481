import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirection } from '@/components/ui/layout-direction';
import { useWindowLayout } from '@/theme/use-window-layout';

/** The side padding of Home, which spans the whole window instead of one column. */
export function usePageGutter(): { paddingStart: number; paddingEnd: number } {
  const { gutter } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const [start, end] = useDirection() === 'rtl' ? [right, left] : [left, right];
  return { paddingStart: gutter + start, paddingEnd: gutter + end };
}
