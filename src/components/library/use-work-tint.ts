import { argbFromHex, Hct, hexFromArgb } from '@material/material-color-utilities';
import { useEffect, useState } from 'react';

import { getContourColor, type ArtworkOwner } from '@/artwork/artwork';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';

/** At these HCT tones, the scheme's text colours keep a contrast above 4.5 on any hue. */
const TINTS = { dark: { tone: 21, maxChroma: 36 }, light: { tone: 87, maxChroma: 22 } };

/** Returns a background in the main colour of the work's artwork, as `#rrggbb`, for the current scheme. */
export function useWorkTint({ id, artworkPath }: ArtworkOwner): string {
  const { artwork } = useRuntime();
  const { isDark, colors } = useTheme();
  const [sampledColor, setSampledColor] = useState<string | null>(null);

  useEffect(() => {
    if (artworkPath === null) return;
    let isCurrent = true;
    artwork.getColor({ id, artworkPath }).then(
      (color) => isCurrent && setSampledColor(color),
      (error) => console.warn(`artwork ${artworkPath} has no colour`, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [artwork, id, artworkPath]);

  const color = artworkPath === null ? getContourColor(id) : sampledColor;
  if (color === null) return colors.surface;
  const { hue, chroma } = Hct.fromInt(argbFromHex(color));
  const { tone, maxChroma } = TINTS[isDark ? 'dark' : 'light'];
  return hexFromArgb(Hct.from(hue, Math.min(chroma, maxChroma), tone).toInt());
}
