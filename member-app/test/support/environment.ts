import path from 'node:path';
import { launchFakeServer, type RunningServer } from '@fitness/fake-centre';
import { TestEnvironment } from 'jest-environment-node';

/** Gives each test file a fake server, before the app's modules load and read its address. */
export default class FakeServerEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];
  private server: RunningServer | undefined;

  override async setup(): Promise<void> {
    await super.setup();
    this.server = await launchFakeServer(path.resolve(__dirname, '../../..'));
    this.global.process.env.FAKE_SERVER_URL = this.server.url;
  }

  override async teardown(): Promise<void> {
    await this.server?.stop();
    await super.teardown();
  }
}
