import { AppError, throwIfCancelled } from '@/errors/app-error';
import type { Http, HttpRequest, HttpResponse } from '@/services/http';
import type { Network } from '@/services/network';

import { resolveOnOrigin } from './address';
import type { Schedule } from './scheduler';
import type { ThroughputMeter } from './throughput-meter';

/** A connection that delivers nothing for this long counts as dropped. */
export const STALL_TIMEOUT_MS = 8000;
const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Compression would change offsets and lengths, and a cached copy could hide a changed package. */
export const BASE_HEADERS = { 'Accept-Encoding': 'identity', 'Cache-Control': 'no-cache' };

export interface ClientRequest extends Omit<HttpRequest, 'signal'> {
  signal?: AbortSignal;
}

export interface ClientResponse extends HttpResponse {
  /** The address after redirects. */
  url: string;
}

/**
 * Sends `request`, follows redirects on its origin, and closes the connection once `consume` settles.
 * An unreachable server, a drop and a stall all reject with `offline`.
 */
export type SendRequest = <Result>(
  request: ClientRequest,
  consume: (response: ClientResponse) => Promise<Result>,
) => Promise<Result>;

interface Dependencies {
  http: Http;
  network: Network;
  schedule: Schedule;
  throughput: ThroughputMeter;
}

export function createHttpClient({ http, network, schedule, throughput }: Dependencies): SendRequest {
  return async ({ method, url, headers, signal }, consume) => {
    throwIfCancelled(signal);
    if (network.getType() === 'none') throw new AppError('offline', `there is no network to reach ${url}`);

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let lastActivityMs = Date.now();
    let cancelWatchdog = schedule(STALL_TIMEOUT_MS, checkForStall);

    function checkForStall(): void {
      const remainingMs = lastActivityMs + STALL_TIMEOUT_MS - Date.now();
      if (remainingMs > 0) cancelWatchdog = schedule(remainingMs, checkForStall);
      else abort();
    }

    async function awaitTransport<Value>(operation: Promise<Value>): Promise<Value> {
      try {
        return await operation;
      } catch (error) {
        throwIfCancelled(signal);
        throw new AppError('offline', `${method} ${url} failed: ${String(error)}`, {}, { cause: error });
      } finally {
        lastActivityMs = Date.now();
      }
    }

    async function readBody(response: HttpResponse): Promise<Uint8Array | null> {
      const startMs = lastActivityMs;
      const bytes = await awaitTransport(response.readBody());
      throwIfCancelled(signal);
      if (bytes?.length) throughput.record(bytes.length, lastActivityMs - startMs);
      return bytes;
    }

    async function sendTo(address: string, redirectCount: number): Promise<ClientResponse> {
      const response = await awaitTransport(
        http.send({
          method,
          url: address,
          headers: { ...BASE_HEADERS, ...headers },
          signal: controller.signal,
        }),
      );
      const location = response.getHeader('location');
      if (location && REDIRECT_STATUSES.includes(response.status) && redirectCount < MAX_REDIRECT_COUNT) {
        return sendTo(resolveOnOrigin(location, address), redirectCount + 1);
      }
      return { ...response, url: address, readBody: () => readBody(response) };
    }

    signal?.addEventListener('abort', abort);
    try {
      return await consume(await sendTo(url, 0));
    } finally {
      signal?.removeEventListener('abort', abort);
      cancelWatchdog();
      abort();
    }
  };
}
