import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readIn } from '@tanawub/shared/localized';
import { MINUTE } from '@tanawub/shared/time';
import { getAssociation, saveAssociation } from '@/lib/api/association';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { useLook } from './look';
import { useRuntime } from './runtime';
import { useApiMutation } from './server';

export function useAssociation() {
  const runtime = useRuntime();
  const query = createPersistedQuery(runtime, {
    key: ['association'],
    public: true,
    fetch: () => getAssociation(runtime.api),
  });
  return useQuery({ ...query, staleTime: MINUTE });
}

/** Empty until officers have named the association. */
export function useAssociationName(): string {
  const { locale } = useLook();
  const { data } = useAssociation();
  return data ? readIn(data.name, locale) : '';
}

export const useSaveAssociation = () =>
  useApiMutation(saveAssociation, {
    invalidates: ['association'],
    success: useTranslation().t('common.saved'),
  });

/** For editing: never the phone's copy, which could undo another officer's changes. */
export function useCurrentAssociation() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['association', 'current'],
    queryFn: () => getAssociation(api),
    gcTime: 0,
  });
}
