import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from '../context';

async function getHealthStatus({ db, media }: Context) {
  const [database, directory] = await Promise.allSettled([
    db.execute(sql`select 1`),
    media.checkAccess(),
  ]);
  if (database.status === 'rejected') return 'no_database';
  return directory.status === 'rejected' ? 'no_media' : 'ok';
}

export const healthRoutes = (context: Context) =>
  Router().get('/health', async (_req, res) => {
    const status = await getHealthStatus(context);
    res.status(status === 'ok' ? 200 : 503).json({ status });
  });
