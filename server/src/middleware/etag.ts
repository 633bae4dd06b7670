import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { TaggedResponse } from '../services/revision-cache';

const MIN_COMPRESSED_BYTES = 1024;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

/** Compresses each body once. The result is freed when the revision cache drops the body. */
function createEncoder(compress: (body: Buffer) => Promise<Buffer>) {
  const results = new WeakMap<Buffer, Promise<Uint8Array>>();
  return (body: Buffer) => {
    // The copy frees the unused part of zlib's 16 KB output buffer.
    const result = results.get(body) ?? compress(body).then((bytes) => new Uint8Array(bytes));
    results.set(body, result);
    return result;
  };
}

const encoders = new Map([
  ['br', createEncoder((body) => promisify(brotliCompress)(body, BROTLI_OPTIONS))],
  ['gzip', createEncoder(promisify(gzip))],
]);

/** `req.fresh` is not used, because it ignores If-None-Match beside `Cache-Control: no-cache`. */
export function getClientTag(req: Request): string | undefined {
  return /"(.+)"/.exec(req.headers['if-none-match'] ?? '')?.[1];
}

export async function sendTagged(req: Request, res: Response, { tag, body }: TaggedResponse) {
  res.setHeader('ETag', `W/"${tag}"`);
  if (!body || tag === getClientTag(req)) {
    res.status(304).end();
    return;
  }

  const encoding = req.acceptsEncodings(...encoders.keys()) || 'identity';
  const encodeBody = body.length >= MIN_COMPRESSED_BYTES ? encoders.get(encoding) : undefined;
  const content = encodeBody ? await encodeBody(body) : body;
  if (encodeBody) res.setHeader('Content-Encoding', encoding);
  res.type('json').setHeader('Content-Length', content.length);
  res.end(content);
}
