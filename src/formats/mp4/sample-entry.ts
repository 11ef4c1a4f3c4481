import { AppError } from '@/errors/app-error';

import type { ByteReader } from '../byte-reader';
import { createView, readExactly } from '../bytes';
import { createAmbisonicsError, createUnsupportedCodecError } from '../format-errors';
import { parseAacConfig } from './aac-config';
import { filterBoxes, listBoxes, readFields, type Box } from './boxes';
import type { CodecConfig } from './codec-config';

const PROTECTED_TYPES = ['enca', 'drms', 'aavd'];
const CODEC_NAMES = new Map([
  ['ec-3', 'E-AC-3 (Dolby Digital Plus)'],
  ['ac-3', 'AC-3 (Dolby Digital)'],
  ['ac-4', 'AC-4'],
  ['mlpa', 'Dolby TrueHD'],
  ['mha1', 'MPEG-H'],
  ['mhm1', 'MPEG-H'],
  ['iamf', 'IAMF'],
  ['apac', 'APAC'],
  ['Opus', 'Opus'],
]);
/** The fields of an audio sample entry before its boxes, by QuickTime version. */
const FIELD_BYTE_COUNTS = [28, 44, 64];
const VERSION_AND_FLAGS_BYTE_COUNT = 4;
const ALAC_CONFIG_BYTE_COUNT = 24;
const MAX_CONFIG_BYTE_COUNT = 1024;
const MAX_ALAC_FRAMES_PER_PACKET = 65_536;
const MAX_ALAC_CHANNEL_COUNT = 8;

export function isDecodableEntry(entry: Box): boolean {
  return entry.type === 'mp4a' || entry.type === 'alac';
}

function parseAlacConfig(bytes: Uint8Array): CodecConfig {
  if (bytes.length < ALAC_CONFIG_BYTE_COUNT)
    throw new AppError('corruptFile', `ALAC config size is ${bytes.length}`);
  const specificConfig = bytes.subarray(0, ALAC_CONFIG_BYTE_COUNT);
  const view = createView(specificConfig);
  const framesPerPacket = view.getUint32(0);
  const channelCount = view.getUint8(9);
  if (
    !framesPerPacket ||
    framesPerPacket > MAX_ALAC_FRAMES_PER_PACKET ||
    !channelCount ||
    channelCount > MAX_ALAC_CHANNEL_COUNT
  ) {
    throw new AppError(
      'corruptFile',
      `ALAC config has frame length ${framesPerPacket} and ${channelCount} channels`,
    );
  }
  return {
    codec: 'alac',
    sampleRate: view.getUint32(20),
    channelCount,
    framesPerPacket,
    bitDepth: view.getUint8(5),
    channelConfiguration: 0,
    specificConfig,
    magicCookie: specificConfig,
  };
}

/** A QuickTime file nests the codec's box in a `wave` box. */
async function listEntryBoxes(reader: ByteReader, entry: Box): Promise<Box[]> {
  const fieldByteCount = FIELD_BYTE_COUNTS[(await readFields(reader, entry)).getUint16(8)] ?? entry.length;
  const boxes = await listBoxes(reader, {
    offset: entry.offset + fieldByteCount,
    length: entry.length - fieldByteCount,
  });
  const [wave] = filterBoxes(boxes, 'wave');
  return wave ? [...boxes, ...(await listBoxes(reader, wave))] : boxes;
}

export async function readCodecConfig(reader: ByteReader, entry: Box): Promise<CodecConfig> {
  if (PROTECTED_TYPES.includes(entry.type)) {
    throw new AppError('protectedContent', `sample entry ${entry.type} is encrypted`);
  }
  if (!isDecodableEntry(entry))
    throw createUnsupportedCodecError(CODEC_NAMES.get(entry.type) ?? `${entry.type} (MP4)`);
  const boxes = await listEntryBoxes(reader, entry);
  if (filterBoxes(boxes, 'SA3D').length > 0) throw createAmbisonicsError('the SA3D box');

  const [box] = filterBoxes(boxes, entry.type === 'alac' ? 'alac' : 'esds');
  if (!box) throw new AppError('corruptFile', `sample entry ${entry.type} has no decoder configuration`);
  const body = await readExactly(reader, box.offset, Math.min(box.length, MAX_CONFIG_BYTE_COUNT));
  const bytes = body.subarray(VERSION_AND_FLAGS_BYTE_COUNT);
  return entry.type === 'alac' ? parseAlacConfig(bytes) : parseAacConfig(bytes);
}
