import { chmodSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { codeOf } from './engine';

const WORK_FOLDER = '.fitness-booking-backup-';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return codeOf(error) !== 'ESRCH';
  }
}

/** Only a backup that was killed outright, or lost power, leaves its work folder behind. */
function removeAbandonedWork(folder: string): void {
  for (const name of readdirSync(folder).filter((name) => name.startsWith(WORK_FOLDER))) {
    const pid = Number(name.slice(WORK_FOLDER.length));
    if (pid === process.pid || !isRunning(pid)) rmSync(join(folder, name), { recursive: true });
  }
}

/** Copies a SQLite database that may be in use. The copy takes its name only once it is whole. */
export function copyDatabase(source: string, target: string): void {
  // A signal that has a listener waits for synchronous code, so the copy ends whole and tidy.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => {});

  const folder = dirname(target);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  removeAbandonedWork(folder);
  const database = new Sqlite(source, { fileMustExist: true });
  const work = join(folder, WORK_FOLDER + process.pid);
  const partial = join(work, 'partial');
  try {
    mkdirSync(work, 0o700);
    database.prepare('vacuum into ?').run(partial);
    chmodSync(partial, 0o600);
    renameSync(partial, target);
  } finally {
    database.close();
    rmSync(work, { recursive: true, force: true });
  }
}
