import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { useWorkProgress } from './use-work';

const ROWS_BY_STATE = {
  none: { icon: 'download', labelKey: 'library.menu.download' },
  downloading: { icon: 'close', labelKey: 'library.menu.cancelDownload' },
  failed: { icon: 'retry', labelKey: 'library.menu.retryDownload' },
  done: { icon: 'remove', labelKey: 'library.menu.removeDownload' },
} as const;

interface DownloadMenuRowProps {
  work: Work;
  /** Closes the menu and runs the action. */
  onSelect(action: () => void): void;
  /** Asks before a finished download is removed. */
  onRemove(): void;
}

/** The menu row for the next step of a streamed work's download. */
export function DownloadMenuRow({ work, onSelect, onRemove }: DownloadMenuRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { downloads, notices } = useRuntime();
  const { downloadProgress } = useWorkProgress(work.id);
  const { icon, labelKey } = ROWS_BY_STATE[work.downloadState];

  function toggleDownload(): void {
    if (work.downloadState === 'downloading') return downloads.clear(work.id);
    downloads.start(work.id);
    notices.show({ text: t('library.menu.downloadStarted', { title: work.title }) });
  }

  return (
    <Row
      variant="menu"
      icon={icon}
      title={t(labelKey)}
      subtitle={work.downloadState === 'downloading' ? formatPercent(downloadProgress) : undefined}
      onPress={work.downloadState === 'done' ? onRemove : () => onSelect(toggleDownload)}
    />
  );
}
