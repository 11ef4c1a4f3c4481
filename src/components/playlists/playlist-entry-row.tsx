import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaRow } from '@/components/library/media-row';
import { MenuButton } from '@/components/library/menu-button';
import { useWorkLabels } from '@/components/library/use-work-labels';
import { WorkRow } from '@/components/library/work-row';
import { DragHandle } from '@/components/ui/drag-list';
import type { PlaylistEntry } from '@/playlists/playlist';
import { useRuntime } from '@/runtime/runtime-context';

import { IconArtwork } from './icon-artwork';

interface PlaylistEntryRowProps extends PlaylistEntry {
  onPlay(itemId: number): void;
  onOpenMenu(itemId: number): void;
}

export function PlaylistEntryRow({
  itemId,
  workId,
  onPlay,
  onOpenMenu,
}: PlaylistEntryRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { playlists } = useRuntime();
  const { getArtistLabel } = useWorkLabels();
  const openMenu = (): void => onOpenMenu(itemId);
  if (workId !== null) {
    return (
      <WorkRow
        workId={workId}
        trailing={<DragHandle />}
        onPress={() => onPlay(itemId)}
        onOpenMenu={openMenu}
      />
    );
  }

  const item = playlists.getItem(itemId);
  if (!item) return null;
  const title = item.title || t('playlists.unavailable');
  return (
    <MediaRow
      artwork={<IconArtwork icon={item.address === null ? 'warning' : 'address'} variant="surface" />}
      title={title}
      titleColor="onSurfaceVariant"
      details={[getArtistLabel(item), t('playlists.unavailable')]}
      onPress={openMenu}
      trailing={
        <>
          <MenuButton title={title} onPress={openMenu} />
          <DragHandle />
        </>
      }
    />
  );
}
