import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MEDIA_COLORS, RADII, SPACING } from '@/theme/tokens';

const INSET = 6;

/** A small label in a corner of `WorkArtwork`. */
export function ArtworkBadge({
  label,
  corner,
}: {
  label: string;
  corner: 'topStart' | 'bottomEnd';
}): ReactElement {
  return (
    <View style={[styles.anchor, styles[corner]]}>
      <View style={styles.badge}>
        <Text variant="meta" isTabular numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: INSET, right: INSET },
  topStart: { top: INSET, alignItems: 'flex-start' },
  bottomEnd: { bottom: INSET, alignItems: 'flex-end' },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
    // Darker than the chip token, so that the label keeps a contrast of 4.5 on a white cover.
    backgroundColor: 'rgba(0, 0, 0, 0.56)',
  },
  label: { color: MEDIA_COLORS.content, fontWeight: '600' },
});
