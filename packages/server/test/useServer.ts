import type { TestServer, TestServerOptions } from './harness';

import { afterAll, beforeAll } from 'vitest';

import { startTestServer } from './harness';

/** A server for the tests of one file or `describe`. Its fields exist once they start. */
export function useServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}
