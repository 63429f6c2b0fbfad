export default async function stopTestServer() {
  await devServer.stopServer();
}
