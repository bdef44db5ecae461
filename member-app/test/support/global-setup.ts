import { launchServer, type RunningServer } from '@fitness/fake-centre';

declare global {
  var fakeServers: RunningServer[];
}

/** Starts a fake server for each worker. */
export default async function setup({ maxWorkers }: { maxWorkers: number }): Promise<void> {
  const servers = await Promise.all(Array.from({ length: maxWorkers }, () => launchServer()));
  process.env.FAKE_SERVER_URLS = servers.map(({ url }) => url).join(' ');
  globalThis.fakeServers = servers;
}
