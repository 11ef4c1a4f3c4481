import path from 'node:path';

import { getDurationMs } from '@/formats/audio-program';
import { getTitleFromFileName } from '@/import/new-work';

import { probeFile } from './open-media';
import { parseFilePaths, printFileLines } from './print-lines';

async function inspectFile(filePath: string): Promise<object> {
  const media = await probeFile(filePath);
  return {
    kind: media.kind,
    title: media.tags.title || getTitleFromFileName(path.basename(filePath)),
    artist: media.tags.artist,
    sampleRate: media.program.sampleRate,
    durationMs: getDurationMs(media.program),
    channelLayout: media.channelLayout,
    channelLabels: media.channelLabels,
    layoutOrigin: media.layoutOrigin,
    objectCount: media.objectCount,
    hasArtwork: media.artwork !== null,
    ignoredAdmParameters: media.ignoredAdmParameters,
  };
}

export function runInspect(args: string[]): Promise<number> {
  return printFileLines(parseFilePaths(args), inspectFile);
}
