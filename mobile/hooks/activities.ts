import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Activity } from '@tanawub/shared/activities';
import {
  activityEndpoints,
  exportRegistrations,
  getActivities,
  getAllActivities,
  getRegistrations,
  setRegistered,
} from '@/lib/api/activities';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { getCacheScope } from '@/lib/stores/session';
import { usePagedQuery } from './paging';
import { useRuntime, useUser } from './runtime';
import { useApiMutation, useLiveQuery } from './server';

function useActivitiesQuery() {
  const runtime = useRuntime();
  // The response depends on the user.
  useUser();
  return createPersistedQuery(runtime, {
    key: ['activities'],
    fetch: () => getActivities(runtime.api),
  });
}

export const useActivities = () => useQuery(useActivitiesQuery());

/** Fetches one activity, past ones included. `data` is null if it was removed. */
export function useFetchedActivity(id: string, enabled = true) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['activities', 'item', id, getCacheScope(useUser())],
    queryFn: () => activityEndpoints.find(api, id),
    gcTime: 0,
    enabled,
  });
}

/** Prefers the list, which is stored on the phone. */
export function useActivity(id: string) {
  const list = useActivities();
  const listedActivity = list.data?.find((activity) => activity.id === id);
  const { data, error, refetch } = useFetchedActivity(id, !listedActivity);
  return { data: listedActivity ?? data, error, refetch };
}

export function useRegistration() {
  const { t } = useTranslation();
  const { queries } = useRuntime();
  const { queryKey } = useActivitiesQuery();
  return useApiMutation(setRegistered, {
    invalidates: ['activities'],
    apply: (updated) =>
      queries.setQueryData(queryKey, (list) =>
        list?.map((activity) => (activity.id === updated.id ? updated : activity)),
      ),
    success: ({ registered }) => t(registered ? 'activities.seatTaken' : 'activities.seatFreed'),
  });
}

export const useAllActivities = () => usePagedQuery(['activities', 'all'], getAllActivities);

export const useRegistrations = (id: string) =>
  useLiveQuery(['activities', 'registrations', id], (api) => getRegistrations(api, id));

export function useShareRegistrations() {
  const { shareFile } = useRuntime().ports;
  return useApiMutation(async (api, { id, date }: Activity) =>
    shareFile({
      name: `registrations-${date}.csv`,
      mimeType: 'text/csv',
      bytes: await exportRegistrations(api, id),
    }),
  );
}
