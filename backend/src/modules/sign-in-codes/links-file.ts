import { countSignInLinks, HttpError, issueSignInLinks } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { dateLabel, inDublin } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import { toCsv } from '../../lib/csv';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import { logStaffWrite } from '../../server/staff-log';
import { issueCodes, linkBase, unusedStaffCodes } from './codes';

/** Codes are issued this many to a transaction, so that bookings go on in between. */
const BATCH_SIZE = 1000;
const HEADINGS = ['Student number', 'Name', 'Email', 'Link', 'Code', 'Expires'];

function neverSignedIn(db: Reader) {
  return db.selectFrom('users').where('firstSignInAt', 'is', null);
}

async function countOutstanding(db: Reader, now: number): Promise<number> {
  const { count } = await unusedStaffCodes(db, now)
    .innerJoin('users', 'users.id', 'userId')
    .where('firstSignInAt', 'is', null)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

async function issueBatch(trx: Transaction, now: number, baseUrl: string, afterId: string) {
  const members = await neverSignedIn(trx)
    .select(['id', 'studentNumber', 'name', 'email'])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(BATCH_SIZE)
    .execute();
  return issueCodes({ trx, now, baseUrl }, members, 'staff');
}

export function linksFileRoutes(routes: Routes, context: Context): void {
  const { writer, clock } = context;

  routes.add(countSignInLinks, async ({ db, now }) => {
    const { count } = await neverSignedIn(db)
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirstOrThrow();
    return { members: Number(count), outstanding: await countOutstanding(db, now) };
  });

  routes.staffBulkWrite(issueSignInLinks, async ({ request, body }) => {
    const baseUrl = linkBase(context, request);
    let batch = await writer.run(async (trx, now) => {
      const outstanding = await countOutstanding(trx, now);
      if (outstanding > 0 && !body.replace) {
        const message = `${pluralise(outstanding, 'link')} already issued would stop working`;
        throw new HttpError('links_outstanding', message);
      }
      await logStaffWrite(trx, request, { action: 'Downloaded sign-in links' }, now);
      return issueBatch(trx, now, baseUrl, '');
    });

    const rows: (string | null)[][] = [];
    for (let last = batch.at(-1); last; last = batch.at(-1)) {
      const { id, expiresAt } = last;
      const expires = expiresAt && dateLabel(inDublin(expiresAt).date);
      for (const { studentNumber, name, email, link, code } of batch) {
        rows.push([studentNumber, name, email, link, code, expires]);
      }
      batch = await writer.run((trx, now) => issueBatch(trx, now, baseUrl, id));
    }
    const filename = `sign-in-links-${inDublin(clock()).date}.csv`;
    return { members: rows.length, filename, csv: toCsv([HEADINGS, ...rows]) };
  });
}
