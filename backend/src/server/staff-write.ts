import { HttpError, invalid } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { FastifyRequest } from 'fastify';
import type { Transaction } from '../db/tables';
import type { Writer } from '../db/writer';
import { newId } from '../lib/ids';
import { found } from '../lib/records';
import type { Staff } from './callers';
import { IdempotencyStore, idempotentRequestOf } from './idempotency';

export interface StaffTransaction {
  trx: Transaction;
  now: number;
  /** The record about to be edited: 404 if there is none, 409 if the request's `If-Match` is stale. */
  editable<Row extends { version: number }>(row: Row | undefined): Row;
}

function expectedVersion(ifMatch: string | undefined): number | undefined {
  if (ifMatch === undefined || ifMatch === '*') return undefined;
  const version = /^(?:W\/)?"?(\d{1,9})"?$/.exec(ifMatch)?.[1];
  if (!version) throw invalid({ 'If-Match': 'Must be the record’s version, such as "3"' });
  return Number(version);
}

/** Runs a staff write once per `Idempotency-Key`, and records who made it in the same transaction. */
export function writeAsStaff<Answer>(
  writer: Writer,
  request: FastifyRequest,
  work: (transaction: StaffTransaction) => Promise<Answer>,
): Promise<Answer> {
  const intent = idempotentRequestOf(request);
  const expected = expectedVersion(request.headers['if-match']);
  const editable: StaffTransaction['editable'] = (row) => {
    const record = found(row);
    if (expected !== undefined && record.version !== expected) throw new HttpError('edit_conflict');
    return record;
  };

  return writer.run(async (trx, now) => {
    const answers = await IdempotencyStore.load<Answer>(trx, [intent]);
    const earlier = answers.earlier(intent);
    if (earlier !== undefined) return earlier;

    const answer = await work({ trx, now, editable });
    answers.record(intent, answer);
    await answers.save(trx, now);
    await trx
      .insertInto('staffWrites')
      .values({
        id: newId(),
        keyName: (request.caller as Staff).name,
        request: `${request.method} ${request.url}`,
        at: toInstant(now),
      })
      .execute();
    return answer;
  });
}
