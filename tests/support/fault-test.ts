import { startDatabaseProxy } from './database-proxy';
import { spawnServer } from './release-server';
import { test as serverTest } from './server-test';

/** Adds release servers whose database connections pass through `proxy`. */
export const test = serverTest.extend({
  async proxy({ testServer }, provide) {
    const proxy = await startDatabaseProxy(testServer.environment.DATABASE_URL);
    await provide(proxy);
    await proxy.close();
  },

  async startReleaseServer({ testServer, proxy }, provide) {
    // The release servers use the real clock, and only their workers run jobs.
    testServer.setTime(Date.now());
    await testServer.stopWorker();
    const servers = [];
    await provide(async () => {
      const server = await spawnServer({ ...testServer.environment, DATABASE_URL: proxy.url });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  },
});
