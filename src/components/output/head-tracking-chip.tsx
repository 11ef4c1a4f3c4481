import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

import { useHeadTrackingControl } from './use-head-tracking-control';

export function HeadTrackingChip(): ReactElement {
  const { t } = useTranslation();
  const { isTracking, isUnavailable, pressableProps, sheet } = useHeadTrackingControl();
  return (
    <>
      <Chip
        icon={isUnavailable ? 'info' : 'headTracking'}
        label={t('headTracking.title')}
        variant={isUnavailable ? 'plain' : 'surface'}
        isSelected={isTracking}
        {...pressableProps}
      />
      {sheet}
    </>
  );
}
