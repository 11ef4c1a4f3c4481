import { getArtist, getCover, type IAudioMetadata, type ICommonTagsResult } from 'music-metadata';

import { AppError, toAppError } from '@/errors/app-error';
import type { Credit } from '@/library/work';

import type { ByteReader } from '../byte-reader';
import { EMPTY_TAGS, type MediaTags, type ProbedMedia } from '../probed-media';
import { readAiffNames } from './aiff-names';
import { CREDIT_ROLES } from './credit-roles';
import { parseMetadata } from './parse-metadata';
import { readStreamTags, type StreamTags } from './stream-tags';

export type FileTags = Pick<ProbedMedia, 'tags' | 'artwork'> & StreamTags;

const MAX_ARTWORK_MEBIBYTES = 32;
const MAX_ARTWORK_BYTE_COUNT = MAX_ARTWORK_MEBIBYTES * 1024 * 1024;
/** The tag that holds the artwork also holds text. */
const MAX_TAG_BYTE_COUNT = MAX_ARTWORK_BYTE_COUNT + 1024 * 1024;
const NO_TAGS: FileTags = { tags: EMPTY_TAGS, artwork: null, encoderGaps: null, channelMask: null };

function cleanText(text: string | undefined): string | null {
  return text?.replace(/[\s\0]+/g, ' ').trim() || null;
}

function readCredits(common: ICommonTagsResult): Credit[] {
  return CREDIT_ROLES.flatMap(([field, role]) =>
    [...new Set(common[field]?.map(cleanText))].flatMap((name) => (name ? [{ role, name }] : [])),
  );
}

async function readMediaTags(reader: ByteReader, { common, native }: IAudioMetadata): Promise<MediaTags> {
  const hasOnlyAiffChunks = Object.keys(native).join() === 'AIFF';
  const { title, artist } = hasOnlyAiffChunks
    ? await readAiffNames(reader)
    : { title: common.title, artist: getArtist(common) };
  return {
    title: cleanText(title),
    artist: cleanText(artist) ?? cleanText(common.albumArtist),
    album: cleanText(common.album),
    trackNumber: common.trackNumber || null,
    genre: cleanText([...new Set(common.genres)].join(', ')),
    year: common.year || null,
    credits: readCredits(common),
  };
}

function createArtworkError(cause?: unknown): AppError {
  const message = `artwork size exceeds ${MAX_ARTWORK_BYTE_COUNT}`;
  return new AppError('artworkTooLarge', message, { limit: MAX_ARTWORK_MEBIBYTES }, { cause });
}

/** A file whose tags cannot be parsed has no tags: its audio is judged by the reader of its container. */
export async function readTags(reader: ByteReader, signal?: AbortSignal): Promise<FileTags> {
  let metadata: IAudioMetadata;
  try {
    metadata = await parseMetadata(reader, { signal, maxMemoryAllocation: MAX_TAG_BYTE_COUNT });
  } catch (error) {
    if (error instanceof AppError) throw error;
    const isTooLarge =
      reader.byteCount > MAX_TAG_BYTE_COUNT && /allocation limit/.test(toAppError(error).message);
    if (isTooLarge) throw createArtworkError(error);
    // These come from the runtime or the bundle, not from the file, and would affect every file.
    if (error instanceof TypeError || error instanceof ReferenceError)
      console.warn('reading tags failed', error);
    return NO_TAGS;
  }
  const artwork = getCover(metadata)?.data ?? null;
  if (artwork && artwork.length > MAX_ARTWORK_BYTE_COUNT) throw createArtworkError();
  return {
    tags: await readMediaTags(reader, metadata),
    artwork: artwork?.length ? artwork : null,
    ...readStreamTags(metadata),
  };
}
