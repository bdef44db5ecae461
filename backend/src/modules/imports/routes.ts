import {
  getImportProgress,
  HttpError,
  type ImportResult,
  importClasses,
  importMembers,
  readImportLayout,
  rowProblems,
} from '@fitness/contract';
import { inDublin } from '@fitness/time';
import type { FastifyRequest } from 'fastify';
import { runInWorker } from '../../lib/worker';
import type { Module } from '../../server/module';
import { markNew } from '../scheduling/new-classes';
import { planClasses, saveClasses } from './classes/plan';
import { collectGarbage } from './collect-garbage';
import { finishImports, runFollowUps } from './members/follow-ups';
import { planMembers, saveMembers } from './members/plan';
import { ImportQueue, type Report } from './queue';
import type { SpreadsheetResults, SpreadsheetTask } from './spreadsheet.worker';

const WORKER = new URL('./spreadsheet.worker', import.meta.url);
const LONG_FILE_BYTES = 500_000;

interface Upload {
  file: Buffer;
  query: SpreadsheetTask['options'];
  request: FastifyRequest;
}

const countsOf = ({ added, updated, unchanged }: ImportResult): string =>
  `Rows: ${added} added, ${updated} updated, ${unchanged} unchanged`;

export const imports: Module = {
  jobs: [finishImports],
  routes(routes, context) {
    const queue = new ImportQueue();

    function readFile<Task extends keyof SpreadsheetResults>(
      task: Task,
      { file: bytes, query: options, request }: Upload,
      report: Report,
    ): Promise<SpreadsheetResults[Task]> {
      // The console drops a preview when staff change a column, and the next waits behind it.
      if (request.socket.destroyed) throw new HttpError('invalid', 'The request was abandoned');
      if (bytes.length === 0) throw rowProblems([{ row: 1, message: 'The file is empty' }]);
      // What a long preview has left would otherwise stay beside the worker's own memory.
      if (task !== 'layout' && bytes.length > LONG_FILE_BYTES) collectGarbage();
      report('reading');
      const input: SpreadsheetTask = {
        task,
        bytes,
        options,
        today: inDublin(context.clock()).date,
      };
      return runInWorker(WORKER, input, { onProgress: (done: number) => report('reading', done) });
    }

    routes.add(getImportProgress, async ({ params }) => ({
      progress: queue.progressOf(params.id),
    }));

    routes.staffUpload(readImportLayout, (upload) =>
      queue.run(undefined, (report) => readFile('layout', upload, report)),
    );

    routes.staffUpload(importMembers, (upload) =>
      queue.run(upload.query.progress, async (report) => {
        const parsed = await readFile('members', upload, report);
        // A file with problems is answered without the write lock.
        if (upload.query.dryRun || parsed.problems.length > 0) {
          const plan = await context.read((db, now) =>
            planMembers(db, parsed, now, { isPreview: true }),
          );
          return plan.result;
        }
        report('saving');
        let [followUps, followed] = [1, 0];
        const result = await upload.write(async ({ trx, now }) => {
          const plan = await planMembers(trx, parsed, now, { isPreview: false });
          await saveMembers(trx, plan);
          followUps += plan.followUps.length;
          const log = {
            action: 'Imported members',
            target: countsOf(plan.result),
            path: '/members',
          };
          return { response: plan.result, log };
        });
        report('finishing');
        // The import has committed, so a failure here is left to the job, and is not the caller's.
        await runFollowUps(context, {
          onBatch: (count) => {
            followed += count;
            report('finishing', Math.min(1, followed / followUps));
          },
        }).catch(({ code, stack }) =>
          context.log.error({ code, stack }, 'import follow-up failed'),
        );
        return result;
      }),
    );

    routes.staffUpload(importClasses, (upload) =>
      queue.run(upload.query.progress, async (report) => {
        const { query } = upload;
        const parsed = await readFile('classes', upload, report);
        if (query.dryRun) {
          return (await context.read((db, now) => planClasses(db, parsed, query, now))).result;
        }
        report('saving');
        return upload.write(async ({ trx, now }) => {
          const plan = await planClasses(trx, parsed, query, now);
          await saveClasses(trx, plan);
          const ids = plan.sessions.map(({ id }) => id);
          if (query.announce) await markNew(trx, ids, now);
          const log = {
            action: 'Imported classes',
            target: countsOf(plan.result),
            path: '/classes',
          };
          return { response: plan.result, log };
        });
      }),
    );
  },
};
