import { AppError } from '@/errors/app-error';

import type { ByteRange } from '../audio-program';
import type { ByteReader } from '../byte-reader';
import { getUint64 } from '../bytes';
import {
  createEntryTable,
  findBox,
  forEachEntry,
  getBox,
  readEntryTable,
  readFields,
  type Box,
} from './boxes';

/** Packets that follow each other in the file: a chunk, or a run of a fragment. */
export interface PacketRun {
  offset: number;
  firstPacketIndex: number;
  packetCount: number;
  /** The size of every packet, or 0 if each has its own. */
  constantSize: number;
  /** Where the first packet's size is stored, and the distance to the next one. */
  sizeOffset: number;
  sizeStride: number;
}

/** The packet sizes stay in the file, so that the index of a long work is small and quick to build. */
export interface PacketIndex {
  runs: PacketRun[];
  packetCount: number;
  /** In the track's timescale. */
  duration: number;
}

/** An ALAC packet of 8 channels at 32 bits is 128 KiB. */
const MAX_PACKET_BYTE_COUNT = 1024 * 1024;

export function appendRun(index: PacketIndex, run: Omit<PacketRun, 'firstPacketIndex'>): void {
  index.runs.push({ ...run, firstPacketIndex: index.packetCount });
  index.packetCount += run.packetCount;
}

export async function readSampleTable(reader: ByteReader, sampleTable: Box): Promise<PacketIndex> {
  const index: PacketIndex = { runs: [], packetCount: 0, duration: 0 };
  const durations = await readEntryTable(reader, await getBox(reader, sampleTable, ['stts']), 8);
  await forEachEntry(reader, durations, (view, offset) => {
    index.duration += view.getUint32(offset) * view.getUint32(offset + 4);
  });

  const sizeBox = await getBox(reader, sampleTable, ['stsz']);
  const sizeFields = await readFields(reader, sizeBox);
  const constantSize = sizeFields.getUint32(4);
  const sizes = createEntryTable(sizeBox, 12, sizeFields.getUint32(8), constantSize === 0 ? 4 : 0);

  const packetCountsByFirstChunk = new Map<number, number>();
  const chunkSizes = await readEntryTable(reader, await getBox(reader, sampleTable, ['stsc']), 12);
  await forEachEntry(reader, chunkSizes, (view, offset) => {
    packetCountsByFirstChunk.set(view.getUint32(offset), view.getUint32(offset + 4));
  });

  const largeOffsetBox = await findBox(reader, sampleTable, ['co64']);
  const offsetBox = largeOffsetBox ?? (await getBox(reader, sampleTable, ['stco']));
  let packetsPerChunk = 0;
  await forEachEntry(
    reader,
    await readEntryTable(reader, offsetBox, largeOffsetBox ? 8 : 4),
    (view, offset) => {
      packetsPerChunk = packetCountsByFirstChunk.get(index.runs.length + 1) ?? packetsPerChunk;
      appendRun(index, {
        offset: largeOffsetBox ? getUint64(view, offset) : view.getUint32(offset),
        packetCount: Math.min(packetsPerChunk, sizes.entryCount - index.packetCount),
        constantSize,
        sizeOffset: sizes.offset + 4 * index.packetCount,
        sizeStride: 4,
      });
    },
  );
  return index;
}

/** Returns the index of the last run that starts at or before the packet. */
function findRunIndex(runs: readonly PacketRun[], packetIndex: number): number {
  let low = 0;
  let high = runs.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (runs[middle].firstPacketIndex <= packetIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the packets of `run` from `startIndex` up to `endIndex`, which count from the run's start. */
async function locateInRun(
  reader: ByteReader,
  run: PacketRun,
  startIndex: number,
  endIndex: number,
): Promise<ByteRange[]> {
  const { constantSize, sizeOffset, sizeStride } = run;
  if (constantSize > 0) {
    return Array.from({ length: endIndex - startIndex }, (_, index) => ({
      offset: run.offset + (startIndex + index) * constantSize,
      length: constantSize,
    }));
  }
  const packets: ByteRange[] = [];
  let offset = run.offset;
  let packetIndex = 0;
  await forEachEntry(
    reader,
    { offset: sizeOffset, entryCount: endIndex, entryByteCount: sizeStride },
    (view, entryOffset) => {
      const length = view.getUint32(entryOffset);
      if (packetIndex++ >= startIndex) packets.push({ offset, length });
      offset += length;
    },
  );
  return packets;
}

/** Returns the byte ranges of the packets from `startIndex` up to `endIndex`, or to the last packet. */
export async function locatePackets(
  reader: ByteReader,
  { runs }: PacketIndex,
  startIndex: number,
  endIndex: number,
): Promise<ByteRange[]> {
  const packets: ByteRange[] = [];
  for (
    let runIndex = findRunIndex(runs, startIndex);
    runs[runIndex]?.firstPacketIndex < endIndex;
    runIndex++
  ) {
    const { firstPacketIndex, packetCount } = runs[runIndex];
    const localEndIndex = Math.min(packetCount, endIndex - firstPacketIndex);
    packets.push(
      ...(await locateInRun(
        reader,
        runs[runIndex],
        Math.max(0, startIndex - firstPacketIndex),
        localEndIndex,
      )),
    );
  }
  for (const { offset, length } of packets) {
    if (length > MAX_PACKET_BYTE_COUNT)
      throw new AppError('corruptFile', `packet size ${length} is too large`);
    if (offset + length > reader.byteCount) {
      throw new AppError(
        'truncatedFile',
        `packet ends at ${offset + length}, after file size ${reader.byteCount}`,
      );
    }
  }
  return packets;
}
