import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';

import { AppError, toAppError } from '@/errors/app-error';
import { getDurationMs } from '@/formats/audio-program';
import { withReader, type FileSystem } from '@/services/file-system';
import { mp4VideoProbe } from '@/video/mp4-video-probe';

import { createNodeFileSystem, toFileUri } from '../../node-file-system';
import { openMedia } from '../open-media';
import { createAnalyzer } from './create-analyzer';
import { createContent } from './create-content';
import { parseDescription, readDescription, type Description } from './description';
import type { BitDepth } from './flac-encoder';
import { openStems, type StemFile } from './stems';
import {
  writePackageFile,
  type VideoContent,
  type WriteOptions,
  type WriteResult,
} from './write-package-file';

export interface PackOptions extends Pick<WriteOptions, 'onProgress'> {
  shouldLinkVideo?: boolean;
  /** By default 16 if no input has more, or else 24. */
  bitDepth?: BitDepth;
}

async function prefixErrors<Result>(file: string, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const { code, message, details } = toAppError(error);
    throw new AppError(code, `${file}: ${message}`, details, { cause: error });
  }
}

async function describeVideos(
  fileSystem: FileSystem,
  entries: Description['video'],
  durationMs: number,
): Promise<VideoContent[]> {
  const videos: VideoContent[] = [];
  for (const { file: filePath, minBandwidthKbps } of entries) {
    const { height, byteCount } = await prefixErrors(
      filePath,
      withReader(fileSystem, toFileUri(filePath), async (reader) => ({
        ...(await mp4VideoProbe.probe(reader)),
        byteCount: reader.byteCount,
      })),
    );
    const sameHeightCount = videos.filter((video) => video.height === height).length;
    const id = sameHeightCount === 0 ? `${height}p` : `${height}p-${sameHeightCount + 1}`;
    videos.push({
      id,
      height,
      bitrateKbps: Math.ceil((byteCount * 8) / durationMs),
      minBandwidthKbps,
      filePath,
    });
  }
  return videos;
}

/** Copies the MP4 beside the package, under a name that starts with the package's. */
async function linkVideo(video: VideoContent, outputPath: string): Promise<VideoContent> {
  const { dir, name } = path.parse(outputPath);
  const fileName = `${name}-${video.id}.mp4`;
  const filePath = path.resolve(dir, fileName);
  if (filePath !== video.filePath) await copyFile(video.filePath, filePath);
  return { ...video, uri: encodeURIComponent(fileName) };
}

/** `inputPath` is a JSON description, or an audio file that is packed as it is. */
export async function packFile(
  inputPath: string,
  outputPath: string,
  options: PackOptions = {},
): Promise<WriteResult> {
  const description = /\.json$/i.test(inputPath)
    ? await prefixErrors(inputPath, readDescription(inputPath))
    : parseDescription({ master: path.basename(inputPath) });
  const extension = description.video.length > 0 ? '.smxv' : '.smxd';
  if (path.extname(outputPath).toLowerCase() !== extension)
    throw new Error(`${outputPath} must end in ${extension}`);

  // A description that was written on Windows separates directories with backslashes.
  const resolvePath = (file: string): string =>
    path.resolve(path.dirname(inputPath), file.replaceAll('\\', '/'));
  const fileSystem = createNodeFileSystem(path.dirname(outputPath));
  const closers: (() => void)[] = [];

  async function openFile(file: string): Promise<StemFile> {
    const opened = await prefixErrors(file, openMedia(resolvePath(file)));
    closers.push(opened.close);
    if (opened.media.kind === 'objectVideo') throw new Error(`${file} has a picture, which pack would drop`);
    return opened;
  }

  try {
    const content = createContent(description, await openStems(description, openFile), fileSystem.readInto);
    const videoEntries = description.video.map((entry) => ({ ...entry, file: resolvePath(entry.file) }));
    const videos = await describeVideos(fileSystem, videoEntries, getDurationMs(content));
    return await writePackageFile(
      {
        ...content,
        bitDepth: options.bitDepth ?? content.bitDepth,
        artwork: description.artwork ? await readFile(resolvePath(description.artwork)) : content.artwork,
        videos: options.shouldLinkVideo
          ? await Promise.all(videos.map((video) => linkVideo(video, outputPath)))
          : videos,
      },
      outputPath,
      { analyzer: createAnalyzer(), onProgress: options.onProgress },
    );
  } finally {
    closers.forEach((close) => close());
  }
}
