import { HttpError, invalid } from '@fitness/contract';
import type { FastifyRequest } from 'fastify';
import type { Transaction } from '../db/tables';
import type { Writer } from '../db/writer';
import { found } from '../lib/records';
import { IdempotencyStore, idempotentRequestOf } from './idempotency';
import { type LogEntry, logStaffWrite } from './staff-log';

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

export interface StaffWriteResult<Response> {
  response: Response;
  log: LogEntry;
  /** The response holds a code, so it is not stored, and a repeated request runs again. */
  secret?: true;
}

/** Runs a staff write once per `Idempotency-Key`, and logs it in the same transaction. */
export function writeAsStaff<Response>(
  writer: Writer,
  request: FastifyRequest,
  work: (transaction: StaffTransaction) => Promise<StaffWriteResult<Response>>,
): Promise<Response> {
  const idempotent = idempotentRequestOf(request);
  const expected = expectedVersion(request.headers['if-match']);
  const editable: StaffTransaction['editable'] = (row) => {
    const record = found(row);
    if (expected !== undefined && record.version !== expected) throw new HttpError('edit_conflict');
    return record;
  };

  return writer.run(async (trx, now) => {
    const responses = await IdempotencyStore.load<Response>(trx, [idempotent]);
    const earlier = responses.earlier(idempotent);
    if (earlier !== undefined) return earlier;

    const { response, log, secret } = await work({ trx, now, editable });
    if (!secret) responses.record(idempotent, response);
    await responses.save(trx, now);
    await logStaffWrite(trx, request, log, now);
    return response;
  });
}
