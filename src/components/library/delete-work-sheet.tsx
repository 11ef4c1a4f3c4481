import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { truncateName } from './truncate-name';
import { useRunAction } from './use-run-action';

export function DeleteWorkSheet({ work, onClose }: { work: Work; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime();
  const runAction = useRunAction();
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('library.menu.deleteTitle', { title: truncateName(work.title) })}
      message={t('library.menu.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => runAction(() => library.deleteWork(work.id))}
      onClose={onClose}
    />
  );
}
