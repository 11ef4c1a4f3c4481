import type { AudioProgram, PlatformEncoding } from '@/formats/audio-program';
import { createBufferedReader } from '@/formats/buffered-reader';
import { describeChannels } from '@/formats/channels/describe-channels';
import { createUnsupportedCodecError } from '@/formats/format-errors';
import { readAudioTrack } from '@/formats/mp4/audio-track';
import { decodeWindow } from '@/formats/mp4/decode-window';
import type { ProbedMedia } from '@/formats/probed-media';
import type { AudioDecoder, DecodeResult } from '@/services/audio-decoder';
import { withReader, type FileSystem } from '@/services/file-system';

const TRIAL_FRAME_COUNT = 8192;

/** HE-AAC that the file does not announce decodes at twice the stated rate, and mono can become stereo. */
function adaptToOutput(
  media: ProbedMedia,
  program: AudioProgram<PlatformEncoding>,
  output: DecodeResult,
): ProbedMedia {
  if (output.sampleRate === program.sampleRate && output.channelCount === program.trackCount) return media;
  const isUpmixedMono = program.trackCount === 1 && output.channelCount === 2;
  if (output.channelCount !== program.trackCount && !isUpmixedMono) {
    throw createUnsupportedCodecError(`${media.format.codec} ${media.channelLayout}`);
  }
  const scale = output.sampleRate / program.sampleRate;
  const stream = {
    ...media.format,
    sampleRate: output.sampleRate,
    trackCount: output.channelCount,
    frameCount: Math.round(program.frameCount * scale),
    encoding: { ...program.encoding, skipFrameCount: Math.round(program.encoding.skipFrameCount * scale) },
  };
  return { ...media, ...describeChannels(stream, isUpmixedMono ? [] : [media.channelLabels]) };
}

/**
 * Decodes the start of an M4A file, so that a codec that the phone lacks, or a decoder that would drop
 * channels, is refused at import. Returns `media` as this phone decodes it.
 */
export async function verifyDecoder(
  { fileSystem, audioDecoder }: { fileSystem: FileSystem; audioDecoder: AudioDecoder },
  fileUri: string,
  media: ProbedMedia,
): Promise<ProbedMedia> {
  const { encoding, sampleRate } = media.program;
  if (encoding.type !== 'platform') return media;
  const window = { startFrame: 0, frameCount: TRIAL_FRAME_COUNT, outputUri: `${fileUri}.decoded` };
  try {
    const output = await withReader(fileSystem, fileUri, async (reader) => {
      const track = await readAudioTrack(createBufferedReader(reader));
      return decodeWindow(audioDecoder, { fileUri, reader, track, sampleRate }, window);
    });
    return adaptToOutput(media, { ...media.program, encoding }, output);
  } finally {
    fileSystem.remove(window.outputUri);
  }
}
