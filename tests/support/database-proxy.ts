import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Starts a loopback TCP proxy in front of `databaseUrl`, through which a test injects faults. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set();
  let isAvailable = true;
  let failingStatement;

  const server = net.createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return socket.destroy();
    clientSockets.add(socket);
    socket.on('data', (chunk) => {
      if (failingStatement && chunk.includes(failingStatement)) socket.destroy();
    });
    const upstream = net.connect({ ...target, noDelay: true });
    pipeline(socket, upstream, socket, () => clientSockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const socket of clientSockets) socket.destroy();
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    dropConnections,
    /** Drops each connection that sends `statement`. Pass undefined to stop. */
    dropOnStatement(statement) {
      failingStatement = statement;
    },
    setAvailable(value) {
      isAvailable = value;
      if (!value) dropConnections();
    },
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
