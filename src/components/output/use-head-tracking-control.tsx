import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PressableSurfaceProps } from '@/components/ui/pressable-surface';
import { useRuntime } from '@/runtime/runtime-context';

import { HeadTrackingSheet } from './head-tracking-sheet';

interface HeadTrackingControl {
  isTracking: boolean;
  isUnavailable: boolean;
  pressableProps: Pick<PressableSurfaceProps, 'onPress' | 'onLongPress' | 'accessibilityValue'>;
  sheet: ReactElement;
}

/** A press switches tracking on. While it is on or unavailable, a press opens its options or the reason. */
export function useHeadTrackingControl(): HeadTrackingControl {
  const { t } = useTranslation();
  const { headTracking, services } = useRuntime();
  const { isTracking, unavailableReason } = useStore(headTracking.store);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const isUnavailable = unavailableReason !== null;

  function handlePress(): void {
    if (isTracking || isUnavailable) {
      setSheetOpen(true);
      return;
    }
    services.device.playSelectionHaptic();
    headTracking.setEnabled(true);
  }

  return {
    isTracking,
    isUnavailable,
    pressableProps: {
      onPress: handlePress,
      onLongPress: () => setSheetOpen(true),
      accessibilityValue: { text: t(isTracking ? 'common.on' : 'common.off') },
    },
    sheet: <HeadTrackingSheet isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />,
  };
}
