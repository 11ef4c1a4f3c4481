import type { ByteReader } from '../byte-reader';

export interface StreamInfo {
  maxBlockSize: number;
  sampleRate: number;
  channelCount: number;
  bitDepth: number;
  /** 0 when the encoder could not seek back to write it. */
  frameCount: number;
}

const MAX_HEADER_BYTE_COUNT = 16;
/** Room for an ID3v1 or APE tag after the last frame. */
const TRAILER_BYTE_COUNT = 16 * 1024;
const BIT_DEPTHS = [0, 8, 12, NaN, 16, 20, 24, 32];

function computeCrc8(bytes: Uint8Array): number {
  return bytes.reduce((previous, byte) => {
    let crc = previous ^ byte;
    for (let bit = 0; bit < 8; bit++) crc = ((crc << 1) ^ (crc & 0x80 ? 0x07 : 0)) & 0xff;
    return crc;
  }, 0);
}

function getBlockSize(code: number, extraBytes: Uint8Array): number {
  if (code === 1) return 192;
  if (code <= 5) return 144 << code;
  if (code === 6) return extraBytes[0] + 1;
  return code === 7 ? extraBytes[0] * 256 + extraBytes[1] + 1 : 1 << code;
}

/** Returns the position at which the FLAC frame ends, or null if `header` is not a header of this stream. */
function parseFrameEnd(header: Uint8Array, info: StreamInfo): number | null {
  const blockSizeCode = header[2] >> 4;
  const sampleRateCode = header[2] & 0x0f;
  const channelCode = header[3] >> 4;
  const bitDepth = BIT_DEPTHS[(header[3] >> 1) & 7] || info.bitDepth;
  const channelCount = channelCode < 8 ? channelCode + 1 : 2;
  if (
    blockSizeCode === 0 ||
    channelCode > 10 ||
    channelCount !== info.channelCount ||
    bitDepth !== info.bitDepth
  ) {
    return null;
  }
  // The frame or sample number is coded like a UTF-8 character of up to 7 bytes.
  const leadingOneCount = Math.clz32(~(header[4] << 24));
  const numberEnd = 4 + Math.max(1, leadingOneCount);
  const number = header
    .subarray(5, numberEnd)
    .reduce((value, byte) => value * 64 + (byte & 0x3f), header[4] & (0x7f >> leadingOneCount));

  const blockSizeByteCount = blockSizeCode === 6 || blockSizeCode === 7 ? blockSizeCode - 5 : 0;
  const sampleRateByteCount = sampleRateCode < 12 ? 0 : Math.min(sampleRateCode - 11, 2);
  const crcOffset = numberEnd + blockSizeByteCount + sampleRateByteCount;
  const blockSize = getBlockSize(blockSizeCode, header.subarray(numberEnd));
  if (computeCrc8(header.subarray(0, crcOffset)) !== header[crcOffset] || blockSize > info.maxBlockSize)
    return null;
  const isVariableBlockSize = header[1] & 1;
  return (isVariableBlockSize ? number : number * info.maxBlockSize) + blockSize;
}

/** Whether frames before `audioOffset` were cut off without re-encoding, which keeps the frame numbers. */
export async function isStartMissing(
  reader: ByteReader,
  info: StreamInfo,
  audioOffset: number,
): Promise<boolean> {
  const frameEnd = parseFrameEnd(await reader.read(audioOffset, MAX_HEADER_BYTE_COUNT), info);
  return frameEnd !== null && frameEnd > info.maxBlockSize;
}

/** Returns the end positions of the FLAC frames that start near the end of the file, in file order. */
export async function findLastFrameEnds(
  reader: ByteReader,
  info: StreamInfo,
  audioOffset: number,
): Promise<number[]> {
  const maxFrameByteCount = Math.ceil((info.maxBlockSize * info.channelCount * (info.bitDepth + 1)) / 8);
  const offset = Math.max(audioOffset, reader.byteCount - maxFrameByteCount - TRAILER_BYTE_COUNT);
  const bytes = await reader.read(offset, reader.byteCount - offset);
  const frameEnds: number[] = [];
  for (let index = bytes.indexOf(0xff); index >= 0; index = bytes.indexOf(0xff, index + 1)) {
    if ((bytes[index + 1] & 0xfe) !== 0xf8) continue;
    const frameEnd = parseFrameEnd(bytes.subarray(index, index + MAX_HEADER_BYTE_COUNT), info);
    if (frameEnd !== null) frameEnds.push(frameEnd);
  }
  return frameEnds;
}
