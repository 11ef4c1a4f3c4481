import { createReadStream, statSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { REDIRECT_HEADER, SAMPLE_SERVER_PATH, type ServerFaults } from './sample-address';

const CHUNK_BYTE_COUNT = 16 * 1024;

const CONTENT_TYPES: Record<string, string> = {
  '.smxd': 'application/vnd.periphon.smxd',
  '.smxv': 'application/vnd.periphon.smxv',
  '.mp4': 'video/mp4',
};

export type SampleHandler = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

/** Both ends are inclusive, as in HTTP. */
interface Span {
  start: number;
  end: number;
}

function parseRange(header: string | undefined, byteCount: number, faults: ServerFaults): Span | null {
  const match = /^bytes=(\d+)-(\d*)$/.exec(header ?? '');
  if (!match || faults.hasNoRanges) return null;
  const start = Number(match[1]);
  const requestedEnd = match[2] ? Number(match[2]) : Infinity;
  return {
    start,
    end: Math.min(requestedEnd, byteCount - 1, start + (faults.maxRangeByteCount ?? Infinity) - 1),
  };
}

async function sendBody(
  response: ServerResponse,
  filePath: string,
  span: Span,
  faults: ServerFaults,
): Promise<void> {
  const byteLimit = Math.min(faults.dropAfterByteCount ?? Infinity, faults.stallAfterByteCount ?? Infinity);
  const startMs = performance.now();
  let sentByteCount = 0;
  response.flushHeaders();
  for await (const chunk of createReadStream(filePath, { ...span, highWaterMark: CHUNK_BYTE_COUNT })) {
    const bytes = (chunk as Buffer).subarray(0, byteLimit - sentByteCount);
    sentByteCount += bytes.length;
    const waitMs = startMs + (sentByteCount * 8) / (faults.throttleKbps ?? Infinity) - performance.now();
    if (waitMs > 0) await delay(waitMs);
    if (response.destroyed) return;
    await new Promise((resolve) => response.write(bytes, resolve));
    if (bytes.length < chunk.length) {
      if (byteLimit === faults.dropAfterByteCount) response.socket?.end();
      return;
    }
  }
  response.end();
}

async function respond(request: IncomingMessage, response: ServerResponse, directory: string): Promise<void> {
  const url = new URL(request.url ?? '', 'http://localhost');
  const faults: ServerFaults = JSON.parse(url.searchParams.get('faults') ?? '{}');
  const requestedName = path.basename(url.pathname);
  const filePath = path.join(directory, path.basename(faults.replacementFileName ?? requestedName));
  const stats = statSync(filePath, { throwIfNoEntry: false });
  const sendStatus = (status: number, headers = {}): void => void response.writeHead(status, headers).end();

  await delay(faults.delayMs ?? 0);
  response.setHeader('cache-control', 'no-store');
  if (faults.status) return sendStatus(faults.status);
  if (faults.redirectTo && path.basename(faults.redirectTo) !== requestedName) {
    return sendStatus(302, { [REDIRECT_HEADER]: faults.redirectTo });
  }
  if (request.method === 'HEAD' && faults.hasNoHead) return sendStatus(405);
  if (!stats?.isFile()) return sendStatus(404);

  const range = parseRange(request.headers.range, stats.size, faults);
  if (range && range.start > range.end) return sendStatus(416, { 'content-range': `bytes */${stats.size}` });
  const span = range ?? { start: 0, end: stats.size - 1 };
  response.writeHead(range ? 206 : 200, {
    'content-type': faults.contentType ?? CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    'content-length': span.end - span.start + 1,
    'accept-ranges': faults.hasNoRanges ? 'none' : 'bytes',
    ...(range && { 'content-range': `bytes ${span.start}-${span.end}/${stats.size}` }),
  });
  if (request.method === 'HEAD') response.end();
  else await sendBody(response, filePath, span, faults);
}

/** Returns middleware that serves the files in `directory` under SAMPLE_SERVER_PATH, with ranges and faults. */
export function createSampleHandler(directory: string): SampleHandler {
  return (request, response, next) => {
    if (!request.url?.startsWith(`${SAMPLE_SERVER_PATH}/`)) return next();
    respond(request, response, directory).catch((error: Error) => response.destroy(error));
  };
}
