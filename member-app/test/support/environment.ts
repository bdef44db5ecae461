import { subscribe } from 'node:diagnostics_channel';
import type { ClientRequest } from 'node:http';
import { TestEnvironment } from 'jest-environment-node';

// A request's time-out comes at once where the fake server says that it will never answer.
subscribe('http.client.request.start', (message) => {
  const { request } = message as { request: ClientRequest };
  request.once('information', () => request.emit('timeout'));
});

/** Gives a test file its worker's fake server, before the app's modules load and read its address. */
export default class FakeServerEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];

  override async setup(): Promise<void> {
    await super.setup();
    const { FAKE_SERVER_URLS = '', JEST_WORKER_ID } = process.env;
    this.global.process.env.FAKE_SERVER_URL =
      FAKE_SERVER_URLS.split(' ')[Number(JEST_WORKER_ID) - 1];
  }
}
