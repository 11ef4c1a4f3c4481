import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { LoudnessAnalyzer } from '@/services/loudness-analyzer';

import { writePackageFile, type VideoContent } from '../../tools/media/pack/write-package-file';
import { createAnalyzer } from '../../tools/media/pack/create-analyzer';
import { SAMPLE_ORIGIN } from '../sample-server/sample-address';
import { encodeChannelMix } from './channel-mix';
import { createPackageContent } from './object-mix';
import type { SampleIndex } from './sample-index';
import { AURORA_DURATION_MS } from './works/aurora-paths';
import {
  composeLowTide,
  composeNightTrain,
  composePaperLanterns,
  composeRainAbove,
} from './works/channel-works';
import { composeAurora, composeCarousel, composeFireflies, composeGlassOrbit } from './works/object-works';

/** A change to any file in these directories makes the samples stale. */
const SOURCE_DIRECTORIES = ['.', '../../tools/media/pack', '../../src/formats/package'];

const CHANNEL_WORKS = {
  'paper-lanterns.wav': composePaperLanterns,
  'night-train.wav': composeNightTrain,
  'low-tide.wav': composeLowTide,
  'rain-above.wav': composeRainAbove,
};

const OBJECT_WORKS = {
  'fireflies.smxd': composeFireflies,
  'glass-orbit.smxd': composeGlassOrbit,
};

const FILM_SIZES = [
  { height: 480, minBandwidthKbps: 500 },
  { height: 720, minBandwidthKbps: 1500 },
  { height: 1080, minBandwidthKbps: 4000 },
];

const INDEX: SampleIndex = {
  imports: [...Object.keys(CHANNEL_WORKS), 'aurora-embedded.smxv', 'fireflies.smxd', 'glass-orbit.smxd'],
  addresses: [`${SAMPLE_ORIGIN}/slow-carousel.smxd`],
};

async function hashSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(__dirname, name))) {
    for (const name of (await readdir(directory, { recursive: true })).sort()) {
      if (/\.(ts|mp4|jpg)$/.test(name) && !name.includes('__tests__'))
        hash.update(await readFile(path.join(directory, name)));
    }
  }
  return hash.digest('hex');
}

async function writeAurora(outputDirectory: string, analyzer: LoudnessAnalyzer): Promise<void> {
  const artwork = await readFile(path.join(__dirname, 'films/aurora.jpg'));
  const content = { ...createPackageContent(composeAurora()), artwork };
  const videos: VideoContent[] = [];
  for (const size of FILM_SIZES) {
    const fileName = `aurora-${size.height}.mp4`;
    const filePath = path.join(outputDirectory, fileName);
    await copyFile(path.join(__dirname, 'films', fileName), filePath);
    const bitrateKbps = Math.round(((await stat(filePath)).size * 8) / AURORA_DURATION_MS);
    videos.push({ ...size, id: `${size.height}p`, bitrateKbps, filePath });
  }
  const linkedVideos = videos.map((video) => ({ ...video, uri: path.basename(video.filePath) }));
  await writePackageFile({ ...content, videos }, path.join(outputDirectory, 'aurora-embedded.smxv'));
  await writePackageFile({ ...content, videos: linkedVideos }, path.join(outputDirectory, 'aurora.smxv'), {
    analyzer,
  });
}

/** Synthesizes the preview's sample works and their `index.json`, unless they are up to date. */
export async function buildSamples(outputDirectory: string): Promise<void> {
  const hashPath = path.join(outputDirectory, 'sources.sha256');
  const sourcesHash = await hashSources();
  if (existsSync(hashPath) && (await readFile(hashPath, 'utf8')) === sourcesHash) return;

  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, compose] of Object.entries(CHANNEL_WORKS)) {
    await writeFile(path.join(outputDirectory, fileName), encodeChannelMix(compose()));
  }
  const analyzer = createAnalyzer();
  for (const [fileName, compose] of Object.entries({
    ...OBJECT_WORKS,
    'slow-carousel.smxd': composeCarousel,
  })) {
    await writePackageFile(createPackageContent(compose()), path.join(outputDirectory, fileName), {
      analyzer,
    });
  }
  await writeAurora(outputDirectory, analyzer);
  await writeFile(path.join(outputDirectory, 'index.json'), JSON.stringify(INDEX));
  await writeFile(hashPath, sourcesHash);
}
