import { launchServer, type RunningServer } from '@fitness/fake-centre';
import FakeServerEnvironment from './environment';

/** Adds a server with no demo part, whose Apple is a local stand-in, at `REAL_SERVER_URL`. */
export default class RealCentreEnvironment extends FakeServerEnvironment {
  private real: RunningServer | undefined;

  override async setup(): Promise<void> {
    await super.setup();
    this.real = await launchServer('real-server');
    this.global.process.env.REAL_SERVER_URL = this.real.url;
  }

  override async teardown(): Promise<void> {
    await this.real?.stop();
    await super.teardown();
  }
}
