import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from '../context';

export const healthRoutes = ({ db }: Context) =>
  Router().get('/health', async (_req, res) => {
    try {
      await db.execute(sql`select 1`);
      res.json({ status: 'ok' });
    } catch {
      res.status(503).json({ status: 'no_database' });
    }
  });
