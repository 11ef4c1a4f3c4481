import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './row';

interface ReorderRowsProps {
  index: number;
  itemCount: number;
  removeLabel: string;
  onMove(toIndex: number): void;
  onRemove(): void;
}

/** The menu rows of an item in a DragList. They are the alternative to dragging. */
export function ReorderRows({
  index,
  itemCount,
  removeLabel,
  onMove,
  onRemove,
}: ReorderRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {index > 0 && (
        <Row variant="menu" icon="moveUp" title={t('common.moveUp')} onPress={() => onMove(index - 1)} />
      )}
      {index < itemCount - 1 && (
        <Row variant="menu" icon="moveDown" title={t('common.moveDown')} onPress={() => onMove(index + 1)} />
      )}
      <Row variant="menu" icon="remove" title={removeLabel} onPress={onRemove} />
    </>
  );
}
