import { subscribe } from 'node:diagnostics_channel';
import type { ClientRequest } from 'node:http';
import { launchServer, type RunningServer } from '@fitness/fake-centre';
import { TestEnvironment } from 'jest-environment-node';

// A request's time-out comes at once where the fake server says that it will never answer.
subscribe('http.client.request.start', (message) => {
  const { request } = message as { request: ClientRequest };
  request.once('information', () => request.emit('timeout'));
});

/** Gives each test file a fake server, before the app's modules load and read its address. */
export default class FakeServerEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];
  private server: RunningServer | undefined;

  override async setup(): Promise<void> {
    await super.setup();
    this.server = await launchServer();
    this.global.process.env.FAKE_SERVER_URL = this.server.url;
  }

  override async teardown(): Promise<void> {
    await this.server?.stop();
    await super.teardown();
  }
}
