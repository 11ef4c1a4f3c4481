import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createSampleHandler } from './handler';

export interface SampleServer {
  origin: string;
  close(): Promise<void>;
}

/** Serves `directory` on a free loopback port, for tests and benchmarks. */
export async function startSampleServer(directory: string): Promise<SampleServer> {
  const handleRequest = createSampleHandler(directory);
  const server = createServer((request, response) =>
    handleRequest(request, response, () => response.writeHead(404).end()),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
