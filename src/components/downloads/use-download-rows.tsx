import { useState, type ReactElement } from 'react';

import { usePlayWorks } from '@/components/library/use-play-works';
import { WorkMenu } from '@/components/library/work-menu';
import type { Work } from '@/library/work';

import { DownloadRow } from './download-row';
import { RemoveDownloadSheet } from './remove-download-sheet';
import type { WorkSection } from './work-section-list';

interface DownloadRows {
  /** A press on a row plays its section from there. */
  createSection(title: string, workIds: readonly string[]): WorkSection;
  /** The menu and the confirmation that the rows open. */
  sheets: ReactElement;
}

export function useDownloadRows(): DownloadRows {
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
        {workToRemove && <RemoveDownloadSheet work={workToRemove} onClose={() => setWorkToRemove(null)} />}
      </>
    ),
  };
}
