import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PressableSurface, type PressableSurfaceProps } from '@/components/ui/pressable-surface';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme-provider';
import type { ColorRole } from '@/theme/color-schemes';
import { RADII, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

const INSET = 6;
/** Above this font scale, one line holds too little of a title to tell works apart. */
const MAX_ONE_LINE_FONT_SCALE = 1.3;

export const ROW_ARTWORK_STYLE = {
  width: 60,
  height: 60,
  borderRadius: RADII.card - INSET,
} satisfies ViewStyle;

export interface MediaRowProps extends Omit<PressableSurfaceProps, 'children' | 'radius' | 'style'> {
  artwork: ReactNode;
  title: string;
  titleColor?: ColorRole;
  /** The lines below the title. Empty ones are left out. */
  details: string[];
  /** An icon at the end of the row's own touch target. */
  indicator?: ReactNode;
  /** Buttons after the row's own touch target. */
  trailing?: ReactNode;
}

/** The tonal tile of every list of works and playlists. It includes the gap to the next row. */
export function MediaRow({
  artwork,
  title,
  titleColor,
  details,
  indicator,
  trailing,
  ...props
}: MediaRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowLayout();
  const titleLineCount = fontScale > MAX_ONE_LINE_FONT_SCALE ? 2 : 1;
  const lines = details.filter(Boolean);
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceContainer }]}>
      <PressableSurface aria-label={[title, ...lines].join(', ')} {...props} style={styles.target}>
        {artwork}
        <View style={styles.texts}>
          <Text variant="title" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="meta" color="onSurfaceVariant" numberOfLines={titleLineCount + 1}>
              {line}
            </Text>
          ))}
        </View>
        {indicator ? <View style={styles.indicator}>{indicator}</View> : null}
      </PressableSurface>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm, borderRadius: RADII.card },
  target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: INSET },
  indicator: { paddingEnd: SPACING.sm },
  texts: { flex: 1, gap: 1, paddingEnd: SPACING.xs },
});
