import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, ValueTile } from '@/components/ui/group';
import { LinkRow, Row } from '@/components/ui/row';
import { selectProgramDetails } from '@/db/audio-programs-repository';
import type { ChannelLabel } from '@/formats/speakers';
import { useFormatters } from '@/i18n/use-formatters';
import type { Work } from '@/library/work';
import { useRuntime } from '@/runtime/runtime-context';

import { LayoutSheet } from './layout-sheet';
import { useFormatSampleRate } from './use-format-sample-rate';

function FormatGroup({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount, formatNumber } = useFormatters();
  const formatSampleRate = useFormatSampleRate();
  const { database, importer, notices } = useRuntime();
  const [details, setDetails] = useState(() => selectProgramDetails(database, work.id));
  const [isEditing, setIsEditing] = useState(false);
  const { container, codec, sampleRate, bitDepth } = work.format;
  const isObjectWork = work.kind === 'object' || work.kind === 'objectVideo';
  const isEditable = details !== null && work.kind === 'multichannel';

  function saveLabels(labels: ChannelLabel[]): void {
    try {
      importer.setChannelLabels(work.id, labels);
      setDetails(selectProgramDetails(database, work.id));
      setIsEditing(false);
    } catch (error) {
      notices.showError(error);
    }
  }

  return (
    <Group title={t('format.title')}>
      {isEditable && (
        <LinkRow
          icon={details.layoutOrigin === 'assumed' ? 'warning' : 'surround'}
          title={t('format.channelLayout')}
          subtitle={t(`format.origins.${details.layoutOrigin}`, { layout: work.channelLayout })}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isObjectWork && <ValueTile label={t('format.objects')} value={formatNumber(work.objectCount)} />}
      {!isEditable && work.channelLayout !== '' && (
        <ValueTile label={isObjectWork ? t('format.bed') : t('format.layout')} value={work.channelLayout} />
      )}
      <ValueTile label={t('format.file')} value={[...new Set([container, codec])].join(' · ')} />
      <ValueTile label={t('format.sampleRate')} value={formatSampleRate(sampleRate)} />
      {bitDepth !== null && (
        <ValueTile label={t('format.bitDepth')} value={t('format.bits', { bits: bitDepth })} />
      )}
      <ValueTile label={t('format.size')} value={formatByteCount(work.byteCount)} />
      {details && details.ignoredAdmParameters.length > 0 && (
        <Row icon="info" title={t('format.ignoredAdm')} subtitle={details.ignoredAdmParameters.join(', ')} />
      )}
      {details && isEditing && (
        <LayoutSheet details={details} onSave={saveLabels} onClose={() => setIsEditing(false)} />
      )}
    </Group>
  );
}

/** The Info tab's group on the file, from which the layout of a multichannel work is changed. */
export function FormatDetails({ work }: { work: Work }): ReactElement {
  // The key discards an open draft when the queue moves on.
  return <FormatGroup key={work.id} work={work} />;
}
