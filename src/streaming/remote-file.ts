import { AppError } from '@/errors/app-error';
import type { ByteRange } from '@/formats/audio-program';
import { concatBytes } from '@/formats/bytes';

import type { ClientResponse, SendRequest } from './http-client';

export interface RemoteFile {
  url: string;
  /** The size that the file had when it was added. Another size means that it has changed. */
  byteCount: number | null;
}

export interface RemoteFileInfo extends RemoteFile {
  contentType: string | null;
  /** Only known from a GET. */
  supportsRanges: boolean;
}

export function createRangeHeaders({ offset, length }: ByteRange): Record<string, string> {
  return { Range: `bytes=${offset}-${offset + length - 1}` };
}

function parseCount(text: string | null | undefined): number | null {
  return text && /^\d+$/.test(text) ? Number(text) : null;
}

/** Returns where the body starts in the file and the size of the file, or throws for an unusable response. */
function checkResponse(
  response: ClientResponse,
  file: RemoteFile,
): { offset: number | null; byteCount: number | null } {
  const { status, url } = response;
  if (status === 416 && file.byteCount !== null) {
    throw new AppError('packageChanged', `${url} refused a range within its ${file.byteCount} bytes`);
  }
  if (status !== 200 && status !== 206) {
    throw new AppError('serverRefused', `${url} answered with status ${status}`, { status });
  }
  const contentRange = /^bytes (\d+)-\d+\/(\S+)$/.exec(response.getHeader('content-range') ?? '');
  const byteCount = parseCount(status === 200 ? response.getHeader('content-length') : contentRange?.[2]);
  if (byteCount !== null && file.byteCount !== null && byteCount !== file.byteCount) {
    throw new AppError('packageChanged', `${url} has ${byteCount} bytes, expected ${file.byteCount}`);
  }
  return { offset: status === 200 ? 0 : parseCount(contentRange?.[1]), byteCount };
}

/** Asks with HEAD, or with a GET of the first byte. */
export function inspectFile(
  sendRequest: SendRequest,
  method: 'HEAD' | 'GET',
  file: RemoteFile,
  signal?: AbortSignal,
): Promise<RemoteFileInfo> {
  const headers = method === 'GET' ? createRangeHeaders({ offset: 0, length: 1 }) : {};
  return sendRequest({ method, url: file.url, headers, signal }, async (response) => ({
    url: response.url,
    byteCount: checkResponse(response, file).byteCount,
    contentType: response.getHeader('content-type'),
    supportsRanges: response.status === 206,
  }));
}

/** Passes the bytes of `range` to `consume` as they arrive. After a short response it asks for the rest. */
export async function streamRange(
  sendRequest: SendRequest,
  file: RemoteFile,
  range: ByteRange,
  consume: (bytes: Uint8Array) => void | Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  const endOffset = range.offset + range.length;
  let offset = range.offset;

  async function consumeResponse(response: ClientResponse): Promise<void> {
    const startOffset = offset;
    if (checkResponse(response, file).offset !== startOffset) {
      throw new AppError('rangeUnsupported', `${response.url} did not answer from offset ${startOffset}`);
    }
    for (let bytes = await response.readBody(); bytes; bytes = await response.readBody()) {
      const expectedBytes = bytes.subarray(0, endOffset - offset);
      offset += expectedBytes.length;
      await consume(expectedBytes);
      if (expectedBytes.length < bytes.length) return;
    }
    if (offset === startOffset)
      throw new AppError('offline', `${response.url} sent no bytes at offset ${offset}`);
  }

  while (offset < endOffset) {
    const headers = createRangeHeaders({ offset, length: endOffset - offset });
    await sendRequest({ method: 'GET', url: file.url, headers, signal }, consumeResponse);
  }
}

export async function readRange(
  sendRequest: SendRequest,
  file: RemoteFile,
  range: ByteRange,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  await streamRange(sendRequest, file, range, (bytes) => void parts.push(bytes), signal);
  return concatBytes(parts);
}
