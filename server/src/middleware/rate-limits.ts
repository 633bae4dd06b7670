import type { Request } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { emailInput } from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import { MINUTE } from '@tanawub/shared/time';

export const byNetwork = (req: Request) => ipKeyGenerator(req.ip ?? '');

// A hospital or a congress shares one network address, so most limits count per person.
export const byAccount = (req: Request) => req.caller?.user.id ?? byNetwork(req);
export const byEmail = (req: Request) =>
  emailInput.safeParse(req.body).data?.email ?? byNetwork(req);

/** Allows `limit` requests per key and quarter of an hour. */
export const throttle = (
  limit: number,
  key: (req: Request) => string,
  options?: Partial<Options>,
) =>
  rateLimit({
    windowMs: 15 * MINUTE,
    limit,
    keyGenerator: key,
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_req, _res, next) => next(new ApiError('too_many_requests')),
    ...options,
  });
