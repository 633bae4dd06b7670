// Serves the sample association on a temporary database until SIGTERM.
import { seedOnce } from '../../dev/seed';
import { createTestServer } from '../support/test-server';

const testServer = await createTestServer();
await seedOnce(testServer.context);
process.once('SIGTERM', testServer.close);
console.log(JSON.stringify({ port: Number(new URL(testServer.url).port) }));
