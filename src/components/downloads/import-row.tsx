import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayWorks } from '@/components/library/use-play-works';
import { useWork } from '@/components/library/use-work';
import { joinFacts, useWorkLabels } from '@/components/library/use-work-labels';
import { WorkRow } from '@/components/library/work-row';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { SPACING } from '@/theme/tokens';

/** An imported work with its size. `onDelete` asks before it deletes. */
export function ImportRow({
  workId,
  onDelete,
}: {
  workId: string;
  onDelete(work: Work): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatters();
  const { getFormatLabel } = useWorkLabels();
  const { playFrom } = usePlayWorks();
  const work = useWork(workId);
  if (!work) return null;
  return (
    <WorkRow
      workId={workId}
      detail={joinFacts(getFormatLabel(work), formatByteCount(work.byteCount))}
      onPress={() => playFrom([workId], 0)}
      trailing={
        <IconButton
          icon="delete"
          label={t('storage.delete', { title: work.title })}
          style={styles.button}
          onPress={() => onDelete(work)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginEnd: SPACING.sm } });
