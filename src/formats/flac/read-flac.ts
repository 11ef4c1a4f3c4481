import { AppError } from '@/errors/app-error';

import { createBitReader } from '../bit-reader';
import type { ByteReader } from '../byte-reader';
import { createView, readExactly } from '../bytes';
import { getMaskLabels } from '../channels/channel-mask';
import { describeChannels } from '../channels/describe-channels';
import type { AudioDescription } from '../probed-media';
import { findLastFrameEnds, isStartMissing, type StreamInfo } from './frame-headers';

const MARKER_BYTE_COUNT = 4;
const BLOCK_HEADER_BYTE_COUNT = 4;
const STREAM_INFO_BYTE_COUNT = 18;
/** The channels of a stream without a mask tag, by channel count from 1 (RFC 9639, section 9.1.3). */
const DEFAULT_MASKS = [0x4, 0x3, 0x7, 0x33, 0x37, 0x3f, 0x70f, 0x63f];

function parseStreamInfo(bytes: Uint8Array): StreamInfo {
  const { readBits } = createBitReader(bytes.subarray(10));
  return {
    maxBlockSize: createView(bytes).getUint16(2),
    sampleRate: readBits(20),
    channelCount: readBits(3) + 1,
    bitDepth: readBits(5) + 1,
    frameCount: readBits(36),
  };
}

async function skipMetadataBlocks(reader: ByteReader, firstBlockOffset: number): Promise<number> {
  let offset = firstBlockOffset;
  for (let isLast = false; !isLast;) {
    const header = createView(await readExactly(reader, offset, BLOCK_HEADER_BYTE_COUNT)).getUint32(0);
    isLast = header >>> 31 === 1;
    offset += BLOCK_HEADER_BYTE_COUNT + (header & 0xffffff);
  }
  return offset;
}

/** Takes a missing count from the last frame. Throws if frames are missing at either end. */
async function resolveFrameCount(reader: ByteReader, info: StreamInfo, audioOffset: number): Promise<number> {
  if (audioOffset >= reader.byteCount) {
    throw new AppError(
      'truncatedFile',
      `FLAC metadata size ${audioOffset} reaches file size ${reader.byteCount}`,
    );
  }
  if (await isStartMissing(reader, info, audioOffset)) {
    throw new AppError('truncatedFile', `FLAC frame at offset ${audioOffset} is not the first of its stream`);
  }
  const frameEnds = await findLastFrameEnds(reader, info, audioOffset);
  const lastFrameEnd = frameEnds[frameEnds.length - 1] ?? 0;
  if (info.frameCount === 0) return lastFrameEnd;
  if (lastFrameEnd > 0 && lastFrameEnd < info.frameCount && !frameEnds.includes(info.frameCount)) {
    throw new AppError('truncatedFile', `FLAC stream ends at frame ${lastFrameEnd} of ${info.frameCount}`);
  }
  return info.frameCount;
}

/** `offset` is that of the `fLaC` marker. `taggedMask` is the value of WAVEFORMATEXTENSIBLE_CHANNEL_MASK. */
export async function readFlac(
  reader: ByteReader,
  offset: number,
  taggedMask: number | null,
): Promise<AudioDescription> {
  const firstBlockOffset = offset + MARKER_BYTE_COUNT;
  const info = parseStreamInfo(
    await readExactly(reader, firstBlockOffset + BLOCK_HEADER_BYTE_COUNT, STREAM_INFO_BYTE_COUNT),
  );
  const audioOffset = await skipMetadataBlocks(reader, firstBlockOffset);
  return describeChannels(
    {
      container: 'FLAC',
      codec: 'FLAC',
      sampleRate: info.sampleRate,
      bitDepth: info.bitDepth,
      frameCount: await resolveFrameCount(reader, info, audioOffset),
      trackCount: info.channelCount,
      encoding: { type: 'flac', range: { offset, length: reader.byteCount - offset } },
    },
    [getMaskLabels(taggedMask ?? DEFAULT_MASKS[info.channelCount - 1])],
  );
}
