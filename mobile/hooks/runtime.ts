import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isActiveMember } from '@tanawub/shared/accounts';
import type { Runtime } from '@/lib/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the root component above it');
  return runtime;
}

export const useUser = () => useStore(useRuntime().session, (session) => session.user);

/** The user, if they are a verified member. */
export function useMember() {
  const user = useUser();
  return isActiveMember(user) ? user : undefined;
}

export const useOffline = () => useStore(useRuntime().connection, (state) => state.offline);

/** Returns why writes are disabled, or undefined while the app is online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  const isOffline = useOffline();
  const failure = useStore(useRuntime().connection, (state) => state.failure);
  if (!isOffline) return undefined;
  return t(failure === 'update_required' ? 'common.updateRequired' : 'common.needsNetwork');
}
