import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';

import { useHeadTrackingControl } from './use-head-tracking-control';

export function HeadTrackingChip(): ReactElement {
  const { t } = useTranslation();
  const { isTracking, isUnavailable, pressableProps, sheet } = useHeadTrackingControl();
  return (
    <View style={[styles.frame, isUnavailable && styles.unavailable]}>
      <Chip icon="headTracking" label={t('headTracking.title')} isSelected={isTracking} {...pressableProps} />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  // Dimmed less than a disabled control, because a press still opens the explanation.
  unavailable: { opacity: 0.7 },
});
