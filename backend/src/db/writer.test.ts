import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@fitness/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openCentre } from '../../test/centre';
import { Database, engineFor } from './database';

const countUsers = async (db) => (await db.selectFrom('users').select('id').execute()).length;

test('a read or a write from inside a write throws, and the writer goes on', async () => {
  const { context, member } = await openCentre();
  const { read, writer } = context;
  const afterAQuery = (misuse) => writer.run((trx) => countUsers(trx).then(misuse));

  await expect(afterAQuery(() => read(countUsers))).rejects.toThrow('inside writer.run');
  await expect(afterAQuery(() => writer.run(countUsers))).rejects.toThrow('inside writer.run');
  await member();
  expect(await read(countUsers)).toBe(1);
});

test('another request may read and write while a write is open', async () => {
  const { read, writer } = (await openCentre()).context;
  let finish;
  await new Promise((opened) => {
    writer.run(
      () =>
        new Promise((resolve) => {
          finish = resolve;
          opened();
        }),
    );
  });
  const others = Promise.all([read(countUsers), writer.run(countUsers)]);
  finish();
  expect(await others).toEqual([0, 0]);
});

test('a booking that waits for the lock is decided at the time when it gets it', async () => {
  const centre = await openCentre();
  const [session, member] = [await centre.addClass({ inHours: 1 }), await centre.member()];
  const anotherProcess = await Database.open(engineFor(centre.url));
  onTestFinished(() => anotherProcess.close());

  let booking;
  await anotherProcess.transaction(async () => {
    booking = member.book(session);
    await sleep(300);
    centre.clock.now += 45 * MINUTE;
  });
  expect((await booking).body.code).toBe('booking_closed');
});

test('a flood of visitors’ writes shares transactions, and leaves the queue to members', async () => {
  const centre = await openCentre({ env: { WRITE_QUEUE_SIZE: '1000', WRITE_BATCH_SIZE: '250' } });
  const [session, member] = [await centre.addClass(), await centre.member()];
  const { writer } = centre.context;
  const before = writer.commits;

  let done = 0;
  const flood = Array.from({ length: 1001 }, () => writer.runForVisitor(async () => done++));
  expect((await member.book(session)).status).toBe(200);
  await Promise.all(flood);
  expect([done, writer.commits - before]).toEqual([1001, 6]);
});

test('commands that arrive a turn apart share a transaction', async () => {
  const { writer } = (await openCentre()).context;
  const sizes = async (_trx, commands) => commands.map(() => commands.length);
  // The wait's limit is measured on this clock, which a busy machine would run down.
  vi.spyOn(performance, 'now').mockReturnValue(0);

  const results = [];
  for (let count = 0; count < 20; count += 1) {
    results.push(writer.submit(sizes, count));
    await nextTurn();
  }
  expect(new Set(await Promise.all(results))).toEqual(new Set([20]));
  expect(await writer.submit(sizes, 'alone')).toBe(1);
});
