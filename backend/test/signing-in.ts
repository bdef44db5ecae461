import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { connectIntegrations } from '../src/integrations';
import { sha256 } from '../src/lib/secrets';
import { readSettings } from '../src/settings';
import { onPostgres } from './databases';
import { fakeApple } from './fake-apple';
import { openForJoining } from './joining';

export const NONCE = 'a nonce that only the app knows';

/** A real centre whose settings point at a stand-in for Apple. */
export async function openWithApple(changes = {}) {
  const apple = await fakeApple(() => centre.clock.now);
  onTestFinished(apple.close);
  const env = { ...apple.env, PUBLIC_URL: 'https://sport.example.ie', ...changes };
  const { integrations, featuresOff } = await connectIntegrations(readSettings(env));
  const centre = await openForJoining({ env, integrations });

  /** Signs in as an iPhone does. `claims` and `header` alter the identity token. */
  async function signIn({ claims, header, ...body } = {}) {
    const identityToken = await apple.identityToken({ nonce: sha256(NONCE), ...claims }, header);
    return centre.visitor.post('/auth/apple', { identityToken, nonce: NONCE, ...body });
  }
  return { ...centre, apple, env, integrations, featuresOff, signIn };
}

/** The tables in which any of these texts appears. It asks the database, so none can be overlooked. */
export async function tablesMentioning(db, texts) {
  const listing = onPostgres
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_master where type = 'table'`;
  const found = [];
  for (const { name } of (await listing.execute(db)).rows) {
    const rows = await db.selectFrom(name).selectAll().execute();
    const stored = rows.flatMap(Object.values).join('\n').toLowerCase();
    if (texts.some((text) => stored.includes(text.toLowerCase()))) found.push(name);
  }
  return found.sort();
}
