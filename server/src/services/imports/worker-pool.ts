import { Piscina } from 'piscina';
import { ApiError } from '@tanawub/shared/api-errors';
import { MINUTE, SECOND } from '@tanawub/shared/time';
import { importWorkerUrl } from '../../paths';
import type { Spreadsheet } from './decode/sheet';
import type { ExtractionOptions, RosterFile } from './extract';
import type { TaskResult } from './worker';

const TASK_TIMEOUT = 45 * SECOND;
const MAX_HEAP_MEGABYTES = 512;

/** Threads start on demand, and an idle one does not keep the process alive. */
const pool = new Piscina({
  filename: importWorkerUrl,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 5 * MINUTE,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

const isOutOfMemory = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';

async function runTask<Value>(name: string, input: unknown): Promise<Value> {
  const signal = AbortSignal.timeout(TASK_TIMEOUT);
  const result: TaskResult<Value> = await pool.run(input, { name, signal }).catch((error) => {
    throw signal.aborted || isOutOfMemory(error) ? new ApiError('file_too_complex') : error;
  });
  if ('error' in result) throw new ApiError(result.error.code, result.error.details);
  return result.value;
}

/** Decodes a CSV file or a workbook in a worker thread, within the memory and time limits. */
export const readSpreadsheet = (bytes: Uint8Array) => runTask<Spreadsheet>('decode', bytes);

/** Like `readSpreadsheet`, and extracts the roster's rows in the same thread. */
export const readRosterFile = (bytes: Uint8Array, options: ExtractionOptions) =>
  runTask<RosterFile>('extract', { ...options, bytes });
