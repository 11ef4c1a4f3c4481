import { z } from 'zod';

import { AppError } from '@/errors/app-error';

import type { ByteReader } from '../byte-reader';
import { createTimeSlicer } from '../time-slicer';

export const PLAYLIST_EXTENSION = 'smxp';
const MAX_PLAYLIST_BYTE_COUNT = 8 * 2 ** 20;
const FORMAT_VERSION = 1;
const ITEMS_PER_BATCH = 200;

const headerSchema = z.object({ format: z.literal(PLAYLIST_EXTENSION), version: z.int().positive() });
const bodySchema = z.object({ name: z.string().trim().min(1), items: z.array(z.unknown()) });
const itemsSchema = z.array(
  z.object({
    contentHash: z.string().trim().min(1),
    title: z.string().nullish(),
    artist: z.string().nullish(),
    address: z.string().nullish(),
  }),
);

export interface PlaylistFileItem {
  contentHash: string;
  title: string;
  artist: string;
  /** Where a streamed work came from. */
  address: string | null;
}

export interface PlaylistFile {
  name: string;
  items: PlaylistFileItem[];
}

/** Whether a file belongs to the playlist reader: it starts like a JSON object, or has the extension. */
export function isPlaylistFile(firstBytes: Uint8Array, fileName = ''): boolean {
  return (
    fileName.toLowerCase().endsWith(`.${PLAYLIST_EXTENSION}`) ||
    /^\s*\{\s*"/.test(new TextDecoder().decode(firstBytes))
  );
}

function checkByteCount(byteCount: number): void {
  if (byteCount > MAX_PLAYLIST_BYTE_COUNT) {
    const message = `playlist size ${byteCount} exceeds ${MAX_PLAYLIST_BYTE_COUNT} bytes`;
    throw new AppError('playlistTooLarge', message);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError('playlistEncoding', 'playlist is not valid UTF-8', {}, { cause: error });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError('invalidPlaylist', `playlist is not JSON: ${String(error)}`, {}, { cause: error });
  }
}

function validateJson<Schema extends z.ZodType>(schema: Schema, json: unknown): z.output<Schema> {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalidPlaylist', `playlist field "${String(issue.path.at(-1))}": ${issue.message}`);
}

async function readItems(values: unknown[]): Promise<PlaylistFileItem[]> {
  const yieldIfDue = createTimeSlicer();
  const items: PlaylistFileItem[] = [];
  for (let start = 0; start < values.length; start += ITEMS_PER_BATCH) {
    for (const item of validateJson(itemsSchema, values.slice(start, start + ITEMS_PER_BATCH))) {
      items.push({
        contentHash: item.contentHash.toLowerCase(),
        title: item.title ?? '',
        artist: item.artist ?? '',
        address: item.address?.trim() || null,
      });
    }
    await yieldIfDue();
  }
  return items;
}

export async function readPlaylistFile(reader: ByteReader): Promise<PlaylistFile> {
  checkByteCount(reader.byteCount);
  const json = parseJson(decodeText(await reader.read(0, reader.byteCount)));
  const { version } = validateJson(headerSchema, json);
  if (version > FORMAT_VERSION) {
    throw new AppError('newerVersion', `playlist version ${version} is above ${FORMAT_VERSION}`);
  }
  const { name, items } = validateJson(bodySchema, json);
  return { name, items: await readItems(items) };
}

/** Refuses to write a file that `readPlaylistFile` would refuse for its size. */
export function encodePlaylistFile({ name, items }: PlaylistFile): Uint8Array {
  const json = {
    format: PLAYLIST_EXTENSION,
    version: FORMAT_VERSION,
    name,
    items: items.map(({ contentHash, title, artist, address }) => ({ contentHash, title, artist, address })),
  };
  const bytes = new TextEncoder().encode(`${JSON.stringify(json, null, 2)}\n`);
  checkByteCount(bytes.length);
  return bytes;
}
