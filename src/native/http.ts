import { fetch } from 'expo/fetch';

import type { Http } from '@/services/http';

/** `expo/fetch` delivers a body as it arrives, and can leave a redirect to its caller. */
export function createNativeHttp(): Http {
  return {
    async send({ method, url, headers, signal }) {
      const response = await fetch(url, { method, headers, signal, redirect: 'manual', credentials: 'omit' });
      const reader = response.body?.getReader();
      return {
        status: response.status,
        getHeader: (name) => response.headers.get(name),
        readBody: async () => (await reader?.read())?.value ?? null,
      };
    },
  };
}
