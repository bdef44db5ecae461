import { pluralise } from '@fitness/text';

interface Session {
  startsAt: string;
  status: string;
}

/** What the staff log calls an edit of `count` sessions, such as "Moved 3 classes". */
export function editAction(noun: string, count: number, before: Session, after: Session): string {
  let verb = before.startsAt === after.startsAt ? 'Edited' : 'Moved';
  if (before.status !== after.status)
    verb = after.status === 'cancelled' ? 'Cancelled' : 'Restored';
  return `${verb} ${pluralise(count, noun)}`;
}
