import { pluralise } from '@fitness/text';
import { momentLabel } from '@fitness/time';
import type { LogEntry } from '../../server/staff-log';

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

/** The log entry for one edit to several selected sessions. It lists them, and what each had. */
export function selectionLog<Selected extends Session>(
  noun: string,
  sessions: Selected[],
  nameOf: (session: Selected) => string,
  edit: { status?: string },
): LogEntry {
  const labels = sessions.map((session) => `${nameOf(session)}, ${momentLabel(session.startsAt)}`);
  const valuesOf = (field: string): string | null =>
    [...new Set(sessions.map((session) => session[field as keyof Selected]))].join(', ') || null;
  return {
    action: `${edit.status ? 'Cancelled' : 'Edited'} ${pluralise(sessions.length, noun)}`,
    target: labels.length > 1 ? `${labels[0]} and ${labels.length - 1} more` : labels[0],
    before: Object.fromEntries(Object.keys(edit).map((field) => [field, valuesOf(field)])),
    after: { ...edit, sessions: labels },
  };
}
