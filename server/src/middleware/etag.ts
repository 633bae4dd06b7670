import type { Request, Response } from 'express';
import type { TaggedResponse } from '../services/revision-cache';

/** `req.fresh` is not used, because it ignores If-None-Match beside `Cache-Control: no-cache`. */
export function getClientTag(req: Request): string | undefined {
  return /"(.+)"/.exec(req.headers['if-none-match'] ?? '')?.[1];
}

export function sendTagged(req: Request, res: Response, { tag, body }: TaggedResponse): void {
  res.setHeader('ETag', `W/"${tag}"`);
  if (!body || tag === getClientTag(req)) {
    res.status(304).end();
    return;
  }
  res.type('json').setHeader('Content-Length', body.length);
  res.end(body);
}
