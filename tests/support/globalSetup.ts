import { startDevServer, type DevServer } from './startDevServer';

declare global {
  var devServer: DevServer;
}

export default async function startTestServer() {
  globalThis.devServer = await startDevServer();
  process.env.TEST_API_URL = devServer.url;
}
