import { AppError } from '@/errors/app-error';

import type { ByteReader } from '../byte-reader';
import { getUint64 } from '../bytes';
import {
  filterBoxes,
  findBox,
  forEachEntry,
  getBox,
  listBoxes,
  readEntryTable,
  readFields,
  type Box,
} from './boxes';
import type { CodecConfig } from './codec-config';
import { appendFragments } from './fragments';
import { readSampleTable, type PacketIndex } from './packet-index';
import { isDecodableEntry, readCodecConfig } from './sample-entry';

/** The part of the media that the edit list presents, in the track's timescale. */
export interface TrackEdit {
  start: number;
  /** 0 for the rest of the media. */
  duration: number;
  /** One unit of the movie's timescale, to which `duration` is rounded. */
  resolution: number;
}

export interface AudioTrack {
  config: CodecConfig;
  packets: PacketIndex;
  timescale: number;
  edit: TrackEdit | null;
}

const SAMPLE_TABLE_PATH = ['mdia', 'minf', 'stbl'];
/** The handler type `soun`. */
const SOUND_HANDLER = 0x736f756e;

/** Reads the field after the two timestamps: the timescale of `mvhd` and `mdhd`, or the id of `tkhd`. */
async function readHeaderValue(reader: ByteReader, parent: Box, path: readonly string[]): Promise<number> {
  const fields = await readFields(reader, await getBox(reader, parent, path));
  const value = fields.getUint32(fields.getUint8(0) === 1 ? 20 : 12);
  if (value === 0) throw new AppError('corruptFile', `box ${path.join('/')} has a timescale or id of 0`);
  return value;
}

/** Prefers a track that can be decoded, as a film has AAC beside E-AC-3. */
async function findAudioTrack(reader: ByteReader, movie: Box): Promise<{ track: Box; entry: Box }> {
  const candidates: { track: Box; entry: Box }[] = [];
  for (const track of filterBoxes(await listBoxes(reader, movie), 'trak')) {
    const handler = await readFields(reader, await getBox(reader, track, ['mdia', 'hdlr']));
    if (handler.getUint32(8) !== SOUND_HANDLER) continue;
    const description = await getBox(reader, track, [...SAMPLE_TABLE_PATH, 'stsd']);
    const [entry] = await listBoxes(reader, {
      offset: description.offset + 8,
      length: description.length - 8,
    });
    if (entry) candidates.push({ track, entry });
  }
  if (candidates.length === 0) throw new AppError('noAudio', 'the MP4 file has no audio track');
  return candidates.find(({ entry }) => isDecodableEntry(entry)) ?? candidates[0];
}

/** Returns null unless exactly one edit presents media. An empty edit only delays the track. */
async function readEdit(reader: ByteReader, track: Box, resolution: number): Promise<TrackEdit | null> {
  const box = await findBox(reader, track, ['edts', 'elst']);
  if (!box) return null;
  const isLarge = (await readFields(reader, box)).getUint8(0) === 1;
  const edits: TrackEdit[] = [];
  await forEachEntry(reader, await readEntryTable(reader, box, isLarge ? 20 : 12), (view, offset) => {
    const startOffset = offset + (isLarge ? 8 : 4);
    if (view.getInt32(startOffset) < 0) return;
    const [duration, start] = [offset, startOffset].map((at) =>
      isLarge ? getUint64(view, at) : view.getUint32(at),
    );
    edits.push({ start, duration: duration * resolution, resolution });
  });
  return edits.length === 1 ? edits[0] : null;
}

export async function readAudioTrack(reader: ByteReader): Promise<AudioTrack> {
  const boxes = await listBoxes(reader, { offset: 0, length: reader.byteCount });
  const [movie] = filterBoxes(boxes, 'moov');
  if (!movie) throw new AppError('truncatedFile', `no moov box within file size ${reader.byteCount}`);
  const { track, entry } = await findAudioTrack(reader, movie);
  const config = await readCodecConfig(reader, entry);

  const packets = await readSampleTable(reader, await getBox(reader, track, SAMPLE_TABLE_PATH));
  const trackId = await readHeaderValue(reader, track, ['tkhd']);
  await appendFragments(reader, packets, { movie, fragments: filterBoxes(boxes, 'moof'), trackId });

  const timescale = await readHeaderValue(reader, track, ['mdia', 'mdhd']);
  const movieTimescale = await readHeaderValue(reader, movie, ['mvhd']);
  return { config, packets, timescale, edit: await readEdit(reader, track, timescale / movieTimescale) };
}
