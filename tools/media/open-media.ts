import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AppError } from '@/errors/app-error';
import type { AudioProgram, PlatformEncoding } from '@/formats/audio-program';
import type { ProbedPackage } from '@/formats/package/read-package';
import { probeMedia } from '@/formats/probe-media';
import type { ProbedMedia } from '@/formats/probed-media';
import type { AudioInput } from '@/services/audio-input';
import { withReader } from '@/services/file-system';

import { createNodeFileSystem, toFileUri } from '../node-file-system';

export interface OpenMedia {
  media: ProbedMedia | ProbedPackage;
  input: AudioInput;
  close(): void;
}

export function probeFile(filePath: string): Promise<ProbedMedia | ProbedPackage> {
  return withReader(createNodeFileSystem(os.tmpdir()), toFileUri(filePath), probeMedia);
}

/** The trimming is the app's own, so ffmpeg is told to apply neither the edit list nor the gapless tag. */
function decodeWithFfmpeg(
  filePath: string,
  program: AudioProgram<PlatformEncoding>,
  outputPath: string,
): AudioInput {
  const { sampleRate, frameCount, trackCount, encoding } = program;
  const filters = `aresample=${sampleRate},apad,atrim=start_sample=${encoding.skipFrameCount}:end_sample=${encoding.skipFrameCount + frameCount}`;
  const { error, status, stderr } = spawnSync('ffmpeg', [
    ...[
      '-v',
      'error',
      '-xerror',
      '-nostdin',
      '-flags2',
      '+skip_manual',
      '-ignore_editlist',
      '1',
      '-f',
      'mov',
    ],
    ...['-i', `file:${path.resolve(filePath)}`, '-map', '0:a:0', '-af', filters],
    ...[...(trackCount <= 2 ? ['-ac', String(trackCount)] : []), '-f', 'f32le', `file:${outputPath}`],
  ]);
  if (error) {
    const codec = encoding.codec.toUpperCase();
    throw new AppError(
      'unsupportedCodec',
      `decoding ${codec} needs ffmpeg on the PATH`,
      { codec },
      { cause: error },
    );
  }
  const length = frameCount * trackCount * Float32Array.BYTES_PER_ELEMENT;
  if (status !== 0 || fs.statSync(outputPath).size !== length) {
    throw new AppError(
      'corruptFile',
      `ffmpeg did not decode ${frameCount} frames: ${stderr.toString().trim()}`,
    );
  }
  return {
    program: {
      ...program,
      encoding: { type: 'pcm', range: { offset: 0, length }, sampleFormat: 'f32', isBigEndian: false },
    },
    bytes: { type: 'file', uri: toFileUri(outputPath) },
  };
}

/** Gives a tool the engine's input for a file. An M4A file is decoded to a temporary file until `close`. */
export async function openMedia(filePath: string): Promise<OpenMedia> {
  const media = await probeFile(filePath);
  const { program } = media;
  const { encoding } = program;
  if (encoding.type !== 'platform') {
    const input: AudioInput = {
      program: { ...program, encoding },
      bytes: { type: 'file', uri: toFileUri(filePath) },
    };
    return { media, input, close: () => {} };
  }
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'periphon-'));
  const close = (): void => fs.rmSync(directory, { recursive: true, force: true });
  try {
    return {
      media,
      input: decodeWithFfmpeg(filePath, { ...program, encoding }, path.join(directory, 'decoded.pcm')),
      close,
    };
  } catch (error) {
    close();
    throw error;
  }
}
