import type { Topic } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { newId } from '../../lib/ids';

/** For one member, for everyone who follows a topic, or for one member if they follow it. */
type Audience = { userId: string; topic?: Topic } | { userId?: undefined; topic: Topic };

export type Push = Audience & {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** The id of the record that it is about, if it may need to be recalled. */
  subject?: string;
  /** On the phone, it replaces an earlier push with the same key. At most 64 characters. */
  collapseKey?: string;
  /** A broadcast that goes ahead of the others. */
  urgent?: 1;
  /** It is held until then. The default is now. */
  sendAt?: string;
  /** It is dropped if it has not gone by then. */
  expiresAt: string;
};

/** Call it inside the write that the pushes tell of, so that both commit or neither does. */
export async function queuePushes(trx: Transaction, pushes: Push[], now: number): Promise<void> {
  const rows = pushes.map((push) => ({
    id: newId(),
    userId: null,
    topic: null,
    subject: null,
    urgent: 0 as const,
    sendAt: toInstant(now),
    ...push,
  }));
  for (const some of chunks(rows)) await trx.insertInto('outbox').values(some).execute();
}

/** Drops the unsent pushes about these records. */
export async function recallPushes(trx: Transaction, subjects: string[]): Promise<void> {
  for (const some of chunks(subjects)) {
    await trx.deleteFrom('outbox').where('subject', 'in', some).execute();
  }
}

/** Of these pushes, drops those that are owed to no device. */
export async function deleteDelivered(trx: Transaction, pushIds: string[]): Promise<void> {
  await trx
    .deleteFrom('outbox')
    .where('id', 'in', [...new Set(pushIds)])
    .where('addressed', '=', 1)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('deliveries').select('id').whereRef('pushId', '=', 'outbox.id'))),
    )
    .execute();
}
