import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';

/** Appears once, when a spatial work first plays on Bluetooth headphones under iOS, where an app cannot opt out. */
export function SpatialiseHintSheet(): ReactElement {
  const { t } = useTranslation();
  const { output, playback, services, settings } = useRuntime();
  const isSeen = useSetting('spatialiseHintSeen');
  const isBluetooth = useStore(
    output.store,
    (state) => state.isHeadphones && state.route.type === 'bluetooth',
  );
  const isSpatial = useStore(playback.store, (state) => state.isPlaying && state.work?.kind !== 'plain');
  const markSeen = (): void => settings.update({ spatialiseHintSeen: true });
  return (
    <Sheet
      isOpen={services.device.platform === 'ios' && !isSeen && isBluetooth && isSpatial}
      title={t('output.spatialiseTitle')}
      message={t('output.spatialiseMessage')}
      onClose={markSeen}
    >
      <SheetActions>
        <Button label={t('common.done')} onPress={markSeen} />
      </SheetActions>
    </Sheet>
  );
}
