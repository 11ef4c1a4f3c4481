import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Group } from '@/components/ui/group';
import { Row, SwitchRow } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { UnavailableReason } from '@/head-tracking/head-tracking';
import { useRuntime } from '@/runtime/runtime-context';
import { useSetting } from '@/settings/use-setting';

function TrackingOptions(): ReactElement {
  const { t } = useTranslation();
  const { headTracking, playback, settings } = useRuntime();
  const isTracking = useStore(headTracking.store, (state) => state.isTracking);
  const isPlainWork = useStore(playback.store, (state) => state.work?.kind === 'plain');
  const hasVirtualSpeakers = useSetting('virtualSpeakers');
  const hasSlowRecentre = useSetting('slowRecentre');
  return (
    <Group footer={isPlainWork && !hasVirtualSpeakers ? t('headTracking.unprocessed') : undefined}>
      <SwitchRow
        icon="headTracking"
        title={t('headTracking.follow')}
        isOn={isTracking}
        onChange={headTracking.setEnabled}
      />
      <Row
        icon="recentre"
        title={t('headTracking.recentre')}
        subtitle={t('headTracking.recentreHint')}
        disabled={!isTracking}
        onPress={headTracking.recentre}
      />
      <SwitchRow
        icon="walk"
        title={t('headTracking.slowRecentre')}
        subtitle={t('headTracking.slowRecentreHint')}
        isOn={hasSlowRecentre}
        onChange={(slowRecentre) => settings.update({ slowRecentre })}
      />
    </Group>
  );
}

function UnavailableOptions({
  reason,
  onClose,
}: {
  reason: UnavailableReason;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { headTracking, monitor, notices, services } = useRuntime();
  const router = useRouter();

  function openHeadView(): void {
    onClose();
    monitor.showPreset('head');
    router.navigate('/monitor');
  }

  return (
    <>
      <Group>
        <SwitchRow
          icon="headTracking"
          title={t('headTracking.follow')}
          isOn={false}
          disabled
          onChange={headTracking.setEnabled}
        />
      </Group>
      <SheetActions>
        {reason === 'permissionDenied' && (
          <Button
            label={t('common.openSettings')}
            onPress={() => services.device.openSystemSettings().catch(notices.showError)}
          />
        )}
        <Button icon="monitor" label={t('headTracking.tryHeadView')} variant="tonal" onPress={openHeadView} />
      </SheetActions>
    </>
  );
}

export function HeadTrackingSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const reason = useStore(useRuntime().headTracking.store, (state) => state.unavailableReason);
  return (
    <Sheet
      isOpen={isOpen}
      title={t('headTracking.title')}
      message={t(reason ? `headTracking.unavailable.${reason}` : 'headTracking.summary')}
      onClose={onClose}
    >
      {reason ? <UnavailableOptions reason={reason} onClose={onClose} /> : <TrackingOptions />}
    </Sheet>
  );
}
