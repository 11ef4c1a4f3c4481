import { readAiff } from './aiff/read-aiff';
import { createBufferedReader } from './buffered-reader';
import type { ByteReader } from './byte-reader';
import { readCaf } from './caf/read-caf';
import { detectFormat, type DetectedFormat } from './detect-format';
import { readFlac } from './flac/read-flac';
import { readMp3 } from './mp3/read-mp3';
import { readMp4 } from './mp4/read-mp4';
import { probePackage, type ProbedPackage } from './package/read-package';
import type { AudioDescription, ProbedMedia, ProbeOptions } from './probed-media';
import { readTags } from './tags/read-tags';
import type { StreamTags } from './tags/stream-tags';
import { readWav } from './wav/read-wav';

function readAudio(
  reader: ByteReader,
  format: Exclude<DetectedFormat, { type: 'package' }>,
  streamTags: StreamTags,
  options: ProbeOptions,
): Promise<AudioDescription> {
  switch (format.type) {
    case 'wav':
      return readWav(reader, options);
    case 'aiff':
      return readAiff(reader);
    case 'caf':
      return readCaf(reader);
    case 'flac':
      return readFlac(reader, format.offset, streamTags.channelMask);
    case 'mp3':
      return readMp3(reader, format.firstFrame, streamTags.encoderGaps, options);
    case 'mp4':
      return readMp4(reader, streamTags.encoderGaps);
  }
}

/** Describes any media file that the app opens. Rejects with an `AppError` that names why it cannot. */
export async function probeMedia(
  source: ByteReader,
  options: ProbeOptions = {},
): Promise<ProbedMedia | ProbedPackage> {
  const reader = createBufferedReader(source, options.signal);
  const format = await detectFormat(reader);
  if (format.type === 'package') return probePackage(source, options);
  const { tags, artwork, ...streamTags } = await readTags(source, options.signal);
  return { ...(await readAudio(reader, format, streamTags, options)), tags, artwork };
}
