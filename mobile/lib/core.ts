import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '@tanawub/shared/api-errors';
import { SECOND } from '@tanawub/shared/time';
import { createClient, NetworkError, ServerError } from './api/client';
import { logError } from './log';
import { createKeyValueStore } from './offline/key-value-store';
import { migrate } from './offline/migrations';
import type { Ports } from './ports';
import { getConnectionState, offsetAfter, unsetClock, type Connection } from './stores/connection';
import { createPersistedStore } from './stores/persisted-store';
import { signedOut } from './stores/session';
import { defaultSettings } from './stores/settings';

/** An ApiError is an expected refusal, which the screen explains. */
function logUnexpectedError(error: Error): void {
  if (!(error instanceof ApiError)) logError('complete a request', error);
}

const createQueries = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError: logUnexpectedError }),
    mutationCache: new MutationCache({ onError: logUnexpectedError }),
    defaultOptions: {
      // Reads are not retried: they are all made again as soon as the server answers.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 2 * SECOND,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      // Every write is safe to repeat, so one whose outcome is unknown is sent again.
      mutations: {
        networkMode: 'always',
        retry: (failures, error) =>
          (error instanceof NetworkError || error instanceof ServerError) && failures < 2,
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
  const connection = createStore<Connection>(() => ({ offline: false }));
  /** The server's last API error of the current token's requests. */
  const apiErrors = createStore<{ last?: ApiError }>(() => ({}));
  let heardAt = 0;

  const api = createClient(ports.server, {
    token: () => credentials.getState().token,
    onResponse({ status, serverTime, utcOffset, sentAt }) {
      heardAt = Date.now();
      const offset = offsetAfter(clock.getState().offset, {
        serverTime,
        sentAt,
        receivedAt: heardAt,
      });
      const state = getConnectionState(status);
      clock.setState({ offset, utcOffset, ...(!state.failure && { lastAnswerAt: serverTime }) });
      connection.setState(state);
    },
    onNetworkError(sentAt) {
      const answeredSince = heardAt > sentAt && heardAt <= Date.now();
      if (!answeredSince) connection.setState({ offline: true, failure: undefined });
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
