export default async function teardown(): Promise<void> {
  await Promise.all(globalThis.fakeServers.map((server) => server.stop()));
}
