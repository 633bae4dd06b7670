import { config } from 'dotenv';
import { readSettings } from './config/settings';
import { launchServer, openContext } from './launch';

config({ quiet: true });

try {
  const settings = readSettings(process.env);
  const context = await openContext(settings);
  const { port, stop } = await launchServer(context, settings);
  context.log.info({ port }, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
} catch (error) {
  console.error('Tanawub cannot start.', (error instanceof Error && error.message) || error);
  process.exit(1);
}
