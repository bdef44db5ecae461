// The server with a pause after each query of a write, so that two processes surely overlap.
// With the argument "unlocked", its writes take no lock: the control for the race test.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { buildServer } from '../src/app';
import { listen } from '../src/cli/listen';
import { Database, engineFor, sqlitePath } from '../src/db/database';
import { readSettings } from '../src/settings';

const settings = readSettings(process.env);
const database = await Database.open(engineFor(settings.DATABASE_URL));
const pause = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => sleep(25, result),
};

let transact = database.pipelinedTransaction.bind(database);
if (process.argv.includes('unlocked')) {
  if (sqlitePath(settings.DATABASE_URL)) await sql`pragma busy_timeout = 5000`.execute(database.db);
  transact = (work) => work(database.db, Promise.resolve());
}
database.pipelinedTransaction = (work) =>
  transact((trx, locked) => work(trx.withPlugin(pause), locked), 30_000);

console.log((await listen(await buildServer({ database, settings, integrations: {} }))).join('\n'));
