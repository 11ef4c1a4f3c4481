import { createTimeSlicer } from '@/formats/time-slicer';
import type { Library } from '@/library/library';
import type { Work } from '@/library/work';
import { getDocumentUri, getWorkCacheUri } from '@/library/work-storage';
import { withReader, writeFile, type FileSystem } from '@/services/file-system';

import { createContourArt, getContourHues, type ContourArt } from './contour-art';
import { convertHueToColor, findDominantColor } from './dominant-color';

const SIZES_PIXELS = { thumbnail: 384, large: 1024 };

export type ArtworkSize = keyof typeof SIZES_PIXELS;
export type ArtworkOwner = Pick<Work, 'id' | 'artworkPath'>;

export interface ArtworkPainter {
  /** Returns a square JPEG, and awaits `yieldIfDue` between its steps. */
  paintContourArt(art: ContourArt, sizePixels: number, yieldIfDue: () => Promise<void>): Promise<Uint8Array>;
  /** Returns the RGBA bytes of a small grid of samples from a JPEG or PNG. */
  samplePixels(encodedImage: Uint8Array): Uint8Array;
}

export interface Artwork {
  /** Returns the file URI of the work's own or generated artwork, or null if it has yet to be generated. */
  findUri(work: ArtworkOwner, size: ArtworkSize): string | null;
  /**
   * Like `findUri`, but generates missing artwork, one image at a time. Resolves to null if `signal` is
   * aborted before the image's turn, or if the work is deleted meanwhile.
   */
  getUri(work: ArtworkOwner, size: ArtworkSize, signal?: AbortSignal): Promise<string | null>;
  /** Returns the artwork's main colour as `#rrggbb`. */
  getColor(work: ArtworkOwner): Promise<string>;
}

export interface ArtworkDependencies {
  library: Pick<Library, 'getWork'>;
  services: {
    fileSystem: FileSystem;
    artworkPainter: ArtworkPainter;
  };
}

interface PaintJob {
  /** One per request. The job is skipped if all are aborted before its turn. */
  signals: (AbortSignal | undefined)[];
  result: Promise<string | null>;
}

/** The main colour of a work's generated artwork, which is known without painting it. */
export function getContourColor(workId: string): string {
  return convertHueToColor(getContourHues(workId).base);
}

export function createArtwork({ library, services }: ArtworkDependencies): Artwork {
  const { fileSystem, artworkPainter } = services;
  const jobsByUri = new Map<string, PaintJob>();
  let lastJobResult: Promise<unknown> = Promise.resolve();

  function getCacheUri(workId: string, size: ArtworkSize): string {
    return `${getWorkCacheUri(fileSystem, workId)}/contours-${size}.jpg`;
  }

  function findUri({ id, artworkPath }: ArtworkOwner, size: ArtworkSize): string | null {
    if (artworkPath !== null) return getDocumentUri(fileSystem, artworkPath);
    const uri = getCacheUri(id, size);
    return fileSystem.getByteCount(uri) === null ? null : uri;
  }

  async function generateFile(workId: string, size: ArtworkSize): Promise<string | null> {
    const art = createContourArt(workId);
    const bytes = await artworkPainter.paintContourArt(art, SIZES_PIXELS[size], createTimeSlicer());
    if (!library.getWork(workId)) return null;
    // The rename keeps a half-written file from being taken for cached artwork.
    const uri = getCacheUri(workId, size);
    writeFile(fileSystem, `${uri}.partial`, bytes);
    await fileSystem.moveFile(`${uri}.partial`, uri);
    return uri;
  }

  function queueJob(workId: string, size: ArtworkSize): PaintJob {
    const uri = getCacheUri(workId, size);
    const signals: PaintJob['signals'] = [];
    const result = lastJobResult.then(async () => {
      try {
        return signals.every((signal) => signal?.aborted) ? null : await generateFile(workId, size);
      } finally {
        jobsByUri.delete(uri);
      }
    });
    lastJobResult = Promise.allSettled([result]);
    const job = { signals, result };
    jobsByUri.set(uri, job);
    return job;
  }

  return {
    findUri,

    async getUri(work, size, signal) {
      const cachedUri = findUri(work, size);
      if (cachedUri !== null) return cachedUri;
      const job = jobsByUri.get(getCacheUri(work.id, size)) ?? queueJob(work.id, size);
      job.signals.push(signal);
      return job.result;
    },

    async getColor({ id, artworkPath }) {
      if (artworkPath === null) return getContourColor(id);
      const uri = getDocumentUri(fileSystem, artworkPath);
      const encodedImage = await withReader(fileSystem, uri, (reader) => reader.read(0, reader.byteCount));
      return findDominantColor(artworkPainter.samplePixels(encodedImage));
    },
  };
}
