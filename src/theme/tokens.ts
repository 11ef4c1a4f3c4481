import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { xs: 4, sm: 8, artwork: 16, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Colours over artwork and video, which are the same in every theme. */
export const MEDIA_COLORS = {
  background: '#000000',
  content: '#FFFFFF',
  secondaryContent: 'rgba(255, 255, 255, 0.74)',
  chip: 'rgba(0, 0, 0, 0.45)',
  tonalButton: 'rgba(255, 255, 255, 0.18)',
  track: 'rgba(255, 255, 255, 0.28)',
} as const;

/** The names under which the root layout loads Space Grotesk. */
export const FONT_FAMILIES = { bold: 'SpaceGrotesk_700Bold', semibold: 'SpaceGrotesk_600SemiBold' } as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28 },
  title: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  subtitle: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  meta: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

interface Spring {
  stiffness: number;
  damping: number;
  mass: number;
}

function createSpring(stiffness: number, dampingRatio: number): Spring {
  return { stiffness, damping: 2 * dampingRatio * Math.sqrt(stiffness), mass: 1 };
}

/** For `withSpring`, which skips the animation when the system asks for reduced motion. */
export const SPRINGS = {
  control: createSpring(800, 0.6),
  indicator: createSpring(380, 0.8),
  fullScreen: createSpring(200, 0.8),
  fade: createSpring(800, 1),
} as const;
