import { AppError } from '@/errors/app-error';

import { getDurationMs, type AudioSource } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { decodeAscii } from '../bytes';
import { getAudioFormat, type AudioStream } from '../channels/describe-channels';
import { getLayoutName } from '../channels/layouts';
import { assertPlayable, createAmbisonicsError, createUnsupportedCodecError } from '../format-errors';
import { findChunk, getRequiredChunk, readHeaderChunk, type Chunk } from '../pcm/chunks';
import type { AudioDescription, ProbeOptions } from '../probed-media';
import type { ChannelLabel } from '../speakers';
import { createTimeSlicer } from '../time-slicer';
import type { AdmDocument } from './adm-document';
import { createSource } from './create-sources';
import { parseAxml } from './parse-axml';
import { parseChna } from './parse-chna';
import { selectTracks } from './select-tracks';

export const MAX_ADM_TRACK_COUNT = 128;
const MAX_AXML_BYTE_COUNT = 1024 ** 3;
const SNIFF_BYTE_COUNT = 16 * 1024;

/** Broadcast WAV also uses `axml` for other metadata, such as an ISRC. */
export async function hasAdmDocument(reader: ByteReader, chunks: readonly Chunk[]): Promise<boolean> {
  if (findChunk(chunks, 'bxml')) throw createUnsupportedCodecError('ADM (bxml)');
  const axml = findChunk(chunks, 'axml');
  if (!axml) return false;
  if (axml.length > MAX_AXML_BYTE_COUNT) {
    throw new AppError('admTooLarge', `axml size ${axml.length} exceeds ${MAX_AXML_BYTE_COUNT}`, {
      limit: 1,
    });
  }
  getRequiredChunk(reader, chunks, 'axml');
  const head = await reader.read(axml.offset, Math.min(axml.length, SNIFF_BYTE_COUNT));
  const isComplete = axml.length <= SNIFF_BYTE_COUNT;
  return (
    decodeAscii(head, 0, head.length).includes('audioFormatExtended') ||
    (!isComplete && !!findChunk(chunks, 'chna'))
  );
}

function assertHasSources(sources: readonly AudioSource[], document: AdmDocument): void {
  if (sources.length > 0) return;
  if (document.ignoredParameters.has('HOA')) throw createAmbisonicsError('the ADM type HOA');
  if (document.ignoredParameters.has('Matrix')) throw createUnsupportedCodecError('ADM Matrix');
  throw new AppError('noAudio', 'the ADM programme refers to no tracks');
}

/** Describes an ADM master as an object work, whether or not it has objects besides its beds. */
export async function describeAdm(
  reader: ByteReader,
  chunks: readonly Chunk[],
  stream: AudioStream,
  options: ProbeOptions,
): Promise<AudioDescription> {
  const { encoding, sampleRate, frameCount, trackCount } = stream;
  if (trackCount > MAX_ADM_TRACK_COUNT) {
    throw new AppError('tooManyTracks', `track count ${trackCount} exceeds ${MAX_ADM_TRACK_COUNT}`, {
      limit: MAX_ADM_TRACK_COUNT,
    });
  }
  assertPlayable(stream);
  const entries = parseChna(
    await readHeaderChunk(reader, getRequiredChunk(reader, chunks, 'chna')),
    trackCount,
  );
  const document = await parseAxml(reader, getRequiredChunk(reader, chunks, 'axml'), options);

  const durationMs = getDurationMs(stream);
  const yieldIfDue = createTimeSlicer(options.signal);
  const sources: AudioSource[] = [];
  for (const track of selectTracks(document, entries, durationMs)) {
    const source = createSource(document, track, durationMs);
    if (source) sources.push(source);
    await yieldIfDue();
  }
  assertHasSources(sources, document);

  const channelLabels = sources
    .filter(({ kind }) => kind !== 'object')
    .sort((first, second) => first.trackIndex - second.trackIndex)
    .map(({ name }) => name as ChannelLabel);
  return {
    kind: 'object',
    program: { encoding, sampleRate, frameCount, trackCount, sources, hasDistanceAttenuation: false },
    format: { ...getAudioFormat(stream), container: 'ADM BWF' },
    channelLayout: getLayoutName(channelLabels),
    channelLabels,
    layoutOrigin: 'file',
    objectCount: sources.length - channelLabels.length,
    ignoredAdmParameters: [...document.ignoredParameters].sort(),
  };
}
