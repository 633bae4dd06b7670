import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import {
  isActiveMember,
  isOfficer,
  type ActiveMember,
  type Officer,
} from '@tanawub/shared/accounts';
import { ApiError } from '@tanawub/shared/api-errors';
import type { Context } from '../context';
import { isForeignKeyViolation } from '../db/constraints';
import {
  createCallerFinder,
  isDeletedAccountToken,
  type Caller,
} from '../services/accounts/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    caller?: Caller;
    /** The bearer token belonged to an account that has been deleted. */
    isAccountDeleted?: boolean;
  }
}

export function getBearerToken(req: Request): string | undefined {
  return /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
}

/** Sets `req.caller` from the database. It stays undefined without a valid bearer token. */
export function identifyCaller(context: Context): RequestHandler {
  const findCaller = createCallerFinder(context);
  return async (req, _res, next) => {
    const token = getBearerToken(req);
    if (token) {
      req.caller = await findCaller(token);
      req.isAccountDeleted = !req.caller && (await isDeletedAccountToken(context, token));
    }
    next();
  };
}

/** A write violates a foreign key if the caller's account is deleted while it runs. */
export function reportDeletedCaller(context: Context): ErrorRequestHandler {
  return async (error: unknown, { caller }, _res, next) => {
    const isDeleted =
      caller &&
      isForeignKeyViolation(error) &&
      (await isDeletedAccountToken(context, caller.token));
    next(isDeleted ? new ApiError('account_deleted') : error);
  };
}

export function requireCaller(req: Request): Caller {
  if (!req.caller) throw new ApiError(req.isAccountDeleted ? 'account_deleted' : 'signed_out');
  return req.caller;
}

/** Any account, also a pending or a suspended one. */
export const requireAccount = (req: Request) => requireCaller(req).user;

/** For what guests may read too. An ended session is refused, not served as a guest's. */
export const getViewer = (req: Request) =>
  req.headers.authorization ? requireAccount(req) : undefined;

export function requireMember(req: Request): ActiveMember {
  const user = requireAccount(req);
  if (!isActiveMember(user)) throw new ApiError('members_only');
  return user;
}

export function requireOfficer(req: Request): Officer {
  const user = requireAccount(req);
  if (!isOfficer(user)) throw new ApiError('officers_only');
  return user;
}

/** One of the checks above as a middleware, for a route that does not need its result first. */
export const createGuard =
  (check: (req: Request) => unknown): RequestHandler =>
  (req, _res, next) => {
    check(req);
    next();
  };
