import { z } from 'zod';

import { AppError } from '@/errors/app-error';

import type { ByteReader } from '../byte-reader';

export const PLAYLIST_EXTENSION = 'smxp';
export const PLAYLIST_MIME_TYPE = 'application/vnd.periphon.playlist+json';
const MAX_PLAYLIST_BYTE_COUNT = 8 * 2 ** 20;
const FORMAT_VERSION = 1;

const optionalTextSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

const itemSchema = z.object({
  contentHash: z.string().trim().toLowerCase().min(1),
  title: optionalTextSchema,
  artist: optionalTextSchema,
  address: optionalTextSchema.transform((address) => address.trim() || null),
});

const headerSchema = z.object({ format: z.literal(PLAYLIST_EXTENSION), version: z.int().positive() });
const bodySchema = z.object({ name: z.string().trim().min(1), items: z.array(itemSchema) });

export type PlaylistFileItem = z.output<typeof itemSchema>;
export type PlaylistFile = z.output<typeof bodySchema>;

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

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const message = `playlist is not JSON in UTF-8: ${String(error)}`;
    throw new AppError('invalidPlaylist', message, {}, { cause: error });
  }
}

function validateJson<Schema extends z.ZodType>(schema: Schema, json: unknown): z.output<Schema> {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalidPlaylist', `playlist field "${issue.path.join('.')}": ${issue.message}`);
}

export async function readPlaylistFile(reader: ByteReader): Promise<PlaylistFile> {
  checkByteCount(reader.byteCount);
  const json = parseJson(await reader.read(0, reader.byteCount));
  const { version } = validateJson(headerSchema, json);
  if (version > FORMAT_VERSION) {
    throw new AppError('newerVersion', `playlist version ${version} is above ${FORMAT_VERSION}`);
  }
  return validateJson(bodySchema, json);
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
