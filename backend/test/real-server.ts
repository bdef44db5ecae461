// For browser tests: the server as `serve` builds it, with no demo part, on an in-memory database.
// Its settings point at local stand-ins for Apple and a payment provider. It prints its address, and
// exits when stdin closes.

import { buildServer } from '../src/app';
import { Database, engineFor } from '../src/db/database';
import { connectIntegrations } from '../src/integrations';
import { readSettings } from '../src/settings';
import { fakeApple } from './fake-apple';
import { fakeCheckout } from './fake-checkout';
import { EXPORTED_WEB } from './web-roots';

const standIns = [await fakeApple(Date.now), await fakeCheckout()];
const env = Object.assign({ LOG_LEVEL: 'error' }, ...standIns.map((standIn) => standIn.env));
Object.assign(process.env, env);

const settings = readSettings(env);
const { app, context } = await buildServer({
  database: await Database.open(engineFor('file::memory:')),
  settings,
  integrations: (await connectIntegrations(settings)).integrations,
  web: EXPORTED_WEB,
});
await context.writer.run((trx) =>
  trx
    .insertInto('membershipTypes')
    .values({ id: 'monthly', name: 'Monthly', priceCents: 2500, period: 'month', benefits: '[]' })
    .execute(),
);
console.log(await app.listen({ host: '127.0.0.1', port: 0 }));

process.stdin
  .on('close', () => {
    for (const standIn of standIns) standIn.close();
    process.exit();
  })
  .resume();
