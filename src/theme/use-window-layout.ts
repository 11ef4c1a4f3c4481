import { useWindowDimensions } from 'react-native';

import { SPACING } from './tokens';

/** Material 3's medium window class starts here. */
const WIDE_WINDOW_WIDTH = 600;

/** Single-column content stops growing at this width. */
export const MAX_CONTENT_WIDTH = 720;

export interface WindowLayout {
  width: number;
  height: number;
  fontScale: number;
  /** A wide window has a navigation rail instead of the floating bar. */
  isWide: boolean;
  isLandscape: boolean;
  gutter: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_WINDOW_WIDTH;
  return {
    width,
    height,
    fontScale,
    isWide,
    isLandscape: width > height,
    gutter: isWide ? SPACING.xl : SPACING.lg,
  };
}
