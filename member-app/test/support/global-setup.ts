import { launchServer } from '@fitness/fake-centre';

/** Starts a fake server for each worker. */
export default async function setup({ maxWorkers }): Promise<void> {
  const servers = await Promise.all(Array.from({ length: maxWorkers }, () => launchServer()));
  process.env.FAKE_SERVER_URLS = servers.map(({ url }) => url).join(' ');
  globalThis.fakeServers = servers;
}
