import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openCentre } from '../../test/centre';
import { onPostgres, postgresDatabase, storedDatabase } from '../../test/databases';
import { pgbouncerProgram, startPgbouncer } from '../../test/pgbouncer';
import { Database, engineFor } from './database';
import { postgresEngine } from './postgres';

async function urlOf(made) {
  const { url, drop } = await made;
  onTestFinished(drop);
  return url;
}

/** Relays to the database. After `failOver`, the open connections stay open and carry nothing. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const links = [];
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) socket.on('error', () => {});
    near.pipe(far).pipe(near);
    links.push({ near, far });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => {
    for (const { near } of links) near.destroy();
    relay.close();
  });
  url.host = `127.0.0.1:${relay.address().port}`;
  const failOver = () => {
    for (const { near, far } of links) {
      near.unpipe();
      far.unpipe().destroy();
    }
  };
  return { url: url.href, failOver };
}

describe.runIf(onPostgres)('PostgreSQL', () => {
  test('after it goes silent, one write fails and the next succeeds', async () => {
    const relay = await relayTo(await urlOf(postgresDatabase()));
    const database = await Database.open(postgresEngine(relay.url, 3000));
    onTestFinished(() => database.close());
    const write = (key) =>
      database.transaction((trx) => trx.insertInto('meta').values({ key, value: '' }).execute());
    // Several connections wait in the pool, and all of them go dead.
    await Promise.all([1, 2, 3].map(() => sql`select pg_sleep(0.05)`.execute(database.db)));

    relay.failOver();
    await expect(write('first')).rejects.toSatisfy(database.engine.isOutage);
    await expect(write('second')).resolves.toHaveLength(1);
  });

  test.runIf(pgbouncerProgram || process.env.CI)(
    'works through PgBouncer in transaction mode, with its time-outs',
    async () => {
      const centre = await openCentre({
        url: await startPgbouncer(await urlOf(postgresDatabase())),
      });
      const session = await centre.addClass({ capacity: 5 });
      const members = await centre.members(12);
      const responses = await Promise.all(members.map((member) => member.book(session)));
      expect(responses.filter(({ body }) => body.booking.status === 'booked')).toHaveLength(5);

      const settings = sql`select current_setting('lock_timeout') as lock,
        current_setting('idle_in_transaction_session_timeout') as idle`;
      const { rows } = await centre.context.writer.run((trx) => settings.execute(trx));
      expect(rows).toEqual([{ lock: '1s', idle: '15s' }]);
    },
  );

  test('a LATIN1 database is refused at start, with the cause', async () => {
    const url = await urlOf(postgresDatabase("encoding 'LATIN1' locale 'C'"));
    await expect(Database.open(engineFor(url))).rejects.toThrow('Its encoding is LATIN1');
  });

  const DANISH = "encoding 'UTF8' locale_provider icu icu_locale 'da'";
  test.each([
    ['a new', () => postgresDatabase(DANISH)],
    ['an upgraded', () => storedDatabase('0.1.0', DANISH)],
  ])('ids keep their order in %s database with a Danish collation', async (_, make) => {
    const { db } = await openCentre({ url: await urlOf(make()) });
    expect((await sql`select 'AA' > 'AB' as danish`.execute(db)).rows).toEqual([{ danish: true }]);

    const ids = ['ZAA', 'ZAB', 'ZZZ'];
    const types = ids.map((id) => ({ id, name: id, category: 'other', description: '' }));
    await db.insertInto('classTypes').values(types).execute();
    const sorted = db.selectFrom('classTypes').select('id').where('id', 'in', ids).orderBy('id');
    expect((await sorted.execute()).map(({ id }) => id)).toEqual(ids);
  });
});
