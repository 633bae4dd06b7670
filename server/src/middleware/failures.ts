import type { ErrorRequestHandler } from 'express';
import * as z from 'zod';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../context';
import { isLockTimeout, mapConstraintError } from '../db/constraints';

/** What Express and its body parser throw for a request that they cannot read. */
const unreadable = z.object({ status: z.int().min(400).max(499) });

function toApiError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const status = unreadable.safeParse(error).data?.status;
  if (status) return new ApiError(status === 413 ? 'too_large' : 'invalid_input');
  return mapConstraintError(error);
}

export const createErrorHandler =
  ({ log }: Context): ErrorRequestHandler =>
  (error: unknown, req, res, _next) => {
    const apiError = toApiError(error);
    if (!apiError) log.error({ error, method: req.method, path: req.path }, 'request failed');

    if (res.headersSent) res.destroy();
    else if (apiError) {
      const { status, code, message, details } = apiError;
      res.status(status).json({ code, message, details });
    } else if (isLockTimeout(error))
      res.status(503).json({ code: 'server_busy', message: 'The server is busy. Try again' });
    else res.status(500).json({ code: 'server_error', message: 'The server failed. Try again' });
  };
