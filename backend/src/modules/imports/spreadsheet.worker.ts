import type { FieldChoices, ImportKind, ImportLayout, TablePlace } from '@fitness/contract';
import { serveTask } from '../../lib/worker';
import { type ClassEntry, readClasses } from './classes/rows';
import type { Parsed } from './files/row';
import { readLayout, readTable } from './files/table';
import { type MemberEntry, readMembers } from './members/rows';

export interface SpreadsheetResults {
  layout: ImportLayout;
  members: Parsed<MemberEntry>;
  classes: Parsed<ClassEntry>;
}

export interface SpreadsheetTask {
  task: keyof SpreadsheetResults;
  bytes: Uint8Array;
  options: TablePlace & FieldChoices & { kind?: ImportKind };
  today: string;
}

await serveTask<SpreadsheetTask, SpreadsheetResults[keyof SpreadsheetResults], number>(
  ({ task, bytes, options, today }, report) => {
    if (task === 'layout') return readLayout(options.kind ?? 'members', bytes, options);
    const table = readTable(task, bytes, options);
    return task === 'members' ? readMembers(table, today, report) : readClasses(table, report);
  },
);
