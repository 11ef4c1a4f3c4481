import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlayWorks } from '@/components/library/use-play-works';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getAvailableWorkIds, type PlaylistEntry, type PlaylistSummary } from '@/playlists/playlist';
import { RADII, SPACING } from '@/theme/tokens';

import { PlaylistCover } from './playlist-cover';
import { useDescribePlaylist } from './use-playlists';

interface PlaylistHeroProps {
  playlist: PlaylistSummary;
  entries: readonly PlaylistEntry[];
}

export function PlaylistHero({ playlist, entries }: PlaylistHeroProps): ReactElement {
  const { t } = useTranslation();
  const { playFrom, playShuffled } = usePlayWorks();
  const describePlaylist = useDescribePlaylist();
  const disabled = playlist.availableCount === 0;
  return (
    <View style={styles.hero}>
      <PlaylistCover playlistId={playlist.id} style={styles.cover} />
      <View style={styles.details}>
        <Text color="onSurfaceVariant" isTabular>
          {describePlaylist(playlist)}
        </Text>
        <View style={styles.actions}>
          <IconButton
            icon="play"
            variant="filled"
            size={56}
            iconSize={28}
            label={t('library.play')}
            disabled={disabled}
            onPress={() => playFrom(getAvailableWorkIds(entries), 0)}
          />
          <IconButton
            icon="shuffle"
            variant="tonal"
            size={48}
            label={t('library.shuffle')}
            disabled={disabled}
            onPress={() => playShuffled(getAvailableWorkIds(entries))}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  cover: { width: 124, height: 124, borderRadius: RADII.sheet },
  details: { flex: 1, gap: SPACING.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
