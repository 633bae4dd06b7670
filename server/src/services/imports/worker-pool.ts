import { Piscina } from 'piscina';
import type { Officer } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { ImportBatch, ImportDraft, ImportInput, ImportUpload } from '@tanawub/shared/imports';
import { MINUTE, SECOND } from '@tanawub/shared/time';
import type { Context } from '../../context';
import { createWaitQueue, QueueTimeoutError } from '../../db/wait-queue';
import { importWorkerUrl } from '../../paths';
import type { Spreadsheet } from './decode/sheet';
import type { TaskMessage, TaskResult } from './worker';

const THREAD_COUNT = 2;
const TASK_TIMEOUT = 45 * SECOND;
const MAX_HEAP_MEGABYTES = 512;

/** Threads start on demand, and an idle one does not keep the process alive. */
const pool = new Piscina({
  filename: importWorkerUrl,
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: 5 * MINUTE,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

const taskQueue = createWaitQueue(THREAD_COUNT, MINUTE);

const isOutOfMemory = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';

async function runTask<Value>(name: string, message: unknown): Promise<Value> {
  const signal = AbortSignal.timeout(TASK_TIMEOUT);
  const result: TaskResult<Value> = await pool.run(message, { name, signal }).catch((error) => {
    throw signal.aborted || isOutOfMemory(error) ? new ApiError('file_too_complex') : error;
  });
  if ('apiError' in result) throw new ApiError(result.apiError.code, result.apiError.details);
  if ('isLockTimeout' in result) throw new QueueTimeoutError(`task=${name} did not get its locks`);
  return result.value;
}

/** Piscina's own queue is not used, because the wait would count against `TASK_TIMEOUT`. */
const queueTask = <Value>(name: string, message: unknown) =>
  taskQueue.run('import thread', () => runTask<Value>(name, message));

function queueDatabaseTask<Value>(context: Context, name: string, input: unknown) {
  const message: TaskMessage<unknown> = {
    input,
    databaseOptions: context.databaseOptions,
    zoneName: context.zone.name,
    clockOffset: context.clock().getTime() - Date.now(),
  };
  return queueTask<Value>(name, message);
}

/** Decodes a CSV file or a workbook in a worker thread, within the memory and time limits. */
export const readSpreadsheet = (bytes: Uint8Array) => queueTask<Spreadsheet>('decode', bytes);

/** Returns an `ImportPreview` as JSON, so that the main thread need not serialize its rows. */
export const runFilePreview = (context: Context, upload: ImportUpload, bytes: Uint8Array) =>
  queueDatabaseTask<string>(context, 'previewFile', { upload, bytes });

/** Returns an `ImportPreview` as JSON. */
export const runDraftPreview = (context: Context, draft: ImportDraft) =>
  queueDatabaseTask<string>(context, 'previewDraft', draft);

export const runImport = (context: Context, officer: Officer, input: ImportInput) =>
  queueDatabaseTask<ImportBatch>(context, 'apply', { officer, input });
