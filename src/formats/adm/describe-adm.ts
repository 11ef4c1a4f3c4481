import { AppError } from '@/errors/app-error';

import { createChannelSource, getDurationMs, type AudioSource } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { decodeAscii } from '../bytes';
import { describeChannels, getAudioFormat, type AudioStream } from '../channels/describe-channels';
import { getLayoutName, MAX_CHANNEL_COUNT } from '../channels/layouts';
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

const MAX_ADM_TRACK_COUNT = 128;
const MAX_AXML_BYTE_COUNT = 1024 ** 3;
const SNIFF_BYTE_COUNT = 16 * 1024;

/** Broadcast WAV also uses `axml` for other metadata, such as an ISRC or loudness figures. */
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
  if (findChunk(chunks, 'chna') && axml.length > SNIFF_BYTE_COUNT) return true;
  const head = await reader.read(axml.offset, Math.min(axml.length, SNIFF_BYTE_COUNT));
  return /[<:]audio(Object|ChannelFormat|TrackUID)\s/.test(decodeAscii(head, 0, head.length));
}

function assertHasSources(sources: readonly AudioSource[], document: AdmDocument): void {
  if (sources.length > 0) return;
  if (document.ignoredParameters.has('HOA')) throw createAmbisonicsError('the ADM type HOA');
  if (document.ignoredParameters.has('Matrix')) throw createUnsupportedCodecError('ADM Matrix');
  throw new AppError('noAudio', 'the ADM programme refers to no tracks');
}

/** True if each track is one standard speaker at unit gain, which a channel layout says just as well. */
function isSingleBed(
  sources: readonly AudioSource[],
  labels: readonly ChannelLabel[],
  trackCount: number,
): boolean {
  const isStandardSpeaker = ({ trackIndex, name, keyframes }: AudioSource): boolean => {
    const [expected] = createChannelSource(labels[trackIndex], trackIndex).keyframes;
    const [{ azimuthDegrees, elevationDegrees, gain }] = keyframes;
    const isAtLabel =
      azimuthDegrees === expected.azimuthDegrees && elevationDegrees === expected.elevationDegrees;
    return name === labels[trackIndex] && keyframes.length === 1 && gain === 1 && isAtLabel;
  };
  const isOneToOne = sources.length === trackCount && new Set(labels).size === trackCount;
  return isOneToOne && trackCount <= MAX_CHANNEL_COUNT && sources.every(isStandardSpeaker);
}

/** Describes an ADM file as an object work, or as a channel-based work if it is a single bed. */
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
  const masterStream = { ...stream, container: 'ADM BWF' };
  const ignoredAdmParameters = [...document.ignoredParameters].sort();
  if (isSingleBed(sources, channelLabels, trackCount)) {
    return { ...describeChannels(masterStream, [channelLabels]), ignoredAdmParameters };
  }
  return {
    kind: 'object',
    program: { encoding, sampleRate, frameCount, trackCount, sources, hasDistanceAttenuation: false },
    format: getAudioFormat(masterStream),
    channelLayout: getLayoutName(channelLabels),
    channelLabels,
    layoutOrigin: 'file',
    objectCount: sources.length - channelLabels.length,
    ignoredAdmParameters,
  };
}
