import type { Response } from 'express';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../context';

type SendError = NodeJS.ErrnoException & { status?: number };

/** `sendFile` sets these before it checks the request's Range and preconditions. */
const FILE_HEADERS = ['Content-Type', 'Content-Length', 'ETag', 'Last-Modified'];

const isClientDisconnect = ({ code, syscall }: SendError) =>
  code === 'ECONNABORTED' || syscall === 'write';

/** Sends `fileName` from the media directory, with support for Range requests. */
export async function sendMediaFile(
  { media, log }: Context,
  res: Response,
  fileName: string,
  headers: Record<string, string>,
): Promise<void> {
  const error = await new Promise<SendError | undefined>((resolve) => {
    res.sendFile(fileName, { root: media.directory, headers }, resolve);
  });
  if (!error || isClientDisconnect(error)) return;
  if (res.headersSent) throw error;

  for (const name of FILE_HEADERS) res.removeHeader(name);
  res.setHeader('Cache-Control', 'no-store');
  if (error.status === 416) throw new ApiError('range_not_satisfiable');
  if (error.status !== 404) throw error;
  log.error({ error, fileName }, 'media file is missing');
  throw new ApiError('not_found');
}
