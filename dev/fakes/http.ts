import type { Http, HttpRequest } from '@/services/http';
import type { Network } from '@/services/network';

import {
  isSampleAddress,
  REDIRECT_HEADER,
  toSampleServerUrl,
  type ServerFaults,
} from '../sample-server/sample-address';

const MAX_LOGGED_REQUEST_COUNT = 1000;

export interface FakeHttp extends Http {
  /** The latest requests that the app made, to any host. */
  readonly requests: Omit<HttpRequest, 'signal'>[];
  getFaults(): ServerFaults;
  /** Applies to the requests that follow. */
  setFaults(faults: ServerFaults): void;
}

/**
 * Sends requests for the sample origin to the sample server at `serverOrigin`, which is the page's own by
 * default. Every other host is unreachable, as is everything while `network` is off.
 */
export function createFakeHttp(network: Network, serverOrigin = ''): FakeHttp {
  const requests: FakeHttp['requests'] = [];
  let currentFaults: ServerFaults = {};

  function assertReachable(url: string): void {
    if (network.getType() === 'none' || !isSampleAddress(url)) throw new TypeError(`${url} is unreachable`);
  }

  return {
    requests,
    getFaults: () => currentFaults,
    setFaults(faults) {
      currentFaults = faults;
    },
    async send({ method, url, headers, signal }) {
      if (requests.push({ method, url, headers }) > MAX_LOGGED_REQUEST_COUNT) requests.shift();
      assertReachable(url);
      const response = await fetch(serverOrigin + toSampleServerUrl(url, currentFaults), {
        method,
        headers,
        signal,
      });
      const reader = response.body?.getReader();
      return {
        status: response.status,
        getHeader: (name) => response.headers.get(name === 'location' ? REDIRECT_HEADER : name),
        async readBody() {
          const result = await reader?.read();
          assertReachable(url);
          return result?.value ?? null;
        },
      };
    },
  };
}
