import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

import { useOpenOutputPicker } from './use-output';

interface OtherDeviceSheetProps {
  isOpen: boolean;
  /** Called when the user goes on to the system's picker. */
  onConfirm?(): void;
  onClose(): void;
}

export function OtherDeviceSheet({ isOpen, onConfirm, onClose }: OtherDeviceSheetProps): ReactElement {
  const { t } = useTranslation();
  const openPicker = useOpenOutputPicker();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('output.otherDevice')}
      message={t('output.lostNote')}
      confirmLabel={t('output.choose')}
      onConfirm={() => {
        onConfirm?.();
        openPicker();
      }}
      onClose={onClose}
    />
  );
}
