// Officers' queries and mutations on groups and member records.
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { MemberInput } from '@tanawub/shared/members';
import type { GroupInput, MemberFilter } from '@tanawub/shared/register';
import {
  createGroup,
  createMember,
  getGroupMembers,
  getMember,
  moveMembers,
  searchMembers,
  updateGroup,
  updateMember,
} from '@/lib/api/members';
import { getCacheScope } from '@/lib/stores/session';
import { usePagedQuery, useSearchText } from './paging';
import { useRuntime, useUser } from './runtime';
import { useApiMutation, useLiveQuery, useNewId } from './server';

/** Returns the `search` and `query` props of a SearchedList of members. */
export function useMemberSearch(filter: Pick<MemberFilter, 'groupId' | 'account'>) {
  const { q, field } = useSearchText();
  const query = usePagedQuery(['members', 'search', filter, q], (api, offset) =>
    searchMembers(api, { ...filter, q, offset }),
  );
  return { search: field, query };
}

/** The query is disabled while `memberId` is empty. */
export function useMemberRecord(memberId: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['members', 'record', memberId, getCacheScope(useUser())],
    queryFn: memberId ? () => getMember(api, memberId) : skipToken,
  });
}

export function useGroupMembers(groupId: string | undefined) {
  return useLiveQuery(['members', 'group', groupId], async (api) =>
    groupId ? getGroupMembers(api, groupId) : [],
  );
}

export function useSaveGroup(existingId?: string) {
  const { t } = useTranslation();
  const newId = useNewId();
  return useApiMutation(
    (api, input: GroupInput) =>
      existingId ? updateGroup(api, existingId, input) : createGroup(api, { ...input, id: newId }),
    { invalidates: ['groups'], success: t('common.saved') },
  );
}

export function useSaveMember(existingId?: string) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const newId = useNewId();
  return useApiMutation(
    (api, input: MemberInput) =>
      existingId
        ? updateMember(api, existingId, input)
        : createMember(api, { ...input, id: newId }),
    // The record can be the officer's own.
    {
      invalidates: ['members', 'roster', 'swaps'],
      apply: account.refresh,
      success: t('common.saved'),
    },
  );
}

export function useMoveMembers() {
  const { t } = useTranslation();
  const { account } = useRuntime();
  return useApiMutation(moveMembers, {
    invalidates: ['members', 'roster', 'swaps', 'documents'],
    apply: account.refresh,
    success: (_result, { memberIds }) => t('register.moved', { count: memberIds.length }),
  });
}
