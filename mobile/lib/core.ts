import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { ApiError } from '@tanawub/shared/api-errors';
import { SECOND } from '@tanawub/shared/time';
import { createClient, NetworkError } from './api/client';
import { createKeyValueStore } from './offline/key-value-store';
import { migrate } from './offline/migrations';
import type { Ports } from './ports';
import { offsetAfter, unsetClock } from './stores/connection';
import { createPersistedStore } from './stores/persisted-store';
import { signedOut } from './stores/session';
import { defaultSettings } from './stores/settings';

const createQueries = () =>
  new QueryClient({
    defaultOptions: {
      // Reads are not retried: they are all made again as soon as the server answers.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 2 * SECOND,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      // Every write is safe to repeat, so a lost answer is simply asked for again.
      mutations: {
        networkMode: 'always',
        retry: (failures, error) => error instanceof NetworkError && failures < 2,
        retryDelay: SECOND / 2,
      },
    },
  });

/** What every feature stands on: the phone's database, its stores and the line to the server. */
export async function openCore(ports: Ports) {
  const db = await ports.openDatabase();
  migrate(db);
  const phone = createKeyValueStore(db, 'phone');
  const session = createPersistedStore(phone, 'session', signedOut);
  const clock = createPersistedStore(phone, 'clock', unsetClock());
  const token = session.getState().user && (await ports.secureStore.read('session-token'));
  const credentials = createStore(() => ({ token }));
  const connection = createStore(() => ({ offline: false }));
  /** The server's last API error of the current token's requests. */
  const apiErrors = createStore<{ last?: ApiError }>(() => ({}));
  let heardAt = 0;

  const api = createClient(ports.server, {
    token: () => credentials.getState().token,
    onResponse({ serverTime, utcOffset, sentAt }) {
      heardAt = Date.now();
      const offset = offsetAfter(clock.getState().offset, {
        serverTime,
        sentAt,
        receivedAt: heardAt,
      });
      clock.setState({ offset, utcOffset, lastAnswerAt: serverTime });
      connection.setState({ offline: false });
    },
    onNetworkError(sentAt) {
      const answeredSince = heardAt > sentAt && heardAt <= Date.now();
      if (!answeredSince) connection.setState({ offline: true });
    },
    onApiError(last, carried) {
      if (carried === credentials.getState().token) apiErrors.setState({ last });
    },
  });

  const settings = createPersistedStore(phone, 'settings', defaultSettings);
  return {
    ports,
    db,
    api,
    queries: createQueries(),
    session,
    credentials,
    apiErrors,
    connection,
    clock,
    settings,
  };
}

export type Core = Awaited<ReturnType<typeof openCore>>;
