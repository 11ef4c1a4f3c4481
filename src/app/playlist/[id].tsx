import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaylistScreen } from '@/components/playlists/playlist-screen';

export default function PlaylistRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaylistScreen key={id} playlistId={id} />;
}
