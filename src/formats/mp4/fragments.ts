import type { ByteReader } from '../byte-reader';
import { getUint64 } from '../bytes';
import {
  createEntryTable,
  filterBoxes,
  findBox,
  forEachEntry,
  getBox,
  listBoxes,
  readFields,
  type Box,
} from './boxes';
import { appendRun, type PacketIndex } from './packet-index';

interface TrackDefaults {
  trackId: number;
  duration: number;
  size: number;
}

interface FragmentHeader extends TrackDefaults {
  baseOffset: number;
}

/** The flags of `tfhd` and `trun` that mark a field as present (ISO/IEC 14496-12, section 8.8). */
const HEADER_FLAGS = { baseOffset: 0x1, descriptionIndex: 0x2, duration: 0x8, size: 0x10 };
const RUN_FLAGS = {
  dataOffset: 0x1,
  firstFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  timeOffset: 0x800,
};

/** Returns the bytes taken by those of the 32-bit `fields` that `flags` marks as present. */
function countFieldBytes(flags: number, fields: readonly number[]): number {
  return 4 * fields.filter((field) => flags & field).length;
}

async function readTrackDefaults(reader: ByteReader, movie: Box, trackId: number): Promise<TrackDefaults> {
  const extension = await findBox(reader, movie, ['mvex']);
  for (const box of filterBoxes(extension ? await listBoxes(reader, extension) : [], 'trex')) {
    const fields = await readFields(reader, box);
    if (fields.getUint32(4) === trackId)
      return { trackId, duration: fields.getUint32(12), size: fields.getUint32(16) };
  }
  return { trackId, duration: 0, size: 0 };
}

function parseFragmentHeader(fields: DataView, fragment: Box, defaults: TrackDefaults): FragmentHeader {
  const flags = fields.getUint32(0);
  const hasBaseOffset = flags & HEADER_FLAGS.baseOffset;
  const durationOffset = (hasBaseOffset ? 16 : 8) + countFieldBytes(flags, [HEADER_FLAGS.descriptionIndex]);
  const sizeOffset = durationOffset + countFieldBytes(flags, [HEADER_FLAGS.duration]);
  return {
    trackId: fields.getUint32(4),
    baseOffset: hasBaseOffset ? getUint64(fields, 8) : fragment.headerOffset,
    duration: flags & HEADER_FLAGS.duration ? fields.getUint32(durationOffset) : defaults.duration,
    size: flags & HEADER_FLAGS.size ? fields.getUint32(sizeOffset) : defaults.size,
  };
}

/** Returns the offset at which the run's packets end. `nextOffset` applies to a run without a data offset. */
async function appendTrackRun(
  reader: ByteReader,
  index: PacketIndex,
  box: Box,
  header: FragmentHeader & { nextOffset: number },
): Promise<number> {
  const fields = await readFields(reader, box);
  const flags = fields.getUint32(0);
  const packetCount = fields.getUint32(4);
  const { dataOffset, firstFlags, duration, size, timeOffset } = RUN_FLAGS;
  const table = createEntryTable(
    box,
    8 + countFieldBytes(flags, [dataOffset, firstFlags]),
    packetCount,
    countFieldBytes(flags, [duration, size, RUN_FLAGS.flags, timeOffset]),
  );
  const sizeFieldOffset = countFieldBytes(flags, [duration]);
  const offset = flags & dataOffset ? header.baseOffset + fields.getInt32(8) : header.nextOffset;
  let byteCount = flags & size ? 0 : packetCount * header.size;
  index.duration += flags & duration ? 0 : packetCount * header.duration;
  if (table.entryByteCount > 0) {
    await forEachEntry(reader, table, (view, entryOffset) => {
      if (flags & duration) index.duration += view.getUint32(entryOffset);
      if (flags & size) byteCount += view.getUint32(entryOffset + sizeFieldOffset);
    });
  }
  if (byteCount > 0 && offset >= 0) {
    const constantSize = flags & size ? 0 : header.size;
    appendRun(index, {
      offset,
      packetCount,
      constantSize,
      sizeOffset: table.offset + sizeFieldOffset,
      sizeStride: table.entryByteCount,
    });
  }
  return offset + byteCount;
}

/** Adds the track's packets in each `moof` box to `index`. */
export async function appendFragments(
  reader: ByteReader,
  index: PacketIndex,
  file: { movie: Box; fragments: readonly Box[]; trackId: number },
): Promise<void> {
  const defaults = await readTrackDefaults(reader, file.movie, file.trackId);
  for (const fragment of file.fragments) {
    for (const trackFragment of filterBoxes(await listBoxes(reader, fragment), 'traf')) {
      const fields = await readFields(reader, await getBox(reader, trackFragment, ['tfhd']));
      const header = parseFragmentHeader(fields, fragment, defaults);
      if (header.trackId !== file.trackId) continue;
      let nextOffset = header.baseOffset;
      for (const run of filterBoxes(await listBoxes(reader, trackFragment), 'trun')) {
        nextOffset = await appendTrackRun(reader, index, run, { ...header, nextOffset });
      }
    }
  }
}
