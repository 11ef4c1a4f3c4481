import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

import { OutputSheet } from './output-sheet';
import { SpatialiseHintSheet } from './spatialise-hint-sheet';
import { useOutputDescription } from './use-output';

export function OutputChip(): ReactElement {
  const { t } = useTranslation();
  const { name, icon } = useOutputDescription();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Chip
        icon={icon}
        label={name}
        aria-label={t('output.chipLabel', { name })}
        onPress={() => setSheetOpen(true)}
      />
      <OutputSheet isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
      <SpatialiseHintSheet />
    </>
  );
}
