import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/theme/use-window-layout';

/** The side padding of Home, which spans the whole window instead of one column. */
export function usePageGutter(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowLayout().gutter + Math.max(left, right);
}
