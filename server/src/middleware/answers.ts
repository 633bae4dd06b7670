import type { RequestHandler } from 'express';
import { SERVER_TIME_HEADER, UTC_OFFSET_HEADER } from '@tanawub/shared/time';
import type { Context } from '../context';

/**
 * Gives every answer the server's clock, by which the app also tells it from a captive portal's.
 * The phone's HTTP cache would outlive a sign-out, so it is told to keep nothing.
 */
export const stampAnswers =
  ({ clock, zone }: Context): RequestHandler =>
  (_req, res, next) => {
    const now = clock();
    res.setHeader(SERVER_TIME_HEADER, now.getTime());
    res.setHeader(UTC_OFFSET_HEADER, zone.minutesAheadOfUtc(now));
    res.setHeader('Cache-Control', 'no-store');
    next();
  };
