import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  activityWrites,
  getActivities,
  getAllActivities,
  getRegistrations,
  setRegistered,
} from '@/lib/api/activities';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { usePagedQuery } from './paging';
import { usePublication } from './publishing';
import { useRuntime, useUser } from './runtime';
import { useApiMutation, useLiveQuery } from './server';

function useActivitiesQuery() {
  const runtime = useRuntime();
  // The answer depends on who asks.
  useUser();
  return createPersistedQuery(runtime, {
    key: ['activities'],
    fetch: () => getActivities(runtime.api),
  });
}

export const useActivities = () => useQuery(useActivitiesQuery());

export function useRegistration() {
  const { t } = useTranslation();
  const { queries } = useRuntime();
  const { queryKey } = useActivitiesQuery();
  return useApiMutation(setRegistered, {
    invalidates: ['activities'],
    apply: (fresh) =>
      queries.setQueryData(queryKey, (list) =>
        list?.map((each) => (each.id === fresh.id ? fresh : each)),
      ),
    success: ({ registered }) => t(registered ? 'activities.seatTaken' : 'activities.seatFreed'),
  });
}

export const useAllActivities = () => usePagedQuery(['activities', 'all'], getAllActivities);

export const useRegistrations = (id: string) =>
  useLiveQuery(['activities', 'registrations', id], (api) => getRegistrations(api, id));

export const useActivityPublication = (id?: string) =>
  usePublication('activities', activityWrites, id);
