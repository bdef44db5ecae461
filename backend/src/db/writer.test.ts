import { expect, test } from 'vitest';
import { openCentre } from '../../test/centre';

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
