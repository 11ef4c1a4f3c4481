import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoveDownloadSheet } from '@/components/downloads/remove-download-sheet';
import { OtherDeviceSheet } from '@/components/output/other-device-sheet';
import { AddToPlaylistSheet } from '@/components/playlists/add-to-playlist-sheet';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { DeleteWorkSheet } from './delete-work-sheet';
import { DownloadMenuRow } from './download-menu-row';
import { MediaHeader } from './media-header';
import { ROW_ARTWORK_STYLE } from './media-row';
import { useRunAction } from './use-run-action';
import { useWork } from './use-work';
import { joinFacts, useWorkLabels } from './use-work-labels';
import { WorkArtwork } from './work-artwork';

/** A sheet that a menu row opens in place of the menu. */
type NextSheet = 'addToPlaylist' | 'removeDownload' | 'otherDevice' | 'delete';

interface MenuContentProps {
  work: Work;
  children?: ReactNode;
  /** Closes the menu and runs the action. */
  onSelect(action: () => unknown): void;
  onOpenSheet(sheet: NextSheet): void;
}

function MenuContent({ work, children, onSelect, onOpenSheet }: MenuContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { getArtistLabel, getLocationLabel } = useWorkLabels();
  const { library, playback, workSharing, notices } = useRuntime();

  function playNext(): void {
    playback.playNext(work.id);
    notices.show({ text: t('library.menu.playsNext', { title: work.title }) });
  }

  return (
    <>
      <MediaHeader
        artwork={<WorkArtwork work={work} style={ROW_ARTWORK_STYLE} />}
        title={work.title}
        detail={joinFacts(getArtistLabel(work), getLocationLabel(work), formatByteCount(work.byteCount))}
      />
      {children}
      <Row
        variant="menu"
        icon={work.favourite ? 'favouriteFilled' : 'favourite'}
        title={t(work.favourite ? 'library.menu.unfavourite' : 'library.menu.favourite')}
        onPress={() => onSelect(() => library.updateWork(work.id, { favourite: !work.favourite }))}
      />
      <Row
        variant="menu"
        icon="playlistAdd"
        title={t('library.menu.addToPlaylist')}
        onPress={() => onOpenSheet('addToPlaylist')}
      />
      <Row
        variant="menu"
        icon="playNext"
        title={t('library.menu.playNext')}
        onPress={() => onSelect(playNext)}
      />
      {work.source === 'stream' && (
        <DownloadMenuRow work={work} onSelect={onSelect} onRemove={() => onOpenSheet('removeDownload')} />
      )}
      <Row
        variant="menu"
        icon="share"
        title={t('common.share')}
        onPress={() => onSelect(() => workSharing.shareWork(work))}
      />
      <Row
        variant="menu"
        icon="cast"
        title={t('library.menu.otherDevice')}
        onPress={() => onOpenSheet('otherDevice')}
      />
      <Row
        variant="menu"
        icon="delete"
        isDestructive
        title={t('common.delete')}
        onPress={() => onOpenSheet('delete')}
      />
    </>
  );
}

interface WorkMenuProps {
  /** Null closes the menu. Keep the component mounted: it also holds the sheets that its rows open. */
  workId: string | null;
  /** Rows of the calling screen, above the common ones. */
  children?: ReactNode;
  onClose(): void;
}

export function WorkMenu({ workId, children, onClose }: WorkMenuProps): ReactElement {
  const runAction = useRunAction();
  const work = useWork(workId);
  const [next, setNext] = useState<{ sheet: NextSheet; work: Work } | null>(null);
  const closeNext = (): void => setNext(null);

  function selectAction(action: () => unknown): void {
    onClose();
    runAction(action);
  }

  return (
    <>
      {work && (
        <Sheet isOpen onClose={onClose}>
          <MenuContent
            work={work}
            onSelect={selectAction}
            onOpenSheet={(sheet) => selectAction(() => setNext({ sheet, work }))}
          >
            {children}
          </MenuContent>
        </Sheet>
      )}
      {next?.sheet === 'addToPlaylist' && <AddToPlaylistSheet work={next.work} onClose={closeNext} />}
      {next?.sheet === 'removeDownload' && <RemoveDownloadSheet work={next.work} onClose={closeNext} />}
      <OtherDeviceSheet isOpen={next?.sheet === 'otherDevice'} onClose={closeNext} />
      {next?.sheet === 'delete' && <DeleteWorkSheet work={next.work} onClose={closeNext} />}
    </>
  );
}
