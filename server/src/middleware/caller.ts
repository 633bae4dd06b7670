import type { Request, RequestHandler } from 'express';
import {
  isActiveMember,
  isOfficer,
  type ActiveMember,
  type Officer,
} from '@tanawub/shared/accounts';
import { Refusal } from '@tanawub/shared/refusals';
import type { Context } from '../context';
import { createCallerFinder, type Caller } from '../services/accounts/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    caller?: Caller;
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
    if (token) req.caller = await findCaller(token);
    next();
  };
}

export function callerOf(req: Request): Caller {
  if (!req.caller) throw new Refusal('signed_out');
  return req.caller;
}

/** Any account, also a pending or a suspended one. */
export const accountOf = (req: Request) => callerOf(req).user;

/** For what guests may read too. An ended session is refused, not served as a guest's. */
export const readerOf = (req: Request) => (req.headers.authorization ? accountOf(req) : undefined);

export function memberOf(req: Request): ActiveMember {
  const user = accountOf(req);
  if (!isActiveMember(user)) throw new Refusal('members_only');
  return user;
}

export function officerOf(req: Request): Officer {
  const user = accountOf(req);
  if (!isOfficer(user)) throw new Refusal('officers_only');
  return user;
}

/** One of the checks above as a middleware, for a route that does not need its result first. */
export const only =
  (check: (req: Request) => unknown): RequestHandler =>
  (req, _res, next) => {
    check(req);
    next();
  };
