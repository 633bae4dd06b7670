import { config } from 'dotenv';
import { SECOND } from '@tanawub/shared/time';
import { readSettings } from './config/settings';
import { launchServer, openContext } from './launch';

const SHUTDOWN_TIMEOUT = 25 * SECOND;

config({ quiet: true });

try {
  const settings = readSettings(process.env);
  const context = await openContext(settings);
  const { port, stop } = await launchServer(context, settings);
  context.log.info({ port }, 'listening');

  const shutDown = (signal: string) => {
    context.log.info({ signal }, 'stopping');
    // A job or a query can hang. PostgreSQL rolls its transaction back, and the job runs again.
    setTimeout(() => {
      context.log.error({ timeout: SHUTDOWN_TIMEOUT }, 'shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT).unref();
    void stop();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, shutDown);
} catch (error) {
  console.error('Tanawub cannot start.', (error instanceof Error && error.message) || error);
  process.exit(1);
}
