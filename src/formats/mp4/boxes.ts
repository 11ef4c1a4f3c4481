import { AppError } from '@/errors/app-error';

import type { ByteRange } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { createView, decodeAscii, getUint64, readExactly } from '../bytes';

/** The range is that of the box's body. */
export interface Box extends ByteRange {
  type: string;
  headerOffset: number;
}

const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
const MAX_FIELDS_BYTE_COUNT = 4096;
const ENTRIES_PER_READ = 2048;
/** Any other box that does not fit is trailing data. */
const ESSENTIAL_TYPES = ['moov', 'moof', 'mdat'];

export async function listBoxes(reader: ByteReader, parent: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  const endOffset = parent.offset + parent.length;
  let offset = parent.offset;
  while (offset + HEADER_BYTE_COUNT <= endOffset) {
    const header = await reader.read(offset, LARGE_HEADER_BYTE_COUNT);
    const view = createView(header);
    const type = decodeAscii(header, 4, 4);
    const isLarge = view.getUint32(0) === 1 && header.length === LARGE_HEADER_BYTE_COUNT;
    const headerByteCount = isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT;
    const size = isLarge ? getUint64(view, 8) : view.getUint32(0) || endOffset - offset;
    if (offset + size > reader.byteCount && ESSENTIAL_TYPES.includes(type)) {
      throw new AppError(
        'truncatedFile',
        `box ${type} ends at ${offset + size}, after file size ${reader.byteCount}`,
      );
    }
    if (size < headerByteCount || offset + size > endOffset) break;
    boxes.push({
      type,
      headerOffset: offset,
      offset: offset + headerByteCount,
      length: size - headerByteCount,
    });
    offset += size;
  }
  return boxes;
}

export function filterBoxes(boxes: readonly Box[], type: string): Box[] {
  return boxes.filter((box) => box.type === type);
}

/** Follows `path`, such as `['mdia', 'hdlr']`, down from `parent`. */
export async function findBox(
  reader: ByteReader,
  parent: Box,
  path: readonly string[],
): Promise<Box | undefined> {
  const [child] = filterBoxes(await listBoxes(reader, parent), path[0]);
  return child && path.length > 1 ? findBox(reader, child, path.slice(1)) : child;
}

export async function getBox(reader: ByteReader, parent: Box, path: readonly string[]): Promise<Box> {
  const box = await findBox(reader, parent, path);
  if (!box) throw new AppError('corruptFile', `box ${parent.type}/${path.join('/')} is missing`);
  return box;
}

/** Reads the start of a box. Fields after its end read as 0, so a short box fails a later check of values. */
export async function readFields(reader: ByteReader, box: Box): Promise<DataView> {
  const bytes = await readExactly(reader, box.offset, Math.min(box.length, MAX_FIELDS_BYTE_COUNT));
  const padded = new Uint8Array(bytes.length + 64);
  padded.set(bytes);
  return createView(padded);
}

export interface EntryTable {
  offset: number;
  entryCount: number;
  entryByteCount: number;
}

/** Throws unless the entries lie within `box`, which bounds the work by the file size. */
export function createEntryTable(
  box: Box,
  fieldsByteCount: number,
  entryCount: number,
  entryByteCount: number,
): EntryTable {
  if (fieldsByteCount + entryCount * entryByteCount > box.length) {
    throw new AppError('corruptFile', `entry count ${entryCount} exceeds box ${box.type} size ${box.length}`);
  }
  return { offset: box.offset + fieldsByteCount, entryCount, entryByteCount };
}

/** For a box that holds a version, flags, an entry count and the entries. */
export async function readEntryTable(
  reader: ByteReader,
  box: Box,
  entryByteCount: number,
): Promise<EntryTable> {
  return createEntryTable(box, 8, (await readFields(reader, box)).getUint32(4), entryByteCount);
}

export async function forEachEntry(
  reader: ByteReader,
  { offset, entryCount, entryByteCount }: EntryTable,
  visit: (view: DataView, entryOffset: number) => void,
): Promise<void> {
  for (let firstIndex = 0; firstIndex < entryCount; firstIndex += ENTRIES_PER_READ) {
    const byteCount = Math.min(ENTRIES_PER_READ, entryCount - firstIndex) * entryByteCount;
    const view = createView(await readExactly(reader, offset + firstIndex * entryByteCount, byteCount));
    for (let entryOffset = 0; entryOffset < byteCount; entryOffset += entryByteCount)
      visit(view, entryOffset);
  }
}
