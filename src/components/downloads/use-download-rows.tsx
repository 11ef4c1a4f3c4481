import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayWorks } from '@/components/library/use-play-works';
import { WorkMenu } from '@/components/library/work-menu';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { DownloadRow } from './download-row';
import type { WorkSection } from './section-list';

interface DownloadRows {
  /** A press on a row plays its section from there. */
  createSection(title: string, workIds: readonly string[]): WorkSection;
  /** The menu and the confirmation that the rows open. */
  sheets: ReactElement;
}

export function useDownloadRows(): DownloadRows {
  const { t } = useTranslation();
  const { downloads } = useRuntime();
  const { playFrom } = usePlayWorks();
  const [menuWorkId, setMenuWorkId] = useState<string | null>(null);
  const [workToRemove, setWorkToRemove] = useState<Work | null>(null);
  return {
    createSection: (title, workIds) => ({
      title,
      workIds,
      renderWork: (workId) => (
        <DownloadRow
          workId={workId}
          onPress={() => playFrom(workIds, workIds.indexOf(workId))}
          onOpenMenu={() => setMenuWorkId(workId)}
          onRemove={setWorkToRemove}
        />
      ),
    }),
    sheets: (
      <>
        <WorkMenu workId={menuWorkId} onClose={() => setMenuWorkId(null)} />
        {workToRemove && (
          <ConfirmSheet
            isOpen
            isDestructive
            title={t('downloads.removeTitle')}
            message={t('downloads.removeMessage', { title: workToRemove.title })}
            confirmLabel={t('common.remove')}
            onConfirm={() => downloads.clear(workToRemove.id)}
            onClose={() => setWorkToRemove(null)}
          />
        )}
      </>
    ),
  };
}
