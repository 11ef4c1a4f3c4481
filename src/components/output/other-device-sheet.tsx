import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

import { useOpenOutputPicker } from './use-output';

export function OtherDeviceSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const openPicker = useOpenOutputPicker();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('output.otherDevice')}
      message={t('output.lostNote')}
      confirmLabel={t('output.choose')}
      onConfirm={openPicker}
      onClose={onClose}
    />
  );
}
