import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@tanawub/shared/time';
import { CHANGE_CHANNEL } from './changes';
import type { Database } from './connection';

const HEARTBEAT_INTERVAL = 10 * SECOND;
const RECONNECT_DELAY = SECOND / 2;
const CONNECTED = Symbol('connected');

/** Receives what any server publishes, on one connection outside the pool, and reconnects. */
export function createChangeListener(db: Database, log: Logger) {
  const emitter = new EventEmitter();
  const shutdown = new AbortController();
  setMaxListeners(0, emitter, shutdown.signal);

  /** Rejects when the connection is lost, and on shutdown. */
  async function listen(): Promise<never> {
    const client = new pg.Client({
      ...db.$client.options,
      application_name: CHANGE_CHANNEL,
      query_timeout: HEARTBEAT_INTERVAL,
    });
    const failure = new AbortController();
    const signal = AbortSignal.any([shutdown.signal, failure.signal]);
    client.on('error', (error) => failure.abort(error));
    client.on('notification', ({ payload }) => emitter.emit(`audience:${payload}`));
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      emitter.emit(CONNECTED);
      // A connection that only receives would not notice a failover that sends no reset.
      for (;;) {
        await sleep(HEARTBEAT_INTERVAL, undefined, { signal });
        await client.query('select 1');
      }
    } catch (error) {
      throw failure.signal.reason ?? error;
    } finally {
      await client.end();
    }
  }

  async function listenUntilShutdown(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await listen();
      } catch (error) {
        if (shutdown.signal.aborted) return;
        log.warn({ error }, 'change listener disconnected');
        await sleep(RECONNECT_DELAY);
      }
    }
  }

  return {
    /**
     * Calls `onChange` when something is published to one of `audienceKeys`, and after each
     * reconnection, which may have lost a notification. Returns a function that unsubscribes.
     */
    subscribe(audienceKeys: string[], onChange: () => void): () => void {
      const eventNames = [CONNECTED, ...audienceKeys.map((key) => `audience:${key}`)];
      for (const name of eventNames) emitter.on(name, onChange);
      return () => {
        for (const name of eventNames) emitter.off(name, onChange);
      };
    },

    /** Aborts when the listener is stopped. */
    shutdownSignal: shutdown.signal,

    /** Returns a function that stops the listener. */
    start(): () => Promise<void> {
      const listening = listenUntilShutdown();
      return async () => {
        shutdown.abort();
        await listening;
      };
    },
  };
}

export type ChangeListener = ReturnType<typeof createChangeListener>;
