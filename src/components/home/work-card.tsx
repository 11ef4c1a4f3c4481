import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtworkBadge } from '@/components/library/artwork-badge';
import { MenuButton } from '@/components/library/menu-button';
import { useIsCurrentWork, useWork } from '@/components/library/use-work';
import { useWorkLabels } from '@/components/library/use-work-labels';
import { WorkArtwork } from '@/components/library/work-artwork';
import { PressableSurface } from '@/components/ui/pressable-surface';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme-provider';
import { RADII, SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

const WIDTHS = { narrow: 156, wide: 176 };
const MAX_WIDTH_SCALE = 1.6;
const INSET = 6;

interface WorkCardProps {
  workId: string;
  onPress(): void;
  onOpenMenu(): void;
}

export function WorkCard({ workId, onPress, onOpenMenu }: WorkCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getArtistLabel, getFormatLabel } = useWorkLabels();
  const { colors } = useTheme();
  const { isWide, fontScale } = useWindowLayout();
  const work = useWork(workId);
  const isCurrent = useIsCurrentWork(workId);
  if (!work) return null;

  const width = (isWide ? WIDTHS.wide : WIDTHS.narrow) * Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
  const artist = getArtistLabel(work);
  const format = work.kind === 'objectVideo' ? t('library.format.video') : getFormatLabel(work);
  const duration = formatDuration(work.durationMs);
  return (
    <View style={{ width }}>
      <PressableSurface
        aria-label={[work.title, artist, format, duration].join(', ')}
        radius={RADII.card}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={[styles.card, { backgroundColor: colors.surfaceContainer }]}
      >
        <WorkArtwork work={work} style={styles.artwork}>
          <ArtworkBadge corner="topStart" label={format} />
          <ArtworkBadge corner="bottomEnd" label={duration} />
        </WorkArtwork>
        <View style={styles.texts}>
          <Text variant="subtitle" color={isCurrent ? 'primary' : 'onSurface'} numberOfLines={1}>
            {work.title}
          </Text>
          <Text variant="meta" color="onSurfaceVariant" numberOfLines={1}>
            {artist}
          </Text>
        </View>
      </PressableSurface>
      <MenuButton title={work.title} onPress={onOpenMenu} style={styles.menuButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: INSET },
  artwork: { aspectRatio: 1.16, borderRadius: RADII.artwork },
  texts: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingStart: INSET, paddingEnd: 22 },
  menuButton: { position: 'absolute', bottom: INSET, end: -SPACING.xs },
});
