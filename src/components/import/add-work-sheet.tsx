import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

import { useAddWorkActions } from './use-add-work-actions';

export function AddWorkSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const actions = useAddWorkActions();
  return (
    <Sheet isOpen={isOpen} title={t('import.addWork')} onClose={onClose}>
      {actions.map(({ name, icon, onPress }) => (
        <Row
          key={name}
          variant="menu"
          icon={icon}
          title={t(`import.${name}`)}
          subtitle={t(`import.${name}Hint`)}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
