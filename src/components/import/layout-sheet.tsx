import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import type { ProgramDetails } from '@/db/audio-programs-repository';
import { findChannelOrders, getOrderedLabels } from '@/formats/channels/channel-orders';
import { findLayouts, getLayoutName } from '@/formats/channels/layouts';
import type { ChannelLabel } from '@/formats/speakers';

import { ChannelGrid } from './channel-grid';
import { ChipChoice } from './chip-choice';

interface LayoutSheetProps {
  details: ProgramDetails;
  onSave(labels: ChannelLabel[]): void;
  onClose(): void;
}

/** Edits a draft of the layout and channel order. Mount it to open it. */
export function LayoutSheet({ details, onSave, onClose }: LayoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const [labels, setLabels] = useState(details.channelLabels);
  const { detectedLayout } = details;
  const layoutNames = findLayouts(labels.length);
  const layoutName = layoutNames.find((name) => name === getLayoutName(labels));
  const orders = layoutName ? findChannelOrders(layoutName) : [];

  return (
    <Sheet
      isOpen
      title={t('format.channelLayout')}
      message={details.layoutOrigin === 'assumed' ? t('format.assumedMessage') : undefined}
      onClose={onClose}
    >
      <ChipChoice
        title={t('format.layout')}
        values={layoutNames}
        value={layoutName}
        onChange={(name) => setLabels(getOrderedLabels(name, 'dolby'))}
      />
      {layoutName && orders.length > 1 && (
        <ChipChoice
          title={t('format.order')}
          values={orders}
          value={orders.find((order) => getOrderedLabels(layoutName, order).join() === labels.join())}
          getLabel={(order) => t(`format.orders.${order}`)}
          onChange={(order) => setLabels(getOrderedLabels(layoutName, order))}
        />
      )}
      <ChannelGrid labels={labels} onChange={setLabels} />
      <SheetActions>
        <Button label={t('common.save')} onPress={() => onSave(labels)} />
        <Button
          label={t('format.reset')}
          variant="surface"
          disabled={labels.join() === detectedLayout.labels.join()}
          onPress={() => setLabels(detectedLayout.labels)}
        />
      </SheetActions>
    </Sheet>
  );
}
