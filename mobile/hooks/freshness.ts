import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '@tanawub/shared/time';
import { nothing } from '@/lib/api/client';
import type { Topic } from '@/lib/offline/persisted-query';
import type { Runtime } from '@/lib/runtime';
import { useMember, useOffline, useRuntime } from './runtime';

const POLL_EVERY = 30 * SECOND;
const PROBE_EVERY = 4 * SECOND;
const POLLED: Topic[] = ['roster', 'swaps'];

const ignore = () => undefined;
const inView = () => AppState.currentState !== 'background';
const probe = ({ api }: Runtime) => api.get(nothing, '/health').catch(ignore);

/** Keeps an open app current: on return to the foreground or the network, and every 30 seconds. */
export function useFreshness(): void {
  const runtime = useRuntime();
  const offline = useOffline();
  const memberId = useMember()?.memberId;

  useEffect(() => {
    const { account, calendar, connection, notes, ports, queries } = runtime;

    function refresh(topics?: Topic[]) {
      void account.refresh();
      void queries.invalidateQueries(
        { predicate: ({ queryKey }) => topics?.some((topic) => topic === queryKey[0]) ?? true },
        { cancelRefetch: false },
      );
      if (!memberId) return;
      void notes.flush();
      if (!topics) notes.pull().catch(ignore);
      if (!topics || calendar.store.getState().pause) void calendar.sync();
    }

    refresh();
    const timer = setInterval(() => inView() && refresh(POLLED), POLL_EVERY);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    const stops = [
      connection.subscribe((now, before) => before.offline && !now.offline && refresh()),
      ports.watchNetwork(() => void probe(runtime)),
    ];
    return () => {
      clearInterval(timer);
      foreground.remove();
      for (const stop of stops) stop();
    };
  }, [runtime, memberId]);

  useEffect(() => {
    if (!offline) return;
    const timer = setInterval(() => inView() && void probe(runtime), PROBE_EVERY);
    return () => clearInterval(timer);
  }, [runtime, offline]);
}
