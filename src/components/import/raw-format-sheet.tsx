import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ChoiceSetting } from '@/components/settings/choice-setting';
import { Button } from '@/components/ui/button';
import { SheetActions } from '@/components/ui/confirm-sheet';
import { Group, ValueTile } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import type { SampleFormat } from '@/formats/audio-program';
import { LAYOUT_NAMES, LAYOUTS } from '@/formats/channels/layouts';
import { SAMPLE_FORMATS } from '@/formats/pcm/pcm-stream';
import { measureRawPcm, type RawPcmFormat } from '@/formats/pcm/raw-pcm';
import { useFormatters } from '@/i18n/use-formatters';
import { useRuntime } from '@/runtime/runtime-context';
import { SPACING } from '@/theme/tokens';

import { useFormatSampleRate } from './use-format-sample-rate';

// prettier-ignore
const SAMPLE_RATES = [8000, 11_025, 16_000, 22_050, 24_000, 32_000, 44_100, 48_000, 88_200, 96_000, 176_400, 192_000, 352_800, 384_000];
const SAMPLE_FORMAT_NAMES = Object.keys(SAMPLE_FORMATS) as SampleFormat[];
const BYTE_ORDERS = ['littleEndian', 'bigEndian'] as const;
const LAYOUT_OPTIONS = [...LAYOUT_NAMES]
  .sort()
  .map((value) => ({ value, label: value, detail: LAYOUTS[value].join(' ') }));
const DEFAULT_FORMAT: RawPcmFormat = {
  sampleRate: 48_000,
  sampleFormat: 's24',
  isBigEndian: false,
  layoutName: '2.0',
};

/** Asks for the format of a headerless file. The answer is offered again for the next such file. */
export function RawFormatSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const formatSampleRate = useFormatSampleRate();
  const { importer } = useRuntime();
  const request = useStore(importer.store, (state) => state.rawFormatRequest);
  const [format, setFormat] = useState(DEFAULT_FORMAT);
  const { durationMs, hasPartialFrame } = measureRawPcm(request?.byteCount ?? 0, format);

  function describeSampleFormat(sampleFormat: SampleFormat): string {
    const { byteCount, codec } = SAMPLE_FORMATS[sampleFormat];
    const values = { bits: byteCount * 8 };
    if (sampleFormat === 'alaw' || sampleFormat === 'ulaw') return codec;
    if (sampleFormat === 'u8') return t('rawFormat.unsignedBits', values);
    return sampleFormat.startsWith('f') ? t('rawFormat.floatBits', values) : t('format.bits', values);
  }

  return (
    <Sheet
      isOpen={request !== null}
      title={t('rawFormat.title')}
      message={t('rawFormat.message', { name: request?.fileName })}
      onClose={() => importer.answerRawFormat(null)}
    >
      <View style={styles.fields}>
        <Group footer={hasPartialFrame ? t('rawFormat.mismatch') : undefined}>
          <ChoiceSetting
            icon="peak"
            title={t('format.sampleRate')}
            options={SAMPLE_RATES.map((value) => ({ value, label: formatSampleRate(value) }))}
            value={format.sampleRate}
            onChange={(sampleRate) => setFormat({ ...format, sampleRate })}
          />
          <ChoiceSetting
            icon="tune"
            title={t('rawFormat.sampleFormat')}
            options={SAMPLE_FORMAT_NAMES.map((value) => ({ value, label: describeSampleFormat(value) }))}
            value={format.sampleFormat}
            onChange={(sampleFormat) => setFormat({ ...format, sampleFormat })}
          />
          {SAMPLE_FORMATS[format.sampleFormat].byteCount > 1 && (
            <ChoiceSetting
              icon="replace"
              title={t('rawFormat.byteOrder')}
              options={BYTE_ORDERS.map((value) => ({ value, label: t(`rawFormat.${value}`) }))}
              value={format.isBigEndian ? 'bigEndian' : 'littleEndian'}
              onChange={(byteOrder) => setFormat({ ...format, isBigEndian: byteOrder === 'bigEndian' })}
            />
          )}
          <ChoiceSetting
            icon="surround"
            title={t('format.layout')}
            options={LAYOUT_OPTIONS}
            value={format.layoutName}
            onChange={(layoutName) => setFormat({ ...format, layoutName })}
          />
          <ValueTile label={t('rawFormat.duration')} value={formatDuration(durationMs)} />
        </Group>
      </View>
      <SheetActions>
        <Button label={t('rawFormat.import')} onPress={() => importer.answerRawFormat(format)} />
        <Button label={t('common.cancel')} variant="surface" onPress={() => importer.answerRawFormat(null)} />
      </SheetActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.sm } });
