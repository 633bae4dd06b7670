// The tasks of worker-pool.ts. A large import would block every request for seconds if it ran in
// the main thread.
import { DrizzleQueryError } from 'drizzle-orm';
import type { Officer } from '@tanawub/shared/accounts';
import { isApiError, type ApiError } from '@tanawub/shared/api-errors';
import type { ImportDraft, ImportInput, ImportUpload } from '@tanawub/shared/imports';
import { createLog } from '../../config/log';
import { createZone } from '../../config/zone';
import type { DatabaseContext } from '../../context';
import { connectDatabase, type DatabaseOptions } from '../../db/connection';
import { isLockTimeout, mapConstraintError } from '../../db/constraints';
import { createWaitQueue } from '../../db/wait-queue';
import { applyImport } from './apply';
import { decodeSpreadsheet } from './decode';
import { previewImport, previewUpload } from './preview';

export interface TaskMessage<Input> {
  input: Input;
  databaseOptions: DatabaseOptions;
  zoneName: string;
  /** How far the main thread's `Context.clock` is ahead of the system clock, in ms. */
  clockOffset: number;
}

/** Expected errors are data, since an error loses its class and fields between threads. */
export type TaskResult<Value> =
  { value: Value } | { apiError: Pick<ApiError, 'code' | 'details'> } | { isLockTimeout: true };

async function captureResult<Value>(operation: () => Promise<Value>): Promise<TaskResult<Value>> {
  try {
    return { value: await operation() };
  } catch (error) {
    const apiError = isApiError(error) ? error : mapConstraintError(error);
    if (apiError) return { apiError: { code: apiError.code, details: apiError.details } };
    if (isLockTimeout(error)) return { isLockTimeout: true };
    // Drizzle's message lists the query's parameters, which must stay out of the log.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  }
}

/** Gives each run of `operation` one database connection of its own. */
function createDatabaseTask<Input, Value>(
  operation: (context: DatabaseContext, input: Input) => Promise<Value>,
) {
  return async ({ input, databaseOptions, zoneName, clockOffset }: TaskMessage<Input>) => {
    const context = {
      // A lost connection fails the task, and the main thread logs that.
      db: connectDatabase({ ...databaseOptions, poolSize: 1 }, createLog('silent')),
      writeQueue: createWaitQueue(1, databaseOptions.lockTimeout),
      clock: () => new Date(Date.now() + clockOffset),
      zone: createZone(zoneName),
    };
    return captureResult(() => operation(context, input)).finally(() => context.db.$client.end());
  };
}

export const decode = (bytes: Uint8Array) => captureResult(async () => decodeSpreadsheet(bytes));

export const previewFile = createDatabaseTask(
  async (context, { upload, bytes }: { upload: ImportUpload; bytes: Uint8Array }) =>
    JSON.stringify(await previewUpload(context, upload, bytes)),
);

export const previewDraft = createDatabaseTask(async (context, draft: ImportDraft) =>
  JSON.stringify(await previewImport(context, draft)),
);

export const apply = createDatabaseTask(
  (context, { officer, input }: { officer: Officer; input: ImportInput }) =>
    applyImport(context, officer, input),
);
