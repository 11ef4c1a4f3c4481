import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '@/components/library/use-run-action';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

export function RemoveDownloadSheet({ work, onClose }: { work: Work; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const runAction = useRunAction();
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('downloads.removeTitle')}
      message={t('downloads.removeMessage', { title: work.title })}
      confirmLabel={t('common.remove')}
      onConfirm={() => runAction(() => downloads.clear(work.id))}
      onClose={onClose}
    />
  );
}
