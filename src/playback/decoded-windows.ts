import { AppError, toAppError } from '@/errors/app-error';
import type { AudioProgram, PcmEncoding, PlatformEncoding } from '@/formats/audio-program';
import { createBufferedReader } from '@/formats/buffered-reader';
import { readAudioTrack } from '@/formats/mp4/audio-track';
import { decodeWindow, type DecodeSource } from '@/formats/mp4/decode-window';
import { getDecodedChannelIndex, type DecoderChannelOrder } from '@/formats/mp4/decoder-channels';
import type { Work } from '@/library/work';
import { getDocumentUri } from '@/library/work-storage';
import type { AudioDecoder } from '@/services/audio-decoder';
import { withReader, type FileSystem } from '@/services/file-system';

import { createLocalInputStatus, type OpenAudioInput } from './audio-inputs';

interface DecodedWindowServices {
  fileSystem: FileSystem;
  audioDecoder: AudioDecoder;
}

/** A seek waits for one window, and each window starts a new platform decoder. */
const WINDOW_SECONDS = 2;
const READ_AHEAD_WINDOW_COUNT = 3;
const SAMPLE_BYTE_COUNT = 4;

let openedInputCount = 0;

function getWindowsUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}/decoded-windows`;
}

/** Removes the windows of inputs that were open when the app ended. Call it before any input is opened. */
export function removeDecodedWindows(fileSystem: FileSystem): void {
  fileSystem.remove(getWindowsUri(fileSystem));
}

function createPcmProgram(
  program: AudioProgram<PlatformEncoding>,
  { config }: DecodeSource['track'],
  channelOrder: DecoderChannelOrder,
): AudioProgram<PcmEncoding> {
  const length = program.frameCount * program.trackCount * SAMPLE_BYTE_COUNT;
  return {
    ...program,
    encoding: { type: 'pcm', range: { offset: 0, length }, sampleFormat: 'f32', isBigEndian: false },
    sources: program.sources.map((source) => ({
      ...source,
      trackIndex: getDecodedChannelIndex(config, channelOrder, source.trackIndex),
    })),
  };
}

/** Presents an M4A work to the engine as PCM, of which only the windows around the position exist. */
export async function openDecodedWindows(
  { fileSystem, audioDecoder }: DecodedWindowServices,
  work: Work,
  program: AudioProgram<PlatformEncoding>,
): Promise<OpenAudioInput> {
  if (work.localPath === null) throw new AppError('fileMissing', `work ${work.id} has no localPath`);
  const fileUri = getDocumentUri(fileSystem, work.localPath);
  const track = await withReader(fileSystem, fileUri, (reader) =>
    readAudioTrack(createBufferedReader(reader)),
  );
  const { sampleRate, frameCount, trackCount } = program;
  const windowFrameCount = WINDOW_SECONDS * sampleRate;
  const windowCount = Math.ceil(frameCount / windowFrameCount);
  const getStartFrame = (index: number): number => Math.min(index * windowFrameCount, frameCount);

  const directoryUri = `${getWindowsUri(fileSystem)}/${++openedInputCount}`;
  const status = createLocalInputStatus();
  const decodedIndices = new Set<number>();
  let requestedIndex = 0;
  let isDecoding = false;
  let isClosed = false;

  async function writeWindow(index: number): Promise<void> {
    const window = {
      startFrame: program.encoding.skipFrameCount + getStartFrame(index),
      frameCount: getStartFrame(index + 1) - getStartFrame(index),
      outputUri: `${directoryUri}/partial`,
    };
    const result = await withReader(fileSystem, fileUri, (reader) =>
      decodeWindow(audioDecoder, { fileUri, reader, track, sampleRate }, window),
    );
    // A decoder can keep part of the last packet, so the end of the work may be short.
    const expectedFrameCount = Math.min(
      window.frameCount,
      frameCount - getStartFrame(index) - track.config.framesPerPacket,
    );
    if (
      result.channelCount !== trackCount ||
      result.sampleRate !== sampleRate ||
      result.frameCount < expectedFrameCount
    ) {
      throw new AppError(
        'corruptFile',
        `window ${index} of ${window.frameCount} frames decoded as ${JSON.stringify(result)}`,
      );
    }
    await fileSystem.moveFile(window.outputUri, `${directoryUri}/${index}`);
    decodedIndices.add(index);
  }

  /** Keeps the previous window too, for a short seek back. */
  function evictWindows(): void {
    for (const index of decodedIndices) {
      if (index >= requestedIndex - 1 && index <= requestedIndex + READ_AHEAD_WINDOW_COUNT) continue;
      fileSystem.remove(`${directoryUri}/${index}`);
      decodedIndices.delete(index);
    }
  }

  function findMissingWindow(): number | null {
    const lastIndex = Math.min(requestedIndex + READ_AHEAD_WINDOW_COUNT, windowCount - 1);
    for (let index = requestedIndex; index <= lastIndex; index++)
      if (!decodedIndices.has(index)) return index;
    return null;
  }

  async function decodeMissingWindows(): Promise<void> {
    if (isDecoding || isClosed) return;
    isDecoding = true;
    let index = findMissingWindow();
    try {
      for (; index !== null && !isClosed; index = findMissingWindow()) {
        evictWindows();
        await writeWindow(index);
      }
    } catch (error) {
      // A window that was only read ahead is tried again, and reported, when the engine reaches it.
      if (index === requestedIndex && !isClosed) status.setState({ error: toAppError(error) });
    }
    isDecoding = false;
    if (isClosed) fileSystem.remove(directoryUri);
    else if (index !== requestedIndex && findMissingWindow() === requestedIndex) await decodeMissingWindows();
  }

  return {
    input: {
      program: createPcmProgram(program, track, audioDecoder.getChannelOrder(track.config.codec)),
      bytes: {
        type: 'chunks',
        directoryUri,
        boundaries: Array.from(
          { length: windowCount + 1 },
          (_, index) => getStartFrame(index) * trackCount * SAMPLE_BYTE_COUNT,
        ),
        onChunkRequested(index) {
          requestedIndex = index;
          void decodeMissingWindows();
        },
      },
    },
    status,
    close() {
      isClosed = true;
      if (!isDecoding) fileSystem.remove(directoryUri);
    },
  };
}
