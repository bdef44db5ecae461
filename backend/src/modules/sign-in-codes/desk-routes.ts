import {
  countSignInLinks,
  endSignIns,
  getSignIns,
  HttpError,
  issueSignInCode,
  issueSignInLinks,
} from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { dateLabel, inDublin, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { toCsv } from '../../lib/csv';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import { endAllSignIns } from '../accounts/tokens';
import { memberById } from '../member-index/lookup';
import { notifyMembers } from '../notices/notify';
import { issueCode, issueCodes, linkBase } from './codes';

function unusedStaffCodes(db: Reader, now: number) {
  return db
    .selectFrom('signInCodes')
    .where('kind', '=', 'staff')
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', toInstant(now));
}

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

export function deskSignInRoutes(routes: Routes, context: Context): void {
  routes.add(getSignIns, async ({ db, now, params }) => {
    const { id, appleSub, firstSignInAt } = await memberById(db, params.id);
    const signIns = await db
      .selectFrom('signIns')
      .select('expiresAt')
      .where('userId', '=', id)
      .where('expiresAt', '>', toInstant(now))
      .execute();
    const code = await unusedStaffCodes(db, now)
      .select('expiresAt')
      .where('userId', '=', id)
      .executeTakeFirst();
    const codeExpiresAt = code?.expiresAt ?? null;
    return { signIns: signIns.length, hasApple: appleSub !== null, firstSignInAt, codeExpiresAt };
  });

  routes.staffWrite(issueSignInCode, async ({ request, trx, now, params }) => {
    const { id: userId, firstSignInAt } = await memberById(trx, params.id);
    if (firstSignInAt) {
      const title = 'Reception issued a sign-in code for your account';
      const body = 'If you did not ask for one, tell reception, who can cancel it.';
      await notifyMembers(trx, [{ userId, kind: 'account', title, body }], now);
    }
    return {
      response: await issueCode({ trx, now, baseUrl: linkBase(context, request) }, userId, 'staff'),
      log: { action: 'Issued a sign-in code', userId },
      secret: true,
    };
  });

  routes.staffWrite(endSignIns, async ({ trx, now, params }) => {
    const { id: userId } = await memberById(trx, params.id);
    await endAllSignIns(trx, userId, now);
    return { response: undefined, log: { action: 'Ended all sign-ins', userId } };
  });

  routes.add(countSignInLinks, async ({ db, now }) => {
    const { count } = await neverSignedIn(db)
      .select(({ fn }) => fn.countAll().as('count'))
      .executeTakeFirstOrThrow();
    return { members: Number(count), outstanding: await countOutstanding(db, now) };
  });

  routes.staffWrite(issueSignInLinks, async ({ request, trx, now, body }) => {
    const outstanding = await countOutstanding(trx, now);
    if (outstanding > 0 && !body.replace) {
      const message = `${pluralise(outstanding, 'link')} already issued would stop working`;
      throw new HttpError('links_outstanding', message);
    }
    const members = await neverSignedIn(trx)
      .select(['id', 'studentNumber', 'name', 'email'])
      .orderBy('id')
      .execute();
    const issued = await issueCodes(
      { trx, now, baseUrl: linkBase(context, request) },
      members,
      'staff',
    );
    const expires = dateLabel(inDublin(issued[0]?.expiresAt ?? now).date);
    const csv = toCsv([
      ['Student number', 'Name', 'Email', 'Link', 'Code', 'Expires'],
      ...issued.map((each) => [
        each.studentNumber,
        each.name,
        each.email,
        each.link,
        each.code,
        expires,
      ]),
    ]);
    return {
      response: {
        members: issued.length,
        filename: `sign-in-links-${inDublin(now).date}.csv`,
        csv,
      },
      log: { action: 'Downloaded sign-in links', target: pluralise(issued.length, 'member') },
      secret: true,
    };
  });
}
