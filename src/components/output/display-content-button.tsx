import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { useRuntime } from '@/runtime/runtime-context';

/** Switches the external display between monitor and picture. It is empty unless both exist. */
export function DisplayContentButton(): ReactElement | null {
  const { t } = useTranslation();
  const { presentation } = useRuntime();
  const { content, hasChoice } = useStore(presentation.store);
  if (!hasChoice) return null;
  const isPictureShown = content === 'picture';
  return (
    <IconButton
      icon="display"
      label={t(isPictureShown ? 'output.showMonitor' : 'output.showPicture')}
      variant={isPictureShown ? 'filled' : 'media'}
      onPress={() => presentation.chooseContent(isPictureShown ? 'monitor' : 'picture')}
    />
  );
}
