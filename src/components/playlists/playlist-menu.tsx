import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaHeader } from '@/components/library/media-header';
import { truncateName } from '@/components/library/truncate-name';
import { useRunAction } from '@/components/library/use-run-action';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { PlaylistSummary } from '@/playlists/playlist';
import { useRuntime } from '@/runtime/runtime-context';

import { PlaylistCover } from './playlist-cover';
import { PlaylistNameSheet } from './playlist-name-sheet';
import { useDescribePlaylist } from './use-playlists';

interface PlaylistMenuProps {
  playlist: PlaylistSummary;
  onDeleted?(): void;
  onClose(): void;
}

export function PlaylistMenu({ playlist, onDeleted, onClose }: PlaylistMenuProps): ReactElement {
  const { t } = useTranslation();
  const { playlists } = useRuntime();
  const runAction = useRunAction();
  const describePlaylist = useDescribePlaylist();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function exportPlaylist(): void {
    onClose();
    runAction(() => playlists.exportPlaylist(playlist));
  }

  function deletePlaylist(): void {
    playlists.deletePlaylist(playlist.id);
    onDeleted?.();
  }

  if (step === 'rename') return <PlaylistNameSheet playlist={playlist} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        title={t('playlists.deleteTitle', { name: truncateName(playlist.name) })}
        message={t('playlists.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => runAction(deletePlaylist)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet isOpen onClose={onClose}>
      <MediaHeader
        artwork={<PlaylistCover playlistId={playlist.id} />}
        title={playlist.name}
        detail={describePlaylist(playlist)}
      />
      <Row variant="menu" icon="edit" title={t('playlists.rename')} onPress={() => setStep('rename')} />
      <Row variant="menu" icon="share" title={t('playlists.export')} onPress={exportPlaylist} />
      <Row
        variant="menu"
        icon="delete"
        isDestructive
        title={t('common.delete')}
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
