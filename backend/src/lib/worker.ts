import { extname } from 'node:path';
import { parentPort, Worker, workerData } from 'node:worker_threads';
import { HttpError } from '@fitness/contract';

const MEMORY_LIMIT_MB = 1024;
const TIME_LIMIT_MS = 120_000;

/** Work for another thread. Its input, progress and result are copied, so they must be plain data. */
export type WorkerTask<Input, Result, Progress = never> = (
  input: Input,
  report: (progress: Progress) => void,
) => Result | Promise<Result>;

type Message<Result, Progress> =
  { result: Result } | { progress: Progress } | { error: ReturnType<HttpError['toBody']> };

/** The body of a `*.worker.ts` file, which the build bundles beside the program under its own name. */
export async function serveTask<Input, Result, Progress>(
  task: WorkerTask<Input, Result, Progress>,
): Promise<void> {
  const send = (message: Message<Result, Progress>): void => parentPort?.postMessage(message);
  try {
    send({ result: await task(workerData, (progress) => send({ progress })) });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    send({ error: error.toBody() });
  }
}

function startWorker(module: URL, input: unknown): Worker {
  const options = {
    workerData: input,
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
  };
  const extension = extname(import.meta.url);
  const url = new URL(module.href + extension);
  if (extension === '.js') return new Worker(url, options);
  // From source, in development and tests. A worker does not inherit its parent's loader.
  const load = `import('tsx/esm/api').then((tsx) => tsx.register() && import(${JSON.stringify(url)}))`;
  return new Worker(load, { ...options, eval: true });
}

/**
 * Runs a worker file's task in a new thread, whose memory is freed when it ends. An `HttpError`
 * that the task throws is thrown here. `module` is `new URL('./NAME.worker', import.meta.url)`.
 */
export async function runInWorker<Input, Result, Progress = never>(
  module: URL,
  input: Input,
  { onProgress, signal }: { onProgress?: (progress: Progress) => void; signal?: AbortSignal } = {},
): Promise<Result> {
  signal?.throwIfAborted();
  const worker = startWorker(module, input);
  const ended = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  try {
    return await new Promise<Result>((resolve, reject) => {
      const tooLarge = (): void =>
        reject(new HttpError('too_large', 'The file holds too much to process. Use a smaller one'));
      timer = setTimeout(tooLarge, TIME_LIMIT_MS);
      signal?.addEventListener('abort', () => reject(signal.reason), { signal: ended.signal });
      worker.on('message', (message: Message<Result, Progress>) => {
        if ('result' in message) resolve(message.result);
        else if ('progress' in message) onProgress?.(message.progress);
        else reject(HttpError.fromBody(message.error));
      });
      worker.on('error', (error: NodeJS.ErrnoException) =>
        error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : reject(error),
      );
    });
  } finally {
    clearTimeout(timer);
    ended.abort();
    void worker.terminate();
  }
}
