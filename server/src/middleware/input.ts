import { json, type Request, type RequestHandler } from 'express';
import multer from 'multer';
import type * as z from 'zod';
import { ApiError, type ApiErrorCode } from '@tanawub/shared/api-errors';
import { id } from '@tanawub/shared/fields';

const MAX_JSON_DEPTH = 16;

/** Parses a part of a request. Unlike `schema.parse`, it blames a failure on the client. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 5).map(({ path, message }) => ({ path, message }));
  throw new ApiError('invalid_input', { issues });
}

export const requireId = (req: Request) => parseInput(id, req.params.id);

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Parses a JSON body of at most `maxBytes` and MAX_JSON_DEPTH levels. */
export function parseJsonBody(maxBytes: number): RequestHandler {
  const parseJson = json({ limit: maxBytes });
  return (req, res, next) =>
    parseJson(req, res, (error: unknown) => {
      next(exceedsDepth(req.body, MAX_JSON_DEPTH) ? new ApiError('invalid_input') : error);
    });
}

/** Reads a multipart form with one `file` into memory. */
export function acceptFile(maxBytes: number, tooLarge: ApiErrorCode): RequestHandler {
  const read = multer({
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');

  return (req, res, next) =>
    read(req, res, (error: unknown) => {
      const overLimit = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
      next(error ? new ApiError(overLimit ? tooLarge : 'invalid_input') : undefined);
    });
}

export function requireFile(req: Request): Express.Multer.File {
  if (!req.file) throw new ApiError('file_missing');
  return req.file;
}
