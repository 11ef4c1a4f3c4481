import { useTheme } from '@/theme/theme-provider';
import { MEDIA_COLORS } from '@/theme/tokens';

/** `media` is a dark chip over artwork or video, and `mediaTonal` a light one. */
export type ControlVariant =
  'filled' | 'tonal' | 'surface' | 'text' | 'plain' | 'danger' | 'media' | 'mediaTonal';

export interface ControlColors {
  background: string;
  content: string;
}

export function useControlColors(variant: ControlVariant): ControlColors {
  const { colors } = useTheme();
  const colorsByVariant: Record<ControlVariant, ControlColors> = {
    filled: { background: colors.primary, content: colors.onPrimary },
    tonal: { background: colors.secondaryContainer, content: colors.onSecondaryContainer },
    surface: { background: colors.surfaceContainerHigh, content: colors.onSurface },
    text: { background: 'transparent', content: colors.primary },
    plain: { background: 'transparent', content: colors.onSurface },
    danger: { background: colors.error, content: colors.onError },
    media: { background: MEDIA_COLORS.chip, content: MEDIA_COLORS.content },
    mediaTonal: { background: MEDIA_COLORS.tonalButton, content: MEDIA_COLORS.content },
  };
  return colorsByVariant[variant];
}
