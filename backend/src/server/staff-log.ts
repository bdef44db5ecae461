import { LOG_FIELDS, type LogChange, type LogField } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Transaction } from '../db/tables';
import { newId } from '../lib/ids';
import type { Staff } from './callers';

type LoggedValues = Partial<Record<LogField, unknown>>;

/** What a staff write did. Its text never names a member: `userId` does, so that the name can go. */
export interface LogEntry {
  /** Such as "Cancelled a class". */
  action: string;
  /** Such as "Spin, Tue 12 Jan 18:00". */
  target?: string;
  /** The target's page in the console. */
  path?: string;
  userId?: string | null;
  /** Whole records will do. Only the `LOG_FIELDS` that differ are stored. */
  before?: LoggedValues;
  after?: LoggedValues;
}

function changesOf({ before = {}, after = {} }: LogEntry): LogChange[] {
  return (Object.keys(LOG_FIELDS) as LogField[])
    .map((field) => ({ field, before: before[field] ?? null, after: after[field] ?? null }))
    .filter((change) => JSON.stringify(change.before) !== JSON.stringify(change.after));
}

export async function logStaffWrite(
  trx: Transaction,
  request: FastifyRequest,
  entry: LogEntry,
  now: number,
): Promise<void> {
  const { action, target, path, userId } = entry;
  await trx
    .insertInto('staffWrites')
    .values({
      id: newId(),
      keyName: (request.caller as Staff).name,
      request: `${request.method} ${request.url}`,
      at: toInstant(now),
      action,
      target,
      path,
      userId,
      changes: JSON.stringify(changesOf(entry)),
    })
    .execute();
}

/** Keeps who did what and when, and removes all that could identify the member. */
export async function removeMemberFromLog(trx: Transaction, userId: string): Promise<void> {
  await trx
    .updateTable('staffWrites')
    .set({
      userId: null,
      target: 'A deleted member',
      path: null,
      changes: '[]',
      request: sql`replace(request, ${userId}, 'deleted')`,
    })
    .where('userId', '=', userId)
    .execute();
}
