import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ROW_ARTWORK_STYLE } from '@/components/library/media-row';
import { useWork } from '@/components/library/use-work';
import { WorkArtwork } from '@/components/library/work-artwork';
import { getAvailableWorkIds } from '@/playlists/playlist';

import { IconArtwork } from './icon-artwork';
import { usePlaylistEntries } from './use-playlists';

const TILE_COUNT = 4;
/** The cover's works are taken from this many items at the start of the playlist. */
const CANDIDATE_COUNT = 24;

function CoverTile({ workId, style }: { workId: string; style: ViewStyle }): ReactElement | null {
  const work = useWork(workId);
  return work && <WorkArtwork work={work} style={style} />;
}

interface PlaylistCoverProps {
  playlistId: string;
  style?: StyleProp<ViewStyle>;
}

/** A mosaic of the first four works, or the first one's artwork if there are fewer. */
export function PlaylistCover({ playlistId, style = ROW_ARTWORK_STYLE }: PlaylistCoverProps): ReactElement {
  const workIds = [...new Set(getAvailableWorkIds(usePlaylistEntries(playlistId, CANDIDATE_COUNT)))];
  if (workIds.length === 0) return <IconArtwork icon="playlist" style={style} />;

  const isMosaic = workIds.length >= TILE_COUNT;
  return (
    <View style={[styles.cover, style]}>
      {workIds.slice(0, isMosaic ? TILE_COUNT : 1).map((workId) => (
        <CoverTile key={workId} workId={workId} style={isMosaic ? styles.quarter : styles.whole} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  quarter: { width: '50%', height: '50%' },
  whole: { width: '100%', height: '100%' },
});
