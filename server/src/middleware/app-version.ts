import type { RequestHandler } from 'express';
import { ApiError } from '@tanawub/shared/api-errors';
import { APP_VERSION_HEADER } from '@tanawub/shared/app-version';

const { compare: compareVersions } = new Intl.Collator('en', { numeric: true });

/** Refuses an app older than `minVersion`. A client that sends no version is served. */
export function requireAppVersion(minVersion: string): RequestHandler {
  return (req, _res, next) => {
    const version = req.get(APP_VERSION_HEADER);
    const isOutdated = version !== undefined && compareVersions(version, minVersion) < 0;
    // An outdated app must still be able to end its session.
    if (isOutdated && req.path !== '/auth/signout') throw new ApiError('update_required');
    next();
  };
}
