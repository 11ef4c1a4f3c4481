import type { ByteReader } from '../byte-reader';
import { decodeAscii, readExactly } from '../bytes';
import { describeChannels } from '../channels/describe-channels';
import { createUnsupportedCodecError } from '../format-errors';
import type { AudioDescription, ProbeOptions } from '../probed-media';
import type { EncoderGaps } from '../tags/stream-tags';
import type { FrameHeader } from './frame-header';
import { countFrames, type MpegFrame } from './scan-frames';

/** The delay of the decoder's filter bank, which the delay in a tag does not include. */
const DECODER_DELAY_FRAME_COUNT = 529;
const VBRI_OFFSET = 36;
/** The optional fields of a Xing tag, by flag bit: frame count, byte count, seek table and quality. */
const XING_FIELD_BYTE_COUNTS = [4, 4, 100, 4];
const LAME_GAPS_OFFSET = 21;

function hasXingTag(frame: Uint8Array, header: FrameHeader): boolean {
  return ['Xing', 'Info'].includes(decodeAscii(frame, header.tagOffset, 4));
}

/** The LAME extension follows the Xing fields. It holds the delay and the padding in 12 bits each. */
function parseLameGaps(frame: Uint8Array, header: FrameHeader): EncoderGaps | null {
  const flags = frame[header.tagOffset + 7];
  const lameOffset = XING_FIELD_BYTE_COUNTS.reduce(
    (offset, byteCount, bitIndex) => offset + ((flags >> bitIndex) & 1) * byteCount,
    header.tagOffset + 8,
  );
  const gaps = frame.subarray(lameOffset + LAME_GAPS_OFFSET, lameOffset + LAME_GAPS_OFFSET + 3);
  if (gaps.length < 3 || !/^(LAME|Lav[cf]|L3\.9|GOGO)/.test(decodeAscii(frame, lameOffset, 4))) return null;
  return {
    delayFrameCount: (gaps[0] << 4) | (gaps[1] >> 4),
    paddingFrameCount: ((gaps[1] & 0x0f) << 8) | gaps[2],
  };
}

/** `taggedGaps` apply to a file without a LAME tag. */
export async function readMp3(
  reader: ByteReader,
  first: MpegFrame,
  taggedGaps: EncoderGaps | null,
  options: ProbeOptions,
): Promise<AudioDescription> {
  const { header } = first;
  if (header.layer !== 3) throw createUnsupportedCodecError('MP2');
  const firstFrame = await readExactly(reader, first.offset, header.byteCount);
  const isXingFrame = hasXingTag(firstFrame, header);
  const isTagFrame = isXingFrame || decodeAscii(firstFrame, VBRI_OFFSET, 4) === 'VBRI';
  const offset = isTagFrame ? first.offset + header.byteCount : first.offset;
  const { mpegFrameCount, endOffset } = await countFrames(reader, { offset, header }, options);

  const gaps = (isXingFrame ? parseLameGaps(firstFrame, header) : null) ?? taggedGaps;
  const skipFrameCount = gaps ? gaps.delayFrameCount + DECODER_DELAY_FRAME_COUNT : 0;
  const trailingFrameCount = gaps ? Math.max(0, gaps.paddingFrameCount - DECODER_DELAY_FRAME_COUNT) : 0;
  return describeChannels(
    {
      container: 'MP3',
      codec: 'MP3',
      sampleRate: header.sampleRate,
      bitDepth: null,
      frameCount: mpegFrameCount * header.frameCount - skipFrameCount - trailingFrameCount,
      trackCount: header.channelCount,
      encoding: { type: 'mp3', range: { offset, length: endOffset - offset }, skipFrameCount },
    },
    [],
  );
}
