import type { ClassSession } from '@fitness/contract';
import { momentLabel } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { classTypesOf } from '../class-types/queries';

/** A class as the staff log names it and links to it. */
export async function classLogTarget(
  db: Reader,
  session: Pick<ClassSession, 'id' | 'classTypeId' | 'startsAt'>,
): Promise<{ target: string; path: string }> {
  const [type] = await classTypesOf(db, [session]);
  return {
    target: `${type?.name}, ${momentLabel(session.startsAt)}`,
    path: `/classes/${session.id}`,
  };
}
