import type { TFunction } from 'i18next';

import { prepareSharedFileUri } from '@/library/shared-files';
import type { Work } from '@/library/work';
import { writeFile, type FileSystem } from '@/services/file-system';
import type { Sharing } from '@/services/sharing';

import type { DeliverySummary, StandardSummary } from './delivery-summary';
import { formatLevel, type Wording } from './figures';

const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/g;

function listStandardLines(
  { title, note, isPassed, criteria }: StandardSummary,
  t: TFunction,
): (string | null)[] {
  const getVerdict = (hasPassed: boolean): string => t(hasPassed ? 'delivery.pass' : 'delivery.fail');
  return [
    `${title}: ${getVerdict(isPassed)}`,
    ...criteria.map((row) => `  [${getVerdict(row.isPassed)}] ${row.label}: ${row.value} (${row.limit})`),
    note,
  ];
}

export function createDeliveryReport(
  work: Work,
  formatLabel: string,
  summary: DeliverySummary,
  { t, formatters }: Wording,
): string {
  const { figures, highestPeak, silentSources } = summary;
  const paragraphs = [
    [
      `Periphon · ${t('delivery.title')}`,
      work.artist ? `${work.title} · ${work.artist}` : work.title,
      `${work.format.container} · ${formatLabel} · ${formatters.formatDuration(work.durationMs)}`,
    ],
    [
      'ITU-R BS.1770-4 · EBU R128',
      ...figures.map(
        ({ name, value, unit }) =>
          `  ${t(`loudness.figures.${name}`)}: ${formatLevel(formatters, value, unit, 2)}`,
      ),
      `  ${t('delivery.maxShortTerm')}: ${summary.maxShortTermLoudness}`,
      highestPeak && `  ${t('delivery.highestPeak')}: ${highestPeak.description}`,
      summary.renderNote,
    ],
    ...summary.standards.map((standard) => listStandardLines(standard, t)),
    [
      t('delivery.silentSources'),
      ...(silentSources.length > 0 ? silentSources : [t('delivery.noSilentSources')]).map(
        (line) => `  ${line}`,
      ),
    ],
  ];
  // A line break in a title or an object name must not pass for a line of the report.
  const joinLines = (lines: (string | null)[]): string =>
    lines.flatMap((line) => (line === null ? [] : [`${line.replace(LINE_BREAKS, ' ')}\n`])).join('');
  return paragraphs.map(joinLines).join('\n');
}

export async function shareDeliveryReport(
  { fileSystem, sharing }: { fileSystem: FileSystem; sharing: Sharing },
  name: string,
  report: string,
): Promise<void> {
  const uri = prepareSharedFileUri(fileSystem, name, 'txt');
  writeFile(fileSystem, uri, new TextEncoder().encode(report));
  await sharing.shareFile(uri, 'text/plain');
}
