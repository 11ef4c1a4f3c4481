import { AppError } from '@/errors/app-error';
import type { ByteReader } from '@/formats/byte-reader';
import { parseMetadata } from '@/formats/tags/parse-metadata';
import type { VideoActual, VideoProbe } from '@/services/video-probe';

/** By sample entry type, as registered at mp4ra.org. */
const CODEC_NAMES: Readonly<Record<string, string>> = {
  avc1: 'H.264',
  avc3: 'H.264',
  hvc1: 'HEVC',
  hev1: 'HEVC',
  dvh1: 'Dolby Vision',
  dvhe: 'Dolby Vision',
  av01: 'AV1',
  vp09: 'VP9',
};

async function probe(reader: ByteReader): Promise<VideoActual> {
  const metadata = await parseMetadata(reader, { skipCovers: true }).catch((error: unknown) => {
    if (error instanceof AppError) throw error;
    const message = `the video of ${reader.byteCount} bytes is not a readable MP4`;
    throw new AppError('corruptFile', message, {}, { cause: error });
  });
  const track = metadata.format.trackInfo.find(({ video }) => video?.pixelHeight !== undefined);
  const { pixelWidth, pixelHeight, frameRate = null, rotation = 0 } = track?.video ?? {};
  if (pixelWidth === undefined || pixelHeight === undefined) {
    throw new AppError('corruptFile', `the video of ${reader.byteCount} bytes has no video track`);
  }

  // music-metadata gives a codec that it has no name for as `<avc1>`.
  const codecType = (track?.codecName ?? '').replace(/^<(.*)>$/, '$1');
  const isSideways = Math.abs(rotation) % 180 === 90;
  return {
    width: isSideways ? pixelHeight : pixelWidth,
    height: isSideways ? pixelWidth : pixelHeight,
    frameRate,
    codec: CODEC_NAMES[codecType] ?? codecType,
  };
}

/** Parses the container in TypeScript, so the phone, the preview and the media tool share it. */
export const mp4VideoProbe: VideoProbe = { probe };
