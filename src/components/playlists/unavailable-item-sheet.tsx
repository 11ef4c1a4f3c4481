import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useRunAction } from '@/components/library/use-run-action';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { PlaylistFileItem } from '@/formats/playlist/playlist-file';
import { useRuntime } from '@/runtime/runtime-context';
import { useTheme } from '@/theme/theme-provider';

interface UnavailableItemSheetProps {
  item: PlaylistFileItem;
  /** The rows that move and remove the item. */
  children: ReactNode;
  onClose(): void;
}

/** An item's address is shown in full, and is contacted only when the user asks for it here. */
export function UnavailableItemSheet({ item, children, onClose }: UnavailableItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { streams, importer, notices } = useRuntime();
  const runAction = useRunAction();
  const [isAdding, setIsAdding] = useState(false);
  const { address } = item;

  async function addFromAddress(itemAddress: string): Promise<void> {
    setIsAdding(true);
    const work = await streams.addAddress(itemAddress).finally(onClose);
    if (work.contentHash !== item.contentHash) notices.show({ text: t('playlists.differentWork') });
  }

  function importFile(): void {
    onClose();
    runAction(importer.pickFiles);
  }

  return (
    <Sheet
      isOpen
      title={item.title || t('playlists.unavailable')}
      message={t('playlists.unavailableMessage')}
      onClose={onClose}
    >
      {address === null ? (
        <Row variant="menu" icon="folder" title={t('playlists.importWork')} onPress={importFile} />
      ) : (
        <Row
          variant="menu"
          icon="address"
          title={t('playlists.addFromAddress')}
          subtitle={address}
          disabled={isAdding}
          trailing={isAdding && <ActivityIndicator color={colors.primary} />}
          onPress={() => runAction(() => addFromAddress(address))}
        />
      )}
      {children}
    </Sheet>
  );
}
