/** The address under which the app sees the sample server. The dev HTTP fake maps it to a local path. */
export const SAMPLE_ORIGIN = 'https://samples.periphon.example';
export const SAMPLE_SERVER_PATH = '/sample-server';

/** The header that stands in for `Location`, because a browser's `fetch` hides a redirect from its caller. */
export const REDIRECT_HEADER = 'x-sample-location';

/** What the server does wrong. Each request carries its own, so that clients do not affect each other. */
export interface ServerFaults {
  /** Waits before it responds. */
  delayMs?: number;
  throttleKbps?: number;
  /** Answers every request with this status. */
  status?: number;
  /** Answers HEAD with 405. */
  hasNoHead?: boolean;
  /** Answers a ranged GET with 200 and the whole file. */
  hasNoRanges?: boolean;
  /** Answers a ranged GET with at most this many bytes. */
  maxRangeByteCount?: number;
  /** Closes the connection after this many bytes of a body. */
  dropAfterByteCount?: number;
  /** Keeps the connection open but sends no more than this many bytes of a body. */
  stallAfterByteCount?: number;
  /** Redirects every other address to this one. */
  redirectTo?: string;
  /** Serves this file instead of the requested one, as after an upload of a new version. */
  replacementFileName?: string;
  contentType?: string;
}

export function isSampleAddress(address: string): boolean {
  return address.startsWith(`${SAMPLE_ORIGIN}/`);
}

/** Returns the path and query on the local server for a sample address, and any other address unchanged. */
export function toSampleServerUrl(address: string, faults: ServerFaults = {}): string {
  if (!isSampleAddress(address)) return address;
  const query = encodeURIComponent(JSON.stringify(faults));
  return `${SAMPLE_SERVER_PATH}${new URL(address).pathname}?faults=${query}`;
}
