import type { ByteReader } from '../byte-reader';
import { decodeLegacyText } from '../bytes';
import { listChunks, readOptionalChunk } from '../pcm/chunks';

/** Reads the NAME and AUTH chunks. music-metadata decodes them as 7-bit ASCII, which garbles any accent. */
export async function readAiffNames(reader: ByteReader): Promise<{ title: string; artist: string }> {
  const chunks = await listChunks(reader, true, async ({ length }) => length);
  return {
    title: decodeLegacyText(await readOptionalChunk(reader, chunks, 'NAME')),
    artist: decodeLegacyText(await readOptionalChunk(reader, chunks, 'AUTH')),
  };
}
