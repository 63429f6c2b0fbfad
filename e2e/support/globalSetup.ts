import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveHandler from 'serve-handler';

import { startDevServer } from '@tests/support/startDevServer';

/** Starts the API, and serves the output of `npm run build:preview`. */
export async function startServers(apiEntryModule?: string) {
  const apiServer = await startDevServer(apiEntryModule);
  const previewServer = createServer((request, response) =>
    serveHandler(request, response, { public: 'build/preview' }),
  );
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');

  process.env.TEST_API_URL = apiServer.url;
  process.env.TEST_PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async function stopServers() {
    previewServer.close();
    await apiServer.stopServer();
  };
}

export default function setUpTests() {
  return startServers();
}
