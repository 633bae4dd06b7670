import { useQuery } from '@tanstack/react-query';
import { readIn } from '@tanawub/shared/localized';
import { MINUTE } from '@tanawub/shared/time';
import { getAssociation } from '@/lib/api/association';
import { createPersistedQuery } from '@/lib/offline/persisted-query';
import { useLook } from './look';
import { useRuntime } from './runtime';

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
