import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ControlVariant } from '@/components/ui/control-colors';
import { IconButton } from '@/components/ui/icon-button';
import { applyOpacity } from '@/theme/color-schemes';
import { MEDIA_COLORS } from '@/theme/tokens';

import { useHeadTrackingControl } from './use-head-tracking-control';

const UNAVAILABLE_COLOR = applyOpacity(MEDIA_COLORS.content, 0.5);

/** The head tracking control for dark surfaces. `variant` applies while tracking is off. */
export function HeadTrackingButton({ variant = 'media' }: { variant?: ControlVariant }): ReactElement {
  const { t } = useTranslation();
  const { isTracking, isUnavailable, pressableProps, sheet } = useHeadTrackingControl();
  return (
    <>
      <IconButton
        icon="headTracking"
        label={t('headTracking.title')}
        variant={isTracking ? 'filled' : variant}
        color={isUnavailable ? UNAVAILABLE_COLOR : undefined}
        {...pressableProps}
      />
      {sheet}
    </>
  );
}
