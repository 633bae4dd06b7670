import { getAdapter } from 'axios';
import initSqlJs from 'sql.js';
import { runtimeFor } from '@/lib/runtime';
import { databaseOver } from '../../dev/stand-ins/database';

const engine = await initSqlJs();

/** What can become of a request on its way. Each takes the request and the real transport. */
export const networks = {
  good: (request, send) => send(request),
  cut: () => Promise.reject(new Error('No network')),
  losingAnswers: (request, send) => send(request).then(networks.cut),
  captivePortal: async (config) => ({
    config,
    status: 200,
    headers: {},
    data: '<html>Hospital Wi-Fi</html>',
  }),
};

/** The app without its screens. Its storage outlives `start`, which is a cold start each time. */
export function nodePhone(
  baseURL,
  morePorts = (_isAlive) => ({}),
  transport = getAdapter('http'),
  { sqlite = new engine.Database(), secrets = {} } = {},
) {
  let life = 0;

  const phone = {
    sqlite,
    secrets: new Map(Object.entries(secrets)),
    network: networks.good,
    keychainLocked: false,

    /** Every value in the phone's database and keychain. */
    dump: () =>
      JSON.stringify([
        [...phone.secrets],
        sqlite
          .exec("select name from sqlite_master where type = 'table'")[0]
          .values.map(([table]) => sqlite.exec(`select * from ${table}`)),
      ]),

    /** The ports of a new process. The one before it can no longer write or send. */
    ports() {
      const born = ++life;
      const db = databaseOver(sqlite);
      return {
        server: {
          baseURL,
          adapter: (request) => (born === life ? phone.network : networks.cut)(request, transport),
        },
        openDatabase: async () => ({
          ...db,
          run: (...statement) => born === life && db.run(...statement),
        }),
        secureStore: {
          read: async (name) =>
            phone.keychainLocked
              ? Promise.reject(new Error('Locked'))
              : (phone.secrets.get(name) ?? null),
          write: async (name, value) => void phone.secrets.set(name, value),
          erase: async (name) => void phone.secrets.delete(name),
        },
        ...morePorts(() => born === life),
      };
    },

    discard() {
      life++;
      sqlite.close();
    },

    async start(user?) {
      const app = await runtimeFor(phone.ports());
      if (user) await app.account.enter(user.session);
      return app;
    },
  };
  return phone;
}
