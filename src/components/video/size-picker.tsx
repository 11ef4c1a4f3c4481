import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import type { ControlVariant } from '@/components/ui/control-colors';
import { useRuntime } from '@/runtime/runtime-context';

import { useFormatBitrate } from './use-format-bitrate';

/** A variant id is never empty. */
const AUTO_VALUE = '';

interface SizePickerProps {
  variant: ControlVariant;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** A chip with the current picture size, and the sheet that it opens. */
export function SizePicker({ variant, isOpen, onOpenChange }: SizePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { video } = useRuntime();
  const formatBitrate = useFormatBitrate();
  const variants = useStore(video.store, (state) => state.variants);
  const manualVariantId = useStore(video.store, (state) => state.manualVariantId);
  const height = useStore(video.store, (state) => state.variant?.declaredHeight);
  if (height === undefined) return null;

  const label = t(manualVariantId === null ? 'video.size.autoWithHeight' : 'video.size.height', { height });
  const variantOptions = variants.map(({ id, declaredHeight, declaredBitrateKbps }) => ({
    value: id,
    label: t('video.size.height', { height: declaredHeight }),
    detail: formatBitrate(declaredBitrateKbps),
  }));
  return (
    <>
      <Chip
        icon="pictureSize"
        label={label}
        aria-label={`${t('video.size.title')}: ${label}`}
        variant={variant}
        onPress={() => onOpenChange(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title={t('video.size.title')}
        options={[
          { value: AUTO_VALUE, label: t('video.size.auto'), detail: t('video.size.autoDetail') },
          ...variantOptions.reverse(),
        ]}
        value={manualVariantId ?? AUTO_VALUE}
        onChange={(value) => video.selectVariant(value === AUTO_VALUE ? null : value)}
        onClose={() => onOpenChange(false)}
      />
    </>
  );
}
